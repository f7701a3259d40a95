import pytest

from landfall.accounts.locking import lock_active_user
from landfall.errors import ApiError
from tests.accounts.deletion_steps import (
    delete_account,
    earn_commission,
    finish_erasure,
)
from tests.auth.steps import post_code_request, sign_in_by_code
from tests.purchases import (
    buy_esim,
    deposit_funds,
    get_json,
    place_order,
    post_refund,
    sign_in_referred_user,
)
from tests.responses import get_error
from tests.users import DEFAULT_EMAIL, build_auth_headers, get_account, sign_in


def leave_payment_pending(server, headers):
    place_order(server, headers, paymentToken="tok_3ds")


def leave_deposit_pending(server, headers):
    deposit_funds(server, headers, paymentToken="tok_3ds")


def leave_provisioning_pending(server, headers):
    place_order(server, headers)


def leave_refund_pending(server, headers):
    order = buy_esim(server, headers)
    server.gateways.payment_processor.is_available = False
    post_refund(server, headers, order)


def get_refunded_amounts(processor):
    return [capture.refunded_minor for capture in processor.captures]


def test_preview_names_the_esims_and_the_balance_that_go(server, headers):
    buy_esim(server, headers)
    deposit_funds(server, headers, 1000)
    earn_commission(server, headers)

    assert get_json(server, headers, "/account/deletion-preview") == {
        "activeEsimCount": 1,
        "balanceMinor": 1110,
        "refundableMinor": 1000,
        "lapsingMinor": 110,
        "currency": "EUR",
        "isBlocked": False,
    }


@pytest.mark.parametrize(
    "start_work",
    [
        leave_payment_pending,
        leave_deposit_pending,
        leave_provisioning_pending,
        leave_refund_pending,
    ],
)
def test_unfinished_work_blocks_deletion(server, client, headers, start_work):
    start_work(server, headers)

    assert get_error(client.delete("/account", headers=headers)) == (422, "deletion_blocked")
    assert get_json(server, headers, "/account/deletion-preview")["isBlocked"] is True


def test_tokens_of_every_device_stop_working_at_once(server, client, headers):
    other_device_headers = sign_in(server)

    delete_account(server, headers)

    assert client.get("/account", headers=headers).status_code == 401
    assert client.get("/account", headers=other_device_headers).status_code == 401


def test_write_that_was_authenticated_before_the_deletion_is_refused(server, headers):
    user_id = get_account(server, headers)["id"]

    delete_account(server, headers)

    with pytest.raises(ApiError, match="deleted"):
        server.write(lock_active_user, user_id)


def test_unspent_deposits_are_refunded_newest_first(server, headers, processor):
    deposit_funds(server, headers, 1000)
    deposit_funds(server, headers, 2000)
    buy_esim(server, headers, "JP-1GB-7D", method="wallet")

    delete_account(server, headers)
    finish_erasure(server)

    assert get_refunded_amounts(processor) == [550, 2000]


def test_commission_counts_as_spent_first(server, headers, processor):
    deposit_funds(server, headers, 1000)
    earn_commission(server, headers)
    buy_esim(server, headers, "JP-1GB-7D", method="wallet")

    delete_account(server, headers)
    finish_erasure(server)

    assert get_refunded_amounts(processor) == [1000 + 110 - 450, 0]


def test_email_registers_again_as_an_empty_account_before_erasure(server, headers):
    buy_esim(server, headers)
    delete_account(server, headers)

    new_headers = build_auth_headers(sign_in_by_code(server, DEFAULT_EMAIL)["token"])

    assert get_json(server, new_headers, "/orders")["items"] == []


def test_erasure_leaves_the_new_account_of_the_same_email_intact(server, headers):
    delete_account(server, headers)
    new_headers = sign_in(server)

    finish_erasure(server)

    assert get_account(server, new_headers)["email"] == DEFAULT_EMAIL


def test_same_email_can_delete_a_second_account(server, client, headers):
    delete_account(server, headers)

    assert client.delete("/account", headers=sign_in(server)).status_code == 204


def test_email_that_had_an_account_cannot_be_referred(server, headers):
    delete_account(server, sign_in(server, "friend@example.com"))
    finish_erasure(server)

    assert get_account(server, sign_in_referred_user(server, headers))["referredBy"] is None


def test_referral_code_of_a_deleted_account_is_unknown(server, headers):
    referral_code = get_account(server, headers)["referralCode"]

    delete_account(server, headers)

    response = post_code_request(server, referralCode=referral_code)
    assert get_error(response) == (422, "unknown_referral_code")
