import asyncio
from datetime import timedelta

from landfall.jobs import queue
from landfall.jobs.worker import CONCURRENCY_PER_KIND, PermanentJobError, Worker


class RecordingHandler:
    """Raises or returns the given results in order, and then completes."""

    def __init__(self, *results):
        self.results = list(results)
        self.payloads = []

    async def __call__(self, context, payload):
        self.payloads.append(payload)
        result = self.results.pop(0) if self.results else None
        if isinstance(result, Exception):
            raise result
        return result


def enqueue_test_job(server, kind="test", delay_seconds=0, **options):
    run_at = server.clock.now() + timedelta(seconds=delay_seconds)
    server.write(queue.enqueue_job, kind, {"id": 1}, run_at=run_at, **options)


def run_handler(server, handler, after_seconds=0):
    """Return how often `handler` has been called in total."""
    server.clock.advance(seconds=after_seconds)
    server.call(Worker(server.context, {"test": handler}).run_due_jobs)
    return len(handler.payloads)


def test_job_runs_once_with_its_payload(server):
    handler = RecordingHandler()
    enqueue_test_job(server)
    run_handler(server, handler)
    run_handler(server, handler, after_seconds=3600)
    assert handler.payloads == [{"id": 1}]


def test_job_waits_for_run_at(server):
    handler = RecordingHandler()
    enqueue_test_job(server, delay_seconds=10)
    assert [run_handler(server, handler, seconds) for seconds in (9, 1)] == [0, 1]


def test_deduplication_key_drops_second_job(server):
    enqueue_test_job(server, deduplication_key="key")
    enqueue_test_job(server, deduplication_key="key")
    assert run_handler(server, RecordingHandler()) == 1


def test_error_is_retried_with_exponential_backoff(server):
    handler = RecordingHandler(OSError(), OSError())
    enqueue_test_job(server)
    assert [run_handler(server, handler, seconds) for seconds in (0, 1, 1, 1)] == [1, 2, 2, 3]


def test_returned_time_reschedules_job(server):
    handler = RecordingHandler(server.clock.now() + timedelta(seconds=5))
    enqueue_test_job(server)
    assert [run_handler(server, handler, seconds) for seconds in (0, 4, 1)] == [1, 1, 2]


def test_job_of_dead_process_runs_after_its_lease(server):
    handler = RecordingHandler()
    enqueue_test_job(server)
    server.write(queue.claim_jobs, {"test": 1}, [], server.clock.now(), timedelta(seconds=60))
    assert [run_handler(server, handler, seconds) for seconds in (59, 1)] == [0, 1]


def test_job_fails_after_max_attempt_count(server, monkeypatch):
    monkeypatch.setattr(queue, "MAX_ATTEMPT_COUNT", 1)
    enqueue_test_job(server)
    run_handler(server, RecordingHandler(OSError()))
    assert [job.last_error for job in server.read(queue.list_failed_jobs)] == ["OSError"]


def test_failed_job_can_be_retried(server):
    handler = RecordingHandler(PermanentJobError())
    enqueue_test_job(server)
    run_handler(server, handler)
    [job] = server.read(queue.list_failed_jobs)
    server.write(queue.retry_failed_job, job.id, server.clock.now())
    assert run_handler(server, handler) == 2


def test_blocked_kind_does_not_delay_other_kind(server):
    async def run_until_fast_job_completes():
        has_completed = asyncio.Event()

        async def block(context, payload):
            await asyncio.Event().wait()

        async def complete(context, payload):
            has_completed.set()

        worker = Worker(server.context, {"blocked": block, "fast": complete})
        task = asyncio.create_task(worker.run_forever())
        now = server.clock.now()
        await server.context.database.write(queue.enqueue_job, "fast", {}, run_at=now)
        result = await asyncio.wait_for(has_completed.wait(), timeout=30)
        task.cancel()
        await worker.stop(timeout_seconds=0)
        return result

    for _ in range(CONCURRENCY_PER_KIND + 1):
        enqueue_test_job(server, kind="blocked")
    assert server.call(run_until_fast_job_completes)
