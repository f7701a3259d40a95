"""Handles a `failed` event for an order that is already delivered.

Events can be stale, and a refund withdraws the QR code, so the provider's record decides.
"""

from datetime import datetime

from sqlalchemy.orm import Session

from landfall.accounts.queries import get_user
from landfall.context import Context
from landfall.esims.queries import get_esim
from landfall.gateways.esim_provider import ProviderOrderStatus
from landfall.orders.models import Order, OrderStatus
from landfall.orders.queries import lock_order
from landfall.orders.refunds import fail_order_with_top_ups, request_refund_review
from landfall.payments.schemas import FailureCode


async def verify_delivery(context: Context, order_id: str) -> None:
    result = await context.gateways.esim_provider.find_order(order_id)
    if result is not None and result.status is ProviderOrderStatus.FAILED:
        await context.database.write(_apply_failure, order_id, context.clock.now())


def _apply_failure(session: Session, order_id: str, now: datetime) -> None:
    order = lock_order(session, order_id)
    if order is None or order.status is not OrderStatus.COMPLETED:
        return
    is_account_deleted = get_user(session, order.user_id).deletion_requested_at is not None
    if is_account_deleted or _is_used(session, order):
        reason = "The provider reports a delivered order as failed. It was not refunded."
        request_refund_review(session, order, reason, now)
    else:
        fail_order_with_top_ups(session, order, FailureCode.PROVIDER_FAILED, now)


def _is_used(session: Session, order: Order) -> bool:
    esim = get_esim(session, order.require_esim_id())
    if order.is_top_up:
        return any(plan.order_id == order.id and plan.used_mb > 0 for plan in esim.plans)
    return esim.first_connected_at is not None
