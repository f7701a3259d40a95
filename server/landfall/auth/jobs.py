from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from landfall.auth.models import AuthSession, RateLimitWindow, SignInCode
from landfall.context import Context
from landfall.jobs.queue import enqueue_job
from landfall.jobs.worker import JobHandler
from landfall.models import JsonObject

PURGE_JOB = "purge_sign_in_records"
PURGE_INTERVAL = timedelta(days=1)


def schedule_purge(session: Session, now: datetime) -> None:
    """Start the recurring purge, unless it is scheduled already."""
    enqueue_job(session, PURGE_JOB, {}, run_at=now + PURGE_INTERVAL, deduplication_key=PURGE_JOB)


def delete_expired_records(session: Session, now: datetime) -> None:
    for model, primary_key in (
        (SignInCode, SignInCode.email_hash),
        (RateLimitWindow, RateLimitWindow.key),
        (AuthSession, AuthSession.id),
    ):
        # Waiting for a row that a sign-in has locked could deadlock on PostgreSQL.
        expired_keys = (
            select(primary_key).where(model.expires_at <= now).with_for_update(skip_locked=True)
        )
        session.execute(delete(model).where(primary_key.in_(expired_keys)))


async def purge_sign_in_records(context: Context, _payload: JsonObject) -> datetime:
    now = context.clock.now()
    await context.database.write(delete_expired_records, now)
    return now + PURGE_INTERVAL


JOB_HANDLERS: dict[str, JobHandler] = {PURGE_JOB: purge_sign_in_records}
