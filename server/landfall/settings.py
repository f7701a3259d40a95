"""Configuration of the server."""

from pydantic import BaseModel, Field, SecretStr

DEFAULT_DATABASE_URL = "sqlite:///landfall.sqlite3"
BASIS_POINTS_PER_UNIT = 10_000


class Settings(BaseModel, frozen=True, extra="forbid"):
    """Everything that `create_app` can be configured with. It does not read the environment."""

    database_url: str = DEFAULT_DATABASE_URL
    secret_key: SecretStr
    webhook_secret: SecretStr

    currency: str = Field(default="EUR", pattern=r"^[A-Z]{3}$")
    tax_rate_basis_points: int = Field(default=2000, ge=0, le=BASIS_POINTS_PER_UNIT)
    seller_name: str
    seller_address: str
    seller_tax_id: str
    support_email: str

    sign_in_code_lifetime_seconds: int = Field(default=600, ge=60)
    sign_in_attempts_per_code: int = Field(default=5, gt=0)
    sign_in_codes_per_hour: int = Field(default=5, gt=0)
    sign_in_failures_per_day: int = Field(default=15, gt=0)
    sign_in_requests_per_address_per_hour: int | None = Field(default=100, gt=0)
    token_lifetime_days: int = Field(default=90, gt=0)

    pending_payment_timeout_seconds: int = Field(default=1800, gt=0)
    provisioning_timeout_seconds: int = Field(default=600, gt=0)
    refund_window_days: int = Field(default=14, ge=0)
    min_deposit_minor: int = Field(default=500, gt=0)
    max_deposit_minor: int = Field(default=50_000, gt=0)
    commission_percent: int = Field(default=10, ge=0, le=100)
    receipt_retention_years: int = Field(default=10, gt=0)

    worker_enabled: bool = True
    job_lease_seconds: float = Field(default=60, gt=0)
