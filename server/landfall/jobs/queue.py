"""The transactions of the job queue."""

from collections.abc import Collection, Mapping
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from landfall.database import build_insert, signal_jobs_on_commit
from landfall.jobs.models import Job
from landfall.models import JsonObject

MAX_ATTEMPT_COUNT = 300
MAX_BACKOFF_SECONDS = 300


def enqueue_job(
    session: Session,
    kind: str,
    payload: JsonObject,
    *,
    run_at: datetime,
    deduplication_key: str | None = None,
) -> None:
    """Add a job, unless one with `deduplication_key` is waiting, running or failed."""
    session.execute(
        build_insert(session, Job).on_conflict_do_nothing(),
        {
            "kind": kind,
            "payload": payload,
            "run_at": run_at,
            "deduplication_key": deduplication_key,
        },
    )
    signal_jobs_on_commit(session)


def cancel_job(session: Session, deduplication_key: str) -> None:
    """Drop a job that is no longer needed. One that has already started runs to its end."""
    session.execute(delete(Job).where(Job.deduplication_key == deduplication_key))


def find_due_kinds(session: Session, kinds: list[str], now: datetime) -> list[str]:
    """Return the `kinds` that have a due job, with one index lookup for each."""
    if not kinds:
        return []
    checks = [exists().where(Job.kind == kind, Job.run_at <= now) for kind in kinds]
    results = session.execute(select(*checks)).one()
    return [kind for kind, is_due in zip(kinds, results, strict=True) if is_due]


def claim_jobs(
    session: Session,
    limit_by_kind: Mapping[str, int],
    running_ids: Collection[str],
    now: datetime,
    lease: timedelta,
) -> list[Job]:
    """Lease due jobs. One whose process dies becomes due again when `lease` ends."""
    jobs: list[Job] = []
    for kind, limit in limit_by_kind.items():
        jobs += session.scalars(
            select(Job)
            .where(Job.kind == kind, Job.run_at <= now, Job.id.not_in(running_ids))
            .order_by(Job.run_at)
            .limit(limit)
            .with_for_update(skip_locked=True)
        )
    for job in jobs:
        job.run_at = now + lease
        job.attempt_count += 1
    return jobs


def complete_job(session: Session, job: Job) -> None:
    session.execute(delete(Job).where(Job.id == job.id))


def reschedule_job(session: Session, job: Job, run_at: datetime) -> None:
    session.execute(update(Job).where(Job.id == job.id).values(run_at=run_at, attempt_count=0))


def record_job_error(
    session: Session, job: Job, error_name: str, now: datetime, *, is_permanent: bool
) -> None:
    """Schedule the next attempt with exponential backoff, or mark `job` as failed."""
    statement = update(Job).where(Job.id == job.id).values(last_error=error_name)
    if is_permanent or job.attempt_count >= MAX_ATTEMPT_COUNT:
        session.execute(statement.values(run_at=None, failed_at=now))
    else:
        backoff = timedelta(seconds=min(2 ** (job.attempt_count - 1), MAX_BACKOFF_SECONDS))
        session.execute(statement.values(run_at=now + backoff))


def list_failed_jobs(session: Session) -> list[Job]:
    statement = select(Job).where(Job.failed_at.is_not(None)).order_by(Job.failed_at)
    return list(session.scalars(statement))


def find_failed_job(session: Session, deduplication_key: str) -> Job | None:
    return session.scalar(
        select(Job).where(Job.deduplication_key == deduplication_key, Job.failed_at.is_not(None))
    )


def retry_failed_job(session: Session, job_id: str, now: datetime) -> bool:
    """Make a failed job due. Return False if no failed job has `job_id`."""
    job = session.get(Job, job_id, with_for_update=True)
    if job is None or job.failed_at is None:
        return False
    job.failed_at = None
    job.run_at = now
    job.attempt_count = 0
    signal_jobs_on_commit(session)
    return True
