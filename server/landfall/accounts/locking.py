"""Serializes the writes of one user. On SQLite, where all writes are serial, it only loads."""

from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.errors import ApiError, ErrorCode


def lock_user(session: Session, user_id: str) -> User:
    # key_share selects FOR NO KEY UPDATE, which does not block foreign key checks on this row.
    return session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_active_user(session: Session, user_id: str) -> User:
    """Lock the user, and refuse a request that was authenticated just before a deletion."""
    user = lock_user(session, user_id)
    if user.deletion_requested_at is not None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account is deleted")
    return user
