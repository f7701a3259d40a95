from datetime import datetime

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models import Base, JsonObject
from landfall.schemas import PaymentMethod


class Receipt(Base):
    """Has no foreign keys and copies all that it shows, because it outlives its order and user."""

    __tablename__ = "receipts"

    order_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str]
    number: Mapped[str] = mapped_column(unique=True)
    lines: Mapped[list[JsonObject]] = mapped_column(JSON)
    tax_minor: Mapped[int]
    tax_rate_basis_points: Mapped[int]
    total_minor: Mapped[int]
    currency: Mapped[str]
    method: Mapped[PaymentMethod]
    card_brand: Mapped[str | None]
    card_last4: Mapped[str | None]
    buyer_email: Mapped[str]
    seller: Mapped[JsonObject]
    issued_at: Mapped[datetime] = mapped_column(index=True)
    refunded_at: Mapped[datetime | None]


class ReceiptCounter(Base):
    """Unlike a database sequence, a counter row rolls back with its receipt and leaves no gap."""

    __tablename__ = "receipt_counters"

    year: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_number: Mapped[int]
