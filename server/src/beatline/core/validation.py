"""Converts pydantic's errors to the API's, and validates partial updates."""

from collections.abc import Sequence
from typing import TypeVar

from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails

from beatline.core.errors import FieldError
from beatline.core.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)

MAX_REPORTED_FIELDS = 20
REQUEST_PARTS = ("body", "query", "path", "header")


def format_field_path(location: tuple[int | str, ...]) -> str:
    if len(location) > 1 and location[0] in REQUEST_PARTS:
        location = location[1:]
    return ".".join(str(part) for part in location) or "body"


def build_field_error(errors: Sequence[ErrorDetails]) -> FieldError:
    return FieldError(
        {
            format_field_path(error["loc"]): error["msg"].removeprefix("Value error, ")
            for error in errors[:MAX_REPORTED_FIELDS]
        }
    )


def merge_update(fields_type: type[SchemaT], current: object, update: Schema) -> SchemaT:
    """Apply the fields that `update` sets to those of `current`, and validate the result."""
    values = fields_type.model_validate(current).model_dump()
    values |= update.model_dump(exclude_unset=True)
    try:
        return fields_type.model_validate({to_camel(name): value for name, value in values.items()})
    except ValidationError as error:
        raise build_field_error(error.errors()) from error
