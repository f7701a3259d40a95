import pytest

from tests.harness import build_settings, create_temporary_database, start_server
from tests.users import sign_in


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(request, database_url):
    """Override values with `@pytest.mark.settings(name=value)`."""
    marker = request.node.get_closest_marker("settings")
    return build_settings(database_url=database_url, **(marker.kwargs if marker else {}))


@pytest.fixture
def server(settings):
    with start_server(settings) as server:
        yield server


@pytest.fixture
def client(server):
    return server.client


@pytest.fixture
def clock(server):
    return server.clock


@pytest.fixture
def processor(server):
    return server.gateways.payment_processor


@pytest.fixture
def provider(server):
    return server.gateways.esim_provider


@pytest.fixture
def mailer(server):
    return server.gateways.mailer


@pytest.fixture
def headers(server):
    """The request headers of a signed-in user."""
    return sign_in(server)
