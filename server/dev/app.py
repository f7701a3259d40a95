"""The real API with fake gateways, an adjustable clock and the dev controls."""

import asyncio
import re

from fastapi import FastAPI, Request, Response
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from starlette.middleware.base import RequestResponseEndpoint

from dev.clock import AdjustableClock
from dev.controls import create_controls_router
from dev.controls.simulation import DEFAULT_PROVIDER_DELAY_SECONDS
from dev.demo_account import create_demo_account
from dev.gateways import FakeGateways
from dev.gateways.esim_provider import FakeEsimProvider
from dev.gateways.mailer import SentEmail
from dev.gateways.three_d_secure import create_three_d_secure_router
from dev.sample_catalog import load_sample_catalog
from landfall.app import create_app
from landfall.database import Database
from landfall.migrate import upgrade_database
from landfall.settings import Settings

_SIGN_IN_CODE_PATTERN = re.compile(r"^[0-9]{6}$", re.MULTILINE)


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("secret-key-of-the-dev-server-0123456789"),
        webhook_secret=SecretStr("webhook-secret-of-the-dev-server-0123456789"),
        seller_name="Landfall Example GmbH",
        seller_address="Beispielstraße 1, 10115 Berlin, Germany",
        seller_tax_id="DE000000000",
        support_email="support@example.com",
        sign_in_requests_per_address_per_hour=None,
    )


def _print_sign_in_code(email: SentEmail) -> None:
    if code := _SIGN_IN_CODE_PATTERN.search(email.text):
        print(f"Sign-in code for {email.to}: {code[0]}", flush=True)


async def _load_sample_data(settings: Settings, provider: FakeEsimProvider) -> None:
    database = Database(settings.database_url)
    try:
        await database.write(load_sample_catalog)
        await create_demo_account(settings, database, provider)
    finally:
        database.close()


def create_dev_app(database_url: str) -> FastAPI:
    """Migrate the database at `database_url`, load the sample data and return the app."""
    settings = build_dev_settings(database_url)
    gateways = FakeGateways()
    upgrade_database(database_url)
    asyncio.run(_load_sample_data(settings, gateways.esim_provider))

    gateways.esim_provider.delay_seconds = DEFAULT_PROVIDER_DELAY_SECONDS
    gateways.payment_processor.refunds_unknown_charges = True
    gateways.mailer.listeners.append(_print_sign_in_code)

    clock = AdjustableClock()
    app = create_app(settings, gateways, clock)
    app.include_router(create_controls_router(gateways, clock, app.state.worker))
    app.include_router(create_three_d_secure_router(gateways.payment_processor))

    @app.middleware("http")
    async def set_challenge_address(
        request: Request, call_next: RequestResponseEndpoint
    ) -> Response:
        """Put the 3-D Secure page on the address that the buyer's device used."""
        if request.method == "POST" and "authorization" in request.headers:
            gateways.payment_processor.base_url = str(request.base_url).rstrip("/")
        return await call_next(request)

    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "ETag", "Date"],
    )
    return app
