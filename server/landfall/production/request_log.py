import logging
import secrets
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from landfall.production.logs import request_id

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id, returned as `X-Request-Id`, and logs one entry for it."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        current_id = secrets.token_hex(8)
        # Not reset, so that uvicorn's entry for an unhandled exception has the id as well.
        request_id.set(current_id)
        start_time = time.perf_counter()
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", current_id)
            await send(message)

        try:
            return await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                # The template, because the path and the query are the client's input.
                "route": getattr(scope.get("route"), "path", None),
                "status": status,
                "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
                "clientAddress": scope["client"][0] if scope["client"] else None,
            }
            logger.info("Request finished", extra={"fields": fields})
