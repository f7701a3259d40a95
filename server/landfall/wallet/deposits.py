"""Adds funds to a wallet by card or Google Pay."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_active_user
from landfall.context import Context
from landfall.errors import ApiError, ErrorCode
from landfall.models import generate_id
from landfall.payments.charges import charge_payment, open_payment, reopen_payment
from landfall.payments.client_keys import Submission, check_repeated_request
from landfall.payments.models import Payment
from landfall.payments.purposes import PaymentPurpose
from landfall.payments.refunds import request_refund
from landfall.payments.schemas import FailureCode
from landfall.schemas import PaymentMethod
from landfall.settings import Settings
from landfall.wallet.ledger import post_transaction
from landfall.wallet.models import Deposit, DepositStatus, TransactionKind, WalletTransaction
from landfall.wallet.schemas import DepositRequest

REFUND_DEPOSIT_JOB = "refund_deposit"


async def submit_deposit(context: Context, user_id: str, request: DepositRequest) -> Submission:
    submission = await context.database.write(
        _open_deposit, context.settings, user_id, request, context.clock.now()
    )
    if submission.pending_payment is not None:
        await charge_payment(
            context, DEPOSIT_PURPOSE, submission.pending_payment, request.payment_token
        )
    return submission


def _open_deposit(
    session: Session, settings: Settings, user_id: str, request: DepositRequest, now: datetime
) -> Submission:
    lock_active_user(session, user_id)
    key = request.client_deposit_key
    original = session.scalar(select(Deposit).filter_by(user_id=user_id, client_deposit_key=key))
    if original is not None:
        check_repeated_request(
            {"amountMinor": original.payment.amount_minor, "method": original.payment.method},
            request.model_dump(),
        )
        pending_payment = reopen_payment(session, original.id, now)
        return Submission(original.id, is_repeated=True, pending_payment=pending_payment)

    if not settings.min_deposit_minor <= request.amount_minor <= settings.max_deposit_minor:
        raise ApiError(
            ErrorCode.DEPOSIT_OUT_OF_RANGE,
            f"amountMinor={request.amount_minor} is not between {settings.min_deposit_minor} "
            f"and {settings.max_deposit_minor}",
        )
    payment = Payment(
        id=generate_id(),
        user_id=user_id,
        method=PaymentMethod(request.method),
        amount_minor=request.amount_minor,
        currency=settings.currency,
        last_attempt_at=now,
    )
    open_payment(session, DEPOSIT_PURPOSE, payment, request.payment_token)
    session.add(Deposit(payment=payment, user_id=user_id, client_deposit_key=key, created_at=now))
    return Submission(payment.id, is_repeated=False, pending_payment=payment)


def _credit_deposit(session: Session, _settings: Settings, payment: Payment, now: datetime) -> None:
    session.get_one(Deposit, payment.id).status = DepositStatus.COMPLETED
    transaction = WalletTransaction(
        user_id=payment.user_id,
        kind=TransactionKind.DEPOSIT,
        amount_minor=payment.amount_minor,
        idempotency_key=f"deposit:{payment.id}",
        created_at=now,
    )
    post_transaction(session, transaction)


def _fail_deposit(
    session: Session, payment: Payment, failure_code: FailureCode, now: datetime
) -> None:
    deposit = session.get_one(Deposit, payment.id)
    deposit.status = DepositStatus.FAILED
    deposit.failure_code = failure_code
    if failure_code is FailureCode.LATE_CAPTURE:
        request_refund(session, REFUND_DEPOSIT_JOB, payment, payment.amount_minor, now)


def finish_deposit_refund(session: Session, payment: Payment, _now: datetime) -> None:
    deposit = session.get(Deposit, payment.id)
    if deposit is None:
        # The account is erased, and the payment was kept only as the record of money owed.
        session.delete(payment)
    else:
        deposit.status = DepositStatus.REFUNDED


DEPOSIT_PURPOSE = PaymentPurpose(
    resolve_job_kind="resolve_deposit_payment", on_captured=_credit_deposit, on_failed=_fail_deposit
)
