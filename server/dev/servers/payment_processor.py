from fastapi import APIRouter, FastAPI, HTTPException
from fastapi.responses import JSONResponse

from dev.gateways.payment_processor import (
    APPROVE_TOKEN,
    DECLINE_TOKEN,
    THREE_D_SECURE_TOKEN,
    TIMEOUT_TOKEN,
    FakePaymentProcessor,
)
from dev.gateways.three_d_secure import create_three_d_secure_router
from dev.servers.common import (
    API_KEY,
    PUBLISHABLE_KEY,
    IdempotencyKey,
    create_gateway_app,
    require_key,
)
from landfall.gateways.http_payment_processor import RefundResponse
from landfall.gateways.payment_processor import Charge
from landfall.schemas import Schema

TOKEN_BY_CARD_NUMBER = {
    "4242424242424242": APPROVE_TOKEN,
    "4000000000000002": DECLINE_TOKEN,
    "4000000000000119": TIMEOUT_TOKEN,
    "4000000000003220": THREE_D_SECURE_TOKEN,
}


class TokenRequest(Schema):
    number: str
    expiry_month: int
    expiry_year: int
    cvc: str


class ChargeRequest(Schema):
    amount_minor: int
    currency: str
    method: str
    payment_token: str
    return_url: str


class RefundRequest(Schema):
    amount_minor: int


async def create_token(card: TokenRequest) -> JSONResponse:
    token = TOKEN_BY_CARD_NUMBER.get(card.number)
    if token is None:
        return JSONResponse({"code": "invalid_card"}, status_code=422)
    body = {"token": token, "brand": "visa", "last4": card.number[-4:]}
    return JSONResponse(body, status_code=201)


def create_charge_router(processor: FakePaymentProcessor) -> APIRouter:
    router = APIRouter(prefix="/charges", dependencies=[require_key(API_KEY)])

    @router.post("")
    async def create_charge(key: IdempotencyKey, body: ChargeRequest) -> Charge:
        return await processor.create_charge(
            key,
            amount_minor=body.amount_minor,
            currency=body.currency,
            method=body.method,
            payment_token=body.payment_token,
        )

    @router.get("/{key}")
    async def get_charge(key: str) -> Charge:
        charge = await processor.find_charge(key)
        if charge is None:
            raise HTTPException(404, f"No charge has key={key}")
        return charge

    @router.post("/{key}/cancel")
    async def cancel_charge(key: str) -> Charge:
        return await processor.cancel_charge(key)

    @router.post("/{key}/refunds")
    async def refund_charge(
        key: str, refund_key: IdempotencyKey, body: RefundRequest
    ) -> RefundResponse:
        status = await processor.refund_charge(
            key, refund_key=refund_key, amount_minor=body.amount_minor
        )
        return RefundResponse(status=status)

    return router


def create_processor_app(processor: FakePaymentProcessor) -> FastAPI:
    app = create_gateway_app()
    app.post("/tokens", dependencies=[require_key(PUBLISHABLE_KEY)])(create_token)
    app.include_router(create_charge_router(processor))
    app.include_router(create_three_d_secure_router(processor))
    return app
