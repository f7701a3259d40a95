"""Runs due jobs inside the server process."""

import asyncio
import logging
from collections import Counter
from collections.abc import Awaitable, Callable, Mapping
from contextlib import suppress
from datetime import datetime, timedelta

from landfall.context import Context
from landfall.jobs import queue
from landfall.jobs.models import Job
from landfall.models import JsonObject

logger = logging.getLogger(__name__)

CONCURRENCY_PER_KIND = 16
POLL_INTERVAL_SECONDS = 1

JobHandler = Callable[[Context, JsonObject], Awaitable[datetime | None]]
"""Returns None when done, or the time to run again. An exception retries the job with backoff.

A job runs at least once, so a handler must be idempotent.
"""


class PermanentJobError(Exception):
    """Marks a job as failed without further attempts."""


class Worker:
    """Each kind of job has its own concurrency limit, so a slow gateway delays no other kind."""

    def __init__(self, context: Context, handlers: Mapping[str, JobHandler]) -> None:
        self._context = context
        self._handlers = handlers
        self._running: dict[asyncio.Task[None], Job] = {}
        self._claim_lock = asyncio.Lock()

    async def run_forever(self) -> None:
        job_signal = self._context.database.job_signal
        while True:
            job_signal.clear()
            try:
                await self._start_due_jobs()
            except Exception:
                logger.exception("Claiming jobs failed")
            with suppress(TimeoutError):
                async with asyncio.timeout(POLL_INTERVAL_SECONDS):
                    await job_signal.wait()

    async def run_due_jobs(self) -> None:
        """Return when no job is due or running, including those that other jobs enqueue."""
        while True:
            was_idle = not self._running
            started_count = await self._start_due_jobs()
            if self._running:
                await asyncio.wait(self._running)
            elif was_idle and started_count == 0:
                return

    async def stop(self, timeout_seconds: float) -> None:
        """Wait for the running jobs, then cancel the rest. They run again after their lease."""
        if self._running:
            await asyncio.wait(self._running, timeout=timeout_seconds)
        for task in self._running:
            task.cancel()
        await asyncio.gather(*self._running, return_exceptions=True)

    async def _start_due_jobs(self) -> int:
        database = self._context.database
        async with self._claim_lock:
            running_counts = Counter(job.kind for job in self._running.values())
            kinds = [kind for kind in self._handlers if running_counts[kind] < CONCURRENCY_PER_KIND]
            due_kinds = await database.read(queue.find_due_kinds, kinds, self._context.clock.now())
            if not due_kinds:
                return 0
            jobs = await database.write(
                queue.claim_jobs,
                {kind: CONCURRENCY_PER_KIND - running_counts[kind] for kind in due_kinds},
                [job.id for job in self._running.values()],
                self._context.clock.now(),
                timedelta(seconds=self._context.settings.job_lease_seconds),
            )
            for job in jobs:
                task = asyncio.create_task(self._run_job(job))
                self._running[task] = job
                task.add_done_callback(self._release_task)
            return len(jobs)

    def _release_task(self, task: asyncio.Task[None]) -> None:
        job = self._running.pop(task)
        if not task.cancelled() and task.exception() is not None:
            logger.error("Saving the result of job %s failed", job.id, exc_info=task.exception())
        self._context.database.job_signal.set()

    async def _run_job(self, job: Job) -> None:
        database = self._context.database
        try:
            next_run_at = await self._handlers[job.kind](self._context, job.payload)
        except Exception as error:
            logger.exception(
                "Job %s (%s) failed in attempt %d", job.id, job.kind, job.attempt_count
            )
            # The message is not stored: it can contain personal data, which erasure would miss.
            await database.write(
                queue.record_job_error,
                job,
                type(error).__name__,
                self._context.clock.now(),
                is_permanent=isinstance(error, PermanentJobError),
            )
            return
        if next_run_at is None:
            await database.write(queue.complete_job, job)
        else:
            await database.write(queue.reschedule_job, job, next_run_at)
