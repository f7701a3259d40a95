import json
from datetime import datetime
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from landfall.commands.output import format_time, print_table
from landfall.commands.runtime import run_with_context
from landfall.errors import ApiError, ErrorCode
from landfall.jobs.queue import list_failed_jobs, retry_failed_job

app = typer.Typer(help="Inspect and retry background jobs that failed.", no_args_is_help=True)


@app.command("list")
def list_jobs() -> None:
    """List the jobs that the server no longer retries, oldest first."""
    jobs = run_with_context(lambda context: context.database.read(list_failed_jobs))
    print_table(
        ["ID", "FAILED", "KIND", "ATTEMPTS", "ERROR", "PAYLOAD"],
        [
            [
                job.id,
                format_time(job.failed_at),
                job.kind,
                str(job.attempt_count),
                job.last_error or "-",
                json.dumps(job.payload),
            ]
            for job in jobs
        ],
    )


def _retry_jobs(session: Session, job_ids: list[str] | None, now: datetime) -> int:
    """Retry all failed jobs if `job_ids` is None."""
    selected_ids = set(job_ids or (job.id for job in list_failed_jobs(session)))
    for job_id in sorted(selected_ids):
        if not retry_failed_job(session, job_id, now):
            raise ApiError(ErrorCode.NOT_FOUND, f"No failed job has the id {job_id}")
    return len(selected_ids)


@app.command("retry")
def retry_jobs(
    job_ids: Annotated[list[str] | None, typer.Argument(help="Ids from `jobs list`.")] = None,
    retries_all: Annotated[bool, typer.Option("--all", help="Retry every failed job.")] = False,
) -> None:
    """Queue failed jobs again. The running server picks them up."""
    if retries_all == bool(job_ids):
        raise typer.BadParameter("pass either job ids or --all")
    job_count = run_with_context(
        lambda context: context.database.write(_retry_jobs, job_ids, context.clock.now())
    )
    typer.echo(f"Jobs queued again: {job_count}.")
