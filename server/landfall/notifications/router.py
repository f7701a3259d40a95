from fastapi import APIRouter

from landfall.auth.dependencies import CurrentUser
from landfall.context import AppContext
from landfall.notifications import inbox
from landfall.notifications.schemas import Notification, NotificationList, NotificationUpdate
from landfall.pagination import Cursor
from landfall.schemas import Identifier

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    context: AppContext, user: CurrentUser, cursor: Cursor = None
) -> NotificationList:
    return await context.database.read(inbox.list_notifications, user.id, cursor)


@router.post("/read-all", status_code=204)
async def mark_all_notifications_read(context: AppContext, user: CurrentUser) -> None:
    await context.database.write(inbox.mark_all_read, user.id)


@router.patch("/{notification_id}")
async def update_notification(
    context: AppContext, user: CurrentUser, notification_id: Identifier, body: NotificationUpdate
) -> Notification:
    return await context.database.write(
        inbox.set_read_flag, user.id, notification_id, is_read=body.read
    )
