from landfall import pagination
from tests.purchases import buy_esim, deposit_funds, get_balance, reload_order
from tests.users import sign_in


def send_support_request(client, headers, message):
    form = {"subject": "No signal", "message": message}
    client.post("/support", json=form, headers=headers).raise_for_status()


def test_orders_are_found_by_a_loosely_typed_email(server, headers, run_command):
    order = buy_esim(server, headers)
    row = run_command("orders find ' Traveller@Example.com'").stdout.splitlines()[1]
    assert row.split()[:8] == [
        *(order["id"], "2027-03-01T12:00Z", "JP-1GB-7D", "eSIM"),
        *("4.50", "EUR", "card", "completed"),
    ]


def test_find_lists_every_page_of_only_that_account(server, headers, run_command, monkeypatch):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 2)
    order_ids = [buy_esim(server, headers)["id"] for _ in range(3)]
    buy_esim(server, sign_in(server, "other@example.com"))
    rows = run_command("orders find traveller@example.com").stdout.splitlines()[1:]
    assert [row.split()[0] for row in rows] == order_ids[::-1]


def test_find_names_an_unknown_account(run_command):
    result = run_command("orders find nobody@example.com")
    assert result.exit_code == 1
    assert "No account has the email address nobody@example.com" in result.stderr


def test_confirmed_refund_returns_a_card_payment(server, headers, processor, run_command):
    order = buy_esim(server, headers)
    run_command(f"orders refund {order['id']}", input="y\n")
    server.run_jobs()
    assert [capture.refunded_minor for capture in processor.captures] == [450]


def test_unconfirmed_refund_changes_nothing(server, headers, run_command):
    order = buy_esim(server, headers)
    run_command(f"orders refund {order['id']}", input="n\n")
    assert reload_order(server, headers, order) == order


def test_repeated_refund_credits_the_wallet_once(server, headers, run_command):
    deposit_funds(server, headers, 1000)
    order = buy_esim(server, headers, method="wallet", paymentToken=None)
    results = [run_command(f"orders refund {order['id']} --yes") for _ in range(2)]
    assert [result.exit_code for result in results] == [0, 1]
    assert get_balance(server, headers) == 1000


def test_refund_names_an_unknown_order(run_command):
    assert "Order 404 does not exist" in run_command("orders refund 404 --yes").stderr


def test_support_request_is_listed_with_its_sender(client, headers, run_command):
    send_support_request(client, headers, "Line one\nLine two")
    expected = "From: traveller@example.com\nSubject: No signal\n    Line one\n    Line two\n"
    assert expected in run_command("support list").stdout


def test_support_message_cannot_control_the_terminal(client, headers, run_command):
    send_support_request(client, headers, "\x1b[2J[bold]Hello")
    assert "\\x1b[2J[bold]Hello" in run_command("support list").stdout
