from pathlib import Path
from typing import Annotated

import typer

from landfall.catalog.csv_files.errors import CatalogImportError
from landfall.catalog.csv_files.exporting import (
    DESTINATIONS_FILE_NAME,
    PLANS_FILE_NAME,
    export_catalog,
)
from landfall.catalog.csv_files.importing import import_catalog, parse_catalog_files
from landfall.catalog.updates import CatalogChanges
from landfall.commands.runtime import exit_with_error, run_with_context
from landfall.context import Context

MAX_PRINTED_ERROR_COUNT = 100

app = typer.Typer(help="Maintain destinations and plans as CSV files.", no_args_is_help=True)


@app.command("import")
def import_files(
    destinations: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help="A destinations file.")
    ] = None,
    plans: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help="A plans file.")
    ] = None,
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check the files and count changes without saving.")
    ] = False,
) -> None:
    """Add and update the rows of the files. Any error leaves the catalog unchanged."""
    if destinations is None and plans is None:
        raise typer.BadParameter("pass --destinations, --plans or both")

    async def apply_files(context: Context) -> CatalogChanges:
        files = parse_catalog_files(destinations, plans, context.settings.currency)
        now = context.clock.now()
        return await context.database.write(import_catalog, files, now, is_dry_run=is_dry_run)

    try:
        changes = run_with_context(apply_files)
    except CatalogImportError as failure:
        for error in failure.errors[:MAX_PRINTED_ERROR_COUNT]:
            typer.echo(str(error), err=True)
        exit_with_error(f"Nothing was imported. Errors: {len(failure.errors)}.")
    for title, counts in (("Destinations", changes.destinations), ("Plans", changes.plans)):
        typer.echo(
            f"{title}: {counts.added} added, {counts.updated} updated, "
            f"{counts.unchanged} unchanged."
        )
    if is_dry_run:
        typer.echo("Dry run: nothing was saved.")


@app.command("export")
def export_files(
    output_directory: Annotated[Path, typer.Argument(file_okay=False, help="Created if missing.")],
    overwrites: Annotated[
        bool, typer.Option("--overwrite", help="Replace files that exist.")
    ] = False,
) -> None:
    """Write destinations.csv and plans.csv, unlisted rows included."""
    paths = [output_directory / name for name in (DESTINATIONS_FILE_NAME, PLANS_FILE_NAME)]
    for path in paths:
        if path.exists() and not overwrites:
            exit_with_error(f"{path} exists; pass --overwrite to replace it")
    run_with_context(
        lambda context: context.database.read(
            export_catalog, output_directory, context.settings.currency
        )
    )
    typer.echo(f"Wrote {paths[0]} and {paths[1]}.")
