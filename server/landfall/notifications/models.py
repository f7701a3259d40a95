from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, JsonObject, generate_id
from landfall.schemas import PaymentMethod


class NotificationKind(StrEnum):
    ESIM_READY = "esim_ready"
    LOW_DATA = "low_data"
    REFUND = "refund"


class Notification(Base):
    """An inbox message. It holds values and no text, so that it follows the user's language."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    target_id: Mapped[str]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    destination: Mapped[JsonObject]
    esim_label: Mapped[str | None]
    is_top_up: Mapped[bool] = mapped_column(default=False)

    remaining_mb: Mapped[int | None]
    is_daily_allowance: Mapped[bool] = mapped_column(default=False)

    amount_minor: Mapped[int | None]
    currency: Mapped[str | None]
    method: Mapped[PaymentMethod | None]
