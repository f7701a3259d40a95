"""The HTTP adapter against the local processor server."""

import httpx
import pytest

from dev.gateways.payment_processor import FakePaymentProcessor
from dev.servers.common import PUBLISHABLE_KEY
from dev.servers.payment_processor import create_processor_app
from dev.servers.runners import run_http_server
from landfall.gateways.errors import GatewayUnavailableError
from landfall.gateways.http_payment_processor import HttpPaymentProcessor
from landfall.gateways.payment_processor import ChargeStatus, RefundStatus
from tests.gateways.clients import open_client

pytestmark = pytest.mark.anyio

KEY = "order:1"


@pytest.fixture
def fake():
    fake = FakePaymentProcessor()
    with run_http_server(create_processor_app(fake)) as fake.base_url:
        yield fake


@pytest.fixture
async def adapter(fake):
    async with open_client(fake.base_url) as client:
        yield HttpPaymentProcessor(client)


async def create_charge(adapter, payment_token="tok_approve"):
    return await adapter.create_charge(
        KEY, amount_minor=500, currency="EUR", method="card", payment_token=payment_token
    )


async def post_request(url, **options):
    async with httpx.AsyncClient() as client:
        return await client.post(url, **options)


async def tokenize_card(fake, number):
    card = {"number": number, "expiryMonth": 12, "expiryYear": 2030, "cvc": "123"}
    headers = {"Authorization": f"Bearer {PUBLISHABLE_KEY}"}
    return await post_request(f"{fake.base_url}/tokens", json=card, headers=headers)


async def test_tokenized_card_is_captured_with_its_brand_and_last_digits(fake, adapter):
    token = (await tokenize_card(fake, "4242424242424242")).json()["token"]

    charge = await create_charge(adapter, token)

    assert charge.status is ChargeStatus.CAPTURED
    assert (charge.card_brand, charge.card_last4) == ("visa", "4242")


async def test_invalid_card_gets_no_token(fake):
    response = await tokenize_card(fake, "1234")

    assert (response.status_code, response.json()) == (422, {"code": "invalid_card"})


async def test_decline_is_a_result(adapter):
    assert (await create_charge(adapter, "tok_decline")).status is ChargeStatus.DECLINED


async def test_failure_after_the_capture_is_retried_without_a_second_capture(fake, adapter):
    charge = await create_charge(adapter, "tok_timeout")

    assert charge.status is ChargeStatus.CAPTURED
    assert [capture.amount_minor for capture in fake.captures] == [500]


async def test_lookup_returns_the_charge(adapter):
    charge = await create_charge(adapter)

    assert await adapter.find_charge(KEY) == charge


async def test_lookup_of_an_unknown_key_returns_none(adapter):
    assert await adapter.find_charge(KEY) is None


@pytest.mark.parametrize(
    ("answer", "expected"), [("approve", ChargeStatus.CAPTURED), ("decline", ChargeStatus.DECLINED)]
)
async def test_three_d_secure_answer_settles_the_pending_charge(adapter, answer, expected):
    pending_charge = await create_charge(adapter, "tok_3ds")

    await post_request(f"{pending_charge.next_action_url}/{answer}")

    assert pending_charge.status is ChargeStatus.PENDING
    assert (await adapter.find_charge(KEY)).status is expected


async def test_cancellation_ends_a_pending_charge(adapter):
    await create_charge(adapter, "tok_3ds")

    assert (await adapter.cancel_charge(KEY)).status is ChargeStatus.CANCELLED


async def test_cancellation_stops_a_charge_that_arrives_later(adapter):
    await adapter.cancel_charge(KEY)

    assert (await create_charge(adapter)).status is ChargeStatus.CANCELLED


async def test_cancellation_reports_an_earlier_capture(adapter):
    await create_charge(adapter)

    assert (await adapter.cancel_charge(KEY)).status is ChargeStatus.CAPTURED


async def test_repeated_partial_refund_is_paid_once(fake, adapter):
    await create_charge(adapter)

    for _ in range(2):
        status = await adapter.refund_charge(KEY, refund_key="refund:1", amount_minor=200)
        assert status is RefundStatus.SUCCEEDED

    assert fake.captures[0].refunded_minor == 200


async def test_refund_above_the_captured_amount_is_refused(adapter):
    await create_charge(adapter)

    status = await adapter.refund_charge(KEY, refund_key="refund:1", amount_minor=501)

    assert status is RefundStatus.REFUSED


async def test_wrong_api_key_is_not_taken_for_a_decline(fake):
    async with open_client(fake.base_url, api_key="wrong") as client:
        with pytest.raises(GatewayUnavailableError, match="status 401"):
            await create_charge(HttpPaymentProcessor(client))
