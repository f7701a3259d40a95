"""Stores support requests, from the contact form and from the server itself."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.jobs.queue import enqueue_job
from landfall.support.models import SupportRequest

SEND_EMAIL_JOB = "send_support_email"


def create_support_request(
    session: Session,
    *,
    user_id: str,
    subject: str,
    message: str,
    order_id: str | None = None,
    esim_id: str | None = None,
    now: datetime,
) -> SupportRequest:
    """Store a request and enqueue its email to the staff."""
    request = SupportRequest(
        user_id=user_id,
        subject=subject,
        message=message,
        order_id=order_id,
        esim_id=esim_id,
        created_at=now,
    )
    session.add(request)
    session.flush()
    enqueue_job(session, SEND_EMAIL_JOB, {"support_request_id": request.id}, run_at=now)
    return request


def list_support_requests(session: Session, limit: int) -> list[tuple[SupportRequest, str]]:
    """Return the newest `limit` requests, each with its sender's email address."""
    statement = (
        select(SupportRequest, User.email)
        .join(User)
        .order_by(SupportRequest.created_at.desc(), SupportRequest.id.desc())
        .limit(limit)
    )
    return [(request, email) for request, email in session.execute(statement)]
