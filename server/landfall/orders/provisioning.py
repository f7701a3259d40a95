"""Obtains the eSIM or top-up of a paid order from the provider, or fails the order."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from landfall.context import Context
from landfall.esims.lifecycle import add_top_up, deliver_esim
from landfall.esims.models import ProfileStatus
from landfall.esims.queries import get_esim
from landfall.gateways.errors import GatewayUnavailableError
from landfall.gateways.esim_provider import (
    CancellationStatus,
    EsimProfile,
    EsimProvider,
    ProviderOrder,
    ProviderOrderStatus,
)
from landfall.jobs.polling import get_next_poll_time
from landfall.orders.job_kinds import OrderJob, enqueue_order_job
from landfall.orders.models import UNDELIVERED_STATUSES, Order, OrderStatus
from landfall.orders.queries import lock_order
from landfall.orders.transitions import build_purchase, complete_order, fail_order
from landfall.payments.schemas import FailureCode

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class _ProviderRequest:
    order_id: str
    plan_id: str
    iccid: str | None
    is_retry: bool
    deadline: datetime


async def provision_order(context: Context, order_id: str) -> datetime | None:
    """Make one attempt, and return the time of the next if the provider has no result yet."""
    request = await context.database.write(_start_attempt, order_id, context.clock.now())
    if request is None:
        return None
    try:
        result = await _send_request(context.gateways.esim_provider, request)
    except GatewayUnavailableError as error:
        logger.warning("Provisioning of order %s will be retried: %s", order_id, error)
    else:
        if result.status is not ProviderOrderStatus.PENDING:
            await context.database.write(apply_result, order_id, result, context.clock.now())
            return None
    paid_at = request.deadline - timedelta(seconds=context.settings.provisioning_timeout_seconds)
    return get_next_poll_time(paid_at, context.clock.now())


async def _send_request(provider: EsimProvider, request: _ProviderRequest) -> ProviderOrder:
    if request.is_retry and (result := await provider.find_order(request.order_id)):
        return result
    return await provider.create_order(
        request.order_id, plan_id=request.plan_id, iccid=request.iccid
    )


async def revoke_order(context: Context, order_id: str) -> None:
    """Cancel a failed order at the provider, so that nothing usable is left or arrives later."""
    status = await context.gateways.esim_provider.cancel_order(order_id)
    if status is CancellationStatus.REFUSED:
        logger.warning("The provider refused to cancel order %s, which is refunded", order_id)


def enforce_deadline(session: Session, order_id: str, now: datetime) -> None:
    order = lock_order(session, order_id)
    if order is not None:
        _fail_if_undeliverable(session, order, now)


def apply_result(session: Session, order_id: str, result: ProviderOrder, now: datetime) -> None:
    """Apply the provider's final result, which can repeat and can come after the order failed."""
    order = lock_order(session, order_id)
    if order is None:
        logger.warning("Skipped a provider result: order %s does not exist", order_id)
        return
    _fail_if_undeliverable(session, order, now)
    is_ready = result.status is ProviderOrderStatus.READY
    if order.status in UNDELIVERED_STATUSES:
        if is_ready and _deliver_order(session, order, result.profile, now):
            complete_order(session, order, now)
        else:
            fail_order(session, order, FailureCode.PROVIDER_FAILED, now)
    elif is_ready and order.failure_code is not None:
        enqueue_order_job(session, OrderJob.REVOKE, order.id, now)


def _start_attempt(session: Session, order_id: str, now: datetime) -> _ProviderRequest | None:
    order = lock_order(session, order_id)
    if order is None or order.provisioning_deadline is None:
        return None
    _fail_if_undeliverable(session, order, now)
    if order.status not in UNDELIVERED_STATUSES:
        return None
    is_retry = order.status is OrderStatus.PROVISIONING
    order.status = OrderStatus.PROVISIONING
    iccid = get_esim(session, order.require_esim_id()).iccid if order.is_top_up else None
    return _ProviderRequest(order.id, order.plan_id, iccid, is_retry, order.provisioning_deadline)


def _fail_if_undeliverable(session: Session, order: Order, now: datetime) -> None:
    """Fail a paid order that is past its deadline, or that tops up an eSIM refunded meanwhile."""
    if order.status not in UNDELIVERED_STATUSES or order.provisioning_deadline is None:
        return
    if now >= order.provisioning_deadline:
        fail_order(session, order, FailureCode.PROVISIONING_TIMEOUT, now)
    elif (
        order.is_top_up
        and get_esim(session, order.require_esim_id()).status is ProfileStatus.FAILED
    ):
        fail_order(session, order, FailureCode.PROVIDER_FAILED, now)


def _deliver_order(
    session: Session, order: Order, profile: EsimProfile | None, now: datetime
) -> bool:
    """Return False if the provider sent nothing that a phone could install."""
    esim_id = order.require_esim_id()
    if order.is_top_up:
        add_top_up(session, esim_id, build_purchase(order), now)
        return True
    if profile is None:
        logger.error("The provider sent no profile for order %s", order.id)
        return False
    try:
        deliver_esim(session, esim_id, iccid=profile.iccid, qr_payload=profile.qr_payload, now=now)
    except ValueError as error:
        logger.error("The provider sent an unusable profile for order %s: %s", order.id, error)
        return False
    return True
