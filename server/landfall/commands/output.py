"""Formats values for a terminal. Output is plain text, so that `grep` and `cut` work on it."""

import unicodedata
from collections.abc import Sequence
from datetime import datetime

import typer

from landfall.catalog.csv_files.cells import format_price


def escape_control_characters(text: str) -> str:
    """Keep users' text from moving the cursor or sending other commands to the terminal."""
    return "".join(
        repr(character)[1:-1] if unicodedata.category(character) == "Cc" else character
        for character in text
    )


def format_time(time: datetime | None) -> str:
    return "" if time is None else time.strftime("%Y-%m-%dT%H:%MZ")


def format_amount(amount_minor: int, currency: str) -> str:
    return f"{format_price(amount_minor, currency)} {currency}"


def print_table(headings: Sequence[str], rows: Sequence[Sequence[str]]) -> None:
    lines = [headings, *rows]
    widths = [max(len(cell) for cell in column) for column in zip(*lines, strict=True)]
    for line in lines:
        cells = (cell.ljust(width) for cell, width in zip(line, widths, strict=True))
        typer.echo("  ".join(cells).rstrip())
