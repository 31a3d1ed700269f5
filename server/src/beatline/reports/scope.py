"""The filters that all reports take."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import ColumnElement
from sqlalchemy.orm import InstrumentedAttribute

from beatline.accounts.caller import Caller
from beatline.accounts.models import Company, User
from beatline.core.clock import get_day_end, get_day_start
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError, FieldError
from beatline.core.records import get_record
from beatline.core.schemas import LocalDate, Schema
from beatline.zones.models import Zone

MAX_DAY_COUNT = 366


class ReportQuery(Schema):
    from_date: LocalDate = Field(alias="from")
    """First date, in the company's time zone."""
    to_date: LocalDate = Field(alias="to")
    """Last date (inclusive), in the company's time zone."""
    site_id: UUID | None = None
    user_id: UUID | None = None
    format: Literal["json", "csv", "pdf"] = "json"


class ReportTooLargeError(ApiError):
    def __init__(self, max_row_count: int) -> None:
        message = f"The report exceeds {max_row_count} rows; narrow from, to, siteId or userId"
        super().__init__(422, "report_too_large", message)


@dataclass(frozen=True)
class ReportScope:
    company: Company
    from_date: date
    to_date: date
    site: Zone | None
    user: User | None

    @property
    def timezone(self) -> ZoneInfo:
        return self.company.zone_info

    @property
    def start_at(self) -> datetime:
        return get_day_start(self.from_date, self.timezone)

    @property
    def end_at(self) -> datetime:
        """Exclusive."""
        return get_day_end(self.to_date, self.timezone)

    @property
    def day_count(self) -> int:
        return (self.to_date - self.from_date).days + 1

    @property
    def dates(self) -> list[date]:
        return [self.from_date + timedelta(days=offset) for offset in range(self.day_count)]

    @property
    def previous_period(self) -> "ReportScope":
        duration = timedelta(days=self.day_count)
        return replace(self, from_date=self.from_date - duration, to_date=self.to_date - duration)

    def build_conditions(
        self,
        time_column: InstrumentedAttribute[datetime],
        site_column: InstrumentedAttribute[UUID | None],
        user_column: InstrumentedAttribute[UUID],
    ) -> list[ColumnElement[bool]]:
        conditions = [time_column >= self.start_at, time_column < self.end_at]
        if self.site:
            conditions.append(site_column == self.site.id)
        if self.user:
            conditions.append(user_column == self.user.id)
        return conditions


def resolve_scope(session: CompanySession, company: Company, query: ReportQuery) -> ReportScope:
    scope = ReportScope(
        company=company,
        from_date=query.from_date,
        to_date=query.to_date,
        site=get_record(session, Zone, query.site_id) if query.site_id else None,
        user=get_record(session, User, query.user_id) if query.user_id else None,
    )
    if scope.day_count < 1:
        raise FieldError({"to": f"must not be before from ({query.from_date})"})
    if scope.day_count > MAX_DAY_COUNT:
        message = f"the range must be at most {MAX_DAY_COUNT} days, got {scope.day_count}"
        raise FieldError({"to": message})
    return scope


@contextmanager
def begin_report_transaction(caller: Caller) -> Iterator[CompanySession]:
    """Read from one snapshot, so that a concurrent upload cannot make two figures disagree."""
    with caller.begin_transaction() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session
