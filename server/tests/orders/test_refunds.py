import pytest

from dev.gateways.esim_provider import ProviderMode
from landfall.errors import ApiError
from landfall.gateways.errors import GatewayUnavailableError
from landfall.orders.refunds import refund_order_as_staff
from landfall.support.requests import list_support_requests
from tests.purchases import (
    buy_esim,
    get_order_esim,
    get_outcome,
    list_captures,
    list_notifications,
    place_order,
    reload_order,
)


@pytest.fixture
def failing_order(server, headers, provider):
    """A paid order that fails when the jobs run."""
    provider.mode = ProviderMode.ERROR
    return place_order(server, headers)


def refund_as_staff(server, order):
    server.write(refund_order_as_staff, order["id"], server.clock.now())
    server.run_jobs()


def test_order_is_failed_until_money_is_back(server, headers, processor, failing_order):
    processor.is_available = False
    server.run_jobs()
    assert get_outcome(reload_order(server, headers, failing_order)) == (
        "failed",
        "provider_failed",
    )
    assert list_notifications(server, headers, "refund") == []


@pytest.mark.parametrize(("flag", "value"), [("is_available", False), ("refuses_refunds", True)])
def test_refund_is_retried(server, headers, processor, failing_order, flag, value):
    setattr(processor, flag, value)
    server.run_jobs()
    setattr(processor, flag, not value)
    server.advance_time(minutes=5)
    assert reload_order(server, headers, failing_order)["status"] == "refunded"


def test_refund_with_lost_response_is_paid_once(server, headers, processor, failing_order):
    refund_charge = processor.refund_charge

    async def refund_and_time_out(*args, **kwargs):
        processor.refund_charge = refund_charge
        await refund_charge(*args, **kwargs)
        raise GatewayUnavailableError

    processor.refund_charge = refund_and_time_out
    server.run_jobs()
    server.advance_time(minutes=5)
    assert list_captures(processor) == [(450, 450)]
    assert reload_order(server, headers, failing_order)["status"] == "refunded"


def test_refused_refund_goes_to_support_once(server, processor, failing_order):
    processor.refuses_refunds = True
    server.run_jobs()
    server.advance_time(minutes=5)
    [(request, _email)] = server.read(list_support_requests, 10)
    assert failing_order["id"] in request.message


def test_refund_notification_names_order(server, headers, failing_order):
    server.run_jobs()
    [notification] = list_notifications(server, headers, "refund")
    assert (notification["targetId"], notification["amountMinor"]) == (failing_order["id"], 450)


def test_staff_can_refund_old_installed_esim(server, headers, provider):
    order = buy_esim(server, headers)
    provider.installed_iccids.add(get_order_esim(server, headers, order)["iccid"])
    server.clock.advance(days=30)
    refund_as_staff(server, order)
    assert get_outcome(reload_order(server, headers, order)) == ("refunded", "staff_refund")


def test_staff_refund_of_top_up_keeps_esim(server, headers):
    order = buy_esim(server, headers)
    refund_as_staff(server, buy_esim(server, headers, esimId=order["esimId"]))
    esim = get_order_esim(server, headers, order)
    assert (esim["state"], [plan["orderId"] for plan in esim["plans"]]) == ("ready", [order["id"]])


def test_staff_must_refund_top_ups_before_their_esim(server, headers):
    order = buy_esim(server, headers)
    top_up = buy_esim(server, headers, esimId=order["esimId"])
    with pytest.raises(ApiError, match=top_up["id"]):
        refund_as_staff(server, order)


def test_staff_cannot_refund_twice(server, headers):
    order = buy_esim(server, headers)
    refund_as_staff(server, order)
    with pytest.raises(ApiError, match="status is refunded"):
        refund_as_staff(server, order)


def test_staff_cannot_refund_declined_order(server, headers):
    with pytest.raises(ApiError, match="status is failed"):
        refund_as_staff(server, buy_esim(server, headers, paymentToken="tok_decline"))
