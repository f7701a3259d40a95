"""Destinations and plans are never deleted, because orders and eSIMs refer to them."""

from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landfall.catalog.schemas import DestinationKind, PlanType
from landfall.models import Base, JsonObject


class Destination(Base):
    __tablename__ = "destinations"

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[DestinationKind]
    name: Mapped[JsonObject]
    country_codes: Mapped[list[str]]
    time_zone: Mapped[str]
    popularity_rank: Mapped[int | None]
    aliases: Mapped[list[str]]
    install_notice: Mapped[JsonObject | None]
    is_listed: Mapped[bool]


class Plan(Base):
    __tablename__ = "plans"
    __table_args__ = (CheckConstraint("price_minor > 0", name="positive_price"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    destination_id: Mapped[str] = mapped_column(ForeignKey("destinations.id"), index=True)
    type: Mapped[PlanType]
    data_mb: Mapped[int | None]
    full_speed_mb_per_day: Mapped[int | None]
    throttled_kbps: Mapped[int | None]
    validity_days: Mapped[int]
    networks: Mapped[list[str]]
    has_5g: Mapped[bool]
    allows_hotspot: Mapped[bool]
    apn: Mapped[str | None]
    price_minor: Mapped[int]
    top_up_compatible: Mapped[bool]
    is_listed: Mapped[bool]


class CatalogRevision(Base):
    """One row for each change of the catalog. Servers rebuild their cache when a row appears."""

    __tablename__ = "catalog_revisions"

    number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    created_at: Mapped[datetime]
