"""Reads and writes CSV tables in the forms that spreadsheets use."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

from landfall.catalog.csv_files.errors import CatalogImportError, CsvError

MAX_FILE_BYTES = 10_000_000
DELIMITERS = ",;\t|"
HEADER_SEARCH_LINE_COUNT = 20
# Excel reads a file as UTF-8 only if it starts with a byte order mark.
ENCODING = "utf-8-sig"
# A spreadsheet evaluates a cell that starts with one of these, unless an apostrophe precedes it.
ESCAPED_PREFIXES = ("=", "+", "-", "@", "'")


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: dict[str, str]
    surplus_cells: list[str]
    """Values to the right of the header's last column."""


def escape_cell(text: str) -> str:
    return f"'{text}" if text.startswith(ESCAPED_PREFIXES) else text


def unescape_cell(text: str) -> str:
    return text[1:] if text.startswith("'") and text[1:].startswith(ESCAPED_PREFIXES) else text


def normalize_heading(heading: str) -> str:
    """Make `Data MB`, `data_mb` and `dataMB` equal."""
    return re.sub(r"[\s_-]", "", heading).lower()


def write_table(path: Path, columns: Sequence[str], rows: Iterable[dict[str, str]]) -> None:
    with path.open("w", encoding=ENCODING, newline="") as file:
        writer = csv.writer(file)
        writer.writerow(columns)
        writer.writerows([escape_cell(row[column]) for column in columns] for row in rows)


def read_table(path: Path, columns: Sequence[str]) -> list[TableRow]:
    """Return the non-blank rows below the header. Columns not in `columns` are ignored."""
    text = _read_text(path)
    delimiter, header_line_index = _find_header(text, columns)
    lines = io.StringIO(text).readlines()[header_line_index:]
    header, *records = _parse_records(path.name, lines, delimiter, header_line_index + 1)
    indexes = _index_columns(path.name, header, columns, header_line_index + 1)
    column_count = max(index for index, heading in enumerate(header) if heading) + 1
    return [
        TableRow(
            number=number,
            cells={
                column: unescape_cell(cells[index]) if index < len(cells) else ""
                for column, index in indexes.items()
            },
            surplus_cells=[cell for cell in cells[column_count:] if cell],
        )
        for number, cells in enumerate(records, start=header_line_index + 2)
        if any(cells)
    ]


def _read_text(path: Path) -> str:
    if path.stat().st_size > MAX_FILE_BYTES:
        message = f"the file is larger than the limit of {MAX_FILE_BYTES} bytes"
        raise CatalogImportError([CsvError(path.name, message)])
    try:
        return path.read_text(encoding=ENCODING)
    except UnicodeDecodeError as error:
        message = 'the file is not UTF-8 text; save it as "CSV UTF-8"'
        raise CatalogImportError([CsvError(path.name, message)]) from error


def _find_header(text: str, columns: Sequence[str]) -> tuple[str, int]:
    """Return the delimiter and line index under which a line names the most `columns`."""
    lines = text.split("\n", HEADER_SEARCH_LINE_COUNT)[:HEADER_SEARCH_LINE_COUNT]
    expected_headings = {normalize_heading(column) for column in columns}

    def count_headings(candidate: tuple[str, int]) -> int:
        delimiter, line_index = candidate
        cells = lines[line_index].replace('"', "").split(delimiter)
        return len(expected_headings & {normalize_heading(cell) for cell in cells})

    candidates = [(delimiter, index) for index in range(len(lines)) for delimiter in DELIMITERS]
    return max(candidates, key=count_headings)


def _parse_records(
    file_name: str, lines: list[str], delimiter: str, first_row_number: int
) -> list[list[str]]:
    records: list[list[str]] = []
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            records.append([cell.strip() for cell in cells])
    except csv.Error as error:
        message = f"the row is not valid CSV ({error}); check its quotation marks"
        row_number = first_row_number + len(records)
        raise CatalogImportError([CsvError(file_name, message, row_number)]) from error
    if not records:
        raise CatalogImportError([CsvError(file_name, "the file is empty")])
    return records


def _index_columns(
    file_name: str, header: list[str], columns: Sequence[str], row_number: int
) -> dict[str, int]:
    headings = [normalize_heading(heading) for heading in header]
    errors = []
    for column in columns:
        count = headings.count(normalize_heading(column))
        if count != 1:
            message = "is missing from the header" if count == 0 else f"appears {count} times"
            errors.append(CsvError(file_name, f"the column {message}", row_number, column))
    if errors:
        raise CatalogImportError(errors)
    return {column: headings.index(normalize_heading(column)) for column in columns}
