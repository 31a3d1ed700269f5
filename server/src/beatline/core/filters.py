"""Query parameters and conditions that several lists share."""

from datetime import datetime
from itertools import combinations
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import ColumnElement, or_
from sqlalchemy.orm import InstrumentedAttribute

from beatline.core.clock import get_day_end, get_day_start
from beatline.core.flags import EvidenceFlag
from beatline.core.pagination import PageQuery
from beatline.core.schemas import LocalDate


class RecordQuery(PageQuery):
    user_id: UUID | None = None
    from_date: LocalDate | None = Field(default=None, alias="from")
    """First date, in the company's time zone."""
    to_date: LocalDate | None = Field(default=None, alias="to")
    """Last date (inclusive), in the company's time zone."""


class SiteRecordQuery(RecordQuery):
    site_id: UUID | None = None


def build_date_conditions(
    column: InstrumentedAttribute[datetime], query: RecordQuery, timezone: ZoneInfo
) -> list[ColumnElement[bool]]:
    conditions = []
    if query.from_date:
        conditions.append(column >= get_day_start(query.from_date, timezone))
    if query.to_date:
        conditions.append(column < get_day_end(query.to_date, timezone))
    return conditions


def build_flag_condition(
    column: InstrumentedAttribute[set[EvidenceFlag]], flag: EvidenceFlag
) -> ColumnElement[bool]:
    """Match every set that contains `flag`. Unlike FIND_IN_SET, this can use an index."""
    flag_sets = [
        ",".join(flags)
        for flag_count in range(1, len(EvidenceFlag) + 1)
        for flags in combinations(EvidenceFlag, flag_count)
        if flag in flags
    ]
    return column.in_(flag_sets)


def build_search_condition(
    search: str, *columns: InstrumentedAttribute[str]
) -> ColumnElement[bool]:
    return or_(*(column.contains(search, autoescape=True) for column in columns))
