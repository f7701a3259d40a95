import pytest

from landfall.jobs import queue
from tests.accounts.deletion_steps import delete_account, finish_erasure
from tests.database_dump import find_tables_with_text
from tests.purchases import buy_esim, deposit_funds, list_captures, post_refund, reload_order


@pytest.fixture
def refused_order(server, headers, processor):
    """An order whose refund the processor has refused once."""
    order = buy_esim(server, headers)
    processor.refuses_refunds = True
    post_refund(server, headers, order).raise_for_status()
    return order


@pytest.fixture
def abandoned_order(server, refused_order, monkeypatch):
    """An order whose refund job has used up its attempts."""
    monkeypatch.setattr(queue, "MAX_ATTEMPT_COUNT", 1)
    server.run_jobs()
    return refused_order


def test_settled_order_is_refunded(server, headers, abandoned_order, run_command):
    run_command(f"refunds settle {abandoned_order['id']}", input="y\n")
    assert reload_order(server, headers, abandoned_order)["status"] == "refunded"


def test_unconfirmed_settlement_changes_nothing(server, headers, abandoned_order, run_command):
    run_command(f"refunds settle {abandoned_order['id']}", input="n\n")
    assert reload_order(server, headers, abandoned_order)["status"] == "failed"


def test_settlement_unblocks_account_deletion(client, headers, abandoned_order, run_command):
    assert client.delete("/account", headers=headers).status_code == 422
    run_command(f"refunds settle {abandoned_order['id']} --yes")
    assert client.delete("/account", headers=headers).status_code == 204


def test_settled_refund_is_never_sent(server, processor, abandoned_order, run_command):
    run_command(f"refunds settle {abandoned_order['id']} --yes")
    processor.refuses_refunds = False
    run_command("jobs retry --all")
    server.run_jobs()
    assert list_captures(processor) == [(450, 0)]


def test_refund_that_is_still_retried_cannot_be_settled(refused_order, run_command):
    result = run_command(f"refunds settle {refused_order['id']} --yes")
    assert result.exit_code == 1
    assert "has no failed refund job" in result.stderr


def test_settlement_erases_the_payment_of_an_erased_account(
    server, headers, processor, run_command
):
    deposit = deposit_funds(server, headers)
    processor.refuses_refunds = True
    delete_account(server, headers)
    finish_erasure(server)
    assert "payments" in server.read(find_tables_with_text, deposit["id"])

    run_command(f"refunds settle {deposit['id']} --yes")

    assert server.read(find_tables_with_text, deposit["id"]) == set()
