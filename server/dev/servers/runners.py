"""Runs the local servers on free loopback ports, each in a thread."""

import asyncio
import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

import uvicorn
from aiosmtpd.smtp import SMTP, Envelope, Session
from anyio.from_thread import start_blocking_portal
from starlette.types import ASGIApp

from dev.gateways.mailer import FakeMailer
from landfall.gateways.errors import GatewayUnavailableError

LOOPBACK_HOST = "127.0.0.1"


@contextmanager
def run_http_server(app: ASGIApp) -> Iterator[str]:
    """Yield the base URL of `app`."""
    config = uvicorn.Config(app, ws="none", lifespan="off", log_config=None, access_log=False)
    server = uvicorn.Server(config)
    # The socket queues connections from now on, so nobody has to wait for the thread.
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        thread.start()
        try:
            yield url
        finally:
            server.should_exit = True
            thread.join()


class SmtpHandler:
    def __init__(self, mailer: FakeMailer) -> None:
        self._mailer = mailer

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        try:
            await self._mailer.send_message(message)
        except GatewayUnavailableError:
            return f"451 Cannot deliver to {envelope.rcpt_tos[0]} now"
        return "250 OK"


@contextmanager
def run_smtp_server(mailer: FakeMailer) -> Iterator[int]:
    """Yield the port of an SMTP server that delivers to `mailer`."""
    with start_blocking_portal() as portal:
        server = portal.call(_start_smtp_server, mailer)
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            portal.call(server.close)


async def _start_smtp_server(mailer: FakeMailer) -> asyncio.Server:
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(SmtpHandler(mailer), hostname="localhost"), LOOPBACK_HOST, 0
    )
