import re
from pathlib import Path

import pytest

from landfall.production.context import require_migrated_database
from landfall.production.errors import ConfigurationError
from landfall.production.settings import ProductionSettings, load_database_url, load_settings
from tests.deployment import STORE_ENVIRONMENT, ServerProcess

SERVER_DIRECTORY = Path(__file__).parents[2]
VALID_ENVIRONMENT = STORE_ENVIRONMENT | {
    "PAYMENT_PROCESSOR_URL": "https://processor.example.com",
    "PAYMENT_PROCESSOR_API_KEY": "processor-key",
    "ESIM_PROVIDER_URL": "https://provider.example.com",
    "ESIM_PROVIDER_API_KEY": "provider-key",
    "SMTP_HOST": "smtp.example.com",
}


@pytest.fixture(autouse=True)
def isolate_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


def write_env_file(*, encoding="utf-8", newline="\n", **variables):
    lines = (f"{name}={value}\n" for name, value in (VALID_ENVIRONMENT | variables).items())
    Path(".env").write_text("".join(lines), encoding=encoding, newline=newline)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 8),
        ("WEBHOOK_SECRET", "secret"),
        ("WEBHOOK_SECRET", VALID_ENVIRONMENT["SECRET_KEY"]),
        ("PAYMENT_PROCESSOR_URL", "http://processor.example.com"),
        ("SUPPORT_EMAIL", "support"),
        ("SMTP_USERNAME", "username-without-password"),
        ("TRUSTED_PROXIES", "*"),
        ("CURRENCY", "euro"),
        ("MIN_DEPOSIT_MINOR", "60000"),
        ("MISSPELLED_SETTING", "1"),
    ],
)
def test_invalid_setting_is_refused_by_name(name, value):
    write_env_file(**{name: value})

    with pytest.raises(ConfigurationError, match=name):
        load_settings()


def test_refusal_does_not_quote_the_secret():
    write_env_file(SECRET_KEY="weak-but-private")

    with pytest.raises(ConfigurationError) as error:
        load_settings()
    assert "weak-but-private" not in str(error.value)


def test_env_file_saved_on_windows_gives_the_same_settings():
    write_env_file(SELLER_NAME="Yıldız AŞ")
    expected = load_settings()

    write_env_file(SELLER_NAME="Yıldız AŞ", encoding="utf-8-sig", newline="\r\n")

    assert load_settings() == expected


def test_environment_overrides_the_env_file(monkeypatch):
    write_env_file(CURRENCY="EUR")
    monkeypatch.setenv("CURRENCY", "TRY")

    assert load_settings().currency == "TRY"


def test_database_url_needs_no_other_setting(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "sqlite:///other.sqlite3")

    assert load_database_url() == "sqlite:///other.sqlite3"


def test_example_file_lists_every_required_setting():
    example = (SERVER_DIRECTORY / ".env.example").read_text()
    fields = ProductionSettings.model_fields

    required_names = {name.upper() for name, field in fields.items() if field.is_required()}

    assert required_names <= set(re.findall(r"^(\w+)=", example, re.MULTILINE))


@pytest.mark.parametrize("url", ["landfall.sqlite3", "sqlite:///missing/landfall.sqlite3"])
def test_unusable_database_url_is_refused_by_name(url):
    with pytest.raises(ConfigurationError, match="DATABASE_URL"):
        require_migrated_database(url)


@pytest.mark.parametrize(
    ("variables", "expected_cause"), [({"SECRET_KEY": ""}, "SECRET_KEY"), ({}, "landfall migrate")]
)
def test_server_exits_and_names_the_cause(database_url, tmp_path, variables, expected_cause):
    environment = VALID_ENVIRONMENT | {"DATABASE_URL": database_url} | variables
    process = ServerProcess(environment, tmp_path, gateways=None)

    with pytest.raises(RuntimeError, match=expected_cause):
        process.start()
