"""Sign-in by one-time code.

Every transaction first locks the email's window of failed attempts, which serializes the
requests for one email.
"""

import hmac
import logging
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from landfall.accounts.email_addresses import hash_email, normalize_email
from landfall.accounts.models import User
from landfall.accounts.queries import find_user_by_referral_code
from landfall.accounts.registration import find_or_create_user
from landfall.auth.jobs import schedule_purge
from landfall.auth.models import SignInCode
from landfall.auth.rate_limits import RateLimit
from landfall.auth.schemas import CodeRequest
from landfall.auth.sessions import start_session
from landfall.context import Context
from landfall.emails.builders import build_sign_in_email
from landfall.errors import ApiError, ErrorCode
from landfall.gateways.errors import GatewayUnavailableError
from landfall.hashing import compute_keyed_hash
from landfall.settings import Settings

logger = logging.getLogger(__name__)

CODE_DIGIT_COUNT = 6


@dataclass(frozen=True)
class SignIn:
    token: str
    user: User


async def send_code(context: Context, request: CodeRequest) -> None:
    """Send within the request, because a job would have to store the code and the address."""
    settings, now = context.settings, context.clock.now()
    email = normalize_email(request.email)
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    await context.database.write(_store_code, settings, request, email, code, now)
    message = build_sign_in_email(
        recipient=email,
        locale=request.locale,
        code=code,
        validity_minutes=settings.sign_in_code_lifetime_seconds // 60,
    )
    try:
        await context.gateways.mailer.send_message(message)
    except GatewayUnavailableError as error:
        logger.warning("Sending a sign-in code failed: %s", error)
        await context.database.write(_build_code_limit(settings, email).remove_last_event, now)
        raise ApiError(ErrorCode.EMAIL_UNAVAILABLE, "The code could not be sent") from error


async def verify_code(context: Context, typed_email: str, code: str) -> SignIn:
    email = normalize_email(typed_email)
    now = context.clock.now()
    sign_in = await context.database.write(_redeem_code, context.settings, email, code, now)
    if sign_in is None:
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match the code that was sent last")
    return sign_in


def _store_code(
    session: Session, settings: Settings, request: CodeRequest, email: str, code: str, now: datetime
) -> None:
    _build_failure_limit(settings, email).check_capacity(session, now)
    _build_code_limit(settings, email).consume_capacity(session, now)
    session.merge(
        SignInCode(
            email_hash=hash_email(settings, email),
            code_hash=_hash_code(settings, email, code),
            failure_count=0,
            locale=request.locale,
            referrer_id=_get_referrer_id(session, request.referral_code),
            expires_at=now + timedelta(seconds=settings.sign_in_code_lifetime_seconds),
        )
    )
    schedule_purge(session, now)


def _redeem_code(
    session: Session, settings: Settings, email: str, code: str, now: datetime
) -> SignIn | None:
    """Return None for a wrong code, since an exception would roll the failure count back."""
    failure_limit = _build_failure_limit(settings, email)
    failure_limit.check_capacity(session, now)
    stored_code = session.get(SignInCode, hash_email(settings, email))
    if (
        stored_code is None
        or stored_code.expires_at <= now
        or stored_code.failure_count >= settings.sign_in_attempts_per_code
    ):
        raise ApiError(ErrorCode.CODE_EXPIRED, "email has no usable code; request a new one")
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(settings, email, code)):
        stored_code.failure_count += 1
        failure_limit.add_event(session, now)
        return None
    session.delete(stored_code)
    user = find_or_create_user(
        session,
        settings,
        email=email,
        locale=stored_code.locale,
        referrer_id=stored_code.referrer_id,
        now=now,
    )
    return SignIn(start_session(session, settings, user.id, now), user)


def _get_referrer_id(session: Session, referral_code: str | None) -> str | None:
    if not referral_code:
        return None
    referrer = find_user_by_referral_code(session, referral_code)
    if referrer is None:
        raise ApiError(ErrorCode.UNKNOWN_REFERRAL_CODE, "No account has this referralCode")
    return referrer.id


def _hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings.secret_key, f"code:{email}:{code}".encode())


def _build_code_limit(settings: Settings, email: str) -> RateLimit:
    max_count = settings.sign_in_codes_per_hour
    return RateLimit("codes per hour", hash_email(settings, email), max_count, timedelta(hours=1))


def _build_failure_limit(settings: Settings, email: str) -> RateLimit:
    max_count = settings.sign_in_failures_per_day
    return RateLimit("failures per day", hash_email(settings, email), max_count, timedelta(days=1))
