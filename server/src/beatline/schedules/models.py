import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from beatline.accounts.models import UserRecord
from beatline.core.clock import get_current_time
from beatline.core.column_types import TypedJson
from beatline.core.revisions import get_revision_at
from beatline.routes.models import Route


class AssignmentStatus(StrEnum):
    PENDING = "pending"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    MISSED = "missed"
    CANCELLED = "cancelled"


class CancellationReason(StrEnum):
    MANUAL = "manual"
    REASSIGNED = "reassigned"
    SCHEDULE_CHANGED = "scheduleChanged"
    ROUTE_DEACTIVATED = "routeDeactivated"
    USER_DEACTIVATED = "userDeactivated"


# An admin's decisions about one assignment. Nothing restores or recreates such an assignment.
PERMANENT_CANCELLATION_REASONS = (CancellationReason.MANUAL, CancellationReason.REASSIGNED)


class Schedule(UserRecord):
    """A recurrence rule. `schedules.generation` turns it into assignments."""

    __tablename__ = "schedules"
    __table_args__ = (Index(None, "company_id", "created_at"),)

    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id"))
    start_date: Mapped[datetime.date]
    end_date: Mapped[datetime.date | None]
    weekdays: Mapped[list[int]] = mapped_column(TypedJson(TypeAdapter(list[int])))
    window_start: Mapped[datetime.time]
    window_end: Mapped[datetime.time]
    repeat_interval_minutes: Mapped[int | None]
    # The last date for which assignments have been generated. Null while they are out of date.
    generated_through: Mapped[datetime.date | None]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)
    archived_at: Mapped[datetime.datetime | None]

    route: Mapped[Route] = relationship()

    @property
    def route_name(self) -> str:
        return self.route.name

    @property
    def route_active(self) -> bool:
        return self.route.active


class Assignment(UserRecord):
    """One dated window in which a user is to start a route.

    A row is never deleted or moved to another user, because an offline phone may still use it.
    """

    __tablename__ = "assignments"
    __table_args__ = (
        Index(None, "company_id", "starts_at"),
        Index(None, "company_id", "ends_at", "is_started_in_time"),
        Index(None, "company_id", "is_started_in_time", "starts_at"),
        Index(None, "user_id", "starts_at"),
        Index(None, "route_id", "starts_at"),
        Index(None, "schedule_id", "ends_at"),
    )

    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id"))
    schedule_id: Mapped[UUID | None] = mapped_column(ForeignKey("schedules.id"))
    # The date on which the schedule's whole window starts. After midnight it precedes `date`.
    occurrence_date: Mapped[datetime.date]
    date: Mapped[datetime.date]
    window_start: Mapped[datetime.time]
    window_end: Mapped[datetime.time]
    starts_at: Mapped[datetime.datetime]
    ends_at: Mapped[datetime.datetime]
    cancelled_at: Mapped[datetime.datetime | None]
    cancellation_reason: Mapped[CancellationReason | None]
    # Set by the patrol's start, so that this package can leave a started assignment unchanged.
    has_patrol: Mapped[bool] = mapped_column(default=False)
    # Also set by the patrol's start, so that a search for missed assignments skips most rows.
    is_started_in_time: Mapped[bool] = mapped_column(default=False)

    route: Mapped[Route] = relationship()

    # These depend on the patrol. `patrols.assignment_status.add_assignment_status` loads them.
    status: Mapped[AssignmentStatus] = query_expression()
    patrol_id: Mapped[UUID | None] = query_expression()
    visited_count: Mapped[int | None] = query_expression()

    @property
    def route_name(self) -> str:
        return self.route.name

    @property
    def site_id(self) -> UUID:
        """The route's site when the window opens, so that moving a route changes no history."""
        return get_revision_at(self.route.revisions, self.starts_at).site_id

    def cancel(self, reason: CancellationReason) -> None:
        self.cancelled_at = self.cancelled_at or get_current_time()
        self.cancellation_reason = reason
