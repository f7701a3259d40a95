import pytest

from tests.accounts.deletion_steps import delete_account, finish_erasure
from tests.auth.steps import request_code
from tests.database_dump import find_tables_with_text
from tests.purchases import (
    buy_esim,
    deposit_funds,
    get_json,
    get_order_esim,
    post_refund,
    sign_in_referred_user,
)
from tests.users import DEFAULT_EMAIL, get_account, sign_in

LABEL = "Honeymoon of Ayşe"


@pytest.fixture
def esim(server, client, headers):
    """The eSIM of an account that has used every feature, and has emails still to be sent."""
    request_code(server, DEFAULT_EMAIL)
    deposit_funds(server, headers)
    buy_esim(server, sign_in_referred_user(server, headers))
    order = buy_esim(server, headers, label=LABEL)
    buy_esim(server, headers, esimId=order["esimId"], method="wallet")
    post_refund(server, headers, buy_esim(server, headers, label=LABEL)).raise_for_status()
    server.run_jobs()
    support_request = {"subject": LABEL, "message": f"Write to {DEFAULT_EMAIL}"}
    client.post("/support", json=support_request, headers=headers).raise_for_status()
    return get_order_esim(server, headers, order)


def erase_account(server, headers):
    delete_account(server, headers)
    finish_erasure(server)


def is_email_stored(server):
    return "users" in server.read(find_tables_with_text, DEFAULT_EMAIL)


@pytest.mark.usefixtures("esim")
def test_email_remains_only_in_receipts(server, headers):
    erase_account(server, headers)

    assert server.read(find_tables_with_text, DEFAULT_EMAIL) == {"receipts"}


@pytest.mark.parametrize("field", ["label", "iccid", "activationCode"])
def test_esim_details_remain_nowhere(server, headers, esim, field):
    assert "esims" in server.read(find_tables_with_text, esim[field])

    erase_account(server, headers)

    assert server.read(find_tables_with_text, esim[field]) == set()


def test_email_remains_nowhere_after_the_retention_period(server, headers):
    buy_esim(server, headers)
    erase_account(server, headers)

    server.advance_time(days=11 * 366)

    assert server.read(find_tables_with_text, DEFAULT_EMAIL) == set()


def test_unsent_qr_code_email_neither_delays_erasure_nor_follows_it(server, headers, mailer):
    mailer.is_available = False
    buy_esim(server, headers)
    erase_account(server, headers)

    mailer.is_available = True
    server.advance_time(minutes=10)

    assert not is_email_stored(server)
    assert mailer.emails == []


def test_erasure_waits_until_the_deposit_is_refunded(server, headers, processor):
    deposit_funds(server, headers, 1000)
    processor.is_available = False
    erase_account(server, headers)
    assert is_email_stored(server)

    processor.is_available = True
    finish_erasure(server)

    assert processor.captures[0].refunded_minor == 1000
    assert not is_email_stored(server)


def test_refused_refund_reaches_support_before_erasure(server, headers, processor, mailer):
    deposit = deposit_funds(server, headers, 1000)
    processor.refuses_refunds = True
    mailer.is_available = False
    erase_account(server, headers)

    mailer.is_available = True
    finish_erasure(server)

    [email] = mailer.find_emails("support@example.com")
    assert DEFAULT_EMAIL in email.text
    assert deposit["id"] in email.text
    assert not is_email_stored(server)


def test_erasure_leaves_other_accounts_intact(server, headers):
    other_headers = sign_in(server, "other@example.com")
    buy_esim(server, other_headers)
    paths = ["/account", "/orders", "/notifications"]
    expected = [get_json(server, other_headers, path) for path in paths]

    erase_account(server, headers)

    assert [get_json(server, other_headers, path) for path in paths] == expected


def test_referrer_keeps_the_commission_from_an_erased_account(server, headers):
    friend_headers = sign_in_referred_user(server, headers)
    buy_esim(server, friend_headers, "JP-5GB-30D")

    erase_account(server, friend_headers)

    assert get_json(server, headers, "/wallet")["balanceMinor"] == 110
    assert get_json(server, headers, "/referrals")["confirmedCount"] == 1


def test_erased_referrer_earns_nothing(server, headers):
    user_id = get_account(server, headers)["id"]
    friend_headers = sign_in_referred_user(server, headers)
    erase_account(server, headers)

    assert buy_esim(server, friend_headers)["status"] == "completed"
    assert "wallet_transactions" not in server.read(find_tables_with_text, user_id)
