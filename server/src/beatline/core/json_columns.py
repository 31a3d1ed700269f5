"""Lets a query return nested values as JSON.

PyMySQL and SQLAlchemy decode each field of each row in Python. For the few queries that read many
thousands of fields, pydantic decodes the same values from JSON several times faster.
"""

from typing import TypeVar

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression, func, type_coerce

from beatline.core.column_types import BinaryUuid, TypedJson, UtcDateTime

ValueT = TypeVar("ValueT")


def encode_json_value(column: SQLColumnExpression[object]) -> SQLColumnExpression[object]:
    column_type: object = column.label(None).type
    if isinstance(column_type, BinaryUuid):
        return func.hex(column)
    if isinstance(column_type, UtcDateTime):
        return func.concat(column, "Z")
    return column


def build_json_object(**columns: SQLColumnExpression[object]) -> ColumnElement[str]:
    arguments: list[object] = []
    for name, column in columns.items():
        arguments += [name, encode_json_value(column)]
    return func.json_object(*arguments)


def coerce_json(value_type: type[ValueT], expression: ColumnElement[str]) -> ColumnElement[ValueT]:
    """Read the JSON that `expression` yields as `value_type`. Call it once, at import."""
    return type_coerce(expression, TypedJson(TypeAdapter(value_type)))
