"""Each change of an order's status, with all of its effects. The caller has locked the user.

pending -> paid -> provisioning -> completed
any of those -> failed -> refunded (only if money was taken)
"""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.esims.lifecycle import PlanPurchase, create_esim, mark_esim_failed, remove_plan
from landfall.notifications.inbox import notify_refund
from landfall.orders.job_kinds import OrderJob, cancel_order_job, enqueue_order_job
from landfall.orders.models import REFUNDABLE_STATUSES, Order, OrderStatus
from landfall.payments.models import Payment
from landfall.payments.refunds import request_refund
from landfall.payments.schemas import FailureCode
from landfall.receipts.issuing import build_receipt_line, issue_receipt, mark_receipt_refunded
from landfall.referrals.commissions import confirm_referral, open_referral, void_referral
from landfall.schemas import PaymentMethod
from landfall.settings import Settings
from landfall.wallet.ledger import post_transaction
from landfall.wallet.models import TransactionKind, WalletTransaction

_UNCHARGED_FAILURE_CODES = (FailureCode.PAYMENT_DECLINED, FailureCode.PAYMENT_EXPIRED)


def build_purchase(order: Order) -> PlanPurchase:
    return PlanPurchase(order.id, order.plan_id, order.plan_terms, order.amount_minor)


def post_wallet_transaction(
    session: Session, order: Order, kind: TransactionKind, amount_minor: int, now: datetime
) -> None:
    transaction = WalletTransaction(
        user_id=order.user_id,
        kind=kind,
        amount_minor=amount_minor,
        idempotency_key=f"{kind}:{order.id}",
        order_id=order.id,
        destination=order.destination,
        plan=order.plan,
        created_at=now,
    )
    post_transaction(session, transaction)


def mark_order_paid(
    session: Session, settings: Settings, order: Order, payment: Payment | None, now: datetime
) -> None:
    buyer = session.get_one(User, order.user_id)
    if not order.is_top_up:
        esim = create_esim(
            session,
            user_id=buyer.id,
            purchase=build_purchase(order),
            destination=order.destination_summary,
            label=order.esim_label,
            refundable_until=order.created_at + timedelta(days=settings.refund_window_days),
            now=now,
        )
        order.esim_id = esim.id
    deadline = now + timedelta(seconds=settings.provisioning_timeout_seconds)
    order.status = OrderStatus.PAID
    order.provisioning_deadline = deadline
    enqueue_order_job(session, OrderJob.PROVISION, order.id, now)
    enqueue_order_job(session, OrderJob.ENFORCE_DEADLINE, order.id, deadline)
    open_referral(session, buyer, order.id, order.amount_minor, settings.commission_percent)
    line = build_receipt_line(
        order.destination_summary, order.plan_terms, order.amount_minor, is_top_up=order.is_top_up
    )
    issue_receipt(
        session,
        settings,
        order_id=order.id,
        buyer=buyer,
        line=line,
        currency=order.currency,
        payment=payment,
        now=now,
    )


def complete_order(session: Session, order: Order, now: datetime) -> None:
    order.status = OrderStatus.COMPLETED
    cancel_order_job(session, OrderJob.ENFORCE_DEADLINE, order.id)
    enqueue_order_job(session, OrderJob.SEND_EMAIL, order.id, now)
    confirm_referral(session, order.id, now)


def fail_order(session: Session, order: Order, failure_code: FailureCode, now: datetime) -> None:
    """Withdraw what the order delivered or may still deliver, and start its refund."""
    if order.status in REFUNDABLE_STATUSES:
        _withdraw_order(session, order, now)
    elif order.status is not OrderStatus.PENDING:
        raise ValueError(f"Order {order.id} cannot fail in status={order.status}")
    order.status = OrderStatus.FAILED
    order.failure_code = failure_code
    if failure_code in _UNCHARGED_FAILURE_CODES:
        return
    if order.method is PaymentMethod.WALLET:
        post_wallet_transaction(session, order, TransactionKind.REFUND, order.amount_minor, now)
        mark_order_refunded(session, order, now)
    else:
        payment = session.get_one(Payment, order.id)
        request_refund(session, OrderJob.REFUND, payment, order.amount_minor, now)


def mark_order_refunded(session: Session, order: Order, now: datetime) -> None:
    order.status = OrderStatus.REFUNDED
    order.refunded_at = now
    mark_receipt_refunded(session, order.id, now)
    notify_refund(
        session,
        user_id=order.user_id,
        order_id=order.id,
        destination=order.destination_summary,
        is_top_up=order.is_top_up,
        amount_minor=order.amount_minor,
        currency=order.currency,
        method=order.method,
        now=now,
    )


def _withdraw_order(session: Session, order: Order, now: datetime) -> None:
    if order.is_top_up:
        remove_plan(session, order.id, now)
    else:
        mark_esim_failed(session, order.require_esim_id(), now)
    cancel_order_job(session, OrderJob.ENFORCE_DEADLINE, order.id)
    enqueue_order_job(session, OrderJob.REVOKE, order.id, now)
    void_referral(session, order.id, now)
