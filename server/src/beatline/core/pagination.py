"""Keyset pagination: the cost of a page does not grow with its position in the list."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Generic, TypeVar

from pydantic import ConfigDict, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, and_, or_
from sqlalchemy.orm import InstrumentedAttribute

from beatline.core.database import CompanySession
from beatline.core.errors import FieldError
from beatline.core.schemas import Instant, Schema

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")
SortColumns = Sequence[InstrumentedAttribute[object]]


class PageQuery(Schema):
    limit: int = Field(default=50, ge=1, le=200)
    cursor: str | None = None


class Page(Schema, Generic[ItemT]):
    # Otherwise pydantic searches every stack frame for the source of each `Page[...]` at import.
    model_config = ConfigDict(use_attribute_docstrings=False)

    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(row: object, columns: SortColumns) -> str:
    return urlsafe_b64encode(to_json([getattr(row, column.key) for column in columns])).decode()


def parse_cursor_value(column: InstrumentedAttribute[object], value: object) -> object:
    python_type = column.type.python_type
    return TypeAdapter(Instant if python_type is datetime else python_type).validate_python(value)


def decode_cursor(cursor: str, columns: SortColumns) -> list[object]:
    try:
        pairs = zip(columns, from_json(urlsafe_b64decode(cursor)), strict=True)
        return [parse_cursor_value(column, value) for column, value in pairs]
    except (ValueError, TypeError) as error:
        raise FieldError({"cursor": "must be a nextCursor value of this list"}) from error


def build_keyset_condition(
    columns: SortColumns, values: Sequence[object], is_descending: bool
) -> ColumnElement[bool]:
    """Match rows that sort after `values`. MariaDB uses no index for a row-value comparison."""
    column, value = columns[0], values[0]
    is_after = column < value if is_descending else column > value
    if len(columns) == 1:
        return is_after
    tie_breaker = build_keyset_condition(columns[1:], values[1:], is_descending)
    return or_(is_after, and_(column == value, tie_breaker))


def fetch_page(
    session: CompanySession,
    statement: Select[RowT],
    query: PageQuery,
    *,
    sort_columns: SortColumns,
    build_item: Callable[[RowT], ItemT],
    is_descending: bool = False,
) -> Page[ItemT]:
    """Return one page of `statement`. Together, `sort_columns` must identify a row."""
    if query.cursor:
        values = decode_cursor(query.cursor, sort_columns)
        statement = statement.where(build_keyset_condition(sort_columns, values, is_descending))
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    rows = session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).all()

    page_rows = rows[: query.limit]
    next_cursor = encode_cursor(page_rows[-1], sort_columns) if len(rows) > query.limit else None
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)
