from sqlalchemy import delete
from sqlalchemy.orm import Session

from landfall.orders.models import Order
from landfall.payments.models import Payment, PaymentRefundStatus
from landfall.wallet.models import Deposit, WalletTransaction


def erase_purchases(session: Session, user_id: str) -> None:
    """Delete the user's orders, wallet and payments.

    Receipts stay for their retention period, referrals hold only ids and amounts, and a payment
    whose refund was refused stays as the record of money owed.
    """
    for model in (Order, WalletTransaction, Deposit):
        session.execute(delete(model).filter_by(user_id=user_id))
    session.execute(
        delete(Payment).where(
            Payment.user_id == user_id,
            Payment.refund_status.is_distinct_from(PaymentRefundStatus.REFUSED),
        )
    )
