"""Destinations and plans as staff maintain them, with the rules of their fields."""

import re
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from babel import Locale
from pydantic import AfterValidator, BaseModel, Field, ValidationInfo, field_validator

from landfall.catalog.schemas import DestinationKind, PlanType
from landfall.schemas import LocalizedText

UNLIMITED_VALIDITY_DAYS = (1, 3, 7, 15, 30)
MAX_DATA_MB = 10_000_000
MAX_PRICE_MINOR = 100_000_000
MAX_VALIDITY_DAYS = 730
# An id starts with a letter, so that a spreadsheet does not reformat it as a number or a date.
PLAN_ID_PATTERN = re.compile(r"[A-Za-z][A-Za-z0-9_.-]{0,63}")
REGION_ID_PATTERN = re.compile(r"[a-z][a-z0-9-]{2,39}")


@cache
def _list_time_zones() -> set[str]:
    return available_timezones()


def check_country_code(code: str) -> str:
    if not (code.isalpha() and code in Locale("en").territories):
        raise ValueError(f"{code!r} is not an ISO 3166-1 alpha-2 country code, such as JP")
    return code


def check_time_zone(name: str) -> str:
    if name not in _list_time_zones():
        raise ValueError(f"{name!r} is not an IANA time zone, such as Asia/Tokyo")
    return name


def check_plan_id(plan_id: str) -> str:
    if not PLAN_ID_PATTERN.fullmatch(plan_id):
        raise ValueError(
            f"{plan_id!r} must start with a letter and have at most 64 letters, digits, "
            "hyphens, underscores and periods"
        )
    return plan_id


Megabytes = Annotated[int, Field(gt=0, le=MAX_DATA_MB)]


class DestinationRecord(BaseModel, from_attributes=True):
    kind: DestinationKind
    id: str
    name: LocalizedText
    country_codes: list[Annotated[str, AfterValidator(check_country_code)]]
    time_zone: Annotated[str, AfterValidator(check_time_zone)]
    popularity_rank: Annotated[int, Field(gt=0, le=1000)] | None
    aliases: list[str]
    install_notice: LocalizedText | None
    is_listed: bool

    @field_validator("id")
    @classmethod
    def check_id(cls, value: str, info: ValidationInfo) -> str:
        kind = info.data.get("kind")
        if kind is DestinationKind.COUNTRY:
            check_country_code(value)
        if kind is DestinationKind.REGION and not REGION_ID_PATTERN.fullmatch(value):
            raise ValueError(f"{value!r} must be 3 to 40 letters, digits and hyphens")
        return value

    @field_validator("country_codes")
    @classmethod
    def check_country_codes(cls, codes: list[str], info: ValidationInfo) -> list[str]:
        kind = info.data.get("kind")
        if kind is DestinationKind.REGION and not codes:
            raise ValueError("a region needs at least one country code")
        if kind is DestinationKind.COUNTRY and "id" in info.data:
            own_codes = [info.data["id"]]
            if codes not in ([], own_codes):
                raise ValueError(f"a country covers only itself, not {' '.join(codes)}")
            return own_codes
        return sorted(set(codes))


class PlanRecord(BaseModel, from_attributes=True):
    id: Annotated[str, AfterValidator(check_plan_id)]
    destination_id: str
    type: PlanType
    data_mb: Megabytes | None
    full_speed_mb_per_day: Megabytes | None
    throttled_kbps: Annotated[int, Field(gt=0, le=1_000_000)] | None
    validity_days: Annotated[int, Field(gt=0, le=MAX_VALIDITY_DAYS)]
    networks: Annotated[list[str], Field(min_length=1)]
    has_5g: bool
    allows_hotspot: bool
    apn: str | None
    price_minor: Annotated[int, Field(gt=0, le=MAX_PRICE_MINOR)]
    top_up_compatible: bool
    is_listed: bool

    @field_validator("data_mb", "full_speed_mb_per_day", "throttled_kbps")
    @classmethod
    def check_allowance(cls, value: int | None, info: ValidationInfo) -> int | None:
        if "type" not in info.data:
            return value
        plan_type = info.data["type"]
        is_required = (info.field_name == "data_mb") == (plan_type is PlanType.PACKAGE)
        if is_required and value is None:
            raise ValueError(f"a value is required when type is {plan_type}")
        if not is_required and value is not None:
            raise ValueError(f"must be empty when type is {plan_type}, not {value}")
        return value

    @field_validator("validity_days")
    @classmethod
    def check_validity(cls, days: int, info: ValidationInfo) -> int:
        if info.data.get("type") is PlanType.UNLIMITED and days not in UNLIMITED_VALIDITY_DAYS:
            allowed_days = ", ".join(map(str, UNLIMITED_VALIDITY_DAYS))
            raise ValueError(f"an unlimited plan lasts one of {allowed_days} days, not {days}")
        return days
