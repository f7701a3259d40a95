from functools import partial

from dev.gateways.esim_provider import ProviderMode
from landfall.pagination import PAGE_SIZE
from tests.purchases import (
    buy_esim,
    deposit_funds,
    get_balance,
    get_json,
    list_captures,
    list_notifications,
    place_order,
    post_order,
    post_refund,
    run_concurrently,
)
from tests.responses import get_error
from tests.users import sign_in


def test_wallet_pays_without_charge(server, headers, processor):
    deposit_funds(server, headers, 500)
    order = buy_esim(server, headers, method="wallet", paymentToken=None)
    assert (order["status"], get_balance(server, headers)) == ("completed", 50)
    assert list_captures(processor) == [(500, 0)]


def test_short_balance_creates_no_order(server, headers):
    deposit_funds(server, headers, 1099)
    response = post_order(server, headers, "JP-5GB-30D", method="wallet")
    assert get_error(response) == (422, "insufficient_balance")
    assert get_json(server, headers, "/orders")["items"] == []


def test_concurrent_orders_cannot_overdraw(server, headers):
    deposit_funds(server, headers, 500)
    responses = run_concurrently(
        [partial(post_order, server, headers, "IT-1GB-7D", method="wallet")] * 8
    )
    assert sorted(response.status_code for response in responses) == [201] + [422] * 7
    assert get_balance(server, headers) == 0


def test_repeated_key_debits_once(server, headers):
    deposit_funds(server, headers, 500)
    place_order(server, headers, method="wallet", clientOrderKey="key")
    response = post_order(server, headers, method="wallet", clientOrderKey="key")
    assert (response.status_code, get_balance(server, headers)) == (409, 50)


def test_provider_error_restores_balance(server, headers, provider):
    deposit_funds(server, headers, 500)
    provider.mode = ProviderMode.ERROR
    order = buy_esim(server, headers, method="wallet")
    assert (order["status"], get_balance(server, headers)) == ("refunded", 500)
    assert len(list_notifications(server, headers, "refund")) == 1


def test_transactions_are_signed_and_newest_first(server, headers):
    deposit_funds(server, headers, 500)
    order = buy_esim(server, headers, method="wallet")
    post_refund(server, headers, order)
    items = get_json(server, headers, "/wallet")["transactions"]["items"]
    assert [(item["kind"], item["amountMinor"], item["orderId"]) for item in items] == [
        ("refund", 450, order["id"]),
        ("purchase", -450, order["id"]),
        ("deposit", 500, None),
    ]


def test_balance_covers_all_pages(server, headers):
    for _ in range(PAGE_SIZE + 1):
        deposit_funds(server, headers, 500)
    cursor = get_json(server, headers, "/wallet")["transactions"]["nextCursor"]
    wallet = get_json(server, headers, f"/wallet?cursor={cursor}")
    assert len(wallet["transactions"]["items"]) == 1
    assert wallet["balanceMinor"] == 500 * (PAGE_SIZE + 1)


def test_wallet_omits_transactions_of_other_users(server, headers):
    deposit_funds(server, sign_in(server, "other@example.com"))
    wallet = get_json(server, headers, "/wallet")
    assert (wallet["balanceMinor"], wallet["transactions"]["items"]) == (0, [])
