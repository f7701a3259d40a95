"""Emails a support request to the staff."""

from email.message import EmailMessage

from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.context import Context
from landfall.emails.builders import build_support_email
from landfall.jobs.worker import JobHandler
from landfall.models import JsonObject
from landfall.support.models import SupportRequest
from landfall.support.requests import SEND_EMAIL_JOB


def _build_email(session: Session, request_id: str, support_email: str) -> EmailMessage | None:
    """Return None if the request was erased with its account."""
    request = session.get(SupportRequest, request_id)
    if request is None:
        return None
    user = session.get_one(User, request.user_id)
    details = {
        "From": user.email,
        "Language": user.locale,
        "Order": request.order_id,
        "eSIM": request.esim_id,
        "Request": request.id,
    }
    return build_support_email(
        recipient=support_email,
        reply_to=user.email,
        subject=request.subject,
        message=request.message,
        details={name: value for name, value in details.items() if value is not None},
    )


async def send_support_email(context: Context, payload: JsonObject) -> None:
    email = await context.database.read(
        _build_email, payload["support_request_id"], context.settings.support_email
    )
    if email is not None:
        await context.gateways.mailer.send_message(email)


JOB_HANDLERS: dict[str, JobHandler] = {SEND_EMAIL_JOB: send_support_email}
