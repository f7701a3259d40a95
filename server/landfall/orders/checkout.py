"""Creates an order and takes its payment."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_active_user
from landfall.catalog.queries import load_offer
from landfall.context import Context
from landfall.errors import ApiError, ErrorCode
from landfall.esims.lifecycle import check_top_up
from landfall.models import generate_id
from landfall.orders.job_kinds import OrderJob
from landfall.orders.models import Order, OrderStatus
from landfall.orders.schemas import OrderRequest
from landfall.orders.transitions import fail_order, mark_order_paid, post_wallet_transaction
from landfall.payments.charges import charge_payment, open_payment, reopen_payment
from landfall.payments.client_keys import Submission, check_repeated_request
from landfall.payments.models import Payment
from landfall.payments.purposes import PaymentPurpose
from landfall.payments.schemas import FailureCode
from landfall.schemas import PaymentMethod
from landfall.settings import Settings
from landfall.wallet.models import TransactionKind


async def submit_order(context: Context, user_id: str, request: OrderRequest) -> Submission:
    submission = await context.database.write(
        _open_order, context.settings, user_id, request, context.clock.now()
    )
    if submission.pending_payment is not None:
        await charge_payment(
            context, ORDER_PURPOSE, submission.pending_payment, request.payment_token
        )
    return submission


def _open_order(
    session: Session, settings: Settings, user_id: str, request: OrderRequest, now: datetime
) -> Submission:
    lock_active_user(session, user_id)
    key = request.client_order_key
    original = session.scalar(select(Order).filter_by(user_id=user_id, client_order_key=key))
    if original is not None:
        return _repeat_order(session, original, request, now)

    order = _build_order(session, settings, user_id, request, now)
    session.add(order)
    if order.method is PaymentMethod.WALLET:
        post_wallet_transaction(session, order, TransactionKind.PURCHASE, -order.amount_minor, now)
        mark_order_paid(session, settings, order, None, now)
        return Submission(order.id, is_repeated=False, pending_payment=None)

    payment = Payment(
        id=order.id,
        user_id=user_id,
        method=order.method,
        amount_minor=order.amount_minor,
        currency=order.currency,
        last_attempt_at=now,
    )
    open_payment(session, ORDER_PURPOSE, payment, request.payment_token)
    return Submission(order.id, is_repeated=False, pending_payment=payment)


def _repeat_order(
    session: Session, original: Order, request: OrderRequest, now: datetime
) -> Submission:
    original_fields: dict[str, object] = {
        "planId": original.plan_id,
        "expectedAmountMinor": original.amount_minor,
        "method": original.method,
        "esimId": original.esim_id if original.is_top_up else None,
    }
    check_repeated_request(original_fields, request.model_dump())
    pending_payment = reopen_payment(session, original.id, now)
    return Submission(original.id, is_repeated=True, pending_payment=pending_payment)


def _build_order(
    session: Session, settings: Settings, user_id: str, request: OrderRequest, now: datetime
) -> Order:
    offer = load_offer(session, request.plan_id)
    if request.esim_id is not None:
        check_top_up(
            session,
            user_id=user_id,
            esim_id=request.esim_id,
            destination_id=offer.destination.id,
            is_top_up_compatible=offer.top_up_compatible,
            now=now,
        )
    if offer.price_minor != request.expected_amount_minor:
        raise ApiError(
            ErrorCode.PRICE_CHANGED,
            f"priceMinor={offer.price_minor} differs from "
            f"expectedAmountMinor={request.expected_amount_minor}",
        )
    return Order(
        id=generate_id(),
        user_id=user_id,
        client_order_key=request.client_order_key,
        plan_id=offer.plan_id,
        destination=offer.destination.model_dump(mode="json"),
        plan=offer.terms.model_dump(mode="json"),
        is_top_up=request.esim_id is not None,
        esim_id=request.esim_id,
        esim_label=request.label,
        amount_minor=offer.price_minor,
        currency=settings.currency,
        method=request.method,
        status=OrderStatus.PENDING,
        created_at=now,
    )


def _accept_payment(session: Session, settings: Settings, payment: Payment, now: datetime) -> None:
    mark_order_paid(session, settings, session.get_one(Order, payment.id), payment, now)


def _reject_payment(
    session: Session, payment: Payment, failure_code: FailureCode, now: datetime
) -> None:
    fail_order(session, session.get_one(Order, payment.id), failure_code, now)


ORDER_PURPOSE = PaymentPurpose(
    resolve_job_kind=OrderJob.RESOLVE_PAYMENT,
    on_captured=_accept_payment,
    on_failed=_reject_payment,
)
