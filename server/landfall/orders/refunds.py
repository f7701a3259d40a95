"""Starts the refunds of delivered orders, or passes them to support, and pays refunds out."""

from datetime import datetime

from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.context import Context
from landfall.errors import ApiError, ErrorCode
from landfall.orders import schemas
from landfall.orders.models import REFUNDABLE_STATUSES, Order
from landfall.orders.queries import get_order, list_refundable_top_ups, lock_order, require_order
from landfall.orders.transitions import fail_order, mark_order_refunded
from landfall.payments.models import Payment
from landfall.payments.refunds import send_refund
from landfall.payments.schemas import FailureCode
from landfall.support.requests import create_support_request


async def send_order_refund(context: Context, order_id: str) -> None:
    await send_refund(context, order_id, finish_order_refund)


def finish_order_refund(session: Session, payment: Payment, now: datetime) -> None:
    mark_order_refunded(session, session.get_one(Order, payment.id), now)


def fail_order_with_top_ups(
    session: Session, order: Order, failure_code: FailureCode, now: datetime
) -> None:
    for failed_order in (order, *list_refundable_top_ups(session, order)):
        fail_order(session, failed_order, failure_code, now)


def request_refund_review(session: Session, order: Order, reason: str, now: datetime) -> None:
    """Ask support to decide on the refund of `order`, at most once."""
    if order.has_refund_review:
        return
    order.has_refund_review = True
    create_support_request(
        session,
        user_id=order.user_id,
        subject="A refund needs review",
        message=reason,
        order_id=order.id,
        esim_id=order.esim_id,
        now=now,
    )


def refund_order_as_staff(session: Session, order_id: str, now: datetime) -> schemas.Order:
    """Refund a paid order whatever its age or use. The server's worker sends a card refund."""
    order = require_order(lock_order(session, order_id), order_id)
    if order.status not in REFUNDABLE_STATUSES:
        raise build_refusal(order, f"its status is {order.status}")
    if session.get_one(User, order.user_id).deletion_requested_at is not None:
        raise build_refusal(order, "its account is deleted")
    if top_ups := list_refundable_top_ups(session, order):
        top_up_ids = ", ".join(top_up.id for top_up in top_ups)
        raise build_refusal(order, f"that ends its eSIM, so refund its top-ups first: {top_up_ids}")
    fail_order(session, order, FailureCode.STAFF_REFUND, now)
    return get_order(session, order.user_id, order.id)


def build_refusal(order: Order, reason: str) -> ApiError:
    return ApiError(ErrorCode.REFUND_NOT_ALLOWED, f"Order {order.id} cannot be refunded: {reason}")
