from datetime import datetime
from typing import Self

from landfall.accounts import models
from landfall.schemas import Locale, Schema


class User(Schema):
    id: str
    email: str
    locale: Locale
    referral_code: str
    referred_by: str | None
    created_at: datetime
    deletion_requested_at: datetime | None
    currency: str
    notify_esim_ready: bool
    notify_low_data: bool
    notify_refund: bool

    @classmethod
    def from_model(cls, user: models.User, currency: str) -> Self:
        return cls(
            id=user.id,
            email=user.email,
            locale=user.locale,
            referral_code=user.referral_code,
            referred_by=user.referred_by,
            created_at=user.created_at,
            deletion_requested_at=user.deletion_requested_at,
            currency=currency,
            notify_esim_ready=user.notify_esim_ready,
            notify_low_data=user.notify_low_data,
            notify_refund=user.notify_refund,
        )
