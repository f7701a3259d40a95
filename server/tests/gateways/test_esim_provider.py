"""The HTTP adapter against the local provider server."""

import pytest

from dev.gateways.esim_provider import FakeEsimProvider, ProviderMode
from dev.servers.esim_provider import create_provider_app
from landfall.gateways.errors import GatewayUnavailableError
from landfall.gateways.esim_provider import CancellationStatus, ProviderOrder, ProviderOrderStatus
from landfall.gateways.http_esim_provider import HttpEsimProvider
from tests.gateways.clients import connect_to_app

pytestmark = pytest.mark.anyio

KEY = "order-1"
PLAN_ID = "JP-1GB-7D"


@pytest.fixture
def fake():
    return FakeEsimProvider()


@pytest.fixture
async def adapter(fake):
    async with connect_to_app(create_provider_app(fake)) as client:
        yield HttpEsimProvider(client)


async def test_order_returns_the_profile_unchanged(fake, adapter):
    order = await adapter.create_order(KEY, plan_id=PLAN_ID)

    assert order.profile.qr_payload.startswith("LPA:1$")
    assert order == fake.records_by_key[KEY].order


async def test_repeated_key_returns_the_same_esim(adapter):
    first_order = await adapter.create_order(KEY, plan_id=PLAN_ID)

    assert await adapter.create_order(KEY, plan_id=PLAN_ID) == first_order


async def test_top_up_has_no_profile(adapter):
    order = await adapter.create_order(KEY, plan_id=PLAN_ID, iccid="8900000000000000001")

    assert order == ProviderOrder(ProviderOrderStatus.READY)


async def test_definite_error_is_a_result(fake, adapter):
    fake.mode = ProviderMode.ERROR

    assert (await adapter.create_order(KEY, plan_id=PLAN_ID)).status is ProviderOrderStatus.FAILED


async def test_timeout_is_not_taken_for_a_definite_error(fake, adapter):
    fake.mode = ProviderMode.TIMEOUT

    with pytest.raises(GatewayUnavailableError):
        await adapter.create_order(KEY, plan_id=PLAN_ID)


async def test_lookup_finds_an_asynchronous_delivery(fake, adapter):
    fake.mode = ProviderMode.PENDING
    pending_order = await adapter.create_order(KEY, plan_id=PLAN_ID)

    delivered_order = fake.deliver_order(KEY)

    assert pending_order == ProviderOrder(ProviderOrderStatus.PENDING)
    assert await adapter.find_order(KEY) == delivered_order


async def test_lookup_of_an_unknown_key_returns_none(adapter):
    assert await adapter.find_order(KEY) is None


async def test_cancellation_revokes_a_ready_esim(fake, adapter):
    await adapter.create_order(KEY, plan_id=PLAN_ID)

    assert await adapter.cancel_order(KEY) is CancellationStatus.CANCELLED
    assert fake.deliveries == []


async def test_cancellation_of_an_installed_esim_is_refused(fake, adapter):
    order = await adapter.create_order(KEY, plan_id=PLAN_ID)
    fake.installed_iccids.add(order.profile.iccid)

    assert await adapter.cancel_order(KEY) is CancellationStatus.REFUSED


async def test_cancellation_stops_an_order_that_arrives_later(adapter):
    await adapter.cancel_order(KEY)

    order = await adapter.create_order(KEY, plan_id=PLAN_ID)

    assert order.status is ProviderOrderStatus.CANCELLED
