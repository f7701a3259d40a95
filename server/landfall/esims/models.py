"""Stored facts about an eSIM. `timeline.py` derives the states that depend on the time."""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from landfall.models import Base, JsonObject, generate_id


class ProfileStatus(StrEnum):
    PROVISIONING = "provisioning"
    READY = "ready"
    INSTALLED = "installed"
    FAILED = "failed"


class EsimPlan(Base):
    __tablename__ = "esim_plans"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    esim_id: Mapped[str] = mapped_column(ForeignKey("esims.id", ondelete="CASCADE"), index=True)
    order_id: Mapped[str] = mapped_column(unique=True)
    plan_id: Mapped[str]
    amount_minor: Mapped[int]
    queue_index: Mapped[int]
    created_at: Mapped[datetime]
    # A copy of `PlanTerms`. The next three columns repeat the values that the rules need.
    terms: Mapped[JsonObject]
    data_mb: Mapped[int | None]
    full_speed_mb_per_day: Mapped[int | None]
    validity_days: Mapped[int]

    starts_at: Mapped[datetime | None]
    ends_at: Mapped[datetime | None]
    # The time of the earliest snapshot above 0.
    first_used_at: Mapped[datetime | None]
    depleted_at: Mapped[datetime | None]
    # A refunded plan stays in the table, so that the plans behind it keep their start times.
    removed_at: Mapped[datetime | None]

    used_mb: Mapped[int] = mapped_column(default=0)
    measured_at: Mapped[datetime | None]
    # The highest cumulative snapshot of each local day, keyed by ISO date.
    snapshots_by_date: Mapped[JsonObject] = mapped_column(default=dict)
    last_alert_date: Mapped[date | None]


class Esim(Base):
    __tablename__ = "esims"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    order_id: Mapped[str] = mapped_column(unique=True)
    status: Mapped[ProfileStatus]
    label: Mapped[str | None]
    created_at: Mapped[datetime]
    # A copy of `DestinationSummary`.
    destination: Mapped[JsonObject]
    destination_time_zone: Mapped[str]
    # The zone of the newest usage event. It differs from the destination's only in a region.
    network_time_zone: Mapped[str]

    # Not unique, because providers reuse the ICCIDs of cancelled and expired profiles.
    iccid: Mapped[str | None]
    qr_payload: Mapped[str | None]
    smdp_address: Mapped[str | None]
    activation_code: Mapped[str | None]

    first_connected_at: Mapped[datetime | None]
    last_synced_at: Mapped[datetime]
    # When the last plan ends or the eSIM failed. Null until the first connection.
    service_ends_at: Mapped[datetime | None]

    refundable_until: Mapped[datetime]
    is_locked_for_refund: Mapped[bool] = mapped_column(default=False)

    plans: Mapped[list[EsimPlan]] = relationship(
        order_by=EsimPlan.queue_index,
        lazy="raise",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )

    @property
    def remaining_plans(self) -> list[EsimPlan]:
        """The plans that are not refunded, oldest first. There is always at least one."""
        return [plan for plan in self.plans if plan.removed_at is None]
