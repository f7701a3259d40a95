from dataclasses import dataclass, field, replace
from uuid import uuid4

from dev.gateways.availability import SwitchableGateway
from landfall.gateways.errors import GatewayUnavailableError
from landfall.gateways.payment_processor import Charge, ChargeStatus, RefundStatus

APPROVE_TOKEN = "tok_approve"
DECLINE_TOKEN = "tok_decline"
TIMEOUT_TOKEN = "tok_timeout"
THREE_D_SECURE_TOKEN = "tok_3ds"

# Any other token is declined.
STATUS_BY_TOKEN = {
    APPROVE_TOKEN: ChargeStatus.CAPTURED,
    TIMEOUT_TOKEN: ChargeStatus.CAPTURED,
    THREE_D_SECURE_TOKEN: ChargeStatus.PENDING,
}


@dataclass
class ChargeRecord:
    key: str
    charge: Charge
    amount_minor: int = 0
    refunds_by_key: dict[str, int] = field(default_factory=dict)

    @property
    def refunded_minor(self) -> int:
        return sum(self.refunds_by_key.values())


class FakePaymentProcessor(SwitchableGateway):
    def __init__(self) -> None:
        self.records_by_key: dict[str, ChargeRecord] = {}
        self.refuses_refunds = False
        # The dev database outlives this object, so the dev entry refunds forgotten charges too.
        self.refunds_unknown_charges = False
        self.base_url = "http://127.0.0.1:8000"

    @property
    def captures(self) -> list[ChargeRecord]:
        """The captured charges, oldest first."""
        records = self.records_by_key.values()
        return [record for record in records if record.charge.status is ChargeStatus.CAPTURED]

    async def create_charge(
        self, key: str, *, amount_minor: int, currency: str, method: str, payment_token: str
    ) -> Charge:
        self.require_availability()
        if key in self.records_by_key:
            return self.records_by_key[key].charge
        status = STATUS_BY_TOKEN.get(payment_token, ChargeStatus.DECLINED)
        is_pending = status is ChargeStatus.PENDING
        charge = Charge(
            status=status,
            reference=f"ch_{uuid4().hex}",
            card_brand="visa",
            card_last4="4242",
            next_action_url=f"{self.base_url}/3ds/{key}" if is_pending else None,
        )
        self.records_by_key[key] = ChargeRecord(key, charge, amount_minor)
        if payment_token == TIMEOUT_TOKEN:
            raise GatewayUnavailableError(f"Simulated timeout after the capture of key={key}")
        return charge

    async def find_charge(self, key: str) -> Charge | None:
        self.require_availability()
        record = self.records_by_key.get(key)
        return record.charge if record else None

    async def cancel_charge(self, key: str) -> Charge:
        self.require_availability()
        self.records_by_key.setdefault(key, ChargeRecord(key, Charge(ChargeStatus.CANCELLED)))
        return self._resolve_pending_charge(key, ChargeStatus.CANCELLED)

    async def refund_charge(self, key: str, *, refund_key: str, amount_minor: int) -> RefundStatus:
        self.require_availability()
        record = self.records_by_key.get(key)
        if record is None:
            return RefundStatus.SUCCEEDED if self.refunds_unknown_charges else RefundStatus.REFUSED
        if refund_key in record.refunds_by_key:
            return RefundStatus.SUCCEEDED
        is_captured = record.charge.status is ChargeStatus.CAPTURED
        refundable_minor = record.amount_minor - record.refunded_minor if is_captured else 0
        if self.refuses_refunds or not 0 < amount_minor <= refundable_minor:
            return RefundStatus.REFUSED
        record.refunds_by_key[refund_key] = amount_minor
        return RefundStatus.SUCCEEDED

    def complete_authentication(self, key: str, *, is_approved: bool) -> None:
        """Act as the cardholder who answers the 3-D Secure challenge of the charge under `key`."""
        status = ChargeStatus.CAPTURED if is_approved else ChargeStatus.DECLINED
        self._resolve_pending_charge(key, status)

    def _resolve_pending_charge(self, key: str, status: ChargeStatus) -> Charge:
        record = self.records_by_key[key]
        if record.charge.status is ChargeStatus.PENDING:
            record.charge = replace(record.charge, status=status, next_action_url=None)
        return record.charge
