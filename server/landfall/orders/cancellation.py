"""The self-service refund of an eSIM that was never installed.

The provider decides a race with the installation: it cancels only a profile that no phone has
downloaded, and the money moves only after it has confirmed.
"""

from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_active_user
from landfall.context import Context
from landfall.errors import ApiError, ErrorCode
from landfall.esims.lifecycle import lock_for_refund, mark_esim_installed, release_refund_lock
from landfall.gateways.errors import GatewayUnavailableError
from landfall.gateways.esim_provider import CancellationStatus
from landfall.orders.job_kinds import OrderJob, cancel_order_job, enqueue_order_job
from landfall.orders.models import Order, OrderStatus
from landfall.orders.queries import get_owned_order, lock_order
from landfall.orders.refunds import (
    build_refusal,
    fail_order_with_top_ups,
    request_refund_review,
    send_order_refund,
)
from landfall.payments.refunds import RefundRefusedError
from landfall.payments.schemas import FailureCode
from landfall.referrals.commissions import is_commission_recoverable

RESUME_DELAY = timedelta(seconds=15)
REVIEW_REASON = (
    "The customer asked for the refund of an eSIM that was never installed. The order "
    "earned a referral commission that the referrer's balance no longer covers."
)


async def refund_unused_esim(context: Context, user_id: str, order_id: str) -> None:
    """Cancel the eSIM of `order_id` and refund it with its top-ups. A repeat changes nothing."""
    order = await context.database.write(_open_cancellation, user_id, order_id, context.clock.now())
    if order.failure_code is FailureCode.USER_REFUND:
        return
    if not order.is_cancelling:
        message = f"The refund of order {order_id} was passed to support"
        raise ApiError(ErrorCode.REFUND_NEEDS_REVIEW, message)
    try:
        status = await cancel_esim(context, order_id)
    except GatewayUnavailableError as error:
        message = f"The provider has not confirmed the cancellation of order {order_id} yet"
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, message) from error
    if status is CancellationStatus.REFUSED:
        raise build_refusal(order, "its eSIM is installed")
    # The refund job retries these errors. Sending now lets the response say "refunded".
    with suppress(GatewayUnavailableError, RefundRefusedError):
        await send_order_refund(context, order_id)


async def cancel_esim(context: Context, order_id: str) -> CancellationStatus:
    status = await context.gateways.esim_provider.cancel_order(order_id)
    await context.database.write(_close_cancellation, order_id, status, context.clock.now())
    return status


def _open_cancellation(session: Session, user_id: str, order_id: str, now: datetime) -> Order:
    lock_active_user(session, user_id)
    order = get_owned_order(session, user_id, order_id)
    if order.is_cancelling or order.failure_code is FailureCode.USER_REFUND:
        return order
    if order.is_top_up:
        raise build_refusal(order, "a top-up is refunded with the first order of its eSIM")
    if order.status is not OrderStatus.COMPLETED:
        raise build_refusal(order, f"its status is {order.status}")
    lock_for_refund(session, order.require_esim_id(), now)
    if is_commission_recoverable(session, order.id):
        order.is_cancelling = True
        enqueue_order_job(session, OrderJob.RESUME_CANCELLATION, order.id, now + RESUME_DELAY)
    else:
        release_refund_lock(session, order.require_esim_id())
        request_refund_review(session, order, REVIEW_REASON, now)
    return order


def _close_cancellation(
    session: Session, order_id: str, status: CancellationStatus, now: datetime
) -> None:
    order = lock_order(session, order_id)
    if order is None or not order.is_cancelling:
        return
    order.is_cancelling = False
    cancel_order_job(session, OrderJob.RESUME_CANCELLATION, order.id)
    if status is CancellationStatus.REFUSED:
        release_refund_lock(session, order.require_esim_id())
        mark_esim_installed(session, order.require_esim_id())
    elif order.status is OrderStatus.COMPLETED:
        fail_order_with_top_ups(session, order, FailureCode.USER_REFUND, now)
