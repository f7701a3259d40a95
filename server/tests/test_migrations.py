from contextlib import closing

from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from landfall.database import Database
from landfall.domains import load_metadata
from landfall.migrate import is_database_current, upgrade_database


def test_migrations_match_the_models(database_url):
    upgrade_database(database_url)

    with closing(Database(database_url)) as database, database.read_engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []


def test_empty_database_is_not_current(database_url):
    assert not is_database_current(database_url)


def test_repeated_upgrade_leaves_the_database_current(database_url):
    upgrade_database(database_url)
    upgrade_database(database_url)

    assert is_database_current(database_url)
