from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from email.utils import formataddr

from pydantic import HttpUrl, SecretStr

from landfall.gateways import Gateways
from landfall.gateways.http_client import GatewayHttpClient, RetryPolicy
from landfall.gateways.http_esim_provider import HttpEsimProvider
from landfall.gateways.http_payment_processor import HttpPaymentProcessor
from landfall.gateways.smtp_mailer import SmtpMailer
from landfall.production.settings import ProductionSettings


def create_mailer(settings: ProductionSettings) -> SmtpMailer:
    return SmtpMailer(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        sender=formataddr(("Landfall", settings.sender_email)),
        timeout_seconds=settings.gateway_timeout_seconds,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
    )


@asynccontextmanager
async def open_gateways(settings: ProductionSettings) -> AsyncIterator[Gateways]:
    def open_client(url: HttpUrl, api_key: SecretStr) -> aclosing[GatewayHttpClient]:
        retry_policy = RetryPolicy(timeout_seconds=settings.gateway_timeout_seconds)
        return aclosing(
            GatewayHttpClient(
                base_url=str(url), api_key=api_key.get_secret_value(), retry_policy=retry_policy
            )
        )

    async with (
        open_client(
            settings.payment_processor_url, settings.payment_processor_api_key
        ) as processor,
        open_client(settings.esim_provider_url, settings.esim_provider_api_key) as provider,
    ):
        yield Gateways(
            payment_processor=HttpPaymentProcessor(processor),
            esim_provider=HttpEsimProvider(provider),
            mailer=create_mailer(settings),
        )
