from fastapi import APIRouter, FastAPI, HTTPException

from dev.gateways.esim_provider import FakeEsimProvider
from dev.servers.common import API_KEY, IdempotencyKey, create_gateway_app, require_key
from landfall.gateways.esim_provider import ProviderOrder
from landfall.gateways.http_esim_provider import CancellationResponse
from landfall.schemas import Schema


class ProviderOrderRequest(Schema):
    plan_id: str
    iccid: str | None


def create_provider_app(provider: FakeEsimProvider) -> FastAPI:
    router = APIRouter(prefix="/orders", dependencies=[require_key(API_KEY)])

    @router.post("")
    async def create_order(key: IdempotencyKey, body: ProviderOrderRequest) -> ProviderOrder:
        return await provider.create_order(key, plan_id=body.plan_id, iccid=body.iccid)

    @router.get("/{key}")
    async def get_order(key: str) -> ProviderOrder:
        order = await provider.find_order(key)
        if order is None:
            raise HTTPException(404, f"No order has key={key}")
        return order

    @router.post("/{key}/cancel")
    async def cancel_order(key: str) -> CancellationResponse:
        return CancellationResponse(status=await provider.cancel_order(key))

    app = create_gateway_app()
    app.include_router(router)
    return app
