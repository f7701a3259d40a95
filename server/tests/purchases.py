"""Buys and deposits through the API."""

import uuid

from landfall.catalog.queries import load_offer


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
