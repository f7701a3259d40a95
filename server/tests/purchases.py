"""Buys and deposits through the API."""

import uuid
from concurrent.futures import ThreadPoolExecutor

from landfall.catalog.queries import load_offer
from tests.users import sign_in
from tests.webhooks import post_webhook


def build_order_request(server, plan_id="JP-1GB-7D", **fields):
    """Return a request for an approved card at the current price. `fields` use JSON names."""
    return {
        "clientOrderKey": uuid.uuid4().hex,
        "planId": plan_id,
        "expectedAmountMinor": server.read(load_offer, plan_id).price_minor,
        "method": "card",
        "paymentToken": "tok_approve",
    } | fields


def post_order(server, headers, plan_id="JP-1GB-7D", **fields):
    request = build_order_request(server, plan_id, **fields)
    return server.client.post("/orders", json=request, headers=headers)


def place_order(server, headers, plan_id="JP-1GB-7D", **fields):
    """Return the new order before any job has run."""
    return post_order(server, headers, plan_id, **fields).raise_for_status().json()


def buy_esim(server, headers, plan_id="JP-1GB-7D", **fields):
    """Return the new order after the due jobs have run."""
    order = place_order(server, headers, plan_id, **fields)
    server.run_jobs()
    return reload_order(server, headers, order)


def get_json(server, headers, path):
    return server.client.get(path, headers=headers).raise_for_status().json()


def reload_order(server, headers, order):
    return get_json(server, headers, f"/orders/{order['id']}")


def get_order_esim(server, headers, order):
    return get_json(server, headers, f"/esims/{order['esimId']}")


def post_refund(server, headers, order):
    return server.client.post(f"/orders/{order['id']}/refund", headers=headers)


def post_deposit(server, headers, amount_minor=1000, **fields):
    request = {
        "clientDepositKey": uuid.uuid4().hex,
        "amountMinor": amount_minor,
        "method": "card",
        "paymentToken": "tok_approve",
    } | fields
    return server.client.post("/wallet/deposits", json=request, headers=headers)


def deposit_funds(server, headers, amount_minor=1000, **fields):
    return post_deposit(server, headers, amount_minor, **fields).raise_for_status().json()


def get_balance(server, headers):
    return get_json(server, headers, "/wallet")["balanceMinor"]


def list_notifications(server, headers, kind):
    items = get_json(server, headers, "/notifications")["items"]
    return [item for item in items if item["kind"] == kind]


def sign_in_referred_user(server, referrer_headers, email="friend@example.com"):
    code = get_json(server, referrer_headers, "/referrals")["code"]
    return sign_in(server, email, referral_code=code)


def post_provider_events(server, *events):
    return post_webhook(server, "/webhooks/esims", {"events": events})


def list_captures(processor):
    """Return the captured and the refunded amount of each charge."""
    return [(record.amount_minor, record.refunded_minor) for record in processor.captures]


def get_outcome(record):
    """Return the status and failure code of an order or a deposit."""
    return record["status"], record["failureCode"]


def run_concurrently(functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
    return [future.result() for future in futures]


def capture_on_cancel(processor):
    """Make the cardholder approve 3-D Secure just before the cancellation arrives."""
    cancel_charge = processor.cancel_charge

    async def approve_and_cancel(key):
        if key in processor.records_by_key:
            processor.complete_authentication(key, is_approved=True)
        return await cancel_charge(key)

    processor.cancel_charge = approve_and_cancel
