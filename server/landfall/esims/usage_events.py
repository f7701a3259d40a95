"""The body of the provider's usage feed."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field

from landfall.batches import OMIT_IF_INVALID
from landfall.schemas import Identifier, Schema

MAX_USED_MB = 1_000_000_000
MIN_EVENT_TIME = datetime(2000, 1, 1, tzinfo=UTC)


def _reject_placeholder_time(value: datetime) -> datetime:
    if value < MIN_EVENT_TIME:
        raise ValueError(f"must be {MIN_EVENT_TIME.isoformat()} or later")
    return value


EventTime = Annotated[AwareDatetime, AfterValidator(_reject_placeholder_time)]
UsedMb = Annotated[int, Field(ge=0, le=MAX_USED_MB)]
CountryCode = Annotated[str, Field(pattern=r"^[A-Za-z]{2}$"), AfterValidator(str.upper)]


class UsageEvent(Schema):
    """The cumulative usage of the plan that `orderId` bought."""

    iccid: Identifier
    order_id: Identifier
    used_mb: UsedMb
    measured_at: EventTime
    first_connected_at: EventTime | None = None
    country_code: CountryCode | None = None


class UsageBatch(Schema):
    """An invalid event is skipped, and the rest of the batch is applied."""

    events: list[Annotated[UsageEvent, OMIT_IF_INVALID]]
