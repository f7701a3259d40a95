from datetime import UTC, datetime, timedelta, timezone

import pytest
from sqlalchemy import select
from sqlalchemy.exc import StatementError

from landfall.jobs.models import Job


def add_job(session, run_at):
    session.add(Job(kind="test", payload={}, run_at=run_at))
    session.flush()


def list_run_times(session):
    return list(session.scalars(select(Job.run_at).filter_by(kind="test")))


def test_exception_rolls_write_back(server):
    def add_job_and_raise(session):
        add_job(session, server.clock.now())
        raise LookupError

    with pytest.raises(LookupError):
        server.write(add_job_and_raise)
    assert server.read(list_run_times) == []


def test_datetime_is_loaded_in_utc(server):
    server.write(add_job, datetime(2027, 1, 1, 9, tzinfo=timezone(timedelta(hours=9))))
    [run_at] = server.read(list_run_times)
    assert run_at.isoformat() == datetime(2027, 1, 1, tzinfo=UTC).isoformat()


def test_naive_datetime_is_refused(server):
    with pytest.raises(StatementError, match="has no time zone"):
        server.write(add_job, server.clock.now().replace(tzinfo=None))
