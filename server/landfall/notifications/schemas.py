from datetime import datetime

from pydantic import Field

from landfall.catalog.schemas import DestinationSummary
from landfall.notifications.models import NotificationKind
from landfall.schemas import PaymentMethod, Schema


class Notification(Schema):
    id: str
    user_id: str
    kind: NotificationKind
    target_id: str = Field(description="The order for a refund, otherwise the eSIM.")
    read: bool
    created_at: datetime
    destination: DestinationSummary
    esim_label: str | None
    is_top_up: bool
    remaining_mb: int | None
    is_daily_allowance: bool
    amount_minor: int | None
    currency: str | None
    method: PaymentMethod | None


class NotificationList(Schema):
    items: list[Notification]
    next_cursor: str | None
    unread_count: int


class NotificationUpdate(Schema):
    read: bool
