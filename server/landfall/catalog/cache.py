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
        """One request per interval checks the revision. Others wait only for the first load."""
        if self._snapshot is None:
            async with self._lock:
                self._snapshot = self._snapshot or await self._load_snapshot()
        elif self._is_check_due() and not self._lock.locked():
            async with self._lock:
                self._checked_at = self._context.clock.now()
                revision_number = await self._context.database.read(get_revision_number)
                if revision_number != self._snapshot.revision_number:
                    self._snapshot = await self._load_snapshot()
        return self._snapshot

    def _is_check_due(self) -> bool:
        # abs() covers a system clock that was set back.
        return abs(self._context.clock.now() - self._checked_at) >= REVISION_CHECK_INTERVAL

    async def _load_snapshot(self) -> CatalogSnapshot:
        return await self._context.database.read(load_snapshot, self._context.settings.currency)


async def get_catalog(request: Request) -> CatalogSnapshot:
    cache: CatalogCache = request.app.state.catalog_cache
    return await cache.get_snapshot()
