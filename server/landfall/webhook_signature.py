"""Authenticates the provider's webhooks, as described in docs/gateways.md."""

import hmac
import re
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyHeader
from pydantic import SecretStr

from landfall.context import AppContext
from landfall.errors import ApiError, ErrorCode
from landfall.hashing import compute_keyed_hash

SIGNATURE_HEADER = "Landfall-Signature"
SIGNATURE_PATTERN = re.compile(r"t=(?P<timestamp>[0-9]{1,12}),v1=[0-9a-f]{64}")
TOLERANCE_SECONDS = 300

signature_scheme = APIKeyHeader(
    name=SIGNATURE_HEADER, scheme_name="WebhookSignature", auto_error=False
)


def compute_signature(secret: SecretStr, timestamp: int, body: bytes) -> str:
    """Return the value of the signature header for `body`, sent at the POSIX `timestamp`."""
    digest = compute_keyed_hash(secret, f"{timestamp}.".encode() + body)
    return f"t={timestamp},v1={digest}"


async def verify_signature(
    request: Request,
    context: AppContext,
    signature: Annotated[str | None, Depends(signature_scheme)],
) -> None:
    match = SIGNATURE_PATTERN.fullmatch(signature or "")
    if match is None:
        message = f"{SIGNATURE_HEADER} must have the form t=<timestamp>,v1=<hexadecimal digest>"
        raise ApiError(ErrorCode.INVALID_SIGNATURE, message)
    timestamp = int(match["timestamp"])
    if abs(context.clock.now().timestamp() - timestamp) > TOLERANCE_SECONDS:
        message = f"t={timestamp} is more than {TOLERANCE_SECONDS} seconds from the server time"
        raise ApiError(ErrorCode.INVALID_SIGNATURE, message)
    expected = compute_signature(context.settings.webhook_secret, timestamp, await request.body())
    if not hmac.compare_digest(match.string, expected):
        raise ApiError(ErrorCode.INVALID_SIGNATURE, "v1 does not match the body")


SignedWebhook = Depends(verify_signature)
"""For the `dependencies` of a route."""
