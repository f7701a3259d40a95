"""The immediate part of deleting an account. A job erases its data afterwards."""

from datetime import datetime

from sqlalchemy.orm import Session

from landfall.accounts.email_addresses import hash_email
from landfall.accounts.locking import lock_active_user
from landfall.accounts.models import FormerEmail
from landfall.auth.sessions import revoke_user_sessions
from landfall.erasure.jobs import ERASE_JOB
from landfall.erasure.schemas import DeletionPreview
from landfall.errors import ApiError, ErrorCode
from landfall.esims.queries import count_esims_in_use
from landfall.jobs.queue import enqueue_job
from landfall.orders.queries import has_orders_in_progress
from landfall.settings import Settings
from landfall.wallet.closure import close_wallet, split_balance


def build_deletion_preview(
    session: Session, settings: Settings, user_id: str, now: datetime
) -> DeletionPreview:
    split = split_balance(session, user_id)
    return DeletionPreview(
        active_esim_count=count_esims_in_use(session, user_id, now),
        balance_minor=split.balance_minor,
        refundable_minor=split.refundable_minor,
        lapsing_minor=split.lapsing_minor,
        currency=settings.currency,
        is_blocked=has_orders_in_progress(session, user_id),
    )


def request_deletion(session: Session, settings: Settings, user_id: str, now: datetime) -> None:
    user = lock_active_user(session, user_id)
    if has_orders_in_progress(session, user_id):
        message = "A payment, a provisioning or a refund of the account is in progress"
        raise ApiError(ErrorCode.DELETION_BLOCKED, message)
    close_wallet(session, user_id, now)
    revoke_user_sessions(session, user_id)
    session.merge(FormerEmail(email_hash=hash_email(settings, user.email)))
    user.deletion_requested_at = now
    enqueue_job(session, ERASE_JOB, {"user_id": user_id}, run_at=now)
