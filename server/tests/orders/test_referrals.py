import pytest

from dev.gateways.esim_provider import ProviderMode
from landfall.orders.refunds import refund_order_as_staff
from landfall.support.requests import list_support_requests
from landfall.wallet import ledger
from tests.catalog_data import set_plan_price
from tests.purchases import (
    buy_esim,
    deposit_funds,
    get_balance,
    get_json,
    get_order_esim,
    place_order,
    post_refund,
    sign_in_referred_user,
)
from tests.responses import get_error
from tests.users import get_account


@pytest.fixture
def friend(server, headers):
    """The request headers of a user whom `headers` referred."""
    return sign_in_referred_user(server, headers)


@pytest.fixture
def order_with_spent_commission(server, headers, friend):
    """Earned a commission of 240, of which the referrer has 190 left."""
    order = buy_esim(server, friend, "JP-20GB-30D")
    deposit_funds(server, headers, 1050)
    buy_esim(server, headers, "JP-5GB-30D", method="wallet")
    return order


def get_summary(server, headers):
    summary = get_json(server, headers, "/referrals")
    return summary["pendingCount"], summary["confirmedCount"], summary["commissionMinor"]


def list_commissions(server, headers):
    items = get_json(server, headers, "/wallet")["transactions"]["items"]
    return [item["amountMinor"] for item in items if item["kind"] == "commission"]


def test_summary_has_code_of_account(server, headers):
    code = get_json(server, headers, "/referrals")["code"]
    assert code == get_account(server, headers)["referralCode"]


def test_referral_is_pending_from_sign_up(server, headers, friend):
    assert get_summary(server, headers) == (1, 0, 0)


def test_referral_is_pending_until_order_completes(server, headers, friend):
    place_order(server, friend)
    assert (get_summary(server, headers), get_balance(server, headers)) == ((1, 0, 0), 0)


def test_completed_order_credits_commission(server, headers, friend):
    buy_esim(server, friend)
    assert (get_summary(server, headers), list_commissions(server, headers)) == ((0, 1, 45), [45])


def test_commission_is_rounded_down(server, headers, friend):
    server.write(set_plan_price, "JP-1GB-7D", 459)
    buy_esim(server, friend)
    assert get_balance(server, headers) == 45


def test_only_first_order_earns(server, headers, friend):
    place_order(server, friend)
    buy_esim(server, friend, "JP-5GB-30D")
    assert list_commissions(server, headers) == [45]


def test_declined_order_is_not_first_order(server, headers, friend):
    buy_esim(server, friend, paymentToken="tok_decline")
    buy_esim(server, friend, "JP-5GB-30D")
    assert list_commissions(server, headers) == [110]


def test_deposit_is_not_first_order(server, headers, friend):
    deposit_funds(server, friend)
    buy_esim(server, friend, method="wallet")
    assert list_commissions(server, headers) == [45]


def test_failed_provisioning_voids_referral(server, headers, provider, friend):
    provider.mode = ProviderMode.ERROR
    buy_esim(server, friend)
    provider.mode = ProviderMode.OK
    buy_esim(server, friend)
    assert (get_summary(server, headers), list_commissions(server, headers)) == ((0, 0, 0), [])


def test_refund_takes_commission_back(server, headers, friend):
    post_refund(server, friend, buy_esim(server, friend))
    assert get_summary(server, headers) == (0, 0, 0)
    assert list_commissions(server, headers) == [-45, 45]


def test_refund_of_later_order_keeps_commission(server, headers, friend):
    buy_esim(server, friend)
    post_refund(server, friend, buy_esim(server, friend))
    assert get_balance(server, headers) == 45


def test_staff_refund_takes_back_at_most_balance(server, headers, order_with_spent_commission):
    server.write(refund_order_as_staff, order_with_spent_commission["id"], server.clock.now())
    assert list_commissions(server, headers) == [-190, 240]


def test_spent_commission_sends_refund_to_support_once(server, friend, order_with_spent_commission):
    responses = [post_refund(server, friend, order_with_spent_commission) for _ in range(2)]
    assert {get_error(response) for response in responses} == {(422, "refund_needs_review")}
    [(request, _email)] = server.read(list_support_requests, 10)
    assert request.order_id == order_with_spent_commission["id"]


def test_esim_stays_usable_during_review(server, friend, order_with_spent_commission):
    post_refund(server, friend, order_with_spent_commission)
    server.advance_time(minutes=5)
    esim = get_order_esim(server, friend, order_with_spent_commission)
    assert (esim["state"], esim["canTopUp"]) == ("ready", True)


def test_deleted_referrer_earns_nothing(server, headers, friend):
    referrer_id = get_account(server, headers)["id"]
    server.client.delete("/account", headers=headers).raise_for_status()
    assert buy_esim(server, friend)["status"] == "completed"
    assert server.read(ledger.get_balance, referrer_id) == 0


def test_deletion_of_friend_keeps_confirmed_referral(server, headers, friend):
    buy_esim(server, friend)
    server.client.delete("/account", headers=friend).raise_for_status()
    server.advance_time(hours=1)
    assert get_summary(server, headers) == (0, 1, 45)
