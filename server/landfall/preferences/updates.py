from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_active_user
from landfall.accounts.models import User
from landfall.preferences.schemas import AccountUpdate


def update_preferences(session: Session, user_id: str, update: AccountUpdate) -> User:
    user = lock_active_user(session, user_id)
    for name, value in update.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, name, value)
    return user
