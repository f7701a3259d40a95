"""Writes the whole catalog, unlisted rows included, in the format that an import reads."""

from collections.abc import Iterable
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.catalog.csv_files.formats import DESTINATION_COLUMNS, Column, build_plan_columns
from landfall.catalog.csv_files.tables import write_table
from landfall.catalog.models import Destination, Plan

DESTINATIONS_FILE_NAME = "destinations.csv"
PLANS_FILE_NAME = "plans.csv"


def export_catalog(session: Session, output_directory: Path, currency: str) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    destinations = session.scalars(select(Destination).order_by(Destination.kind, Destination.id))
    _write_rows(output_directory / DESTINATIONS_FILE_NAME, DESTINATION_COLUMNS, destinations)
    plans = session.scalars(
        select(Plan).order_by(
            Plan.destination_id, Plan.type, Plan.data_mb, Plan.validity_days, Plan.id
        )
    )
    _write_rows(output_directory / PLANS_FILE_NAME, build_plan_columns(currency), plans)


def _write_rows(path: Path, columns: list[Column], rows: Iterable[Destination | Plan]) -> None:
    write_table(
        path,
        [column.name for column in columns],
        ({column.name: _format_value(row, column) for column in columns} for row in rows),
    )


def _format_value(row: Destination | Plan, column: Column) -> str:
    value = getattr(row, column.field)
    if column.locale is not None and value is not None:
        value = value[column.locale]
    return column.format(value)
