from functools import partial

import pytest

from tests.purchases import (
    capture_on_cancel,
    deposit_funds,
    get_balance,
    get_json,
    get_outcome,
    list_captures,
    post_deposit,
    run_concurrently,
)
from tests.responses import get_error
from tests.users import sign_in


def get_only_deposit(server, headers):
    [deposit] = get_json(server, headers, "/wallet/deposits")["items"]
    return deposit


@pytest.mark.parametrize("method", ["card", "google_pay"])
def test_deposit_adds_to_balance(server, headers, method):
    response = post_deposit(server, headers, 1250, method=method)
    assert (response.status_code, response.json()["status"]) == (201, "completed")
    assert get_balance(server, headers) == 1250


@pytest.mark.parametrize("amount_minor", [500, 50_000])
def test_limits_are_inclusive(server, headers, amount_minor):
    assert post_deposit(server, headers, amount_minor).status_code == 201


@pytest.mark.parametrize("amount_minor", [499, 50_001])
def test_amount_outside_limits_is_refused(server, headers, amount_minor):
    assert get_error(post_deposit(server, headers, amount_minor)) == (422, "deposit_out_of_range")


@pytest.mark.parametrize(
    "fields", [{"method": "wallet"}, {"amountMinor": 1250.5}, {"paymentToken": None}]
)
def test_malformed_request_is_refused(server, headers, fields):
    assert get_error(post_deposit(server, headers, **fields)) == (422, "invalid_request")


def test_decline_adds_nothing(server, headers):
    deposit = deposit_funds(server, headers, paymentToken="tok_decline")
    assert (get_outcome(deposit), get_balance(server, headers)) == (
        ("failed", "payment_declined"),
        0,
    )


def test_concurrent_requests_with_one_key_credit_once(server, headers, processor):
    responses = run_concurrently(
        [partial(post_deposit, server, headers, clientDepositKey="key")] * 20
    )
    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert (list_captures(processor), get_balance(server, headers)) == ([(1000, 0)], 1000)


@pytest.mark.parametrize("change", [{"amountMinor": 2000}, {"method": "google_pay"}])
def test_repeated_key_with_different_request_is_refused(server, headers, change):
    deposit_funds(server, headers, clientDepositKey="key")
    response = post_deposit(server, headers, clientDepositKey="key", **change)
    assert get_error(response) == (422, "client_key_reused")


def test_retry_after_timeout_credits_once(server, headers):
    deposit_funds(server, headers, clientDepositKey="key", paymentToken="tok_timeout")
    response = post_deposit(server, headers, clientDepositKey="key")
    server.advance_time(minutes=1)
    assert (response.json()["status"], get_balance(server, headers)) == ("completed", 1000)


def test_job_credits_deposit_after_3d_secure(server, headers, processor):
    deposit = deposit_funds(server, headers, paymentToken="tok_3ds")
    assert deposit["nextActionUrl"] is not None
    processor.complete_authentication(deposit["id"], is_approved=True)
    server.advance_time(seconds=5)
    assert get_balance(server, headers) == 1000


def test_pending_deposit_expires(server, headers):
    deposit_funds(server, headers, paymentToken="tok_3ds")
    server.advance_time(minutes=30)
    assert get_outcome(get_only_deposit(server, headers)) == ("failed", "payment_expired")


def test_late_capture_is_refunded_and_not_credited(server, headers, processor):
    deposit_funds(server, headers, paymentToken="tok_3ds")
    capture_on_cancel(processor)
    server.advance_time(minutes=30)
    assert get_outcome(get_only_deposit(server, headers)) == ("refunded", "late_capture")
    assert (list_captures(processor), get_balance(server, headers)) == ([(1000, 1000)], 0)


def test_key_finds_only_own_deposit(server, headers):
    deposit = deposit_funds(server, headers, clientDepositKey="key")
    deposit_funds(server, headers)
    deposit_funds(server, sign_in(server, "other@example.com"), clientDepositKey="key")
    assert get_json(server, headers, "/wallet/deposits?clientDepositKey=key")["items"] == [deposit]
