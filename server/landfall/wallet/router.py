from typing import Annotated

from fastapi import APIRouter, Query, Response, status

from landfall.auth.dependencies import CurrentUser
from landfall.context import AppContext
from landfall.pagination import Cursor
from landfall.schemas import Identifier
from landfall.wallet import queries
from landfall.wallet.deposits import submit_deposit
from landfall.wallet.schemas import Deposit, DepositList, DepositRequest, Wallet

router = APIRouter(prefix="/wallet", tags=["wallet"])


@router.get("")
async def get_wallet(context: AppContext, user: CurrentUser, cursor: Cursor = None) -> Wallet:
    currency = context.settings.currency
    return await context.database.read(queries.get_wallet, user.id, currency, cursor)


@router.post(
    "/deposits",
    status_code=status.HTTP_201_CREATED,
    responses={status.HTTP_409_CONFLICT: {"model": Deposit, "description": "Repeated key"}},
)
async def create_deposit(
    context: AppContext, user: CurrentUser, request: DepositRequest, response: Response
) -> Deposit:
    submission = await submit_deposit(context, user.id, request)
    if submission.is_repeated:
        response.status_code = status.HTTP_409_CONFLICT
    return await context.database.read(queries.get_deposit, submission.record_id)


@router.get("/deposits")
async def list_deposits(
    context: AppContext,
    user: CurrentUser,
    cursor: Cursor = None,
    client_deposit_key: Annotated[Identifier | None, Query(alias="clientDepositKey")] = None,
) -> DepositList:
    return await context.database.read(queries.list_deposits, user.id, cursor, client_deposit_key)
