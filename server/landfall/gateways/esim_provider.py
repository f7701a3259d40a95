from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from pydantic import with_config
from pydantic.alias_generators import to_camel


class ProviderOrderStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"
    CANCELLED = "cancelled"


class CancellationStatus(StrEnum):
    CANCELLED = "cancelled"
    REFUSED = "refused"


@with_config(alias_generator=to_camel)
@dataclass(frozen=True)
class EsimProfile:
    iccid: str
    qr_payload: str


@with_config(alias_generator=to_camel)
@dataclass(frozen=True)
class ProviderOrder:
    """The provider's record of one key. `profile` is set for a ready eSIM, not for a top-up."""

    status: ProviderOrderStatus
    profile: EsimProfile | None = None


class EsimProvider(Protocol):
    """Every method is idempotent and may raise `GatewayUnavailableError`."""

    async def create_order(
        self, key: str, *, plan_id: str, iccid: str | None = None
    ) -> ProviderOrder:
        """Order a new eSIM, or a top-up of the eSIM `iccid`.

        A known `key` returns the current state of its order. `FAILED` is definite. A `PENDING`
        order is completed later, which a webhook event and `find_order` both report.
        """

    async def find_order(self, key: str) -> ProviderOrder | None:
        """Return the order under `key`, or None if none has arrived."""

    async def cancel_order(self, key: str) -> CancellationStatus:
        """Revoke the eSIM, or the top-up, under `key`. An installed eSIM is `REFUSED`.

        An unknown `key` is closed too, so an order that is still in transit cannot be fulfilled.
        """
