from contextlib import aclosing, asynccontextmanager

from dev.servers.common import API_KEY
from dev.servers.runners import run_http_server
from landfall.gateways.http_client import GatewayHttpClient, RetryPolicy


def open_client(base_url, *, api_key=API_KEY, timeout_seconds=30):
    retry_policy = RetryPolicy(timeout_seconds=timeout_seconds, initial_delay_seconds=0)
    return aclosing(
        GatewayHttpClient(base_url=base_url, api_key=api_key, retry_policy=retry_policy)
    )


@asynccontextmanager
async def connect_to_app(app, **client_options):
    with run_http_server(app) as base_url:
        async with open_client(base_url, **client_options) as client:
            yield client
