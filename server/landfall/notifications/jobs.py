"""Sends the email of a low-data or refund notification."""

from email.message import EmailMessage

from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.catalog.schemas import DestinationSummary
from landfall.context import Context
from landfall.emails.builders import build_low_data_email, build_refund_email
from landfall.jobs.worker import JobHandler
from landfall.models import JsonObject
from landfall.notifications.inbox import SEND_EMAIL_JOB
from landfall.notifications.models import Notification, NotificationKind
from landfall.schemas import PaymentMethod


def _build_email(session: Session, notification_id: str) -> EmailMessage | None:
    """Return None if the account is deleted or the user has turned this kind of email off."""
    notification = session.get(Notification, notification_id)
    if notification is None:
        return None
    user = session.get_one(User, notification.user_id)
    if user.deletion_requested_at is not None:
        return None
    destination = DestinationSummary.model_validate(notification.destination)
    match notification:
        case Notification(kind=NotificationKind.LOW_DATA, remaining_mb=int(remaining_mb)) if (
            user.notify_low_data
        ):
            return build_low_data_email(
                recipient=user.email,
                locale=user.locale,
                destination=destination,
                label=notification.esim_label,
                remaining_mb=remaining_mb,
                is_daily_allowance=notification.is_daily_allowance,
            )
        case Notification(
            kind=NotificationKind.REFUND,
            amount_minor=int(amount_minor),
            currency=str(currency),
            method=PaymentMethod() as method,
        ) if user.notify_refund:
            return build_refund_email(
                recipient=user.email,
                locale=user.locale,
                destination=destination,
                amount_minor=amount_minor,
                currency=currency,
                method=method,
            )
    return None


async def send_notification_email(context: Context, payload: JsonObject) -> None:
    email = await context.database.read(_build_email, payload["notification_id"])
    if email is not None:
        await context.gateways.mailer.send_message(email)


JOB_HANDLERS: dict[str, JobHandler] = {SEND_EMAIL_JOB: send_notification_email}
