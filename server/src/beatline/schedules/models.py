import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from beatline.accounts.models import UserRecord
from beatline.routes.models import Route


class AssignmentStatus(StrEnum):
    PENDING = "pending"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    MISSED = "missed"
    CANCELLED = "cancelled"


class Assignment(UserRecord):
    """One dated window in which a user is to start a route.

    A row is never deleted or moved to another user, because an offline phone may still use it.
    """

    __tablename__ = "assignments"
    __table_args__ = (Index(None, "company_id", "starts_at"), Index(None, "user_id", "starts_at"))

    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id"))
    date: Mapped[datetime.date]
    window_start: Mapped[datetime.time]
    window_end: Mapped[datetime.time]
    starts_at: Mapped[datetime.datetime]
    ends_at: Mapped[datetime.datetime]
    cancelled_at: Mapped[datetime.datetime | None]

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
        return self.route.site_id
