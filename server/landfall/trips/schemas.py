from typing import Annotated

from pydantic import Field, StringConstraints

from landfall.catalog.schemas import Plan
from landfall.schemas import Schema

MAX_SEGMENT_COUNT = 20
MAX_SEGMENT_DAYS = 365
MAX_DAILY_USAGE_MB = 100_000


class TripSegment(Schema):
    country_code: Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
    duration_days: Annotated[int, Field(ge=1, le=MAX_SEGMENT_DAYS)]


class TripQuoteRequest(Schema):
    segments: Annotated[list[TripSegment], Field(min_length=1, max_length=MAX_SEGMENT_COUNT)]
    daily_usage_mb: Annotated[int, Field(ge=1, le=MAX_DAILY_USAGE_MB)]


class TripQuote(Schema):
    plans: list[Plan]
    total_minor: int


class TripQuotes(Schema):
    single_esim_quote: TripQuote | None
    per_country_quote: TripQuote | None = Field(
        description="One plan for each distinct country, in the order of the first visits."
    )
    uncovered_country_codes: list[str] = Field(
        description="Countries for which no plan has enough days and data."
    )
    currency: str
