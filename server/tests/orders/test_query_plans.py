"""Latency stays flat as tables grow only if no statement reads a whole table."""

import pytest
from sqlalchemy import event

from dev.gateways.esim_provider import ProviderMode
from landfall.domains import load_metadata
from tests.purchases import (
    buy_esim,
    deposit_funds,
    get_json,
    post_refund,
    sign_in_referred_user,
)


def exercise_money_routes(server, headers):
    friend = sign_in_referred_user(server, headers)
    deposit_funds(server, friend, paymentToken="tok_timeout")
    server.advance_time(seconds=5)
    order = buy_esim(server, friend)
    buy_esim(server, friend, method="wallet", esimId=order["esimId"])
    post_refund(server, friend, order)
    server.gateways.esim_provider.mode = ProviderMode.TIMEOUT
    buy_esim(server, friend)
    server.advance_time(days=1)
    for path in ("/orders", "/wallet", "/wallet/deposits"):
        get_json(server, friend, f"{path}?cursor=1-a")
    get_json(server, friend, "/orders?clientOrderKey=key")
    get_json(server, friend, f"/orders/{order['id']}/receipt")
    get_json(server, headers, "/referrals")
    server.client.delete("/account", headers=friend).raise_for_status()
    server.advance_time(hours=1)


def test_no_statement_scans_table(server, headers):
    database = server.context.database
    if database.read_engine.name != "sqlite":
        pytest.skip("PostgreSQL chooses a scan for any small table")
    parameters_by_statement = {}

    def record_statement(connection, cursor, statement, parameters, context, executemany):
        if statement.startswith(("SELECT", "UPDATE", "DELETE")):
            parameters_by_statement[statement] = parameters[0] if executemany else parameters

    for engine in (database.read_engine, database.write_engine):
        event.listen(engine, "before_cursor_execute", record_statement)
    exercise_money_routes(server, headers)

    table_scans = tuple(f"SCAN {name}" for name in load_metadata().tables)
    with database.read_engine.connect() as connection:
        scanning_statements = [
            statement
            for statement, parameters in parameters_by_statement.items()
            for step in connection.exec_driver_sql(f"EXPLAIN QUERY PLAN {statement}", parameters)
            if step.detail.startswith(table_scans)
        ]
    assert parameters_by_statement
    assert scanning_statements == []
