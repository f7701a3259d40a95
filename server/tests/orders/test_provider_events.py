from functools import partial

import pytest

from dev.gateways.esim_provider import ProviderMode
from tests.purchases import (
    buy_esim,
    get_order_esim,
    get_outcome,
    list_captures,
    list_notifications,
    post_provider_events,
    reload_order,
    run_concurrently,
)

QR_PAYLOAD = "LPA:1$smdp.example.com$AB-12$$1"


@pytest.fixture
def order(server, headers, provider):
    """A paid order that the provider will complete later."""
    provider.mode = ProviderMode.PENDING
    return buy_esim(server, headers)


def build_event(event_type, order):
    return {"type": event_type, "orderId": order["id"], "iccid": "8944", "qrPayload": QR_PAYLOAD}


def test_ready_event_delivers_esim(server, headers, order):
    response = post_provider_events(server, build_event("ready", order))
    esim = get_order_esim(server, headers, order)
    assert response.status_code == 204
    assert (esim["qrPayload"], esim["activationCode"]) == (QR_PAYLOAD, "AB-12")


def test_repeated_ready_event_notifies_once(server, headers, order):
    post_provider_events(server, build_event("ready", order), build_event("ready", order))
    assert len(list_notifications(server, headers, "esim_ready")) == 1


def test_ready_event_without_profile_is_skipped(server, headers, order):
    post_provider_events(server, {"type": "ready", "orderId": order["id"]})
    assert reload_order(server, headers, order)["status"] == "provisioning"


def test_ready_event_completes_top_up(server, headers, order):
    post_provider_events(server, build_event("ready", order))
    top_up = buy_esim(server, headers, esimId=order["esimId"])
    post_provider_events(server, {"type": "ready", "orderId": top_up["id"]})
    assert reload_order(server, headers, top_up)["status"] == "completed"


def test_installed_event_marks_esim(server, headers, order):
    post_provider_events(server, build_event("ready", order), build_event("installed", order))
    assert get_order_esim(server, headers, order)["state"] == "installed"


def test_failed_event_refunds_order(server, headers, order):
    post_provider_events(server, build_event("failed", order))
    server.run_jobs()
    assert get_outcome(reload_order(server, headers, order)) == ("refunded", "provider_failed")


@pytest.mark.parametrize(
    "bad_event",
    [
        None,
        {"type": "unknown", "orderId": "x"},
        {"type": "ready", "orderId": "\x00"},
        {"type": "failed", "orderId": "unknown"},
    ],
)
def test_bad_event_does_not_reject_batch(server, headers, order, bad_event):
    response = post_provider_events(server, bad_event, build_event("ready", order))
    assert response.status_code == 204
    assert reload_order(server, headers, order)["status"] == "completed"


def test_unsigned_batch_is_refused(client, order):
    response = client.post("/webhooks/esims", json={"events": [build_event("ready", order)]})
    assert response.status_code == 401


def test_late_esim_is_cancelled_and_not_delivered(server, headers, provider, order):
    provider.deliver_order(order["id"])
    server.clock.advance(minutes=10)
    post_provider_events(server, build_event("ready", order))
    server.run_jobs()
    assert get_order_esim(server, headers, order)["qrPayload"] is None
    assert provider.deliveries == []


def test_error_and_deadline_together_refund_once(server, headers, processor, order):
    server.clock.advance(minutes=10)
    send_error = partial(post_provider_events, server, build_event("failed", order))
    run_concurrently([send_error, server.run_jobs, send_error])
    server.run_jobs()
    assert list_captures(processor) == [(450, 450)]
    assert len(list_notifications(server, headers, "refund")) == 1
