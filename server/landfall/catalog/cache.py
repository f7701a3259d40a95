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
        self._lock = asyncio.Lock()

    async def get_snapshot(self) -> CatalogSnapshot:
        """One request per interval checks the revision. The others do not wait for it."""
        now = self._context.clock.now()
        # abs() covers a system clock that was set back.
        is_recent = abs(now - self._checked_at) < REVISION_CHECK_INTERVAL
        if self._snapshot is not None and (is_recent or self._lock.locked()):
            return self._snapshot
        self._checked_at = now
        async with self._lock:
            database = self._context.database
            revision_number = await database.read(get_revision_number)
            if self._snapshot is None or self._snapshot.revision_number != revision_number:
                self._snapshot = await database.read(load_snapshot, self._context.settings.currency)
            return self._snapshot


async def get_catalog(request: Request) -> CatalogSnapshot:
    cache: CatalogCache = request.app.state.catalog_cache
    return await cache.get_snapshot()
