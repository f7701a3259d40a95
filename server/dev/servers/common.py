from typing import Annotated

from fastapi import Depends, FastAPI, Header, HTTPException, Request, params
from fastapi.responses import JSONResponse
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from landfall.gateways.errors import GatewayUnavailableError

API_KEY = "local-api-key"
PUBLISHABLE_KEY = "local-publishable-key"

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key")]


def require_key(expected_key: str) -> params.Depends:
    async def check_key(
        credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    ) -> None:
        if credentials.credentials != expected_key:
            raise HTTPException(401, "The bearer key is wrong")

    return params.Depends(check_key)


async def respond_unavailable(request: Request, error: Exception) -> JSONResponse:
    return JSONResponse({"message": str(error)}, status_code=503)


def create_gateway_app() -> FastAPI:
    return FastAPI(exception_handlers={GatewayUnavailableError: respond_unavailable})
