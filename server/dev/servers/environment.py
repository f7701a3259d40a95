from collections.abc import Iterator
from contextlib import contextmanager

from dev.gateways import FakeGateways
from dev.servers.common import API_KEY
from dev.servers.esim_provider import create_provider_app
from dev.servers.payment_processor import create_processor_app
from dev.servers.runners import LOOPBACK_HOST, run_http_server, run_smtp_server


@contextmanager
def run_gateway_servers(gateways: FakeGateways) -> Iterator[dict[str, str]]:
    """Serve `gateways`, and yield the variables that point the production entry at them."""
    with (
        run_http_server(create_processor_app(gateways.payment_processor)) as processor_url,
        run_http_server(create_provider_app(gateways.esim_provider)) as provider_url,
        run_smtp_server(gateways.mailer) as smtp_port,
    ):
        gateways.payment_processor.base_url = processor_url
        yield {
            "PAYMENT_PROCESSOR_URL": processor_url,
            "PAYMENT_PROCESSOR_API_KEY": API_KEY,
            "ESIM_PROVIDER_URL": provider_url,
            "ESIM_PROVIDER_API_KEY": API_KEY,
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
        }
