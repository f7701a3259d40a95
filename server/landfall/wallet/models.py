from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from landfall.models import Base, JsonObject, generate_id
from landfall.payments.models import Payment
from landfall.payments.schemas import FailureCode


class TransactionKind(StrEnum):
    DEPOSIT = "deposit"
    PURCHASE = "purchase"
    REFUND = "refund"
    COMMISSION = "commission"


class DepositStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"
    REFUNDED = "refunded"


class WalletTransaction(Base):
    """A row of the ledger. Rows are never updated, and a user's balance is their sum."""

    __tablename__ = "wallet_transactions"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        # Covers the sums, which then read no table rows.
        Index(None, "user_id", "kind", "amount_minor"),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[TransactionKind]
    amount_minor: Mapped[int]
    # Names the event, such as "refund:<order id>", so that it cannot be booked twice.
    idempotency_key: Mapped[str] = mapped_column(unique=True)
    order_id: Mapped[str | None]
    destination: Mapped[JsonObject | None]
    plan: Mapped[JsonObject | None]
    created_at: Mapped[datetime]


class Deposit(Base):
    __tablename__ = "deposits"
    __table_args__ = (
        UniqueConstraint("user_id", "client_deposit_key"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[str] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    client_deposit_key: Mapped[str]
    status: Mapped[DepositStatus] = mapped_column(default=DepositStatus.PENDING)
    failure_code: Mapped[FailureCode | None]
    created_at: Mapped[datetime]

    payment: Mapped[Payment] = relationship(lazy="joined", innerjoin=True)
