from fastapi import APIRouter

from landfall.accounts.queries import get_user
from landfall.accounts.schemas import User
from landfall.auth.dependencies import CurrentUser
from landfall.context import AppContext
from landfall.preferences.schemas import AccountUpdate
from landfall.preferences.updates import update_preferences

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(context: AppContext, current_user: CurrentUser) -> User:
    user = await context.database.read(get_user, current_user.id)
    return User.from_model(user, context.settings.currency)


@router.patch("")
async def update_account(
    context: AppContext, current_user: CurrentUser, update: AccountUpdate
) -> User:
    user = await context.database.write(update_preferences, current_user.id, update)
    return User.from_model(user, context.settings.currency)
