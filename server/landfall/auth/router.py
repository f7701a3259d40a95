from datetime import timedelta

from fastapi import APIRouter, Depends, Request

from landfall.accounts.schemas import User
from landfall.auth.dependencies import CurrentUser
from landfall.auth.rate_limits import RateLimit
from landfall.auth.schemas import CodeRequest, SignInResponse, TokenResponse, VerifyRequest
from landfall.auth.sessions import renew_session, revoke_session
from landfall.auth.sign_in import send_code, verify_code
from landfall.context import AppContext
from landfall.errors import ErrorResponse
from landfall.hashing import compute_keyed_hash

router = APIRouter(prefix="/auth", tags=["auth"])


async def limit_client_address(request: Request, context: AppContext) -> None:
    """Count the request in a transaction of its own, so that a refused request counts too."""
    max_count = context.settings.sign_in_requests_per_address_per_hour
    if max_count is None or request.client is None:
        return
    address = f"address:{request.client.host}".encode()
    address_hash = compute_keyed_hash(context.settings.secret_key, address)
    limit = RateLimit("requests per hour", address_hash, max_count, timedelta(hours=1))
    await context.database.write(limit.consume_capacity, context.clock.now())


@router.post(
    "/code",
    status_code=204,
    dependencies=[Depends(limit_client_address)],
    responses={503: {"model": ErrorResponse}},
)
async def request_sign_in_code(context: AppContext, body: CodeRequest) -> None:
    await send_code(context, body)


@router.post("/verify", dependencies=[Depends(limit_client_address)])
async def verify_sign_in_code(context: AppContext, body: VerifyRequest) -> SignInResponse:
    sign_in = await verify_code(context, body.email, body.code)
    user = User.from_model(sign_in.user, context.settings.currency)
    return SignInResponse(token=sign_in.token, user=user)


@router.post("/refresh")
async def refresh_token(context: AppContext, user: CurrentUser) -> TokenResponse:
    token = await context.database.write(
        renew_session, context.settings, user.session_id, context.clock.now()
    )
    return TokenResponse(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out(context: AppContext, user: CurrentUser) -> None:
    await context.database.write(revoke_session, user.session_id)
