from fastapi import APIRouter

from landfall.auth.dependencies import CurrentUser
from landfall.context import AppContext
from landfall.referrals.queries import get_referral_summary
from landfall.referrals.schemas import ReferralSummary

router = APIRouter(tags=["referrals"])


@router.get("/referrals")
async def get_referrals(context: AppContext, user: CurrentUser) -> ReferralSummary:
    return await context.database.read(get_referral_summary, user.id, context.settings.currency)
