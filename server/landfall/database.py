"""Transactions on SQLite or PostgreSQL, run outside the event loop."""

import asyncio
import contextvars
import sqlite3
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session

from landfall.models import Base

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

POSTGRESQL_READER_COUNT = 4
POSTGRESQL_WRITER_COUNT = 8
SQLITE_BUSY_TIMEOUT_SECONDS = 30
_SIGNALS_JOBS = "signals_jobs"


def _parse_url(database_url: str) -> URL:
    url = make_url(database_url)
    if url.drivername in ("postgres", "postgresql"):
        return url.set(drivername="postgresql+psycopg")
    return url


def _create_sqlite_engine(url: URL, pool_size: int, begin_statement: str) -> Engine:
    engine = create_engine(
        url,
        pool_size=pool_size,
        hide_parameters=True,
        connect_args={"timeout": SQLITE_BUSY_TIMEOUT_SECONDS, "isolation_level": None},
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
        for pragma in ("journal_mode=WAL", "synchronous=FULL", "foreign_keys=ON"):
            connection.execute(f"PRAGMA {pragma}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(begin_statement)

    return engine


def _create_postgresql_engine(url: URL, pool_size: int, isolation_level: str) -> Engine:
    return create_engine(
        url,
        pool_size=pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        isolation_level=isolation_level,
    )


def build_insert(session: Session, model: type[Base]) -> postgresql.Insert | sqlite.Insert:
    """Return an INSERT that supports ON CONFLICT in the dialect of `session`."""
    if session.get_bind().dialect.name == "sqlite":
        return sqlite.insert(model)
    return postgresql.insert(model)


def signal_jobs_on_commit(session: Session) -> None:
    """Set `Database.job_signal` once the transaction of `session` has committed."""
    session.info[_SIGNALS_JOBS] = True


class Database:
    """Runs functions of a `Session`, each in one transaction that ends before the call returns.

    SQLite has one writer thread, so writers queue in the process and do not compete for the file
    lock. It has one reader thread, because its reads are CPU work: more threads would only take
    the GIL from the writer and the event loop. PostgreSQL has several of each, and row locks
    serialize the writers.
    """

    def __init__(self, database_url: str) -> None:
        url = _parse_url(database_url)
        if url.get_backend_name() == "sqlite":
            reader_count = writer_count = 1
            self.read_engine = _create_sqlite_engine(url, reader_count, "BEGIN")
            self.write_engine = _create_sqlite_engine(url, writer_count, "BEGIN IMMEDIATE")
        else:
            reader_count, writer_count = POSTGRESQL_READER_COUNT, POSTGRESQL_WRITER_COUNT
            self.read_engine = _create_postgresql_engine(url, reader_count, "REPEATABLE READ")
            self.write_engine = _create_postgresql_engine(url, writer_count, "READ COMMITTED")
        self._readers = ThreadPoolExecutor(reader_count, "database-reader")
        self._writers = ThreadPoolExecutor(writer_count, "database-writer")
        self.job_signal = asyncio.Event()

    async def read(
        self,
        function: Callable[Concatenate[Session, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Call `function` on one snapshot of the database. Nothing is committed."""

        def run_transaction() -> Result:
            with Session(self.read_engine) as session:
                return function(session, *args, **kwargs)

        return await _run_in_executor(self._readers, run_transaction)

    async def write(
        self,
        function: Callable[Concatenate[Session, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Call `function` and commit. An exception rolls the transaction back."""

        def run_transaction() -> tuple[Result, bool]:
            with Session(self.write_engine, expire_on_commit=False) as session, session.begin():
                return function(session, *args, **kwargs), _SIGNALS_JOBS in session.info

        result, signals_jobs = await _run_in_executor(self._writers, run_transaction)
        if signals_jobs:
            self.job_signal.set()
        return result

    def close(self) -> None:
        self._readers.shutdown()
        self._writers.shutdown()
        self.read_engine.dispose()
        self.write_engine.dispose()


async def _run_in_executor(executor: ThreadPoolExecutor, function: Callable[[], Result]) -> Result:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(executor, contextvars.copy_context().run, function)
