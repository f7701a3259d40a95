import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from unittest.mock import patch

import pytest

from dev.gateways.esim_provider import ProviderMode
from landfall.jobs.worker import CONCURRENCY_PER_KIND
from tests.auth.steps import post_code_request
from tests.deployment import TIMEOUT_SECONDS, wait_until
from tests.purchases import (
    buy_esim,
    deposit_funds,
    get_order_esim,
    place_order,
    post_order,
    reload_order,
)
from tests.users import DEFAULT_EMAIL

# More than the threads of any pool in the server.
HANGING_CALL_COUNT = 48


def run_outage(server, gateway, *, minutes):
    """Run the jobs every minute while `gateway` is down, and then until they have caught up."""
    for _ in range(minutes):
        server.advance_time(minutes=1)
    gateway.is_available = True
    server.advance_time(minutes=5)


@contextmanager
def hang_calls(server, gateway, method_name):
    """Hold the calls of one method until the block ends. Yield a function that waits for them."""
    original_method = getattr(gateway, method_name)
    arrivals = threading.Semaphore(0)
    release = asyncio.Event()

    async def call_after_release(*args, **kwargs):
        arrivals.release()
        await release.wait()
        return await original_method(*args, **kwargs)

    def wait_for_calls(call_count):
        assert all(arrivals.acquire(timeout=TIMEOUT_SECONDS) for _ in range(call_count))

    with patch.object(gateway, method_name, call_after_release):
        try:
            yield wait_for_calls
        finally:
            server.client.portal.call(release.set)


def test_qr_code_email_arrives_once_after_a_mail_outage(server, headers, mailer):
    mailer.is_available = False
    esim = get_order_esim(server, headers, buy_esim(server, headers))

    run_outage(server, mailer, minutes=60)

    [email] = mailer.find_emails(DEFAULT_EMAIL)
    assert esim["activationCode"] in email.text


def test_capture_is_delivered_after_a_processor_outage(server, headers, processor):
    order = place_order(server, headers, paymentToken="tok_timeout")
    processor.is_available = False

    run_outage(server, processor, minutes=60)

    assert reload_order(server, headers, order)["status"] == "completed"
    assert len(processor.captures) == 1


def test_order_that_never_reached_the_processor_expires_without_a_charge(
    server, headers, processor
):
    processor.is_available = False
    order = place_order(server, headers)

    run_outage(server, processor, minutes=60)

    assert reload_order(server, headers, order)["failureCode"] == "payment_expired"
    assert processor.captures == []


def test_refund_is_paid_after_a_processor_outage(server, headers, processor, provider):
    provider.mode = ProviderMode.ERROR
    order = place_order(server, headers)
    processor.is_available = False

    run_outage(server, processor, minutes=60)

    assert reload_order(server, headers, order)["status"] == "refunded"
    assert processor.captures[0].refunded_minor == order["amountMinor"]


@pytest.mark.parametrize(
    ("minutes", "expected_status", "expected_esim_count"),
    [(4, "completed", 1), (60, "refunded", 0)],
)
def test_provider_outage_ends_in_an_esim_or_a_refund(
    server, headers, provider, minutes, expected_status, expected_esim_count
):
    provider.is_available = False
    order = place_order(server, headers)

    run_outage(server, provider, minutes=minutes)

    assert reload_order(server, headers, order)["status"] == expected_status
    assert len(provider.deliveries) == expected_esim_count


def test_hanging_processor_holds_up_no_wallet_purchase(server, headers, processor):
    deposit_funds(server, headers)
    with (
        ThreadPoolExecutor(HANGING_CALL_COUNT) as pool,
        hang_calls(server, processor, "create_charge") as wait_for_calls,
    ):
        for _ in range(HANGING_CALL_COUNT):
            pool.submit(post_order, server, headers)
        wait_for_calls(HANGING_CALL_COUNT)

        assert buy_esim(server, headers, method="wallet")["status"] == "completed"


def test_hanging_mail_server_holds_up_no_payment(server, headers, mailer):
    with (
        ThreadPoolExecutor(HANGING_CALL_COUNT) as pool,
        hang_calls(server, mailer, "send_message") as wait_for_calls,
    ):
        for index in range(HANGING_CALL_COUNT):
            pool.submit(post_code_request, server, f"user{index}@example.com")
        wait_for_calls(HANGING_CALL_COUNT)

        assert place_order(server, headers)["status"] == "paid"


@pytest.mark.settings(worker_enabled=True)
def test_hanging_provider_holds_up_no_other_job(server, client, headers, provider, mailer):
    with hang_calls(server, provider, "create_order") as wait_for_calls:
        for _ in range(CONCURRENCY_PER_KIND + 1):
            place_order(server, headers)
        wait_for_calls(CONCURRENCY_PER_KIND)

        client.post("/support", json={"subject": "Help", "message": "No eSIM"}, headers=headers)

        [email] = wait_until(lambda: mailer.find_emails("support@example.com"))
        assert "No eSIM" in email.text
