"""Reads the settings from environment variables, and from `.env` in the working directory."""

from typing import Annotated, Literal, Self, TypeVar

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from landfall.gateways.smtp_mailer import SmtpSecurity
from landfall.production.errors import ConfigurationError
from landfall.settings import DEFAULT_DATABASE_URL, Settings

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters; "
            "generate it with `openssl rand -hex 32`"
        )
    return secret


def check_encryption(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("must use https, unless its host is the loopback address")
    return url


StrongSecret = Annotated[SecretStr, AfterValidator(check_secret_strength)]
GatewayUrl = Annotated[HttpUrl, AfterValidator(check_encryption)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_file_encoding="utf-8-sig", env_ignore_empty=True, frozen=True
    )


class DatabaseSettings(EnvironmentSettings, extra="ignore"):
    database_url: str = DEFAULT_DATABASE_URL


class ProductionSettings(Settings, EnvironmentSettings):
    secret_key: StrongSecret
    webhook_secret: StrongSecret
    support_email: EmailStr

    payment_processor_url: GatewayUrl
    payment_processor_api_key: SecretStr
    esim_provider_url: GatewayUrl
    esim_provider_api_key: SecretStr
    gateway_timeout_seconds: float = Field(default=10, gt=0)

    smtp_host: str
    smtp_port: int = Field(default=587, gt=0, lt=65_536)
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    sender_email: EmailStr

    trusted_proxies: Annotated[tuple[IPvAnyNetwork, ...], NoDecode] = ()
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_at_commas(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.secret_key == self.webhook_secret:
            raise ValueError("WEBHOOK_SECRET, which the provider knows, must not equal SECRET_KEY")
        if self.min_deposit_minor > self.max_deposit_minor:
            raise ValueError("MIN_DEPOSIT_MINOR must not exceed MAX_DEPOSIT_MINOR")
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def _read_environment(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        # The error's own text quotes the input values, which include the secrets.
        lines = ["The settings are invalid:"]
        for details in error.errors():
            names = [str(name).upper() for name in details["loc"][:1]]
            lines.append("  " + ": ".join([*names, details["msg"].removeprefix("Value error, ")]))
        raise ConfigurationError("\n".join(lines)) from None


def load_settings() -> ProductionSettings:
    return _read_environment(ProductionSettings)


def load_database_url() -> str:
    """Return DATABASE_URL without requiring the other settings."""
    return _read_environment(DatabaseSettings).database_url
