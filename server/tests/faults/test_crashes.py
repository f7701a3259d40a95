"""Kills the production entry with SIGKILL once in every purchase, and retries with the same key.

CRASH_PURCHASE_COUNT sets the number of purchases. On PostgreSQL two processes share the work.
"""

import os
import random
import threading
from collections import Counter
from contextlib import ExitStack, closing, contextmanager, suppress
from itertools import count
from unittest.mock import patch

import httpx
from sqlalchemy import select

from dev.gateways.esim_provider import ProviderMode
from landfall.database import Database
from landfall.orders.models import Order
from tests.auth.steps import EMAIL
from tests.deployment import run_deployment, wait_until
from tests.purchases import deposit_funds, get_balance, get_json, get_order_esim, reload_order

PURCHASE_COUNT = int(os.environ.get("CRASH_PURCHASE_COUNT", "6"))
SEED = 5
PRICE_MINOR = 450
DEPOSIT_MINOR = 50_000
MAX_KILL_DELAY_SECONDS = 0.15
PAYMENT_FIELDS = [
    {"method": "card", "paymentToken": "tok_approve"},
    {"method": "card", "paymentToken": "tok_timeout"},
    {"method": "wallet"},
]


@contextmanager
def kill_after_delay(process, delay_seconds):
    threading.Timer(delay_seconds, process.kill).start()
    yield
    process.wait_for_exit()


@contextmanager
def kill_in_gateway_call(process, call_number):
    """The gateway carries the call out, and the server never receives the answer."""
    call_numbers = count(1)

    def count_call():
        if next(call_numbers) == call_number:
            process.kill()

    with ExitStack() as stack:
        for gateway in vars(process.gateways).values():
            stack.enter_context(patch.object(gateway, "require_availability", count_call))
        yield
        process.wait_for_exit()


def choose_kill_point(generator, process, request):
    if generator.random() < 0.5:
        return kill_after_delay(process, generator.uniform(0, MAX_KILL_DELAY_SECONDS))
    # The charge, the provider's order, and the email or the refund. The wallet has no charge.
    call_count = 2 if request["method"] == "wallet" else 3
    return kill_in_gateway_call(process, generator.randint(1, call_count))


def wait_for_final_order(process, headers, order):
    def find_final_order():
        current_order = reload_order(process, headers, order)
        return current_order["status"] in ("completed", "refunded") and current_order

    return wait_until(find_final_order)


def find_stored_status(database_url, request):
    statement = select(Order.status).filter_by(client_order_key=request["clientOrderKey"])
    with closing(Database(database_url)) as database, database.read_engine.connect() as connection:
        return str(connection.scalar(statement))


def buy_through_crash(generator, database_url, processes, headers, request):
    """Return the order in its final status, and the status in which the crash left it."""
    victim, *survivors = generator.sample(processes, len(processes))
    with choose_kill_point(generator, victim, request), suppress(httpx.TransportError):
        victim.client.post("/orders", json=request, headers=headers)
    status_at_crash = find_stored_status(database_url, request)
    victim.start()
    process = survivors[0] if survivors else victim
    response = process.client.post("/orders", json=request, headers=headers)
    assert response.status_code in (201, 409), response.text
    return wait_for_final_order(process, headers, response.json()), status_at_crash


def assert_order_is_settled(process, headers, order):
    gateways = process.gateways
    is_completed = order["status"] == "completed"
    refunds = [
        c.refunded_minor for c in gateways.payment_processor.captures if c.key == order["id"]
    ]
    profiles = [d.order.profile for d in gateways.esim_provider.deliveries if d.key == order["id"]]
    if order["method"] == "card":
        assert refunds == [0 if is_completed else PRICE_MINOR]
    if is_completed:
        esim = get_order_esim(process, headers, order)
        assert [profile.qr_payload for profile in profiles] == [esim["qrPayload"]]
        wait_until(
            lambda: any(
                esim["activationCode"] in e.text for e in gateways.mailer.find_emails(EMAIL)
            )
        )
    else:
        assert profiles == []


def assert_totals_match(process, headers, orders):
    counts = Counter((order["method"], order["status"]) for order in orders)
    card_order_count = counts["card", "completed"] + counts["card", "refunded"]
    completed_count = counts["card", "completed"] + counts["wallet", "completed"]
    deposit_count = 1
    captures = process.gateways.payment_processor.captures
    assert len(captures) == card_order_count + deposit_count
    assert sum(c.refunded_minor for c in captures) == counts["card", "refunded"] * PRICE_MINOR
    assert len(process.gateways.esim_provider.deliveries) == completed_count
    assert (
        get_balance(process, headers) == DEPOSIT_MINOR - counts["wallet", "completed"] * PRICE_MINOR
    )
    receipts = [get_json(process, headers, f"/orders/{order['id']}/receipt") for order in orders]
    assert len({receipt["number"] for receipt in receipts}) == len(orders)
    print(f"Orders by method and final status: {dict(counts)}")


def test_every_purchase_ends_with_one_charge_and_one_esim_or_a_full_refund(database_url, tmp_path):
    generator = random.Random(SEED)
    process_count = 1 if database_url.startswith("sqlite") else 2
    with run_deployment(
        database_url, tmp_path, process_count=process_count, JOB_LEASE_SECONDS="1"
    ) as processes:
        process = processes[0]
        headers = process.sign_in()
        deposit_funds(process, headers, DEPOSIT_MINOR)
        orders = []
        crash_counts = Counter()
        for index in range(PURCHASE_COUNT):
            has_provider_error = index % 4 == 3
            provider_mode = ProviderMode.ERROR if has_provider_error else ProviderMode.OK
            process.gateways.esim_provider.mode = provider_mode
            request = {
                "clientOrderKey": f"key-{index}",
                "planId": "JP-1GB-7D",
                "expectedAmountMinor": PRICE_MINOR,
            } | PAYMENT_FIELDS[index % len(PAYMENT_FIELDS)]

            order, status_at_crash = buy_through_crash(
                generator, database_url, processes, headers, request
            )

            assert order["status"] == ("refunded" if has_provider_error else "completed")
            assert_order_is_settled(process, headers, order)
            orders.append(order)
            crash_counts[status_at_crash] += 1
        assert_totals_match(process, headers, orders)
    print(f"Crashes by the order's status at the time: {dict(crash_counts)}")
