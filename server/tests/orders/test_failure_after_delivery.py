"""A `failed` event for an order that is already delivered."""

import pytest

from landfall.gateways.esim_provider import ProviderOrder, ProviderOrderStatus
from landfall.support.requests import list_support_requests
from tests.esims.helpers import PurchasedEsim
from tests.purchases import get_outcome, list_captures, post_provider_events, reload_order


@pytest.fixture
def esim(server, headers):
    return PurchasedEsim(server, headers)


def send_failed_event(server, order):
    post_provider_events(server, {"type": "failed", "orderId": order["id"]})
    server.run_jobs()


def fail_at_provider(server, order):
    record = server.gateways.esim_provider.records_by_key[order["id"]]
    record.order = ProviderOrder(ProviderOrderStatus.FAILED)
    send_failed_event(server, order)


def test_stale_event_changes_nothing(server, esim):
    expected = esim.fetch()
    send_failed_event(server, esim.order)
    assert esim.fetch() == expected


def test_unused_esim_is_refunded(server, headers, esim):
    fail_at_provider(server, esim.order)
    assert get_outcome(reload_order(server, headers, esim.order)) == ("refunded", "provider_failed")


def test_top_ups_are_refunded_with_their_esim(server, processor, esim):
    esim.buy_top_up("JP-5GB-30D")
    fail_at_provider(server, esim.order)
    assert list_captures(processor) == [(450, 450), (1100, 1100)]


def test_failed_top_up_is_refunded_alone(server, processor, esim):
    esim.report_usage(100)
    fail_at_provider(server, esim.buy_top_up("JP-5GB-30D"))
    assert list_captures(processor) == [(450, 0), (1100, 1100)]


def test_used_esim_stays_active(server, esim):
    esim.report_usage(100)
    fail_at_provider(server, esim.order)
    assert esim.fetch()["state"] == "active"


def test_used_esim_goes_to_support_once(server, esim):
    esim.report_usage(100)
    fail_at_provider(server, esim.order)
    fail_at_provider(server, esim.order)
    [(request, _email)] = server.read(list_support_requests, 10)
    assert request.order_id == esim.order["id"]


def test_check_outlasts_an_outage_of_the_provider(server, headers, provider, esim):
    provider.is_available = False
    fail_at_provider(server, esim.order)
    provider.is_available = True
    server.advance_time(minutes=5)
    assert reload_order(server, headers, esim.order)["status"] == "refunded"
