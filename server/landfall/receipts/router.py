from fastapi import APIRouter

from landfall.auth.dependencies import CurrentUser
from landfall.context import AppContext
from landfall.receipts.queries import get_owned_receipt
from landfall.receipts.schemas import Receipt
from landfall.schemas import Identifier

router = APIRouter(tags=["orders"])


@router.get("/orders/{order_id}/receipt")
async def get_receipt(context: AppContext, user: CurrentUser, order_id: Identifier) -> Receipt:
    return await context.database.read(get_owned_receipt, user.id, order_id)
