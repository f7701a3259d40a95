import socket

import pytest

from dev.servers.runners import LOOPBACK_HOST


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def closed_port():
    """A port that is reserved and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        yield reserved_socket.getsockname()[1]
