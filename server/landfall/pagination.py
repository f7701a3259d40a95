"""Keyset pagination, newest first."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Protocol, TypeVar

from fastapi import Query
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import Session, class_mapper

from landfall.models import UtcDateTime

PAGE_SIZE = 50
_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MICROSECOND = timedelta(microseconds=1)

Cursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,17}-[A-Za-z0-9_-]{1,64}$")]


class PagedRow(Protocol):
    @property
    def id(self) -> str: ...

    @property
    def created_at(self) -> datetime: ...


Row = TypeVar("Row", bound=PagedRow)


def fetch_page(
    session: Session, model: type[Row], statement: Select[Row], cursor: str | None
) -> tuple[list[Row], str | None]:
    """Return the rows of `statement` after `cursor`, and the cursor of the next page.

    `model` needs an index that ends with `created_at, id`.
    """
    columns = class_mapper(model).columns
    if cursor is not None:
        microseconds, row_id = cursor.split("-", 1)
        created_at = literal(_EPOCH + int(microseconds) * _MICROSECOND, UtcDateTime)
        statement = statement.where(
            tuple_(columns.created_at, columns.id) < tuple_(created_at, literal(row_id))
        )
    statement = statement.order_by(columns.created_at.desc(), columns.id.desc())
    rows = list(session.scalars(statement.limit(PAGE_SIZE + 1)))
    if len(rows) <= PAGE_SIZE:
        return rows, None
    last_row = rows[PAGE_SIZE - 1]
    return rows[:PAGE_SIZE], f"{(last_row.created_at - _EPOCH) // _MICROSECOND}-{last_row.id}"
