"""The adapter for the eSIM provider contract in docs/gateways.md."""

from urllib.parse import quote

from pydantic import BaseModel, TypeAdapter

from landfall.gateways.esim_provider import CancellationStatus, ProviderOrder
from landfall.gateways.http_client import GatewayHttpClient


class CancellationResponse(BaseModel):
    status: CancellationStatus


ORDER_TYPE = TypeAdapter(ProviderOrder)
CANCELLATION_TYPE = TypeAdapter(CancellationResponse)


def build_order_path(key: str) -> str:
    return f"/orders/{quote(key, safe='')}"


class HttpEsimProvider:
    def __init__(self, client: GatewayHttpClient) -> None:
        self._client = client

    async def create_order(
        self, key: str, *, plan_id: str, iccid: str | None = None
    ) -> ProviderOrder:
        return await self._client.post_resource(
            "/orders", ORDER_TYPE, body={"planId": plan_id, "iccid": iccid}, idempotency_key=key
        )

    async def find_order(self, key: str) -> ProviderOrder | None:
        return await self._client.find_resource(build_order_path(key), ORDER_TYPE)

    async def cancel_order(self, key: str) -> CancellationStatus:
        path = f"{build_order_path(key)}/cancel"
        cancellation = await self._client.post_resource(path, CANCELLATION_TYPE)
        return cancellation.status
