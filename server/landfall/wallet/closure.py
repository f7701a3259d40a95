"""Empties the wallet of an account that is being deleted."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.payments.refunds import request_refund
from landfall.wallet.deposits import REFUND_DEPOSIT_JOB
from landfall.wallet.ledger import get_balance, post_transaction
from landfall.wallet.models import Deposit, DepositStatus, TransactionKind, WalletTransaction


@dataclass(frozen=True)
class BalanceSplit:
    balance_minor: int
    refundable_minor: int
    lapsing_minor: int


def split_balance(session: Session, user_id: str) -> BalanceSplit:
    """Commission counts as spent first, so the balance is refundable up to the sum of deposits."""
    balance_minor = get_balance(session, user_id)
    refundable_minor = min(balance_minor, get_balance(session, user_id, TransactionKind.DEPOSIT))
    return BalanceSplit(balance_minor, refundable_minor, balance_minor - refundable_minor)


def close_wallet(session: Session, user_id: str, now: datetime) -> None:
    """Request refunds of unspent deposits, newest first, and let unspent commission lapse.

    The caller must have locked the user. The balance is zero afterwards, so a repeat does nothing.
    """
    split = split_balance(session, user_id)
    deposits = session.scalars(
        select(Deposit)
        .filter_by(user_id=user_id, status=DepositStatus.COMPLETED)
        .order_by(Deposit.created_at.desc(), Deposit.id.desc())
    ).all()
    remaining_minor = split.refundable_minor
    for deposit in deposits:
        if remaining_minor == 0:
            break
        amount_minor = min(remaining_minor, deposit.payment.amount_minor)
        request_refund(session, REFUND_DEPOSIT_JOB, deposit.payment, amount_minor, now)
        remaining_minor -= amount_minor

    for kind, amount_minor in (
        (TransactionKind.DEPOSIT, split.refundable_minor),
        (TransactionKind.COMMISSION, split.lapsing_minor),
    ):
        transaction = WalletTransaction(
            user_id=user_id,
            kind=kind,
            amount_minor=-amount_minor,
            idempotency_key=f"closure:{kind}:{user_id}",
            created_at=now,
        )
        post_transaction(session, transaction)
