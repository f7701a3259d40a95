"""The only way in which the catalog changes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.catalog.models import CatalogRevision, Destination, Plan
from landfall.catalog.queries import get_revision_number
from landfall.catalog.records import DestinationRecord, PlanRecord


@dataclass(frozen=True)
class ChangeCounts:
    added: int
    updated: int
    unchanged: int


@dataclass(frozen=True)
class CatalogChanges:
    destinations: ChangeCounts
    plans: ChangeCounts


def save_catalog(
    session: Session,
    destinations: Sequence[DestinationRecord],
    plans: Sequence[PlanRecord],
    now: datetime,
) -> CatalogChanges:
    """Add or update the records by id. Rows that have no record stay as they are."""
    session.add(CatalogRevision(number=get_revision_number(session) + 1, created_at=now))
    return CatalogChanges(
        destinations=_save_records(session, Destination, destinations),
        plans=_save_records(session, Plan, plans),
    )


def _save_records(
    session: Session,
    model: type[Destination] | type[Plan],
    records: Sequence[DestinationRecord] | Sequence[PlanRecord],
) -> ChangeCounts:
    rows_by_id = dict(session.execute(select(model.id, model)).all())
    added_count = updated_count = 0
    for record in records:
        values = record.model_dump()
        row = rows_by_id.get(record.id)
        if row is None:
            session.add(model(**values))
            added_count += 1
            continue
        for name, value in values.items():
            setattr(row, name, value)
        updated_count += session.is_modified(row)
    session.flush()
    return ChangeCounts(added_count, updated_count, len(records) - added_count - updated_count)
