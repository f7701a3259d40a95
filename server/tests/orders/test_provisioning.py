import pytest

from dev.gateways.esim_provider import ProviderMode
from landfall.gateways.esim_provider import EsimProfile, ProviderOrder, ProviderOrderStatus
from tests.purchases import (
    buy_esim,
    get_order_esim,
    get_outcome,
    list_captures,
    place_order,
    reload_order,
)


def test_paid_order_delivers_profile_of_provider(server, headers, provider):
    order = buy_esim(server, headers)
    esim = get_order_esim(server, headers, order)
    assert (order["status"], esim["state"]) == ("completed", "ready")
    assert esim["qrPayload"] == provider.deliveries[0].order.profile.qr_payload


def test_provider_error_refunds_at_once(server, headers, processor, provider):
    provider.mode = ProviderMode.ERROR
    order = buy_esim(server, headers)
    assert get_outcome(order) == ("refunded", "provider_failed")
    assert list_captures(processor) == [(450, 450)]


def test_provider_error_fails_esim(server, headers, provider):
    provider.mode = ProviderMode.ERROR
    assert get_order_esim(server, headers, buy_esim(server, headers))["state"] == "failed"


def test_provider_timeout_is_retried(server, headers, provider):
    provider.mode = ProviderMode.TIMEOUT
    order = buy_esim(server, headers)
    assert order["status"] == "provisioning"
    provider.mode = ProviderMode.OK
    server.advance_time(minutes=9)
    assert reload_order(server, headers, order)["status"] == "completed"


def test_pending_delivery_is_found_without_event(server, headers, provider):
    provider.mode = ProviderMode.PENDING
    order = buy_esim(server, headers)
    provider.deliver_order(order["id"])
    server.advance_time(seconds=2)
    assert reload_order(server, headers, order)["status"] == "completed"


def test_order_is_refunded_10_minutes_after_payment(server, headers, provider):
    provider.mode = ProviderMode.TIMEOUT
    order = buy_esim(server, headers)
    server.advance_time(minutes=9, seconds=59)
    assert reload_order(server, headers, order)["status"] == "provisioning"
    server.advance_time(seconds=1)
    assert get_outcome(reload_order(server, headers, order)) == ("refunded", "provisioning_timeout")


def test_deadline_counts_from_payment_not_from_creation(server, headers, processor):
    order = place_order(server, headers, paymentToken="tok_3ds")
    server.advance_time(minutes=15)
    processor.complete_authentication(order["id"], is_approved=True)
    server.advance_time(minutes=1)
    assert reload_order(server, headers, order)["status"] == "completed"


def test_refund_does_not_wait_for_unavailable_provider(server, headers, processor, provider):
    provider.is_available = False
    buy_esim(server, headers)
    server.advance_time(minutes=10)
    assert list_captures(processor) == [(450, 450)]


def test_esim_delivered_unnoticed_is_cancelled_when_provider_returns(server, headers, provider):
    provider.mode = ProviderMode.PENDING
    order = buy_esim(server, headers)
    provider.deliver_order(order["id"])
    provider.is_available = False
    server.advance_time(minutes=10)
    provider.is_available = True
    server.advance_time(minutes=5)
    assert provider.records_by_key[order["id"]].order.status == "cancelled"


@pytest.mark.parametrize("profile", [None, EsimProfile("8900", "not an activation code")])
def test_unusable_profile_is_refunded(server, headers, provider, profile):
    provider.mode = ProviderMode.PENDING
    order = buy_esim(server, headers)
    provider.records_by_key[order["id"]].order = ProviderOrder(ProviderOrderStatus.READY, profile)
    server.advance_time(seconds=2)
    assert get_outcome(reload_order(server, headers, order)) == ("refunded", "provider_failed")
