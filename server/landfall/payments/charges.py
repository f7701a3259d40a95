"""Takes a payment from pending to its final status, for orders and deposits alike."""

import logging
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from landfall.context import Context
from landfall.errors import ApiError, ErrorCode
from landfall.gateways.errors import GatewayUnavailableError
from landfall.gateways.payment_processor import Charge, ChargeStatus
from landfall.jobs.polling import get_next_poll_time
from landfall.jobs.queue import cancel_job, enqueue_job
from landfall.payments.models import Payment, PaymentStatus
from landfall.payments.purposes import PaymentPurpose
from landfall.payments.queries import find_payment, lock_payment
from landfall.payments.schemas import FailureCode
from landfall.settings import Settings

logger = logging.getLogger(__name__)

FIRST_LOOKUP_DELAY = timedelta(seconds=5)

_STATUS_BY_CHARGE_STATUS = {
    ChargeStatus.PENDING: PaymentStatus.PENDING,
    ChargeStatus.CAPTURED: PaymentStatus.CAPTURED,
    ChargeStatus.DECLINED: PaymentStatus.DECLINED,
    ChargeStatus.CANCELLED: PaymentStatus.EXPIRED,
}
_FAILURE_CODE_BY_STATUS = {
    PaymentStatus.DECLINED: FailureCode.PAYMENT_DECLINED,
    PaymentStatus.EXPIRED: FailureCode.PAYMENT_EXPIRED,
    PaymentStatus.CAPTURED_LATE: FailureCode.LATE_CAPTURE,
}


def _get_job_key(payment: Payment) -> str:
    return f"resolve_payment:{payment.id}"


def open_payment(
    session: Session, purpose: PaymentPurpose, payment: Payment, payment_token: str | None
) -> None:
    """Store `payment` before it is charged, with the job that resolves it after a crash."""
    if payment_token is None:
        message = f"paymentToken is required for method={payment.method}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    session.add(payment)
    enqueue_job(
        session,
        purpose.resolve_job_kind,
        {"payment_id": payment.id},
        run_at=payment.last_attempt_at + FIRST_LOOKUP_DELAY,
        deduplication_key=_get_job_key(payment),
    )


def reopen_payment(session: Session, payment_id: str, now: datetime) -> Payment | None:
    """Count a repeated request as an attempt. Return the payment if it is still pending."""
    payment = find_payment(session, payment_id)
    if payment is None or payment.status is not PaymentStatus.PENDING:
        return None
    payment.last_attempt_at = now
    return payment


async def charge_payment(
    context: Context, purpose: PaymentPurpose, payment: Payment, payment_token: str | None
) -> None:
    """Charge `payment_token`, or look the charge up if a repeated request has no token."""
    processor = context.gateways.payment_processor
    try:
        if payment_token is None:
            charge = await processor.find_charge(payment.id)
        else:
            charge = await processor.create_charge(
                payment.id,
                amount_minor=payment.amount_minor,
                currency=payment.currency,
                method=payment.method,
                payment_token=payment_token,
            )
    except GatewayUnavailableError as error:
        logger.warning("Payment %s stays pending: %s", payment.id, error)
        return
    if charge is not None:
        await _save_charge(context, purpose, payment, charge)


async def resolve_payment(
    context: Context, purpose: PaymentPurpose, payment_id: str
) -> datetime | None:
    """Ask the processor about a pending payment, and return the time to ask again.

    This never starts a charge. It cancels one that is still open when the payment expires.
    """
    payment = await context.database.read(find_payment, payment_id)
    if payment is None or payment.status is not PaymentStatus.PENDING:
        return None
    processor = context.gateways.payment_processor
    charge = await processor.find_charge(payment.id)
    if charge is not None:
        await _save_charge(context, purpose, payment, charge)
        if charge.status is not ChargeStatus.PENDING:
            return None

    now = context.clock.now()
    timeout = timedelta(seconds=context.settings.pending_payment_timeout_seconds)
    expires_at = payment.last_attempt_at + timeout
    if now < expires_at:
        return min(get_next_poll_time(payment.last_attempt_at, now), expires_at)
    charge = await processor.cancel_charge(payment.id)
    await _save_charge(context, purpose, payment, charge, is_expired=True)
    return get_next_poll_time(expires_at, now) if charge.status is ChargeStatus.PENDING else None


async def _save_charge(
    context: Context,
    purpose: PaymentPurpose,
    payment: Payment,
    charge: Charge,
    *,
    is_expired: bool = False,
) -> None:
    status = _STATUS_BY_CHARGE_STATUS[charge.status]
    if is_expired and status is PaymentStatus.CAPTURED:
        status = PaymentStatus.CAPTURED_LATE
    await context.database.write(
        _apply_charge, context.settings, purpose, payment, charge, status, context.clock.now()
    )


def _apply_charge(
    session: Session,
    settings: Settings,
    purpose: PaymentPurpose,
    payment: Payment,
    charge: Charge,
    status: PaymentStatus,
    now: datetime,
) -> None:
    payment = lock_payment(session, payment)
    if payment.status is not PaymentStatus.PENDING:
        return
    payment.status = status
    payment.reference = charge.reference
    payment.card_brand = charge.card_brand
    payment.card_last4 = charge.card_last4
    payment.next_action_url = charge.next_action_url if status is PaymentStatus.PENDING else None
    if status is PaymentStatus.PENDING:
        return
    cancel_job(session, _get_job_key(payment))
    if status is PaymentStatus.CAPTURED:
        purpose.on_captured(session, settings, payment, now)
    else:
        purpose.on_failed(session, payment, _FAILURE_CODE_BY_STATUS[status], now)
