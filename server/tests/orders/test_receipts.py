from functools import partial

import pytest
from sqlalchemy import select

from landfall.receipts.issuing import calculate_included_tax
from landfall.receipts.models import Receipt
from tests.purchases import (
    buy_esim,
    get_json,
    place_order,
    post_order,
    post_refund,
    run_concurrently,
)
from tests.users import sign_in


def get_receipt(server, headers, order):
    return get_json(server, headers, f"/orders/{order['id']}/receipt")


def list_numbers(server):
    return server.read(lambda session: sorted(session.scalars(select(Receipt.number))))


def test_receipt_is_issued_at_payment_with_included_tax(server, headers):
    receipt = get_receipt(server, headers, place_order(server, headers))
    assert (receipt["totalMinor"], receipt["taxMinor"]) == (450, 75)


@pytest.mark.parametrize(
    ("total_minor", "rate_basis_points", "expected"),
    [(1190, 1900, 190), (500, 2000, 83), (3, 2000, 1), (500, 0, 0)],
)
def test_included_tax_is_rounded_half_up(total_minor, rate_basis_points, expected):
    assert calculate_included_tax(total_minor, rate_basis_points) == expected


def test_line_has_structured_fields(server, headers):
    [line] = get_receipt(server, headers, place_order(server, headers))["lines"]
    assert line["label"] == "Japan eSIM, 1 GB, 7-day plan"
    assert (line["destination"]["name"]["tr"], line["plan"]["dataMB"]) == ("Japonya", 1000)


def test_seller_comes_from_settings(server, headers, settings):
    seller = get_receipt(server, headers, place_order(server, headers))["seller"]
    assert (seller["name"], seller["taxId"]) == (settings.seller_name, settings.seller_tax_id)


@pytest.mark.parametrize("payment_token", ["tok_decline", "tok_3ds"])
def test_unpaid_order_has_no_receipt(server, headers, payment_token):
    order = place_order(server, headers, paymentToken=payment_token)
    response = server.client.get(f"/orders/{order['id']}/receipt", headers=headers)
    assert (order["hasReceipt"], response.status_code) == (False, 404)


def test_numbers_have_no_gap_under_concurrent_orders_and_refusals(server):
    attempts = [{}, {"paymentToken": "tok_decline"}, {"method": "wallet"}]
    buyers = [sign_in(server, f"buyer{index}@example.com") for index in range(8)]
    run_concurrently(
        [partial(post_order, server, buyer, **fields) for buyer in buyers for fields in attempts]
    )
    assert list_numbers(server) == [f"2027-00000{number}" for number in range(1, 9)]


def test_each_year_has_its_own_series(server, headers):
    buy_esim(server, headers)
    server.clock.advance(days=365)
    buy_esim(server, sign_in(server))
    assert list_numbers(server) == ["2027-000001", "2028-000001"]


def test_refund_marks_receipt(server, headers):
    order = buy_esim(server, headers)
    receipt = get_receipt(server, headers, order)
    refunded_at = post_refund(server, headers, order).json()["refundedAt"]
    assert refunded_at is not None
    assert get_receipt(server, headers, order) == receipt | {"refundedAt": refunded_at}


def test_receipt_is_purged_after_10_years(server, headers):
    buy_esim(server, headers)
    server.advance_time(days=3652)
    assert len(list_numbers(server)) == 1
    server.advance_time(days=1)
    assert list_numbers(server) == []
