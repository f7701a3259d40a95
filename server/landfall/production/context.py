from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing

from sqlalchemy.exc import ArgumentError, OperationalError

from landfall.clock import SystemClock
from landfall.context import Context
from landfall.database import Database
from landfall.domains import load_metadata
from landfall.migrate import is_database_current
from landfall.production.errors import ConfigurationError
from landfall.production.gateways import open_gateways
from landfall.production.settings import ProductionSettings


def require_migrated_database(database_url: str) -> None:
    try:
        is_current = is_database_current(database_url)
    except ArgumentError as error:
        raise ConfigurationError("DATABASE_URL is not a SQLite or PostgreSQL URL") from error
    except OperationalError as error:
        raise ConfigurationError(f"DATABASE_URL cannot be opened: {error.orig}") from error
    if not is_current:
        raise ConfigurationError(
            "The database at DATABASE_URL does not have this release's schema; "
            "run `landfall migrate`"
        )


@asynccontextmanager
async def open_context(settings: ProductionSettings) -> AsyncIterator[Context]:
    """Yield a context with the real gateways, for a command that runs beside the server."""
    require_migrated_database(settings.database_url)
    load_metadata()
    async with open_gateways(settings) as gateways:
        with closing(Database(settings.database_url)) as database:
            yield Context(settings, database, gateways, SystemClock())
