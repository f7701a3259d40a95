"""A running API with fake gateways, a manual clock and a throwaway database."""

import os
import tempfile
import uuid
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from functools import partial

import psycopg
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.gateways import FakeGateways
from landfall.app import create_app
from landfall.domains import load_metadata
from landfall.settings import Settings
from tests.catalog_data import load_test_catalog

START_TIME = datetime(2027, 3, 1, 12, tzinfo=UTC)


class ManualClock:
    def __init__(self):
        self._now = START_TIME

    def now(self):
        return self._now

    def advance(self, **duration):
        self._now += timedelta(**duration)


def build_settings(**overrides):
    defaults = {
        "secret_key": "secret-key-of-the-test-suite-0123456789",
        "webhook_secret": "webhook-secret-of-the-test-suite-0123456789",
        "seller_name": "Landfall Test GmbH",
        "seller_address": "Teststraße 1, 10115 Berlin",
        "seller_tax_id": "DE000000000",
        "support_email": "support@example.com",
        "worker_enabled": False,
    }
    return Settings(**defaults | overrides)


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database: on TEST_DATABASE_URL if set, else a SQLite file."""
    server_url = os.environ.get("TEST_DATABASE_URL")
    if not server_url:
        with tempfile.TemporaryDirectory() as directory:
            yield f"sqlite:///{directory}/test.sqlite3"
        return
    url = make_url(server_url).set(drivername="postgresql")
    schema = f"test_{uuid.uuid4().hex}"
    with psycopg.connect(url.render_as_string(hide_password=False), autocommit=True) as connection:
        connection.execute(f"CREATE SCHEMA {schema}")
        try:
            schema_url = url.update_query_dict({"options": f"-csearch_path={schema}"})
            yield schema_url.render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP SCHEMA {schema} CASCADE")


class Server:
    """Jobs run only in `run_jobs` and `advance_time`, so a test controls their order."""

    def __init__(self, client, gateways, clock):
        self.client = client
        self.gateways = gateways
        self.clock = clock
        self.context = client.app.state.context

    def call(self, async_function, *args, **kwargs):
        """Run `async_function` on the event loop of the server."""
        return self.client.portal.call(partial(async_function, *args, **kwargs))

    def read(self, function, *args, **kwargs):
        return self.call(self.context.database.read, function, *args, **kwargs)

    def write(self, function, *args, **kwargs):
        return self.call(self.context.database.write, function, *args, **kwargs)

    def run_jobs(self):
        self.call(self.client.app.state.worker.run_due_jobs)

    def advance_time(self, **duration):
        self.clock.advance(**duration)
        self.run_jobs()


@contextmanager
def start_server(settings):
    gateways = FakeGateways()
    clock = ManualClock()
    app = create_app(settings, gateways, clock)
    load_metadata().create_all(app.state.context.database.write_engine)
    with TestClient(app) as client:
        server = Server(client, gateways, clock)
        server.write(load_test_catalog)
        yield server
