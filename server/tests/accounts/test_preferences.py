import pytest

from tests.users import DEFAULT_EMAIL, get_account, sign_in


def test_new_account_has_all_notifications_enabled(server, headers):
    account = get_account(server, headers)

    assert account["notifyEsimReady"] is True
    assert account["notifyLowData"] is True
    assert account["notifyRefund"] is True


@pytest.mark.settings(currency="TRY")
def test_account_has_the_store_currency(server, headers):
    assert get_account(server, headers)["currency"] == "TRY"


def test_update_changes_only_the_given_fields(server, client, headers):
    before = get_account(server, headers)
    changes = {"locale": "de", "notifyLowData": False}

    response = client.patch("/account", json=changes, headers=headers)

    assert response.json() == before | changes
    assert get_account(server, headers) == before | changes


def test_update_leaves_other_accounts_unchanged(server, client, headers):
    other_headers = sign_in(server, "other@example.com")

    client.patch("/account", json={"locale": "tr"}, headers=headers)

    assert get_account(server, other_headers)["locale"] == "en"


def test_update_cannot_change_the_email(client, headers):
    response = client.patch("/account", json={"email": "other@example.com"}, headers=headers)

    assert response.json()["email"] == DEFAULT_EMAIL


def test_unsupported_locale_is_refused(client, headers):
    response = client.patch("/account", json={"locale": "it"}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.settings(commission_percent=15)
def test_store_info_is_public_and_follows_the_settings(client):
    assert client.get("/store").json() == {
        "currency": "EUR",
        "supportEmail": "support@example.com",
        "commissionPercent": 15,
        "minDepositMinor": 500,
        "maxDepositMinor": 50_000,
        "refundWindowDays": 14,
    }
