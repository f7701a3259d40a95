from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_user
from landfall.payments.models import Payment, PaymentRefundStatus, PaymentStatus


def find_payment(session: Session, payment_id: str) -> Payment | None:
    return session.get(Payment, payment_id)


def lock_payment(session: Session, payment: Payment) -> Payment:
    """Lock the user of `payment`, which was loaded without that lock, and load it again."""
    lock_user(session, payment.user_id)
    return session.get_one(Payment, payment.id, populate_existing=True)


def has_pending_payments(session: Session, user_id: str) -> bool:
    condition = exists().where(Payment.user_id == user_id, Payment.status == PaymentStatus.PENDING)
    return session.scalars(select(condition)).one()


def has_pending_refunds(session: Session, user_id: str) -> bool:
    condition = exists().where(
        Payment.user_id == user_id, Payment.refund_status == PaymentRefundStatus.PENDING
    )
    return session.scalars(select(condition)).one()
