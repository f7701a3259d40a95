"""Signed bearer tokens. Whether one is revoked is a matter of its session."""

from dataclasses import dataclass
from datetime import datetime

import jwt

from landfall.errors import ApiError, ErrorCode
from landfall.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class AuthenticatedUser:
    id: str
    session_id: str


def build_unauthorized_error(message: str) -> ApiError:
    return ApiError(ErrorCode.UNAUTHORIZED, message, {"WWW-Authenticate": "Bearer"})


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(
    settings: Settings, user: AuthenticatedUser, *, issued_at: datetime, expires_at: datetime
) -> str:
    claims = {"sub": user.id, "sid": user.session_id, "iat": issued_at, "exp": expires_at}
    return jwt.encode(claims, _load_key(settings), ALGORITHM)


def decode_token(settings: Settings, token: str, now: datetime) -> AuthenticatedUser:
    try:
        claims = jwt.decode(
            token,
            _load_key(settings),
            [ALGORITHM],
            # PyJWT would compare the times with the system clock, not with `now`.
            options={"require": ["sub", "sid", "exp"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.InvalidTokenError:
        raise build_unauthorized_error("The token is invalid") from None
    if claims["exp"] <= now.timestamp():
        raise build_unauthorized_error("The token has expired")
    return AuthenticatedUser(id=claims["sub"], session_id=claims["sid"])
