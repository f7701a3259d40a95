"""Checks the contact form and stores it as a support request."""

from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_active_user
from landfall.contact.schemas import SupportForm
from landfall.errors import ApiError, ErrorCode
from landfall.esims.queries import get_owned_esim
from landfall.orders.queries import get_owned_order
from landfall.support.models import SupportRequest
from landfall.support.requests import create_support_request

MAX_REQUESTS_PER_WINDOW = 20
RATE_LIMIT_WINDOW = timedelta(hours=1)


def _check_rate_limit(session: Session, user_id: str, now: datetime) -> None:
    oldest_counted_at = session.scalar(
        select(SupportRequest.created_at)
        .where(SupportRequest.user_id == user_id)
        .order_by(SupportRequest.created_at.desc())
        .offset(MAX_REQUESTS_PER_WINDOW - 1)
        .limit(1)
    )
    if oldest_counted_at is not None and now - oldest_counted_at < RATE_LIMIT_WINDOW:
        retry_after = oldest_counted_at + RATE_LIMIT_WINDOW - now
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit is {MAX_REQUESTS_PER_WINDOW} support requests an hour",
            {"Retry-After": str(ceil(retry_after.total_seconds()))},
        )


def submit_support_form(
    session: Session, user_id: str, form: SupportForm, now: datetime
) -> SupportRequest:
    lock_active_user(session, user_id)
    _check_rate_limit(session, user_id, now)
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
