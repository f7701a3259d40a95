from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from landfall.catalog.schemas import DestinationSummary, PlanTerms
from landfall.models import Base, JsonObject
from landfall.payments.schemas import FailureCode
from landfall.schemas import PaymentMethod


class OrderStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    PROVISIONING = "provisioning"
    COMPLETED = "completed"
    FAILED = "failed"
    REFUNDED = "refunded"


UNDELIVERED_STATUSES = (OrderStatus.PAID, OrderStatus.PROVISIONING)
REFUNDABLE_STATUSES = (*UNDELIVERED_STATUSES, OrderStatus.COMPLETED)


class Order(Base):
    """`id` is also the id of its payment, unless the wallet paid, and its key at the provider."""

    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("user_id", "client_order_key"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    client_order_key: Mapped[str]
    plan_id: Mapped[str]
    # Copies of `DestinationSummary` and `PlanTerms`, so that the catalog cannot alter a sale.
    destination: Mapped[JsonObject]
    plan: Mapped[JsonObject]
    is_top_up: Mapped[bool]
    # Set at creation for a top-up, and at payment for a new eSIM.
    esim_id: Mapped[str | None]
    esim_label: Mapped[str | None]
    amount_minor: Mapped[int]
    currency: Mapped[str]
    method: Mapped[PaymentMethod]
    status: Mapped[OrderStatus]
    failure_code: Mapped[FailureCode | None]
    created_at: Mapped[datetime]
    provisioning_deadline: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
    # True while a self-service refund waits for the provider's answer.
    is_cancelling: Mapped[bool] = mapped_column(default=False)
    has_refund_review: Mapped[bool] = mapped_column(default=False)

    @property
    def destination_summary(self) -> DestinationSummary:
        return DestinationSummary.model_validate(self.destination)

    @property
    def plan_terms(self) -> PlanTerms:
        return PlanTerms.model_validate(self.plan)

    def require_esim_id(self) -> str:
        if self.esim_id is None:
            raise ValueError(f"Order {self.id} has no eSIM in status={self.status}")
        return self.esim_id
