"""Middleware of every entry point. It is pure ASGI, because it runs on every request."""

from fastapi import FastAPI, HTTPException
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from landfall.compression import CompressionMiddleware

MAX_BODY_BYTES = 64 * 1024
MAX_BODY_BYTES_BY_PATH = {"/webhooks/usage": 1024 * 1024}


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered.

    Starlette's own limit answers in plain text, not with the API's error body.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], MAX_BODY_BYTES)
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"The request body is over {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", "0")))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        return await self._app(scope, receive_within_limit, send)


class NoStoreMiddleware:
    """Keeps tokens and activation codes out of HTTP caches, unless a route sets its own policy."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_policy(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self._app(scope, receive, send_with_cache_policy)


def install_middleware(app: FastAPI) -> None:
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    # The fastest level suffices for JSON, and travellers' links are often throttled.
    app.add_middleware(CompressionMiddleware, minimum_size=1024, compresslevel=1)
