"""Keeps a schedule's assignments equal to its recurrence rule, up to the horizon."""

from collections.abc import Container, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import and_, insert, or_, select

from beatline.accounts.models import Company
from beatline.accounts.users import lock_company, lock_users
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession, Database
from beatline.routes.models import Route
from beatline.schedules.models import (
    PERMANENT_CANCELLATION_REASONS,
    Assignment,
    CancellationReason,
    Schedule,
)
from beatline.schedules.rules import (
    MAX_WINDOW_DURATION,
    Recurrence,
    Window,
    expand_recurrence,
    get_horizon_date,
)
from beatline.schedules.stored_assignments import (
    StoredAssignment,
    find_recent_assignments,
    update_assignments,
)

# Bounds how long a capture waits for its user's lock.
SCHEDULES_PER_TRANSACTION = 20

UNARCHIVED_SCHEDULES = select(Schedule).where(Schedule.archived_at.is_(None))


@dataclass(frozen=True)
class ClassifiedAssignments:
    # Unopened or cancelled assignments whose window the rule still produces.
    matching: dict[Window, StoredAssignment] = field(default_factory=dict)
    # Uncancelled assignments that the rule no longer produces.
    obsolete: list[StoredAssignment] = field(default_factory=list)
    # Windows that an admin cancelled or reassigned, or whose patrol started early.
    excluded_windows: list[Window] = field(default_factory=list)
    opened_windows: list[Window] = field(default_factory=list)


def compute_expected_windows(
    schedule: Schedule, now: datetime, timezone: ZoneInfo
) -> dict[Window, date]:
    """Return the schedule's windows that have not ended, each with its occurrence date."""
    if schedule.archived_at or not schedule.route.active:
        return {}
    recurrence = Recurrence(
        start_date=schedule.start_date,
        end_date=schedule.end_date,
        weekdays=schedule.weekdays,
        window_start=schedule.window_start,
        window_end=schedule.window_end,
        repeat_interval_minutes=schedule.repeat_interval_minutes,
    )
    first_date = (now - MAX_WINDOW_DURATION).astimezone(timezone).date()
    windows = expand_recurrence(recurrence, first_date, get_horizon_date(now, timezone), timezone)
    return {window: occurrence_date for occurrence_date, window in windows if window.ends_at > now}


def classify_assignments(
    assignments: Sequence[StoredAssignment], expected_windows: Container[Window], now: datetime
) -> ClassifiedAssignments:
    classified = ClassifiedAssignments()
    for assignment in assignments:
        window = Window(assignment.starts_at, assignment.ends_at)
        if assignment.cancellation_reason in PERMANENT_CANCELLATION_REASONS:
            classified.excluded_windows.append(window)
        elif window.starts_at <= now and assignment.cancellation_reason is None:
            classified.opened_windows.append(window)
        elif assignment.has_patrol:
            classified.excluded_windows.append(window)
        elif window in expected_windows and assignment.has_current_user_and_route:
            classified.matching[window] = assignment
        elif assignment.cancellation_reason is None:
            classified.obsolete.append(assignment)
    return classified


def is_window_excluded(window: Window, excluded_windows: Sequence[Window]) -> bool:
    """Compare by midpoint, so that an exclusion outlasts an edit of the times or interval."""
    return any(other.starts_at <= window.midpoint < other.ends_at for other in excluded_windows)


def overlaps_opened_window(window: Window, opened_windows: Sequence[Window], now: datetime) -> bool:
    """Return whether `window` is open and overlaps one that opened under an earlier rule."""
    return window.starts_at <= now and any(
        other.ends_at > window.starts_at for other in opened_windows
    )


def build_assignment_row(
    schedule: Schedule, occurrence_date: date, window: Window, timezone: ZoneInfo
) -> dict[str, object]:
    local_start = window.starts_at.astimezone(timezone)
    return {
        "id": uuid4(),
        "company_id": schedule.company_id,
        "user_id": schedule.user_id,
        "route_id": schedule.route_id,
        "schedule_id": schedule.id,
        "occurrence_date": occurrence_date,
        "date": local_start.date(),
        "window_start": local_start.time(),
        "window_end": window.ends_at.astimezone(timezone).time(),
        "starts_at": window.starts_at,
        "ends_at": window.ends_at,
    }


def synchronize_assignments(
    session: CompanySession, schedule: Schedule, timezone: ZoneInfo
) -> None:
    """Create, restore and cancel assignments. Idempotent; requires the company and user locks."""
    now = get_current_time()
    expected_windows = compute_expected_windows(schedule, now, timezone)
    recent_assignments = find_recent_assignments(session, schedule, now)
    stored = classify_assignments(recent_assignments, expected_windows, now)

    new_rows = []
    restored_assignments = []
    for window, occurrence_date in expected_windows.items():
        if is_window_excluded(window, stored.excluded_windows):
            continue
        if overlaps_opened_window(window, stored.opened_windows, now):
            continue
        assignment = stored.matching.get(window)
        if assignment is None:
            new_rows.append(build_assignment_row(schedule, occurrence_date, window, timezone))
            continue
        if assignment.cancellation_reason:
            restored_assignments.append(assignment)
        if assignment.occurrence_date != occurrence_date:
            update_assignments(session, [assignment], occurrence_date=occurrence_date)

    if new_rows:
        session.execute(insert(Assignment), new_rows)
    update_assignments(session, restored_assignments, cancelled_at=None, cancellation_reason=None)
    update_assignments(
        session,
        stored.obsolete,
        cancelled_at=now,
        cancellation_reason=CancellationReason.SCHEDULE_CHANGED,
    )
    schedule.generated_through = get_horizon_date(now, timezone)
    session.queue_change("assignments")


def synchronize_schedules(session: CompanySession, schedule_ids: Sequence[UUID]) -> None:
    timezone = lock_company(session).zone_info
    schedules = session.scalars(select(Schedule).where(Schedule.id.in_(schedule_ids))).all()
    lock_users(session, {schedule.user_id for schedule in schedules})
    for schedule in schedules:
        synchronize_assignments(session, schedule, timezone)


def extend_schedules(database: Database, company_id: UUID) -> None:
    """Synchronise the company's schedules that were invalidated or fall short of the horizon."""
    with database.begin_transaction(company_id) as session:
        timezone = session.get_one(Company, company_id).zone_info
        is_short_of_horizon = and_(
            Schedule.generated_through < get_horizon_date(get_current_time(), timezone),
            or_(Schedule.end_date.is_(None), Schedule.end_date > Schedule.generated_through),
        )
        schedule_ids = session.scalars(
            UNARCHIVED_SCHEDULES.with_only_columns(Schedule.id).where(
                Schedule.route.has(Route.active),
                or_(Schedule.generated_through.is_(None), is_short_of_horizon),
            )
        ).all()

    for start_index in range(0, len(schedule_ids), SCHEDULES_PER_TRANSACTION):
        batch_ids = schedule_ids[start_index : start_index + SCHEDULES_PER_TRANSACTION]
        with database.begin_transaction(company_id) as session:
            synchronize_schedules(session, batch_ids)
