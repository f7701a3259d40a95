"""Returns captured money through the processor."""

from collections.abc import Callable
from datetime import datetime

from sqlalchemy.orm import Session

from landfall.context import Context
from landfall.errors import ApiError, ErrorCode
from landfall.gateways.payment_processor import RefundStatus
from landfall.jobs.queue import cancel_job, enqueue_job, find_failed_job
from landfall.payments.models import Payment, PaymentRefundStatus
from landfall.payments.queries import find_payment, lock_payment
from landfall.support.requests import create_support_request

RefundCallback = Callable[[Session, Payment, datetime], None]


class RefundRefusedError(Exception):
    pass


def _get_job_key(payment_id: str) -> str:
    return f"refund_payment:{payment_id}"


def request_refund(
    session: Session, job_kind: str, payment: Payment, amount_minor: int, now: datetime
) -> None:
    if payment.refund_status is not None:
        raise ValueError(f"Payment {payment.id} already has refund_status={payment.refund_status}")
    payment.refund_status = PaymentRefundStatus.PENDING
    payment.refund_minor = amount_minor
    key = _get_job_key(payment.id)
    enqueue_job(session, job_kind, {"payment_id": payment.id}, run_at=now, deduplication_key=key)


async def send_refund(context: Context, payment_id: str, on_refunded: RefundCallback) -> None:
    """Send the requested refund, if any. `on_refunded` runs once, when the money is back."""
    payment = await context.database.read(find_payment, payment_id)
    if payment is None or payment.refund_status in (None, PaymentRefundStatus.SUCCEEDED):
        return
    status = await context.gateways.payment_processor.refund_charge(
        payment.id, refund_key=f"{payment.id}-refund", amount_minor=payment.refund_minor
    )
    if status is RefundStatus.REFUSED:
        await context.database.write(_record_refusal, payment, context.clock.now())
        raise RefundRefusedError(f"The processor refused the refund of payment {payment.id}")
    await context.database.write(_record_success, payment, on_refunded, context.clock.now())


def get_failed_refund(session: Session, payment_id: str) -> Payment:
    """Return the payment if the server has stopped sending its refund."""
    if find_failed_job(session, _get_job_key(payment_id)) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Payment {payment_id} has no failed refund job")
    return session.get_one(Payment, payment_id)


def settle_failed_refund(
    session: Session, payment_id: str, on_refunded: RefundCallback, now: datetime
) -> None:
    """Record a refund that staff have paid without the processor, and drop its failed job."""
    payment = get_failed_refund(session, payment_id)
    _record_success(session, payment, on_refunded, now)
    cancel_job(session, _get_job_key(payment_id))


def _record_success(
    session: Session, payment: Payment, on_refunded: RefundCallback, now: datetime
) -> None:
    payment = lock_payment(session, payment)
    if payment.refund_status is not PaymentRefundStatus.SUCCEEDED:
        payment.refund_status = PaymentRefundStatus.SUCCEEDED
        on_refunded(session, payment, now)


def _record_refusal(session: Session, payment: Payment, now: datetime) -> None:
    payment = lock_payment(session, payment)
    if payment.refund_status is not PaymentRefundStatus.PENDING:
        return
    payment.refund_status = PaymentRefundStatus.REFUSED
    create_support_request(
        session,
        user_id=payment.user_id,
        subject="The payment processor refused a refund",
        message=(
            f"The customer is owed {payment.refund_minor} minor units of {payment.currency} from "
            f"payment {payment.id} (processor reference {payment.reference}). Pay it another "
            "way only once `landfall jobs list` shows the payment, and then record that with "
            "`landfall refunds settle`."
        ),
        now=now,
    )
