from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

MAX_AMOUNT_MINOR = 2**31 - 1

AmountMinor = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_MINOR)]
PaymentToken = Annotated[str, StringConstraints(min_length=1, max_length=16_384)]


class FailureCode(StrEnum):
    """With `payment_declined` and `payment_expired` no money was taken. The others are refunded."""

    PAYMENT_DECLINED = "payment_declined"
    PAYMENT_EXPIRED = "payment_expired"
    LATE_CAPTURE = "late_capture"
    PROVIDER_FAILED = "provider_failed"
    PROVISIONING_TIMEOUT = "provisioning_timeout"
    USER_REFUND = "user_refund"
    STAFF_REFUND = "staff_refund"
