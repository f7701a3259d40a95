from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from pydantic import with_config
from pydantic.alias_generators import to_camel

# The deep link to which the processor sends the cardholder after 3-D Secure.
PAYMENT_RETURN_URL = "landfall://payment-return"


class ChargeStatus(StrEnum):
    PENDING = "pending"
    CAPTURED = "captured"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class RefundStatus(StrEnum):
    SUCCEEDED = "succeeded"
    REFUSED = "refused"


@with_config(alias_generator=to_camel)
@dataclass(frozen=True)
class Charge:
    """The processor's record of one idempotency key. Only `PENDING` can still change."""

    status: ChargeStatus
    reference: str | None = None
    card_brand: str | None = None
    card_last4: str | None = None
    next_action_url: str | None = None


class PaymentProcessor(Protocol):
    """Every method is idempotent and may raise `GatewayUnavailableError`."""

    async def create_charge(
        self, key: str, *, amount_minor: int, currency: str, method: str, payment_token: str
    ) -> Charge:
        """Charge `payment_token`, whose `method` is "card" or "google_pay".

        A known `key` returns the current state of its charge and ignores the other arguments.
        """

    async def find_charge(self, key: str) -> Charge | None:
        """Return the charge under `key`, or None if none has arrived. Never starts a charge."""

    async def cancel_charge(self, key: str) -> Charge:
        """Close `key` and return its final state, which is `CAPTURED` if it is too late.

        An unknown `key` is closed too, so a charge that is still in transit cannot be captured.
        """

    async def refund_charge(self, key: str, *, refund_key: str, amount_minor: int) -> RefundStatus:
        """Refund all or part of the charge under `key`, at most once per `refund_key`."""
