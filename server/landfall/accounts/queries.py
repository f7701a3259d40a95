from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.accounts.models import User

ACTIVE_USERS = select(User).where(User.deletion_requested_at.is_(None))


def get_user(session: Session, user_id: str) -> User:
    return session.get_one(User, user_id)


def find_user_by_email(session: Session, email: str) -> User | None:
    """Return the account of `email`, which `normalize_email` has returned, unless it is deleted."""
    return session.scalar(ACTIVE_USERS.where(User.email == email))


def find_user_by_referral_code(session: Session, referral_code: str) -> User | None:
    return session.scalar(ACTIVE_USERS.where(User.referral_code == referral_code))
