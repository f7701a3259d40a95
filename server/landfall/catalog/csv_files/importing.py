"""Applies catalog files to the database, all or nothing."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.catalog.csv_files.cells import format_cell
from landfall.catalog.csv_files.errors import CatalogImportError, CsvError
from landfall.catalog.csv_files.formats import DESTINATION_COLUMNS, build_plan_columns
from landfall.catalog.csv_files.parsing import ParsedFile, Record, parse_file
from landfall.catalog.models import Destination, Plan
from landfall.catalog.records import DestinationRecord, PlanRecord
from landfall.catalog.updates import CatalogChanges, save_catalog

# An order names only a plan id and a price. If these could change, a buyer whose app shows a
# cached plan would pay for terms that they never saw.
IMMUTABLE_PLAN_FIELDS = (
    "destination_id",
    "type",
    "data_mb",
    "full_speed_mb_per_day",
    "validity_days",
)


@dataclass(frozen=True)
class CatalogFiles:
    destinations: ParsedFile[DestinationRecord]
    plans: ParsedFile[PlanRecord]


def parse_catalog_files(
    destinations_path: Path | None, plans_path: Path | None, currency: str
) -> CatalogFiles:
    destinations: ParsedFile[DestinationRecord] = ParsedFile()
    plans: ParsedFile[PlanRecord] = ParsedFile()
    if destinations_path is not None:
        destinations = parse_file(destinations_path, DESTINATION_COLUMNS, DestinationRecord)
    if plans_path is not None:
        plans = parse_file(plans_path, build_plan_columns(currency), PlanRecord)
    return CatalogFiles(destinations, plans)


def import_catalog(
    session: Session, files: CatalogFiles, now: datetime, *, is_dry_run: bool = False
) -> CatalogChanges:
    """Raise CatalogImportError with every error of `files`, or save all of their records."""
    stored_plans = {plan.id.lower(): plan for plan in session.scalars(select(Plan))}
    errors = [
        *files.destinations.errors,
        *_find_duplicate_ids(files.destinations),
        *files.plans.errors,
        *_find_duplicate_ids(files.plans),
        *_find_unknown_destinations(session, files),
        *_find_changed_terms(files.plans, stored_plans),
    ]
    if errors:
        errors.sort(key=lambda error: (error.file_name, error.row_number or 0))
        raise CatalogImportError(errors)
    with session.begin_nested() as savepoint:
        changes = save_catalog(session, files.destinations.records, files.plans.records, now)
        if is_dry_run:
            savepoint.rollback()
    return changes


def _find_duplicate_ids(file: ParsedFile[Record]) -> Iterator[CsvError]:
    first_rows: dict[str, int] = {}
    for row_number, record in file.records_by_row.items():
        first_row = first_rows.setdefault(record.id.lower(), row_number)
        if first_row != row_number:
            yield CsvError(file.name, f"{record.id!r} is also in row {first_row}", row_number, "id")


def _find_unknown_destinations(session: Session, files: CatalogFiles) -> Iterator[CsvError]:
    # An invalid destination row would be reported again for each of its plans.
    if files.destinations.errors:
        return
    known_ids = {
        *session.scalars(select(Destination.id)),
        *(record.id for record in files.destinations.records),
    }
    for row_number, plan in files.plans.records_by_row.items():
        if plan.destination_id not in known_ids:
            message = f"destination {plan.destination_id!r} does not exist"
            yield CsvError(files.plans.name, message, row_number, "destination_id")


def _find_changed_terms(
    file: ParsedFile[PlanRecord], stored_plans: Mapping[str, Plan]
) -> Iterator[CsvError]:
    for row_number, record in file.records_by_row.items():
        stored_plan = stored_plans.get(record.id.lower())
        if stored_plan is None:
            continue
        if stored_plan.id != record.id:
            message = f"{record.id!r} differs from the plan {stored_plan.id!r} only in letter case"
            yield CsvError(file.name, message, row_number, "id")
        for field in IMMUTABLE_PLAN_FIELDS:
            stored_value, value = getattr(stored_plan, field), getattr(record, field)
            if value != stored_value:
                message = (
                    f"cannot change from {format_cell(stored_value)!r} to {format_cell(value)!r}; "
                    f"add a plan with a new id and set listed to no for {record.id}"
                )
                yield CsvError(file.name, message, row_number, field)
