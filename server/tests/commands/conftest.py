import pytest
from typer.testing import CliRunner

from landfall.cli import app
from landfall.migrate import upgrade_database

ENVIRONMENT = {
    "SECRET_KEY": "secret-key-of-the-command-tests-0123456789",
    "WEBHOOK_SECRET": "webhook-secret-of-the-command-tests-0123456789",
    "SELLER_NAME": "Landfall Test GmbH",
    "SELLER_ADDRESS": "Teststraße 1, 10115 Berlin",
    "SELLER_TAX_ID": "DE000000000",
    "SUPPORT_EMAIL": "support@example.com",
    "SENDER_EMAIL": "store@example.com",
    # No command calls a gateway, so nothing listens on these addresses.
    "PAYMENT_PROCESSOR_URL": "https://processor.invalid",
    "PAYMENT_PROCESSOR_API_KEY": "key",
    "ESIM_PROVIDER_URL": "https://provider.invalid",
    "ESIM_PROVIDER_API_KEY": "key",
    "SMTP_HOST": "smtp.invalid",
}


@pytest.fixture
def database_url(database_url):
    upgrade_database(database_url)
    return database_url


@pytest.fixture
def run_command(server, database_url, monkeypatch, tmp_path):
    """Run `landfall` in an empty directory, on the database and clock of `server`."""
    monkeypatch.chdir(tmp_path)
    monkeypatch.setattr("landfall.production.context.SystemClock", lambda: server.clock)

    def run_command(command_line, input=None, **variables):
        environment = ENVIRONMENT | {"DATABASE_URL": database_url} | variables
        return CliRunner().invoke(
            app, command_line, input=input, env=environment, catch_exceptions=False
        )

    return run_command
