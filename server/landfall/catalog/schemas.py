from enum import StrEnum

from landfall.schemas import LocalizedText, Schema

MB_PER_GB = 1000


class DestinationKind(StrEnum):
    COUNTRY = "country"
    REGION = "region"


class PlanType(StrEnum):
    PACKAGE = "package"
    UNLIMITED = "unlimited"


class DestinationSummary(Schema):
    """The copy of a destination that an order or an eSIM keeps."""

    id: str
    kind: DestinationKind
    name: LocalizedText
    country_count: int
    install_notice: LocalizedText | None


class PlanTerms(Schema):
    """What a plan gives its buyer. An order and an eSIM keep a copy."""

    type: PlanType
    data_mb: int | None
    full_speed_mb_per_day: int | None
    throttled_kbps: int | None
    validity_days: int
    networks: list[str]
    has_5g: bool
    allows_hotspot: bool
    apn: str | None


class Destination(Schema):
    id: str
    kind: DestinationKind
    name: LocalizedText
    country_codes: list[str]
    min_price_minor: int
    currency: str
    time_zone: str
    popularity_rank: int | None
    aliases: list[str]
    install_notice: LocalizedText | None


class Plan(PlanTerms):
    id: str
    destination_id: str
    price_minor: int
    currency: str
    top_up_compatible: bool
    is_best_value: bool
    price_per_gb_minor: int | None


class DestinationList(Schema):
    items: list[Destination]
    next_cursor: str | None = None


class PlanList(Schema):
    items: list[Plan]
    next_cursor: str | None = None
