"""Checks the contact form and stores it as a support request."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_active_user
from landfall.auth.rate_limits import RateLimit
from landfall.contact.schemas import SupportForm
from landfall.esims.queries import get_owned_esim
from landfall.orders.queries import get_owned_order
from landfall.support.models import SupportRequest
from landfall.support.requests import create_support_request

MAX_REQUESTS_PER_WINDOW = 20
RATE_LIMIT_WINDOW = timedelta(hours=1)


def submit_support_form(
    session: Session, user_id: str, form: SupportForm, now: datetime
) -> SupportRequest:
    lock_active_user(session, user_id)
    limit = RateLimit(
        "support requests per hour", user_id, MAX_REQUESTS_PER_WINDOW, RATE_LIMIT_WINDOW
    )
    limit.consume_capacity(session, now)
    if form.order_id is not None:
        get_owned_order(session, user_id, form.order_id)
    if form.esim_id is not None:
        get_owned_esim(session, user_id, form.esim_id)
    return create_support_request(
        session,
        user_id=user_id,
        subject=form.subject,
        message=form.message,
        order_id=form.order_id,
        esim_id=form.esim_id,
        now=now,
    )
