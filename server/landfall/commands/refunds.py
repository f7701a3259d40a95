from datetime import datetime
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from landfall.commands.output import format_amount
from landfall.commands.runtime import run_with_context
from landfall.orders.models import Order
from landfall.orders.refunds import finish_order_refund
from landfall.payments.refunds import get_failed_refund, settle_failed_refund
from landfall.wallet.deposits import finish_deposit_refund

app = typer.Typer(help="Close refunds that the processor does not pay.", no_args_is_help=True)


def _settle_refund(session: Session, payment_id: str, now: datetime) -> None:
    is_order = session.get(Order, payment_id) is not None
    on_refunded = finish_order_refund if is_order else finish_deposit_refund
    settle_failed_refund(session, payment_id, on_refunded, now)


@app.command("settle")
def settle_refund(
    payment_id: Annotated[str, typer.Argument(help="The payment_id that `jobs list` shows.")],
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Do not ask to confirm.")] = False,
) -> None:
    """Record that a failed refund was paid another way. This sends no money."""
    payment = run_with_context(lambda context: context.database.read(get_failed_refund, payment_id))
    amount = format_amount(payment.refund_minor, payment.currency)
    if not is_confirmed:
        typer.confirm(f"Has the customer received {amount}?", abort=True)
    run_with_context(
        lambda context: context.database.write(_settle_refund, payment_id, context.clock.now())
    )
    typer.echo(f"Recorded the refund of {amount} as paid.")
