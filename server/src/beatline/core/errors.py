"""Errors that become a `{code, message}` response."""

from uuid import UUID

from beatline.core.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    fields: dict[str, str]
    """Message for each invalid field, by its dotted path."""


class ApiError(Exception):
    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers: dict[str, str] = {}


class NotFoundError(ApiError):
    def __init__(self, record_type: str, record_id: UUID) -> None:
        super().__init__(404, "not_found", f"{record_type} {record_id} was not found")


class FieldError(ApiError):
    def __init__(self, fields: dict[str, str]) -> None:
        message = "; ".join(f"{path}: {reason}" for path, reason in fields.items())
        super().__init__(422, "validation_error", message)
        self.fields = fields
