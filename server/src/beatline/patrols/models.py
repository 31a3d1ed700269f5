from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    Boolean,
    ColumnElement,
    ForeignKey,
    Index,
    Text,
    and_,
    case,
    false,
    type_coerce,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from beatline.accounts.models import UserRecord
from beatline.attendance.models import Shift
from beatline.checkpoints.models import Checkpoint
from beatline.checkpoints.rules import InvalidReason, VisitMethod
from beatline.core.column_types import TypedJson
from beatline.core.flags import EvidenceFlag
from beatline.core.models import CURRENT_TIME, coerce_to_enum
from beatline.core.schemas import Position, build_optional_position
from beatline.media.models import build_optional_media_url
from beatline.patrols.rules.progress import PatrolProgress
from beatline.routes.models import Route
from beatline.zones.models import Zone


class PatrolStatus(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    ABANDONED = "abandoned"


def build_status_expression(
    ended_at: Mapped[datetime | None], abandon_at: Mapped[datetime]
) -> ColumnElement[PatrolStatus]:
    status = case(
        (ended_at <= abandon_at, PatrolStatus.COMPLETED.value),
        (and_(ended_at.is_(None), abandon_at > CURRENT_TIME), PatrolStatus.ACTIVE.value),
        else_=PatrolStatus.ABANDONED.value,
    )
    return coerce_to_enum(status, PatrolStatus)


def build_on_time_expression(
    ended_at: Mapped[datetime | None], abandon_at: Mapped[datetime], due_at: Mapped[datetime | None]
) -> ColumnElement[bool]:
    status = build_status_expression(ended_at, abandon_at)
    is_rated = and_(due_at.is_not(None), status != PatrolStatus.ACTIVE)
    is_on_time = and_(status == PatrolStatus.COMPLETED, ended_at <= due_at)
    return type_coerce(case((is_rated, is_on_time)), Boolean)


class Patrol(UserRecord):
    """The positions and selfies are null once the user is deleted."""

    __tablename__ = "patrols"
    __table_args__ = (
        Index(None, "company_id", "started_at"),
        Index(None, "company_id", "abandon_at", "due_at"),
        Index(None, "company_id", "is_completed", "started_at"),
        Index(None, "user_id", "started_at"),
        Index(None, "company_id", "flags"),
        Index(None, "company_id", "visit_flags"),
        # Covers the efficiency report, which then reads no table rows for its sums.
        Index(
            "ix_patrols_efficiency",
            *("company_id", "started_at", "site_id", "user_id", "ended_at", "abandon_at", "due_at"),
            *("checkpoint_count", "visited_count", "distance_m"),
        ),
    )

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id"))
    assignment_id: Mapped[UUID | None] = mapped_column(ForeignKey("assignments.id"), unique=True)

    # Copied from the route's revision at the start, so that later edits do not change results.
    route_id: Mapped[UUID | None] = mapped_column(ForeignKey("routes.id"))
    checkpoint_ids: Mapped[list[UUID]] = mapped_column(
        TypedJson(TypeAdapter(list[UUID])), default=list
    )
    checkpoint_count: Mapped[int] = mapped_column(default=0)
    expected_minutes: Mapped[int | None]
    # The last instant at which the patrol can end on time.
    due_at: Mapped[datetime | None] = mapped_column()

    started_at: Mapped[datetime]
    start_lat: Mapped[float | None]
    start_lng: Mapped[float | None]
    start_selfie_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    synced_at: Mapped[datetime]

    ended_at: Mapped[datetime | None] = mapped_column()
    end_lat: Mapped[float | None]
    end_lng: Mapped[float | None]
    end_selfie_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    end_reason: Mapped[str | None] = mapped_column(Text)
    end_synced_at: Mapped[datetime | None]
    flags: Mapped[set[EvidenceFlag]]

    # The rest is derived by `patrols.timeline`.
    # The earliest of `ended_at`, the end of the shift and the start of the next patrol.
    timeline_end_at: Mapped[datetime]
    # The earlier of `timeline_end_at` and the inactivity deadline.
    abandon_at: Mapped[datetime] = mapped_column()
    progress: Mapped[PatrolProgress | None] = mapped_column(
        TypedJson(TypeAdapter(PatrolProgress)), deferred=True
    )
    # Equals `status == COMPLETED`, which does not depend on the clock and so can be indexed.
    is_completed: Mapped[bool] = mapped_column(default=False, server_default=false())
    distance_m: Mapped[float] = mapped_column(default=0)
    visited_count: Mapped[int] = mapped_column(default=0)
    visit_flags: Mapped[set[EvidenceFlag]] = mapped_column(default=set)
    unvisited_checkpoint_ids: Mapped[list[UUID]] = mapped_column(
        TypedJson(TypeAdapter(list[UUID])), default=list, deferred=True
    )

    status: Mapped[PatrolStatus] = column_property(build_status_expression(ended_at, abandon_at))
    # Null while the patrol is active, and for a patrol without a route.
    is_on_time: Mapped[bool | None] = column_property(
        build_on_time_expression(ended_at, abandon_at, due_at)
    )

    shift: Mapped[Shift] = relationship()
    site: Mapped[Zone] = relationship()
    route: Mapped[Route | None] = relationship()
    visits: Mapped[list["CheckpointVisit"]] = relationship(
        order_by="CheckpointVisit.at", cascade="all, delete-orphan"
    )

    @property
    def path_end_at(self) -> datetime:
        """The user's location points from `started_at` to this instant belong to the patrol."""
        return self.timeline_end_at if self.ended_at else self.abandon_at

    @property
    def site_name(self) -> str:
        return self.site.name

    @property
    def route_name(self) -> str | None:
        return self.route.name if self.route else None

    @property
    def start_loc(self) -> Position | None:
        return build_optional_position(self.start_lat, self.start_lng)

    @property
    def end_loc(self) -> Position | None:
        return build_optional_position(self.end_lat, self.end_lng)

    @property
    def start_selfie_url(self) -> str | None:
        return build_optional_media_url(self.start_selfie_id)

    @property
    def end_selfie_url(self) -> str | None:
        return build_optional_media_url(self.end_selfie_id)

    @property
    def valid_visits(self) -> list["CheckpointVisit"]:
        return [visit for visit in self.visits if visit.valid]

    def contains_instant(self, at: datetime) -> bool:
        return self.started_at <= at <= self.timeline_end_at


# In both, the first condition lets the query use an index.
IS_PATROL_ACTIVE = (Patrol.abandon_at > CURRENT_TIME) & (Patrol.status == PatrolStatus.ACTIVE)
IS_PATROL_ABANDONED = ~Patrol.is_completed & (Patrol.status == PatrolStatus.ABANDONED)


class CheckpointVisit(UserRecord):
    """A valid visit or an invalid attempt."""

    __tablename__ = "checkpoint_visits"
    __table_args__ = (Index(None, "company_id", "at"), Index(None, "user_id", "at"))

    patrol_id: Mapped[UUID] = mapped_column(ForeignKey("patrols.id"))
    checkpoint_id: Mapped[UUID] = mapped_column(ForeignKey("checkpoints.id"))
    at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    method: Mapped[VisitMethod]
    selfie_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    invalid_reason: Mapped[InvalidReason | None]
    flags: Mapped[set[EvidenceFlag]]
    synced_at: Mapped[datetime]

    checkpoint: Mapped[Checkpoint] = relationship()

    @property
    def valid(self) -> bool:
        return self.invalid_reason is None

    @property
    def checkpoint_name(self) -> str:
        return self.checkpoint.name

    @property
    def selfie_url(self) -> str | None:
        return build_optional_media_url(self.selfie_id)
