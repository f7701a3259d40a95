import pytest

from dev.demo_account import DEMO_EMAIL
from landfall.esims.schemas import EsimState
from tests.dev_server.helpers import sign_in_by_email, start_dev_server


@pytest.fixture(scope="module")
def fetch_json(tmp_path_factory):
    with start_dev_server(tmp_path_factory.mktemp("demo") / "dev.sqlite3") as client:
        headers = sign_in_by_email(client, DEMO_EMAIL)
        yield lambda path: client.get(path, headers=headers).raise_for_status().json()


def test_has_an_esim_in_each_state(fetch_json):
    assert {esim["state"] for esim in fetch_json("/esims")["items"]} == set(EsimState)


def test_has_a_forecast(fetch_json):
    assert any(esim["forecastDepletionAt"] for esim in fetch_json("/esims")["items"])


def test_has_each_kind_of_wallet_transaction(fetch_json):
    kinds = {item["kind"] for item in fetch_json("/wallet")["transactions"]["items"]}

    assert kinds == {"deposit", "purchase", "refund", "commission"}


def test_has_each_kind_of_notification(fetch_json):
    kinds = {item["kind"] for item in fetch_json("/notifications")["items"]}

    assert kinds == {"esim_ready", "low_data", "refund"}


def test_has_a_pending_and_a_confirmed_referral(fetch_json):
    summary = fetch_json("/referrals")

    assert (summary["pendingCount"], summary["confirmedCount"]) == (1, 1)


def test_leaves_the_list_of_charges_empty(fetch_json):
    assert fetch_json("/dev/charges")["items"] == []


def test_restart_adds_no_second_history(tmp_path):
    def count_orders():
        with start_dev_server(tmp_path / "dev.sqlite3") as client:
            headers = sign_in_by_email(client, DEMO_EMAIL)
            return len(client.get("/orders", headers=headers).json()["items"])

    assert count_orders() == count_orders()
