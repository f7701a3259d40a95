from typing import Annotated

import typer

from landfall.commands.output import escape_control_characters, format_time
from landfall.commands.runtime import run_with_context
from landfall.support.requests import list_support_requests

app = typer.Typer(help="Read support requests.", no_args_is_help=True)


@app.command("list")
def list_requests(
    limit: Annotated[int, typer.Option(min=1, max=10_000, help="How many to show.")] = 20,
) -> None:
    """Show the newest support requests."""
    requests = run_with_context(lambda context: context.database.read(list_support_requests, limit))
    if not requests:
        typer.echo("There are no support requests.")
    for request, email in requests:
        details = {
            "Request": request.id,
            "Date": format_time(request.created_at),
            "From": email,
            "Order": request.order_id,
            "eSIM": request.esim_id,
            "Subject": request.subject,
        }
        lines = [f"{name}: {value}" for name, value in details.items() if value]
        lines += [f"    {line}" for line in request.message.splitlines()]
        typer.echo("\n".join(map(escape_control_characters, lines)) + "\n")
