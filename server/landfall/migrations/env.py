"""The Alembic environment. The `alembic` command takes the database from DATABASE_URL."""

import os
from typing import Literal

from alembic import context

from landfall.database import Database
from landfall.domains import load_metadata
from landfall.models import UtcDateTime
from landfall.settings import Settings


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Keep application types out of migration scripts."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


def run_migrations() -> None:
    default_url = os.environ.get("DATABASE_URL", Settings.model_fields["database_url"].default)
    database = Database(context.config.attributes.get("database_url", default_url))
    try:
        with database.write_engine.begin() as connection:
            context.configure(
                connection,
                target_metadata=load_metadata(),
                render_as_batch=True,
                render_item=render_item,
            )
            context.run_migrations()
    finally:
        database.close()


run_migrations()
