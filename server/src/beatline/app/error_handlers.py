"""Turns every failure into a `{code, message}` response."""

import logging
from http import HTTPStatus

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY

from beatline.core.errors import ApiError, FieldError
from beatline.core.sizes import format_size
from beatline.core.validation import build_field_error

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    content: dict[str, object] = {"code": error.code, "message": error.message}
    if isinstance(error, FieldError):
        content["fields"] = error.fields
    return JSONResponse(content, error.status_code, error.headers)


def build_body_limit_response(max_size_bytes: int) -> JSONResponse:
    message = f"The request body must be at most {format_size(max_size_bytes)}"
    return build_error_response(ApiError(413, "payload_too_large", message))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: HTTPConnection, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _: HTTPConnection, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(build_field_error(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(connection: HTTPConnection, error: HTTPException) -> JSONResponse:
        if error.status_code == 413:
            return build_body_limit_response(connection.scope[MAX_BODY_SIZE_SCOPE_KEY])
        code = HTTPStatus(error.status_code).name.lower()
        response = build_error_response(ApiError(error.status_code, code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: HTTPConnection, error: SQLAlchemyError) -> JSONResponse:
        logger.error("Database operation failed: %s", error)
        message = "The database is unavailable. Retry the request"
        return build_error_response(ApiError(503, "service_unavailable", message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: HTTPConnection, error: Exception) -> JSONResponse:
        return build_error_response(ApiError(500, "internal_error", "Internal server error"))
