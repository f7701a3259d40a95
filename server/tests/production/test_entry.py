"""`landfall serve` as an operator runs it. One purchase is made, and the tests examine it."""

import re
from types import SimpleNamespace

import httpx
import pytest

from dev.servers.common import PUBLISHABLE_KEY
from tests.auth.steps import EMAIL, extract_code, post_code_request
from tests.deployment import STORE_ENVIRONMENT, run_deployment, wait_until
from tests.harness import create_temporary_database
from tests.purchases import get_order_esim, reload_order

CARD = {"number": "4242424242424242", "expiryMonth": 12, "expiryYear": 2030, "cvc": "123"}


@pytest.fixture(scope="module")
def process(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    variables = {"LOG_LEVEL": "DEBUG", "TRUSTED_PROXIES": "127.0.0.1, 10.0.0.0/8"}
    with (
        create_temporary_database() as database_url,
        run_deployment(database_url, directory, **variables) as [process],
    ):
        yield process


@pytest.fixture(scope="module")
def purchase(process):
    headers = process.sign_in()
    tokenization = httpx.post(
        f"{process.gateways.payment_processor.base_url}/tokens",
        json=CARD,
        headers={"Authorization": f"Bearer {PUBLISHABLE_KEY}"},
    )
    request = {
        "clientOrderKey": "key-1",
        "planId": "JP-1GB-7D",
        "expectedAmountMinor": 450,
        "method": "card",
        "paymentToken": tokenization.json()["token"],
    }
    order = process.client.post("/orders", json=request, headers=headers).raise_for_status().json()
    code_email, ready_email = wait_until(
        lambda: len(emails := process.gateways.mailer.find_emails(EMAIL)) == 2 and emails
    )
    return SimpleNamespace(
        headers=headers,
        order=reload_order(process, headers, order),
        esim=get_order_esim(process, headers, order),
        code_email=code_email,
        ready_email=ready_email,
    )


def wait_for_request_entry(process, response):
    def find_entry():
        entries = process.get_log_entries()
        request_id = response.headers["X-Request-Id"]
        return next((e for e in entries if e["requestId"] == request_id and "route" in e), None)

    return wait_until(find_entry)


def test_purchase_is_charged_once_and_delivers_the_providers_esim(process, purchase):
    [capture] = process.gateways.payment_processor.captures
    [delivery] = process.gateways.esim_provider.deliveries

    assert purchase.order["status"] == "completed"
    assert capture.amount_minor == 450
    assert purchase.esim["qrPayload"] == delivery.order.profile.qr_payload


def test_qr_code_and_receipt_arrive_by_smtp(purchase):
    content_types = {part.get_content_type() for part in purchase.ready_email.message.walk()}

    assert purchase.esim["activationCode"] in purchase.ready_email.text
    assert {"image/png", "application/pdf"} <= content_types


def test_logs_hold_no_secret_and_no_email_address(process, purchase):
    process.gateways.mailer.is_available = False
    post_code_request(process)
    process.gateways.mailer.is_available = True
    wait_for_request_entry(process, process.client.get(f"/orders/{EMAIL}?email={EMAIL}"))

    output = "".join(process.output_lines)
    private_values = [
        EMAIL,
        extract_code(purchase.code_email),
        purchase.headers["Authorization"].removeprefix("Bearer "),
        purchase.esim["activationCode"],
        "tok_approve",
        STORE_ENVIRONMENT["SECRET_KEY"],
    ]
    assert "Sending a sign-in code failed" in output
    assert [
        value for value in private_values if re.search(rf"\b{re.escape(value)}\b", output)
    ] == []


def test_request_is_logged_under_the_id_in_its_response(process):
    entry = wait_for_request_entry(process, process.client.get("/destinations/JP/plans"))

    assert (entry["method"], entry["status"]) == ("GET", 200)
    assert entry["route"] == "/destinations/{destination_id}/plans"


def test_client_address_is_the_last_one_before_the_trusted_proxies(process):
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7, 10.1.2.3"}

    entry = wait_for_request_entry(process, process.client.get("/health", headers=headers))

    assert entry["clientAddress"] == "203.0.113.7"


def test_forwarded_address_is_ignored_without_a_trusted_proxy(database_url, tmp_path):
    with run_deployment(database_url, tmp_path) as [process]:
        response = process.client.get("/health", headers={"X-Forwarded-For": "203.0.113.7"})

        assert wait_for_request_entry(process, response)["clientAddress"] == "127.0.0.1"


@pytest.mark.parametrize("path", ["/dev", "/dev/emails", "/dev/charges", "/3ds/key", "/docs"])
def test_dev_route_does_not_exist(process, path):
    assert process.client.get(path).status_code == 404
