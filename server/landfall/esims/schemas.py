from datetime import date, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from landfall.catalog.schemas import DestinationSummary, PlanTerms
from landfall.schemas import Schema
from landfall.user_text import SINGLE_LINE, WITHOUT_NUL_PATTERN

MAX_LABEL_LENGTH = 40

Label = Annotated[
    Annotated[
        str,
        StringConstraints(max_length=MAX_LABEL_LENGTH, pattern=WITHOUT_NUL_PATTERN),
        SINGLE_LINE,
    ]
    | None,
    AfterValidator(lambda label: label or None),
]
"""The user's name for an eSIM. A blank one becomes None."""


class EsimState(StrEnum):
    PROVISIONING = "provisioning"
    READY = "ready"
    INSTALLED = "installed"
    ACTIVE = "active"
    DEPLETED = "depleted"
    EXPIRED = "expired"
    FAILED = "failed"


class EsimPlanState(StrEnum):
    QUEUED = "queued"
    ACTIVE = "active"
    FINISHED = "finished"


class EsimPlan(Schema):
    id: str
    esim_id: str
    plan_id: str
    order_id: str
    data_mb: int | None
    used_mb: int
    starts_at: datetime | None
    ends_at: datetime | None
    state: EsimPlanState
    terms: PlanTerms


class DailyUsage(Schema):
    date: date
    used_mb: int


class Esim(Schema):
    id: str
    user_id: str
    order_id: str = Field(description="The order that created the eSIM.")
    label: str | None
    state: EsimState
    created_at: datetime
    destination: DestinationSummary

    iccid: str | None
    smdp_address: str | None
    activation_code: str | None
    qr_payload: str | None

    first_connected_at: datetime | None
    expires_at: datetime | None = Field(description="The end of the current plan.")
    last_synced_at: datetime
    plans: list[EsimPlan] = Field(description="Oldest first, without refunded top-ups.")
    current_plan_id: str | None = Field(
        description="The `id` of the active plan, else of the last one. Null for a failed eSIM."
    )

    used_today_mb: int = Field(description="The current plan's usage since local midnight.")
    is_throttled: bool
    resets_at: datetime | None = Field(description="Set while an unlimited plan is running.")
    daily_usage: list[DailyUsage] = Field(description="Up to 30 consecutive days, oldest first.")
    forecast_depletion_at: datetime | None

    can_top_up: bool
    can_share: bool
    refundable_until: datetime | None = Field(
        description="Null if a self-service refund is not possible."
    )
    refund_amount_minor: int | None
    server_time: datetime


class EsimList(Schema):
    items: list[Esim]
    next_cursor: str | None


class EsimUpdate(Schema):
    label: Label
