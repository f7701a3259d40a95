import pytest

from dev.gateways.esim_provider import ProviderMode
from tests.purchases import (
    buy_esim,
    get_json,
    get_order_esim,
    list_captures,
    place_order,
    post_order,
    post_refund,
    reload_order,
)
from tests.responses import get_error
from tests.users import sign_in


@pytest.fixture
def order(server, headers):
    return buy_esim(server, headers)


def test_top_up_is_queued_on_same_esim(server, headers, order):
    buy_esim(server, headers, "JP-5GB-30D", esimId=order["esimId"])
    [esim] = get_json(server, headers, "/esims")["items"]
    assert [plan["state"] for plan in esim["plans"]] == ["active", "queued"]


@pytest.mark.parametrize("plan_id", ["IT-1GB-7D", "JP-UNL-1D"])
def test_incompatible_plan_is_not_charged(server, headers, processor, order, plan_id):
    response = post_order(server, headers, plan_id, esimId=order["esimId"])
    assert get_error(response) == (422, "top_up_not_allowed")
    assert len(processor.captures) == 1


def test_esim_of_other_user_is_not_found(server, order):
    response = post_order(server, sign_in(server, "other@example.com"), esimId=order["esimId"])
    assert get_error(response) == (404, "not_found")


def test_repeated_key_returns_top_up(server, headers, order):
    top_up = buy_esim(server, headers, clientOrderKey="key", esimId=order["esimId"])
    response = post_order(server, headers, clientOrderKey="key", esimId=order["esimId"])
    assert (response.status_code, response.json()) == (409, top_up)


@pytest.mark.parametrize("mode", [ProviderMode.ERROR, ProviderMode.TIMEOUT])
def test_failed_top_up_refunds_only_its_plan(server, headers, processor, provider, order, mode):
    provider.mode = mode
    buy_esim(server, headers, "JP-5GB-30D", esimId=order["esimId"])
    server.advance_time(minutes=10)
    assert list_captures(processor) == [(450, 0), (1100, 1100)]
    assert [record.key for record in provider.deliveries] == [order["id"]]
    assert get_order_esim(server, headers, order)["state"] == "ready"


def test_top_up_paid_after_refund_of_its_esim_is_refunded(server, headers, processor, order):
    top_up = place_order(server, headers, esimId=order["esimId"], paymentToken="tok_3ds")
    post_refund(server, headers, order)
    processor.complete_authentication(top_up["id"], is_approved=True)
    server.advance_time(seconds=5)
    assert reload_order(server, headers, top_up)["status"] == "refunded"
