from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, generate_id


class ReferralStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    VOID = "void"


class Referral(Base):
    """Created by the first paid order of a user who signed up with a referral code."""

    __tablename__ = "referrals"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    referrer_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    referred_user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), unique=True)
    order_id: Mapped[str] = mapped_column(unique=True)
    status: Mapped[ReferralStatus] = mapped_column(default=ReferralStatus.PENDING)
    commission_minor: Mapped[int]
    confirmed_at: Mapped[datetime | None]
