"""The `landfall` command, for operators and support staff."""

from typing import Annotated

import typer

from landfall.commands import catalog, failed_jobs, orders, refunds, support
from landfall.commands.runtime import report_errors
from landfall.main import run_server
from landfall.migrate import upgrade_database
from landfall.production.settings import load_database_url

app = typer.Typer(
    help="Run and administer Landfall. Settings come from the environment and from .env.",
    no_args_is_help=True,
    add_completion=False,
    # Typer's tracebacks can show local variables, which include secrets.
    pretty_exceptions_enable=False,
)
app.add_typer(catalog.app, name="catalog")
app.add_typer(orders.app, name="orders")
app.add_typer(refunds.app, name="refunds")
app.add_typer(support.app, name="support")
app.add_typer(failed_jobs.app, name="jobs")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65_535, help="The TCP port.")] = 8000,
) -> None:
    """Serve the API and run background jobs."""
    with report_errors():
        run_server(host, port)


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the schema of the database at DATABASE_URL."""
    with report_errors():
        upgrade_database(load_database_url())
    typer.echo("The database schema is current.")
