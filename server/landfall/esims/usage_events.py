"""The body of the provider's usage feed."""

import logging
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic_core import PydanticOmit

from landfall.schemas import Identifier, Schema

logger = logging.getLogger(__name__)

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


def _omit_invalid_event(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError as error:
        problems = [(detail["loc"], detail["type"]) for detail in error.errors()]
        logger.warning("Skipped an invalid usage event: %s", problems)
        raise PydanticOmit from error


class UsageBatch(Schema):
    """An invalid event is skipped, and the rest of the batch is applied."""

    events: list[Annotated[UsageEvent, WrapValidator(_omit_invalid_event)]]
