"""The transport that the HTTP adapters share: authentication, deadline, retries and parsing."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass
from typing import TypeVar

import httpx
from pydantic import TypeAdapter, ValidationError

from landfall.gateways.errors import GatewayUnavailableError

T = TypeVar("T")


@dataclass(frozen=True)
class RetryPolicy:
    # Covers one call, with all of its attempts.
    timeout_seconds: float
    max_attempts: int = 3
    initial_delay_seconds: float = 0.25

    def get_delay_seconds(self, attempt: int, response: httpx.Response | None) -> float:
        retry_after = response.headers.get("Retry-After", "") if response is not None else ""
        if retry_after.isdecimal():
            return float(retry_after)
        return self.initial_delay_seconds * 2.0 ** (attempt - 1)


def is_retryable(response: httpx.Response) -> bool:
    return response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS


class GatewayHttpClient:
    """Every request of the gateway contracts is idempotent, so any of them may be repeated."""

    def __init__(self, *, base_url: str, api_key: str, retry_policy: RetryPolicy) -> None:
        self._retry_policy = retry_policy
        self._client = httpx.AsyncClient(
            base_url=base_url,
            headers={"Authorization": f"Bearer {api_key}"},
            timeout=retry_policy.timeout_seconds,
        )

    async def post_resource(
        self,
        path: str,
        response_type: TypeAdapter[T],
        *,
        body: Mapping[str, object] | None = None,
        idempotency_key: str | None = None,
    ) -> T:
        headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        request = self._client.build_request("POST", path, json=body, headers=headers)
        return parse_response(await self._send_request(request), response_type)

    async def find_resource(self, path: str, response_type: TypeAdapter[T]) -> T | None:
        response = await self._send_request(self._client.build_request("GET", path))
        if response.status_code == httpx.codes.NOT_FOUND:
            return None
        return parse_response(response, response_type)

    async def aclose(self) -> None:
        await self._client.aclose()

    async def _send_request(self, request: httpx.Request) -> httpx.Response:
        try:
            async with asyncio.timeout(self._retry_policy.timeout_seconds):
                return await self._send_with_retries(request)
        except (TimeoutError, httpx.RequestError) as error:
            message = f"{describe_request(request)} failed with {type(error).__name__}"
            raise GatewayUnavailableError(message) from error

    async def _send_with_retries(self, request: httpx.Request) -> httpx.Response:
        for attempt in range(1, self._retry_policy.max_attempts):
            try:
                response = await self._client.send(request)
            except httpx.TransportError:
                response = None
            if response is not None and not is_retryable(response):
                return response
            await asyncio.sleep(self._retry_policy.get_delay_seconds(attempt, response))
        return await self._client.send(request)


def describe_request(request: httpx.Request) -> str:
    return f"{request.method} {request.url.host}{request.url.path}"


def parse_response(response: httpx.Response, response_type: TypeAdapter[T]) -> T:
    description = describe_request(response.request)
    if not response.is_success:
        raise GatewayUnavailableError(f"{description} returned status {response.status_code}")
    try:
        return response_type.validate_json(response.content)
    except ValidationError as error:
        # The validation error quotes the body, which can hold an activation code.
        locations = [details["loc"] for details in error.errors()]
        message = f"{description} returned a body that is invalid at {locations}"
        raise GatewayUnavailableError(message) from None
