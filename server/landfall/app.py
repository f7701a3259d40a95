"""Assembles the API from its settings, gateways and clock."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from landfall import domains, health
from landfall.clock import Clock
from landfall.context import Context
from landfall.database import Database
from landfall.errors import ERROR_RESPONSES, install_error_handlers
from landfall.gateways import Gateways
from landfall.jobs.worker import Worker
from landfall.middleware import install_middleware
from landfall.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 5


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    worker: Worker = app.state.worker
    worker_tasks = []
    if context.settings.worker_enabled:
        worker_tasks.append(asyncio.create_task(worker.run_forever()))
    yield
    for task in worker_tasks:
        task.cancel()
    await asyncio.gather(*worker_tasks, return_exceptions=True)
    await worker.stop(SHUTDOWN_TIMEOUT_SECONDS)
    context.database.close()


def create_api() -> FastAPI:
    """Return the routes and error handlers, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Landfall",
        version=version("landfall"),
        lifespan=_run_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
    )
    install_error_handlers(app)
    app.include_router(health.router)
    for router in domains.load_routers():
        app.include_router(router, responses=ERROR_RESPONSES)
    return app


def create_app(settings: Settings, gateways: Gateways, clock: Clock) -> FastAPI:
    domains.load_metadata()
    app = create_api()
    app.state.context = Context(settings, Database(settings.database_url), gateways, clock)
    app.state.worker = Worker(app.state.context, domains.load_job_handlers())
    install_middleware(app)
    return app
