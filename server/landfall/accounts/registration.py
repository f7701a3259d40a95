import secrets
from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from landfall.accounts.email_addresses import hash_email
from landfall.accounts.models import FormerEmail, User
from landfall.accounts.queries import ACTIVE_USERS
from landfall.schemas import Locale
from landfall.settings import Settings

# 0, O, 1, I and L are left out, because they are easily confused.
REFERRAL_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
REFERRAL_CODE_LENGTH = 8


def generate_unused_referral_code(session: Session) -> str:
    while True:
        code = "".join(secrets.choice(REFERRAL_CODE_ALPHABET) for _ in range(REFERRAL_CODE_LENGTH))
        if not session.scalar(select(exists().where(User.referral_code == code))):
            return code


def find_or_create_user(
    session: Session,
    settings: Settings,
    *,
    email: str,
    locale: Locale,
    referrer_id: str | None,
    now: datetime,
) -> User:
    """Return the locked account of `email`. `locale` and `referrer_id` apply only to a new one."""
    user = session.scalar(ACTIVE_USERS.where(User.email == email).with_for_update(key_share=True))
    if user is not None:
        return user
    had_account = session.get(FormerEmail, hash_email(settings, email)) is not None
    user = User(
        email=email,
        locale=locale,
        referral_code=generate_unused_referral_code(session),
        referred_by=None if had_account else referrer_id,
        created_at=now,
    )
    session.add(user)
    session.flush()
    return user
