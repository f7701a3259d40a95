from typing import Annotated

import typer
from sqlalchemy.orm import Session

from landfall.accounts.email_addresses import normalize_email
from landfall.accounts.queries import find_user_by_email, get_user
from landfall.commands.output import format_amount, format_time, print_table
from landfall.commands.runtime import run_with_context
from landfall.errors import ApiError, ErrorCode
from landfall.orders import models
from landfall.orders.queries import list_orders, require_order
from landfall.orders.refunds import refund_order_as_staff
from landfall.orders.schemas import Order

app = typer.Typer(help="Look up and refund orders.", no_args_is_help=True)


def _load_user_orders(session: Session, typed_email: str) -> list[Order]:
    email = normalize_email(typed_email)
    user = find_user_by_email(session, email)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No account has the email address {email}")
    page = list_orders(session, user.id, None)
    orders = page.items
    while page.next_cursor is not None:
        page = list_orders(session, user.id, page.next_cursor)
        orders += page.items
    return orders


def _describe_order(session: Session, order_id: str) -> str:
    order = require_order(session.get(models.Order, order_id), order_id)
    amount = format_amount(order.amount_minor, order.currency)
    return f"{amount} for {order.plan_id} to {get_user(session, order.user_id).email}"


@app.command("find")
def find_orders(email: Annotated[str, typer.Argument(help="The account's address.")]) -> None:
    """List the orders of an account, newest first."""
    orders = run_with_context(lambda context: context.database.read(_load_user_orders, email))
    print_table(
        ["ID", "CREATED", "PLAN", "KIND", "AMOUNT", "METHOD", "STATUS", "FAILURE", "PAYMENT"],
        [
            [
                order.id,
                format_time(order.created_at),
                order.plan_id,
                "top-up" if order.is_top_up else "eSIM",
                format_amount(order.amount_minor, order.currency),
                order.method,
                order.status,
                order.failure_code or "-",
                order.payment_ref or "-",
            ]
            for order in orders
        ],
    )


@app.command("refund")
def refund_order(
    order_id: Annotated[str, typer.Argument(help="The id that `orders find` shows.")],
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Do not ask to confirm.")] = False,
) -> None:
    """Refund a paid order to its payment method, and cancel the eSIM or top-up that it bought."""
    summary = run_with_context(lambda context: context.database.read(_describe_order, order_id))
    if not is_confirmed:
        typer.confirm(f"Refund {summary} and cancel the plan?", abort=True)
    order = run_with_context(
        lambda context: context.database.write(refund_order_as_staff, order_id, context.clock.now())
    )
    if order.status is models.OrderStatus.REFUNDED:
        typer.echo(f"Refunded {summary}.")
    else:
        typer.echo(f"Queued the refund of {summary}. The running server sends it.")
