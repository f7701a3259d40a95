"""Deletes receipts at the end of their retention period."""

import math
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from landfall.jobs.queue import enqueue_job
from landfall.receipts.models import Receipt

PURGE_RECEIPTS_JOB = "purge_receipts"
PURGE_INTERVAL = timedelta(days=1)
DAYS_PER_YEAR = 365.25


def schedule_purge(session: Session, now: datetime) -> None:
    """Start the recurring purge, unless it exists."""
    run_at = now + PURGE_INTERVAL
    enqueue_job(
        session, PURGE_RECEIPTS_JOB, {}, run_at=run_at, deduplication_key=PURGE_RECEIPTS_JOB
    )


def delete_expired_receipts(session: Session, retention_years: int, now: datetime) -> None:
    retention = timedelta(days=math.ceil(retention_years * DAYS_PER_YEAR))
    session.execute(delete(Receipt).where(Receipt.issued_at <= now - retention))
