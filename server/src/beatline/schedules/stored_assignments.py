"""Reads and updates a schedule's assignments without ORM objects: it can have thousands."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from itertools import chain
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select, update

from beatline.core.database import CompanySession
from beatline.core.json_columns import build_json_object, coerce_json
from beatline.schedules.models import (
    Assignment,
    CancellationReason,
    Schedule,
)
from beatline.schedules.rules import (
    MAX_WINDOW_DURATION,
)


@dataclass(slots=True)
class StoredAssignment:
    """The columns that synchronisation reads."""

    id: UUID
    starts_at: datetime
    ends_at: datetime
    occurrence_date: date
    cancellation_reason: CancellationReason | None
    has_patrol: bool
    has_current_user_and_route: bool


ASSIGNMENT_JSON = build_json_object(
    id=Assignment.id,
    starts_at=Assignment.starts_at,
    ends_at=Assignment.ends_at,
    occurrence_date=Assignment.occurrence_date,
    cancellation_reason=Assignment.cancellation_reason,
    has_patrol=Assignment.has_patrol,
    has_current_user_and_route=and_(
        Assignment.user_id == bindparam("user_id"), Assignment.route_id == bindparam("route_id")
    ),
)
# One array a date, because MariaDB truncates an array at `group_concat_max_len` (1 MB).
RECENT_ASSIGNMENTS_QUERY = (
    select(coerce_json(list[StoredAssignment], func.json_arrayagg(ASSIGNMENT_JSON)))
    .select_from(Assignment)
    .where(Assignment.schedule_id == bindparam("schedule_id"))
    .where(Assignment.ends_at > bindparam("earliest_end_at"))
    .group_by(Assignment.occurrence_date)
)


def find_recent_assignments(
    session: CompanySession, schedule: Schedule, now: datetime
) -> list[StoredAssignment]:
    """Return the schedule's assignments that can overlap a window that has not ended."""
    parameters = {
        "schedule_id": schedule.id,
        "user_id": schedule.user_id,
        "route_id": schedule.route_id,
        "earliest_end_at": now - MAX_WINDOW_DURATION,
    }
    return list(chain.from_iterable(session.scalars(RECENT_ASSIGNMENTS_QUERY, parameters)))


def update_assignments(
    session: CompanySession, assignments: Sequence[StoredAssignment], **values: object
) -> None:
    if assignments:
        session.execute(
            update(Assignment)
            .where(Assignment.id.in_([assignment.id for assignment in assignments]))
            .values(values)
            .execution_options(synchronize_session=False)
        )
