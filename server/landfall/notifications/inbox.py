"""Adds notifications to a user's inbox, lists them and marks them as read."""

from datetime import datetime

from sqlalchemy import bindparam, exists, func, select, update
from sqlalchemy.orm import Session

from landfall.catalog.schemas import DestinationSummary
from landfall.errors import ApiError, ErrorCode
from landfall.jobs.queue import enqueue_job
from landfall.notifications import schemas
from landfall.notifications.models import Notification, NotificationKind
from landfall.pagination import PageQuery
from landfall.schemas import PaymentMethod

SEND_EMAIL_JOB = "send_notification_email"

_IS_OWNED = Notification.user_id == bindparam("user_id")
_NOTIFICATIONS = PageQuery(Notification, select(Notification).where(_IS_OWNED))
_SELECT_UNREAD_COUNT = select(func.count()).where(_IS_OWNED, ~Notification.read)


def add_notification(session: Session, notification: Notification) -> None:
    """Store `notification` and enqueue its email. The order email covers `esim_ready`."""
    session.add(notification)
    if notification.kind is not NotificationKind.ESIM_READY:
        session.flush()
        payload = {"notification_id": notification.id}
        enqueue_job(session, SEND_EMAIL_JOB, payload, run_at=notification.created_at)


def notify_refund(
    session: Session,
    *,
    user_id: str,
    order_id: str,
    destination: DestinationSummary,
    is_top_up: bool,
    amount_minor: int,
    currency: str,
    method: PaymentMethod,
    now: datetime,
) -> None:
    """Add the refund notification of `order_id`, unless it has one."""
    is_notified = exists().where(
        Notification.user_id == user_id, Notification.target_id == order_id
    )
    if session.scalar(select(is_notified)):
        return
    notification = Notification(
        user_id=user_id,
        kind=NotificationKind.REFUND,
        target_id=order_id,
        created_at=now,
        destination=destination.model_dump(mode="json"),
        is_top_up=is_top_up,
        amount_minor=amount_minor,
        currency=currency,
        method=method,
    )
    add_notification(session, notification)


def list_notifications(
    session: Session, user_id: str, cursor: str | None
) -> schemas.NotificationList:
    rows, next_cursor = _NOTIFICATIONS.fetch_page(session, cursor, user_id=user_id)
    unread_count = session.scalars(_SELECT_UNREAD_COUNT, {"user_id": user_id}).one()
    return schemas.NotificationList(
        items=[schemas.Notification.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        unread_count=unread_count,
    )


def set_read_flag(
    session: Session, user_id: str, notification_id: str, *, is_read: bool
) -> schemas.Notification:
    notification = session.get(Notification, notification_id, with_for_update=True)
    if notification is None or notification.user_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"Notification {notification_id} does not exist")
    notification.read = is_read
    return schemas.Notification.model_validate(notification)


def mark_all_read(session: Session, user_id: str) -> None:
    session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.read)
        .values(read=True)
    )
