"""Errors that make an import fail, each with its position in the file."""

from dataclasses import dataclass


@dataclass(frozen=True)
class CsvError:
    file_name: str
    message: str
    row_number: int | None = None
    """The row as a spreadsheet numbers it: from 1, with the header and blank rows."""
    column: str | None = None

    def __str__(self) -> str:
        position = [self.file_name]
        if self.row_number is not None:
            position.append(f"row {self.row_number}")
        if self.column is not None:
            position.append(f"column {self.column}")
        return f"{', '.join(position)}: {self.message}"


class CatalogImportError(Exception):
    def __init__(self, errors: list[CsvError]) -> None:
        super().__init__("\n".join(str(error) for error in errors))
        self.errors = errors
