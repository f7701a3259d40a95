"""The adapter for the payment processor contract in docs/gateways.md."""

from urllib.parse import quote

from pydantic import BaseModel, TypeAdapter

from landfall.gateways.http_client import GatewayHttpClient
from landfall.gateways.payment_processor import PAYMENT_RETURN_URL, Charge, RefundStatus


class RefundResponse(BaseModel):
    status: RefundStatus


CHARGE_TYPE = TypeAdapter(Charge)
REFUND_TYPE = TypeAdapter(RefundResponse)


def build_charge_path(key: str) -> str:
    return f"/charges/{quote(key, safe='')}"


class HttpPaymentProcessor:
    def __init__(self, client: GatewayHttpClient) -> None:
        self._client = client

    async def create_charge(
        self, key: str, *, amount_minor: int, currency: str, method: str, payment_token: str
    ) -> Charge:
        body = {
            "amountMinor": amount_minor,
            "currency": currency,
            "method": method,
            "paymentToken": payment_token,
            "returnUrl": PAYMENT_RETURN_URL,
        }
        return await self._client.post_resource(
            "/charges", CHARGE_TYPE, body=body, idempotency_key=key
        )

    async def find_charge(self, key: str) -> Charge | None:
        return await self._client.find_resource(build_charge_path(key), CHARGE_TYPE)

    async def cancel_charge(self, key: str) -> Charge:
        return await self._client.post_resource(f"{build_charge_path(key)}/cancel", CHARGE_TYPE)

    async def refund_charge(self, key: str, *, refund_key: str, amount_minor: int) -> RefundStatus:
        refund = await self._client.post_resource(
            f"{build_charge_path(key)}/refunds",
            REFUND_TYPE,
            body={"amountMinor": amount_minor},
            idempotency_key=refund_key,
        )
        return refund.status
