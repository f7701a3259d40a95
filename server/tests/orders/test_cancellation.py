from functools import partial

import pytest

from tests.purchases import (
    buy_esim,
    deposit_funds,
    get_balance,
    get_order_esim,
    get_outcome,
    list_captures,
    list_notifications,
    place_order,
    post_provider_events,
    post_refund,
    reload_order,
    run_concurrently,
)
from tests.responses import get_error


@pytest.fixture
def order(server, headers):
    return buy_esim(server, headers)


@pytest.fixture
def unreported_installation(server, headers, provider, order):
    """The provider knows of an installation whose event has not arrived."""
    provider.installed_iccids.add(get_order_esim(server, headers, order)["iccid"])


def test_unused_esim_is_refunded_to_card(server, headers, processor, order):
    assert get_outcome(post_refund(server, headers, order).json()) == ("refunded", "user_refund")
    assert list_captures(processor) == [(450, 450)]


def test_refund_revokes_esim(server, headers, provider, order):
    post_refund(server, headers, order)
    esim = get_order_esim(server, headers, order)
    assert (esim["state"], esim["qrPayload"], provider.deliveries) == ("failed", None, [])


def test_each_top_up_is_refunded_to_its_own_method(server, headers, processor, order):
    deposit_funds(server, headers, 500)
    buy_esim(server, headers, esimId=order["esimId"], method="wallet")
    buy_esim(server, headers, "JP-5GB-30D", esimId=order["esimId"])
    post_refund(server, headers, order)
    server.run_jobs()
    assert list_captures(processor) == [(450, 450), (500, 0), (1100, 1100)]
    assert get_balance(server, headers) == 500


def test_undelivered_top_up_is_included(server, headers, order):
    top_up = place_order(server, headers, esimId=order["esimId"])
    post_refund(server, headers, order)
    server.run_jobs()
    assert get_outcome(reload_order(server, headers, top_up)) == ("refunded", "user_refund")


def test_top_up_alone_is_refused(server, headers, order):
    top_up = buy_esim(server, headers, esimId=order["esimId"])
    assert get_error(post_refund(server, headers, top_up)) == (422, "refund_not_allowed")


def test_undelivered_order_is_refused(server, headers):
    response = post_refund(server, headers, place_order(server, headers))
    assert get_error(response) == (422, "refund_not_allowed")


def test_concurrent_requests_refund_once(server, headers, processor, order):
    responses = run_concurrently([partial(post_refund, server, headers, order)] * 10)
    server.run_jobs()
    assert {response.status_code for response in responses} == {200}
    assert list_captures(processor) == [(450, 450)]
    assert len(list_notifications(server, headers, "refund")) == 1


@pytest.mark.parametrize(("extra_seconds", "status_code"), [(0, 200), (1, 422)])
def test_refund_window_is_14_days(server, headers, order, extra_seconds, status_code):
    server.clock.advance(days=14, seconds=extra_seconds)
    assert post_refund(server, headers, order).status_code == status_code


def test_installed_esim_is_refused(server, headers, order):
    post_provider_events(server, {"type": "installed", "orderId": order["id"]})
    assert get_error(post_refund(server, headers, order)) == (422, "refund_not_allowed")


@pytest.mark.usefixtures("unreported_installation")
def test_installation_wins_if_provider_saw_it_first(server, headers, processor, order):
    assert get_error(post_refund(server, headers, order)) == (422, "refund_not_allowed")
    server.advance_time(minutes=5)
    assert list_captures(processor) == [(450, 0)]


@pytest.mark.usefixtures("unreported_installation")
def test_esim_stays_usable_after_refusal(server, headers, order):
    post_refund(server, headers, order)
    esim = get_order_esim(server, headers, order)
    assert (esim["state"], esim["canTopUp"]) == ("installed", True)


def test_refund_wins_over_later_installed_event(server, headers, order):
    post_refund(server, headers, order)
    post_provider_events(server, {"type": "installed", "orderId": order["id"]})
    assert get_order_esim(server, headers, order)["state"] == "failed"


def test_no_money_moves_without_confirmation(server, headers, processor, provider, order):
    provider.is_available = False
    assert get_error(post_refund(server, headers, order)) == (422, "provider_unavailable")
    server.advance_time(minutes=5)
    assert list_captures(processor) == [(450, 0)]


def test_cancellation_resumes_when_provider_returns(server, headers, provider, order):
    provider.is_available = False
    post_refund(server, headers, order)
    provider.is_available = True
    server.advance_time(minutes=1)
    assert reload_order(server, headers, order)["status"] == "refunded"


def test_unavailable_processor_leaves_refund_in_progress(server, headers, processor, order):
    processor.is_available = False
    assert get_outcome(post_refund(server, headers, order).json()) == ("failed", "user_refund")
