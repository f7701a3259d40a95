from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from landfall.accounts.models import User
from landfall.referrals.models import Referral, ReferralStatus
from landfall.referrals.schemas import ReferralSummary


def get_referral_summary(session: Session, user_id: str, currency: str) -> ReferralSummary:
    is_decided = exists().where(
        Referral.referred_user_id == User.id, Referral.status != ReferralStatus.PENDING
    )
    pending_count = session.scalars(
        select(func.count()).where(
            User.referred_by == user_id, User.deletion_requested_at.is_(None), ~is_decided
        )
    ).one()
    confirmed_count, commission_minor = session.execute(
        select(func.count(), func.coalesce(func.sum(Referral.commission_minor), 0)).where(
            Referral.referrer_id == user_id, Referral.status == ReferralStatus.CONFIRMED
        )
    ).one()
    return ReferralSummary(
        code=session.get_one(User, user_id).referral_code,
        pending_count=pending_count,
        confirmed_count=confirmed_count,
        commission_minor=commission_minor,
        currency=currency,
    )
