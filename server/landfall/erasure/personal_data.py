from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from landfall.accounts.locking import lock_user
from landfall.esims.models import Esim
from landfall.jobs.models import Job
from landfall.notifications.models import Notification
from landfall.orders.erasure import erase_purchases
from landfall.payments.queries import has_pending_refunds
from landfall.support.models import SupportRequest
from landfall.support.requests import SEND_EMAIL_JOB


def erase_personal_data(session: Session, user_id: str) -> bool:
    """Return False, and erase nothing, while a refund or the staff still need the data."""
    user = lock_user(session, user_id)
    if has_pending_refunds(session, user_id) or has_unsent_support_requests(session, user_id):
        return False
    erase_purchases(session, user_id)
    for model in (Esim, Notification, SupportRequest):
        session.execute(delete(model).filter_by(user_id=user_id))
    user.email = ""
    user.referred_by = None
    return True


def has_unsent_support_requests(session: Session, user_id: str) -> bool:
    """A refused refund reaches the staff as a support email, with the address to reply to."""
    request_ids = select(SupportRequest.id).filter_by(user_id=user_id)
    condition = exists().where(
        Job.kind == SEND_EMAIL_JOB, Job.payload["support_request_id"].as_string().in_(request_ids)
    )
    return session.scalars(select(condition)).one()
