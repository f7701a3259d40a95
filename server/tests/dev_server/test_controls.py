from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.__main__ import DevOptions
from tests.dev_server.helpers import advance_clock, sign_in_by_email, start_dev_server

PHONE_CLIENT = ("192.168.1.20", 50_000)


@pytest.fixture(scope="module")
def client(tmp_path_factory):
    with start_dev_server(tmp_path_factory.mktemp("controls") / "dev.sqlite3") as client:
        yield client


@pytest.fixture
def headers(client):
    yield sign_in_by_email(client, f"{uuid4().hex}@example.com")
    client.post("/dev/provider", json={"mode": "ok", "delaySeconds": 0})


def buy_plan(client, headers, payment_token="tok_approve"):
    request = {
        "clientOrderKey": uuid4().hex,
        "planId": "JP-1GB-7D",
        "expectedAmountMinor": 450,
        "method": "card",
        "paymentToken": payment_token,
    }
    order = client.post("/orders", json=request, headers=headers).raise_for_status().json()
    advance_clock(client)
    return order


def fetch_esim(client, headers):
    return client.get("/esims", headers=headers).json()["items"][0]


@pytest.fixture
def iccid(client, headers):
    buy_plan(client, headers)
    return fetch_esim(client, headers)["iccid"]


def test_options_ignore_production_variables(monkeypatch):
    monkeypatch.delenv("DEV_DATABASE_URL", raising=False)
    monkeypatch.setenv("DATABASE_URL", "sqlite:///production.sqlite3")

    assert DevOptions().database_url.endswith("/dev.sqlite3")


@pytest.mark.parametrize(
    "route", ["GET /dev", "GET /dev/emails", "GET /dev/charges", "POST /dev/clock"]
)
def test_controls_do_not_answer_other_hosts(client, route):
    response = TestClient(client.app, client=PHONE_CLIENT).request(*route.split())

    assert response.status_code == 404


def test_challenge_page_is_on_the_address_that_the_phone_used(client, headers):
    order = buy_plan(client, headers | {"Host": "192.168.1.10:8000"}, "tok_3ds")

    assert order["nextActionUrl"].startswith("http://192.168.1.10:8000/")
    assert TestClient(client.app, client=PHONE_CLIENT).get(order["nextActionUrl"]).is_success


def test_sign_in_code_is_printed(client, capsys):
    client.post("/auth/code", json={"email": "printed@example.com"})
    advance_clock(client)

    [email] = client.get("/dev/emails", params={"to": "printed@example.com"}).json()["items"]
    assert f"printed@example.com: {email['subject'][:6]}" in capsys.readouterr().out


def test_browser_can_read_the_response_headers(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After, ETag, Date"


def test_page_lists_the_esims(client, iccid):
    assert iccid in client.get("/dev").text


def test_mailbox_shows_the_qr_code(client, iccid):
    newest_index = len(client.get("/dev/emails").json()["items"]) - 1

    assert "data:image/png;base64," in client.get(f"/dev/emails/{newest_index}").text


def test_mailbox_serves_the_receipt(client, iccid):
    newest_index = len(client.get("/dev/emails").json()["items"]) - 1

    assert client.get(f"/dev/emails/{newest_index}/receipt").content.startswith(b"%PDF")


def test_provider_error_refunds_the_charge(client, headers):
    client.post("/dev/provider", json={"mode": "error", "delaySeconds": 0})

    buy_plan(client, headers)

    assert client.get("/dev/charges").json()["items"][0] == {
        "amountMinor": 450,
        "refundedMinor": 450,
    }


def test_install_marks_the_esim(client, headers, iccid):
    client.post("/dev/install", json={"iccid": iccid})

    assert fetch_esim(client, headers)["state"] == "installed"


def test_usage_connects_the_esim_and_goes_to_the_current_plan(client, headers, iccid):
    client.post("/dev/usage", json={"iccid": iccid, "usedMB": 905})

    esim = fetch_esim(client, headers)
    assert (esim["state"], esim["plans"][0]["usedMB"]) == ("active", 905)


def test_usage_of_an_unknown_iccid_is_not_found(client):
    assert client.post("/dev/usage", json={"iccid": "1", "usedMB": 1}).status_code == 404


def test_clock_moves_the_server_time(client):
    before = datetime.fromisoformat(advance_clock(client)["serverTime"])

    after = datetime.fromisoformat(advance_clock(client, 86_400)["serverTime"])

    assert after - before >= timedelta(days=1)
