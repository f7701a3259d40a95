import asyncio
import secrets
from dataclasses import dataclass
from enum import StrEnum

from dev.gateways.availability import SwitchableGateway
from landfall.gateways.errors import GatewayUnavailableError
from landfall.gateways.esim_provider import (
    CancellationStatus,
    EsimProfile,
    ProviderOrder,
    ProviderOrderStatus,
)


class ProviderMode(StrEnum):
    """How the fake answers a new order."""

    OK = "ok"
    ERROR = "error"
    TIMEOUT = "timeout"
    # The order stays pending until `deliver_order` is called.
    PENDING = "pending"


@dataclass
class OrderRecord:
    key: str
    order: ProviderOrder
    is_top_up: bool = False


def generate_profile() -> EsimProfile:
    matching_id = "-".join(secrets.token_hex(2).upper() for _ in range(4))
    return EsimProfile(
        iccid=f"89{secrets.randbelow(10**17):017d}",
        qr_payload=f"LPA:1$smdp.example.com${matching_id}",
    )


class FakeEsimProvider(SwitchableGateway):
    def __init__(self) -> None:
        self.mode = ProviderMode.OK
        self.delay_seconds = 0.0
        self.records_by_key: dict[str, OrderRecord] = {}
        self.installed_iccids: set[str] = set()

    @property
    def deliveries(self) -> list[OrderRecord]:
        """The eSIMs and top-ups that are ready and not cancelled, oldest first."""
        records = self.records_by_key.values()
        return [record for record in records if record.order.status is ProviderOrderStatus.READY]

    async def create_order(
        self, key: str, *, plan_id: str, iccid: str | None = None
    ) -> ProviderOrder:
        self.require_availability()
        await asyncio.sleep(self.delay_seconds)
        if key in self.records_by_key:
            return self.records_by_key[key].order
        if self.mode == ProviderMode.TIMEOUT:
            raise GatewayUnavailableError(f"Simulated timeout of key={key}")
        is_error = self.mode == ProviderMode.ERROR
        status = ProviderOrderStatus.FAILED if is_error else ProviderOrderStatus.PENDING
        record = OrderRecord(key, ProviderOrder(status), is_top_up=iccid is not None)
        self.records_by_key[key] = record
        return self.deliver_order(key) if self.mode == ProviderMode.OK else record.order

    async def find_order(self, key: str) -> ProviderOrder | None:
        self.require_availability()
        record = self.records_by_key.get(key)
        return record.order if record else None

    async def cancel_order(self, key: str) -> CancellationStatus:
        self.require_availability()
        cancelled_order = ProviderOrder(ProviderOrderStatus.CANCELLED)
        record = self.records_by_key.setdefault(key, OrderRecord(key, cancelled_order))
        profile = record.order.profile
        if profile and profile.iccid in self.installed_iccids:
            return CancellationStatus.REFUSED
        record.order = cancelled_order
        return CancellationStatus.CANCELLED

    def deliver_order(self, key: str) -> ProviderOrder:
        """Complete the order under `key` if it is still pending."""
        record = self.records_by_key[key]
        if record.order.status is ProviderOrderStatus.PENDING:
            profile = None if record.is_top_up else generate_profile()
            record.order = ProviderOrder(ProviderOrderStatus.READY, profile)
        return record.order
