"""Follows a referred user's first paid order.

The caller has locked the referred user. The referrer is locked second and is always the older
account, so the locks cannot form a cycle.
"""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_user
from landfall.accounts.models import User
from landfall.referrals.models import Referral, ReferralStatus
from landfall.wallet.ledger import get_balance, post_transaction
from landfall.wallet.models import TransactionKind, WalletTransaction


def open_referral(
    session: Session, buyer: User, order_id: str, amount_minor: int, commission_percent: int
) -> None:
    if buyer.referred_by is None:
        return
    if session.scalar(select(Referral.id).filter_by(referred_user_id=buyer.id)) is None:
        referral = Referral(
            referrer_id=buyer.referred_by,
            referred_user_id=buyer.id,
            order_id=order_id,
            commission_minor=amount_minor * commission_percent // 100,
        )
        session.add(referral)


def confirm_referral(session: Session, order_id: str, now: datetime) -> None:
    referral = _find_referral(session, order_id)
    if referral is None:
        return
    if lock_user(session, referral.referrer_id).deletion_requested_at is not None:
        referral.status = ReferralStatus.VOID
        return
    referral.status = ReferralStatus.CONFIRMED
    referral.confirmed_at = now
    _post_commission(session, referral, referral.commission_minor, now)


def void_referral(session: Session, order_id: str, now: datetime) -> None:
    """Take credited commission back, as far as the referrer's balance allows."""
    referral = _find_referral(session, order_id)
    if referral is None:
        return
    was_credited = referral.status is ReferralStatus.CONFIRMED
    referral.status = ReferralStatus.VOID
    if was_credited:
        _post_commission(session, referral, -_get_recoverable_amount(session, referral), now)


def is_commission_recoverable(session: Session, order_id: str) -> bool:
    referral = _find_referral(session, order_id)
    if referral is None or referral.status is not ReferralStatus.CONFIRMED:
        return True
    return _get_recoverable_amount(session, referral) == referral.commission_minor


def _find_referral(session: Session, order_id: str) -> Referral | None:
    return session.scalar(select(Referral).filter_by(order_id=order_id))


def _get_recoverable_amount(session: Session, referral: Referral) -> int:
    lock_user(session, referral.referrer_id)
    return min(referral.commission_minor, get_balance(session, referral.referrer_id))


def _post_commission(
    session: Session, referral: Referral, amount_minor: int, now: datetime
) -> None:
    transaction = WalletTransaction(
        user_id=referral.referrer_id,
        kind=TransactionKind.COMMISSION,
        amount_minor=amount_minor,
        idempotency_key=f"commission:{referral.status}:{referral.id}",
        created_at=now,
    )
    post_transaction(session, transaction)
