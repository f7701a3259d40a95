from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base
from landfall.schemas import PaymentMethod


class PaymentStatus(StrEnum):
    PENDING = "pending"
    CAPTURED = "captured"
    DECLINED = "declined"
    EXPIRED = "expired"
    # The capture happened while the expired payment was being cancelled.
    CAPTURED_LATE = "captured_late"


class PaymentRefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    REFUSED = "refused"


class Payment(Base):
    """One charge at the processor, with at most one refund.

    `id` is the id of the order or deposit, and the processor's idempotency key.
    """

    __tablename__ = "payments"
    __table_args__ = (CheckConstraint("refund_minor <= amount_minor", name="refund_within_amount"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    method: Mapped[PaymentMethod]
    amount_minor: Mapped[int]
    currency: Mapped[str]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    reference: Mapped[str | None]
    card_brand: Mapped[str | None]
    card_last4: Mapped[str | None]
    next_action_url: Mapped[str | None]
    last_attempt_at: Mapped[datetime]
    refund_status: Mapped[PaymentRefundStatus | None]
    refund_minor: Mapped[int] = mapped_column(default=0)
