"""Validators for free text that users type."""

from pydantic import BeforeValidator

WITHOUT_NUL_PATTERN = r"^[^\x00]*$"
"""PostgreSQL cannot store the NUL character."""


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


SINGLE_LINE = BeforeValidator(_collapse_whitespace)
"""Trims the text and replaces each run of whitespace, line breaks included, with one space."""
