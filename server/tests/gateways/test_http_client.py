import httpx
import pytest
from fastapi import FastAPI, Request, Response
from pydantic import TypeAdapter

from dev.servers.runners import LOOPBACK_HOST
from landfall.gateways.errors import GatewayUnavailableError
from landfall.gateways.http_client import RetryPolicy
from tests.gateways.clients import connect_to_app, open_client

pytestmark = pytest.mark.anyio

INTEGER_TYPE = TypeAdapter(int)


def create_scripted_app(*responses):
    """Return an app that answers with `responses` in order, and records the request headers."""
    app = FastAPI()
    app.state.headers = []

    @app.api_route("/resource", methods=["GET", "POST"])
    async def respond(request: Request):
        app.state.headers.append(request.headers)
        return responses[len(app.state.headers) - 1]

    return app


async def post_to_app(app, **client_options):
    async with connect_to_app(app, **client_options) as client:
        return await client.post_resource("/resource", INTEGER_TYPE, idempotency_key="key-1")


@pytest.mark.parametrize("status", [429, 500, 502, 503])
async def test_transient_status_is_retried_under_the_same_key(status):
    app = create_scripted_app(Response(status_code=status), Response("7"))

    assert await post_to_app(app) == 7
    assert [headers["Idempotency-Key"] for headers in app.state.headers] == ["key-1", "key-1"]


async def test_retries_end_after_three_attempts():
    app = create_scripted_app(*[Response(status_code=503)] * 3, Response("7"))

    with pytest.raises(GatewayUnavailableError, match="status 503"):
        await post_to_app(app)
    assert len(app.state.headers) == 3


@pytest.mark.parametrize("status", [302, 400, 401, 404])
async def test_status_outside_the_contract_is_no_definite_answer_and_is_not_retried(status):
    app = create_scripted_app(Response(status_code=status), Response("7"))

    with pytest.raises(GatewayUnavailableError, match=f"status {status}"):
        await post_to_app(app)


async def test_error_about_an_invalid_body_does_not_quote_it():
    app = create_scripted_app(Response('"LPA:1$smdp.example.com$AB-12"'))

    with pytest.raises(GatewayUnavailableError, match="invalid") as error:
        await post_to_app(app)
    assert "AB-12" not in str(error.value)


async def test_lookup_of_a_missing_resource_returns_none():
    async with connect_to_app(create_scripted_app(Response(status_code=404))) as client:
        assert await client.find_resource("/resource", INTEGER_TYPE) is None


async def test_call_to_a_silent_server_times_out():
    async def wait_for_disconnect(scope, receive, send):
        while (await receive())["type"] != "http.disconnect":
            pass

    with pytest.raises(GatewayUnavailableError, match="Timeout"):
        await post_to_app(wait_for_disconnect, timeout_seconds=0.1)


async def test_retry_after_does_not_extend_the_timeout():
    app = create_scripted_app(Response(status_code=429, headers={"Retry-After": "3600"}))

    with pytest.raises(GatewayUnavailableError, match="Timeout"):
        await post_to_app(app, timeout_seconds=0.1)


async def test_refused_connection_is_an_outage(closed_port):
    async with open_client(f"http://{LOOPBACK_HOST}:{closed_port}") as client:
        with pytest.raises(GatewayUnavailableError, match="ConnectError"):
            await client.find_resource("/resource", INTEGER_TYPE)


def test_retry_delay_doubles():
    policy = RetryPolicy(timeout_seconds=10)

    assert [policy.get_delay_seconds(attempt, None) for attempt in (1, 2)] == [0.25, 0.5]


def test_retry_after_replaces_the_retry_delay():
    response = httpx.Response(429, headers={"Retry-After": "3"})

    assert RetryPolicy(timeout_seconds=10).get_delay_seconds(1, response) == 3
