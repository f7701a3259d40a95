import pytest

from tests.purchases import (
    capture_on_cancel,
    get_outcome,
    list_captures,
    place_order,
    post_order,
    reload_order,
)


@pytest.fixture
def unsent_order(server, headers, processor):
    """A pending order whose charge never reached the processor."""
    processor.is_available = False
    order = place_order(server, headers, clientOrderKey="key")
    processor.is_available = True
    return order


@pytest.fixture
def challenged_order(server, headers):
    """A pending order that waits for 3-D Secure."""
    return place_order(server, headers, paymentToken="tok_3ds")


def test_timeout_keeps_order_pending(server, headers):
    assert place_order(server, headers, paymentToken="tok_timeout")["status"] == "pending"


@pytest.mark.parametrize("retry_token", ["tok_timeout", None])
def test_retry_after_timeout_settles_same_charge(server, headers, processor, retry_token):
    place_order(server, headers, clientOrderKey="key", paymentToken="tok_timeout")
    response = post_order(server, headers, clientOrderKey="key", paymentToken=retry_token)
    assert (response.status_code, response.json()["status"]) == (409, "paid")
    assert len(processor.captures) == 1


def test_job_completes_order_whose_capture_timed_out(server, headers):
    order = place_order(server, headers, paymentToken="tok_timeout")
    server.advance_time(seconds=5)
    assert reload_order(server, headers, order)["status"] == "completed"


def test_job_never_starts_charge(server, processor, unsent_order):
    server.advance_time(minutes=29)
    assert processor.records_by_key == {}


def test_retry_sends_charge_that_never_arrived(server, headers, unsent_order):
    assert post_order(server, headers, clientOrderKey="key").json()["status"] == "paid"


def test_payment_expires_after_30_minutes(server, headers, unsent_order):
    server.advance_time(minutes=29, seconds=59)
    assert reload_order(server, headers, unsent_order)["status"] == "pending"
    server.advance_time(seconds=1)
    assert get_outcome(reload_order(server, headers, unsent_order)) == ("failed", "payment_expired")


def test_retry_postpones_expiry(server, headers, challenged_order):
    server.advance_time(minutes=20)
    post_order(server, headers, clientOrderKey=challenged_order["clientOrderKey"])
    server.advance_time(minutes=20)
    assert reload_order(server, headers, challenged_order)["status"] == "pending"


def test_expiry_cancels_charge_at_processor(server, processor, challenged_order):
    server.advance_time(minutes=30)
    assert processor.records_by_key[challenged_order["id"]].charge.status == "cancelled"


def test_payment_does_not_expire_while_processor_is_down(server, headers, processor):
    order = place_order(server, headers, paymentToken="tok_timeout")
    processor.is_available = False
    server.advance_time(hours=1)
    processor.is_available = True
    server.advance_time(minutes=5)
    assert reload_order(server, headers, order)["status"] == "completed"


def test_3d_secure_order_has_next_action_url(challenged_order):
    assert challenged_order["status"] == "pending"
    assert challenged_order["nextActionUrl"].endswith(challenged_order["id"])


@pytest.mark.parametrize(("is_approved", "status"), [(True, "completed"), (False, "failed")])
def test_3d_secure_answer_settles_order(
    server, headers, processor, challenged_order, is_approved, status
):
    processor.complete_authentication(challenged_order["id"], is_approved=is_approved)
    server.advance_time(seconds=5)
    order = reload_order(server, headers, challenged_order)
    assert (order["status"], order["nextActionUrl"]) == (status, None)


def test_late_capture_is_refunded(server, headers, processor, provider, challenged_order):
    capture_on_cancel(processor)
    server.advance_time(minutes=30)
    order = reload_order(server, headers, challenged_order)
    assert get_outcome(order) == ("refunded", "late_capture")
    assert list_captures(processor) == [(450, 450)]
    assert provider.deliveries == []
