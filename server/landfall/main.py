"""The production entry, which `landfall serve` runs."""

import asyncio

import uvicorn
from uvicorn.loops.auto import auto_loop_factory

from landfall.app import create_app
from landfall.clock import SystemClock
from landfall.production.context import require_migrated_database
from landfall.production.gateways import open_gateways
from landfall.production.logs import configure_logging
from landfall.production.request_log import RequestLogMiddleware
from landfall.production.settings import ProductionSettings, load_settings

# Above the 60 seconds for which common proxies keep an idle connection, so that they close first.
KEEP_ALIVE_SECONDS = 75
GRACEFUL_SHUTDOWN_SECONDS = 15


def run_server(host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM. Raises `ConfigurationError` before it listens."""
    settings = load_settings()
    require_migrated_database(settings.database_url)
    configure_logging(settings.log_level)
    with asyncio.Runner(loop_factory=auto_loop_factory()) as runner:
        runner.run(_serve_app(settings, host, port))


async def _serve_app(settings: ProductionSettings, host: str, port: int) -> None:
    async with open_gateways(settings) as gateways:
        config = uvicorn.Config(
            RequestLogMiddleware(create_app(settings, gateways, SystemClock())),
            host=host,
            port=port,
            ws="none",
            log_config=None,
            access_log=False,
            server_header=False,
            forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        )
        await uvicorn.Server(config).serve()
