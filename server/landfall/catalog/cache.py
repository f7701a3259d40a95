"""Keeps the catalog snapshot of one server process current."""

import asyncio
from datetime import datetime, timedelta

from fastapi import Request

from landfall.catalog.queries import get_revision_number
from landfall.catalog.snapshot import CatalogSnapshot, load_snapshot
from landfall.context import Context

REVISION_CHECK_INTERVAL = timedelta(seconds=1)


class CatalogCache:
    def __init__(self, context: Context) -> None:
        self._context = context
        self._snapshot: CatalogSnapshot | None = None
        self._checked_at: datetime = context.clock.now()
        # A shared task wakes all of its waiters at once. A lock wakes one per loop iteration.
        self._refresh_task: asyncio.Task[CatalogSnapshot] | None = None

    async def get_snapshot(self) -> CatalogSnapshot:
        """One request per interval checks the revision. Others wait only for the first load."""
        if self._refresh_task is None or (self._refresh_task.done() and self._is_check_due()):
            self._checked_at = self._context.clock.now()
            self._refresh_task = asyncio.create_task(self._refresh_snapshot())
        elif self._snapshot is not None:
            return self._snapshot
        return await asyncio.shield(self._refresh_task)

    def _is_check_due(self) -> bool:
        # abs() covers a system clock that was set back.
        age = abs(self._context.clock.now() - self._checked_at)
        return self._snapshot is None or age >= REVISION_CHECK_INTERVAL

    async def _refresh_snapshot(self) -> CatalogSnapshot:
        database = self._context.database
        if (
            self._snapshot is None
            or await database.read(get_revision_number) != self._snapshot.revision_number
        ):
            self._snapshot = await database.read(load_snapshot, self._context.settings.currency)
        return self._snapshot


async def get_catalog(request: Request) -> CatalogSnapshot:
    cache: CatalogCache = request.app.state.catalog_cache
    return await cache.get_snapshot()
