"""Turns a catalog file into records, and collects the errors of all its rows."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Generic, TypeVar

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from landfall.catalog.csv_files.cells import normalize_cell
from landfall.catalog.csv_files.errors import CatalogImportError, CsvError
from landfall.catalog.csv_files.formats import Column
from landfall.catalog.csv_files.tables import TableRow, read_table
from landfall.catalog.records import DestinationRecord, PlanRecord

Record = TypeVar("Record", DestinationRecord, PlanRecord)


@dataclass
class ParsedFile(Generic[Record]):
    name: str = ""
    records_by_row: dict[int, Record] = field(default_factory=dict)
    errors: list[CsvError] = field(default_factory=list)

    @property
    def records(self) -> list[Record]:
        return list(self.records_by_row.values())


def parse_file(path: Path, columns: list[Column], record_type: type[Record]) -> ParsedFile[Record]:
    parsed: ParsedFile[Record] = ParsedFile(path.name)
    try:
        rows = read_table(path, [column.name for column in columns])
    except CatalogImportError as error:
        return ParsedFile(path.name, errors=error.errors)
    for row in rows:
        if row.surplus_cells:
            message = (
                f"{row.surplus_cells[0]!r} is beyond the last column; "
                "a cell that contains the delimiter, such as 4,50, needs quotation marks"
            )
            parsed.errors.append(CsvError(path.name, message, row.number))
            continue
        record, messages = _parse_row(row, columns, record_type)
        parsed.errors += [
            CsvError(path.name, messages[column.name], row.number, column.name)
            for column in columns
            if column.name in messages
        ]
        if record is not None and not messages:
            parsed.records_by_row[row.number] = record
    return parsed


def _parse_row(
    row: TableRow, columns: list[Column], record_type: type[Record]
) -> tuple[Record | None, dict[str, str]]:
    """Return the record, and the first error message of each column that has one."""
    values: dict[str, Any] = {}
    messages: dict[str, str] = {}
    for column in columns:
        try:
            _store_value(values, column, _parse_cell(row.cells[column.name], column))
        except ValueError as error:
            messages[column.name] = str(error)
    try:
        return record_type.model_validate(values), messages
    except ValidationError as error:
        for detail in error.errors():
            column = _find_column(columns, detail["loc"])
            messages.setdefault(column.name, _describe_error(detail, row.cells[column.name]))
        return None, messages


def _parse_cell(cell: str, column: Column) -> object:
    text = normalize_cell(cell)
    if text:
        return column.parse(text)
    if column.is_required:
        raise ValueError("a value is required")
    return column.default


def _store_value(values: dict[str, Any], column: Column, value: object) -> None:
    """A localized field is None until one of its languages has a value."""
    if column.locale is None:
        values[column.field] = value
    elif value is None:
        values.setdefault(column.field, None)
    else:
        values[column.field] = (values.get(column.field) or {}) | {column.locale: value}


def _find_column(columns: list[Column], location: tuple[int | str, ...]) -> Column:
    field_columns = [column for column in columns if column.field == location[0]]
    return next((column for column in field_columns if column.locale in location), field_columns[0])


def _describe_error(detail: ErrorDetails, cell: str) -> str:
    if detail["type"] == "value_error":
        return str(detail["ctx"]["error"])
    if detail["type"] == "missing":
        return "a value is required, because another language has one"
    return f"{cell!r} is not allowed: {detail['msg']}"
