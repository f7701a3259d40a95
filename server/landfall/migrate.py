"""Applies the Alembic migrations from code."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from landfall.database import Database


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "landfall:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    """Apply all pending migrations in one transaction."""
    config = _create_config()
    config.attributes["database_url"] = database_url
    command.upgrade(config, "head")


def is_database_current(database_url: str) -> bool:
    head_revision = ScriptDirectory.from_config(_create_config()).get_current_head()
    database = Database(database_url)
    try:
        with database.read_engine.connect() as connection:
            return MigrationContext.configure(connection).get_current_revision() == head_revision
    finally:
        database.close()
