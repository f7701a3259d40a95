from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from landfall.auth.sessions import is_session_active
from landfall.auth.tokens import AuthenticatedUser, build_unauthorized_error, decode_token
from landfall.context import AppContext


async def authenticate_user(
    context: AppContext,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> AuthenticatedUser:
    user = decode_token(context.settings, credentials.credentials, context.clock.now())
    if not await context.database.read(is_session_active, user.session_id):
        raise build_unauthorized_error("The token is revoked")
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(authenticate_user)]
