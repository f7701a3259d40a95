import pytest

from landfall.pagination import PAGE_SIZE
from tests.catalog_data import set_plan_price, update_plan
from tests.purchases import (
    buy_esim,
    get_json,
    get_order_esim,
    get_outcome,
    list_captures,
    place_order,
    post_order,
    reload_order,
)
from tests.responses import get_error
from tests.users import sign_in


@pytest.mark.parametrize("method", ["card", "google_pay"])
def test_approved_payment_charges_displayed_price(server, headers, processor, method):
    response = post_order(server, headers, method=method)
    assert (response.status_code, response.json()["status"]) == (201, "paid")
    assert list_captures(processor) == [(450, 0)]


def test_order_shows_card_of_its_charge(server, headers, processor):
    order = place_order(server, headers)
    assert (order["cardBrand"], order["cardLast4"]) == ("visa", "4242")
    assert order["paymentRef"] == processor.captures[0].charge.reference


def test_decline_fails_order(server, headers):
    order = place_order(server, headers, paymentToken="tok_decline")
    assert get_outcome(order) == ("failed", "payment_declined")


def test_decline_creates_no_esim(server, headers):
    buy_esim(server, headers, paymentToken="tok_decline")
    assert get_json(server, headers, "/esims")["items"] == []


def test_changed_price_charges_nothing(server, headers, processor):
    server.write(set_plan_price, "JP-1GB-7D", 500)
    response = post_order(server, headers, expectedAmountMinor=450)
    assert get_error(response) == (422, "price_changed")
    assert processor.records_by_key == {}


def test_unknown_plan_is_refused(server, headers):
    assert get_error(post_order(server, headers, planId="XX")) == (422, "plan_unavailable")


def test_card_order_needs_payment_token(server, headers):
    response = post_order(server, headers, paymentToken=None)
    assert get_error(response) == (422, "invalid_request")
    assert get_json(server, headers, "/orders")["items"] == []


def test_catalog_change_does_not_alter_order(server, headers):
    order = buy_esim(server, headers)
    server.write(update_plan, "JP-1GB-7D", price_minor=900, data_mb=500)
    assert reload_order(server, headers, order) == order


def test_label_names_new_esim(server, headers):
    order = buy_esim(server, headers, label='<b>&"')
    assert get_order_esim(server, headers, order)["label"] == '<b>&"'


def test_guest_cannot_order(server):
    assert post_order(server, {}).status_code == 401


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/receipt"), ("POST", "/refund")]
)
def test_order_of_other_user_is_not_found(server, headers, method, suffix):
    order = buy_esim(server, sign_in(server, "other@example.com"))
    response = server.client.request(method, f"/orders/{order['id']}{suffix}", headers=headers)
    assert get_error(response) == (404, "not_found")


def test_list_omits_orders_of_other_users(server, headers):
    place_order(server, sign_in(server, "other@example.com"))
    assert get_json(server, headers, "/orders")["items"] == []


def test_list_is_paged_newest_first(server, headers):
    ids = [place_order(server, headers)["id"] for _ in range(PAGE_SIZE + 1)]
    first_page = get_json(server, headers, "/orders")
    last_page = get_json(server, headers, f"/orders?cursor={first_page['nextCursor']}")
    assert [order["id"] for order in first_page["items"] + last_page["items"]] == ids[::-1]
    assert last_page["nextCursor"] is None


def test_malformed_cursor_is_refused(client, headers):
    assert get_error(client.get("/orders?cursor=x", headers=headers)) == (422, "invalid_request")
