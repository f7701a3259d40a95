from functools import partial

import pytest

from tests.catalog_data import set_plan_price
from tests.purchases import (
    buy_esim,
    get_json,
    get_outcome,
    list_captures,
    place_order,
    post_order,
    run_concurrently,
)
from tests.responses import get_error
from tests.users import sign_in


def test_repeated_key_returns_original_order(server, headers, processor):
    order = buy_esim(server, headers, clientOrderKey="key")
    response = post_order(server, headers, clientOrderKey="key")
    assert (response.status_code, response.json()) == (409, order)
    assert len(processor.captures) == 1


def test_repeated_key_ignores_later_price_change(server, headers):
    place_order(server, headers, clientOrderKey="key")
    server.write(set_plan_price, "JP-1GB-7D", 500)
    response = post_order(server, headers, clientOrderKey="key", expectedAmountMinor=450)
    assert response.status_code == 409


def test_repeated_key_does_not_charge_declined_order(server, headers, processor):
    place_order(server, headers, clientOrderKey="key", paymentToken="tok_decline")
    response = post_order(server, headers, clientOrderKey="key")
    assert get_outcome(response.json()) == ("failed", "payment_declined")
    assert processor.captures == []


@pytest.mark.parametrize(
    "change",
    [{"planId": "JP-5GB-30D"}, {"expectedAmountMinor": 1}, {"method": "wallet"}, {"esimId": "x"}],
)
def test_repeated_key_with_different_request_is_refused(server, headers, change):
    place_order(server, headers, clientOrderKey="key")
    response = post_order(server, headers, clientOrderKey="key", **change)
    assert get_error(response) == (422, "client_key_reused")


def test_users_can_use_same_key(server, headers, processor):
    place_order(server, headers, clientOrderKey="key")
    place_order(server, sign_in(server, "other@example.com"), clientOrderKey="key")
    assert len(processor.captures) == 2


def test_key_finds_order_after_lost_response(server, headers):
    order = place_order(server, headers, clientOrderKey="key")
    place_order(server, headers)
    assert get_json(server, headers, "/orders?clientOrderKey=key")["items"] == [order]


def test_concurrent_requests_with_one_key_charge_once(server, headers, processor):
    responses = run_concurrently([partial(post_order, server, headers, clientOrderKey="key")] * 20)
    server.run_jobs()
    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert len({response.json()["id"] for response in responses}) == 1
    assert list_captures(processor) == [(450, 0)]
    assert len(get_json(server, headers, "/esims")["items"]) == 1
