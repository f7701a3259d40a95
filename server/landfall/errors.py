"""Refusals of the API and their `{code, message}` responses."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from landfall.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    UNAUTHORIZED = "unauthorized"
    INVALID_SIGNATURE = "invalid_signature"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"

    INVALID_EMAIL = "invalid_email"
    UNKNOWN_REFERRAL_CODE = "unknown_referral_code"
    INVALID_CODE = "invalid_code"
    CODE_EXPIRED = "code_expired"
    EMAIL_UNAVAILABLE = "email_unavailable"
    DELETION_BLOCKED = "deletion_blocked"

    PLAN_UNAVAILABLE = "plan_unavailable"
    PRICE_CHANGED = "price_changed"
    CLIENT_KEY_REUSED = "client_key_reused"
    INSUFFICIENT_BALANCE = "insufficient_balance"
    TOP_UP_NOT_ALLOWED = "top_up_not_allowed"
    DEPOSIT_OUT_OF_RANGE = "deposit_out_of_range"
    REFUND_NOT_ALLOWED = "refund_not_allowed"
    REFUND_NEEDS_REVIEW = "refund_needs_review"
    PROVIDER_UNAVAILABLE = "provider_unavailable"


_STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_SIGNATURE: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.EMAIL_UNAVAILABLE: 503,
}
_REFUSED_STATUS = 422


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    status: {"model": ErrorResponse} for status in (401, 404, 413, 422, 429)
}


class ApiError(Exception):
    """A refused request. `code` determines the HTTP status, which is 422 for most codes."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers

    def build_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.message)
        status = _STATUS_BY_CODE.get(self.code, _REFUSED_STATUS)
        return JSONResponse(body.model_dump(), status, self.headers)


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
        return ApiError(ErrorCode.INVALID_REQUEST, message).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = next(
            (code for code, status in _STATUS_BY_CODE.items() if status == error.status_code),
            ErrorCode.INVALID_REQUEST,
        )
        return ApiError(code, error.detail, error.headers).build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error").build_response()
