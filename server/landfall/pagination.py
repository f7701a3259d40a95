"""Keyset pagination, newest first."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Generic, Protocol, TypeVar

from fastapi import Query
from sqlalchemy import Select, bindparam, tuple_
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


class PageQuery(Generic[Row]):
    """Pages a statement. Create it once for a frequent read: building costs more than running.

    `model` needs an index that ends with `created_at, id`.
    """

    def __init__(self, model: type[Row], statement: Select[Row]) -> None:
        columns = class_mapper(model, configure=False).columns
        newest_first = statement.order_by(columns.created_at.desc(), columns.id.desc())
        position = tuple_(bindparam("cursor_time", type_=UtcDateTime), bindparam("cursor_id"))
        self._first_page = newest_first.limit(bindparam("limit"))
        self._later_page = self._first_page.where(tuple_(columns.created_at, columns.id) < position)

    def fetch_page(
        self, session: Session, cursor: str | None, **parameters: object
    ) -> tuple[list[Row], str | None]:
        """Return the rows after `cursor`, and the cursor of the next page."""
        statement = self._first_page
        if cursor is not None:
            microseconds, parameters["cursor_id"] = cursor.split("-", 1)
            parameters["cursor_time"] = _EPOCH + int(microseconds) * _MICROSECOND
            statement = self._later_page
        rows = list(session.scalars(statement, parameters | {"limit": PAGE_SIZE + 1}))
        if len(rows) <= PAGE_SIZE:
            return rows, None
        last_row = rows[PAGE_SIZE - 1]
        return rows[:PAGE_SIZE], f"{(last_row.created_at - _EPOCH) // _MICROSECOND}-{last_row.id}"
