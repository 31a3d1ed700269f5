"""Keeps a schedule's assignments equal to its recurrence rule, up to the horizon."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select, update

from beatline.accounts.models import Company, User
from beatline.accounts.users import lock_company
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession, Database
from beatline.core.records import get_record, lock_record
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

UNARCHIVED_SCHEDULES = select(Schedule).where(Schedule.archived_at.is_(None))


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


def find_recent_assignments(
    session: CompanySession, schedule: Schedule, now: datetime
) -> Sequence[Assignment]:
    """Return the schedule's assignments that can overlap a window that has not ended."""
    return session.scalars(
        select(Assignment).where(
            Assignment.schedule_id == schedule.id, Assignment.ends_at > now - MAX_WINDOW_DURATION
        )
    ).all()


def is_window_excluded(window: Window, excluded_windows: Sequence[Window]) -> bool:
    """Compare by midpoint, so that an exclusion outlasts an edit of the times or interval."""
    return any(other.starts_at <= window.midpoint < other.ends_at for other in excluded_windows)


def overlaps_opened_window(window: Window, opened_windows: Sequence[Window], now: datetime) -> bool:
    """Return whether `window` is open and overlaps one that opened under an earlier rule."""
    return window.starts_at <= now and any(
        other.ends_at > window.starts_at for other in opened_windows
    )


def build_assignment(
    schedule: Schedule, occurrence_date: date, window: Window, timezone: ZoneInfo
) -> Assignment:
    local_start = window.starts_at.astimezone(timezone)
    return Assignment(
        id=uuid4(),
        user_id=schedule.user_id,
        route_id=schedule.route_id,
        schedule_id=schedule.id,
        occurrence_date=occurrence_date,
        date=local_start.date(),
        window_start=local_start.time(),
        window_end=window.ends_at.astimezone(timezone).time(),
        starts_at=window.starts_at,
        ends_at=window.ends_at,
    )


def update_cancellations(
    session: CompanySession, assignments: Sequence[Assignment], reason: CancellationReason | None
) -> None:
    """Cancel `assignments` in one statement, or restore them if `reason` is None."""
    changed_ids = [
        assignment.id for assignment in assignments if assignment.cancellation_reason != reason
    ]
    if changed_ids:
        session.execute(
            update(Assignment)
            .where(Assignment.id.in_(changed_ids))
            .values(cancelled_at=get_current_time() if reason else None, cancellation_reason=reason)
            .execution_options(synchronize_session=False)
        )


def synchronize_assignments(
    session: CompanySession, schedule: Schedule, timezone: ZoneInfo
) -> None:
    """Create, restore and cancel assignments. Idempotent; requires the company's lock."""
    lock_record(session, User, schedule.user_id)
    now = get_current_time()
    expected_windows = compute_expected_windows(schedule, now, timezone)

    matching_assignments: dict[Window, Assignment] = {}
    # Windows that an admin cancelled or reassigned, or whose patrol started early.
    excluded_windows: list[Window] = []
    opened_windows: list[Window] = []
    obsolete_assignments = []
    for assignment in find_recent_assignments(session, schedule, now):
        window = Window(assignment.starts_at, assignment.ends_at)
        if assignment.cancellation_reason in PERMANENT_CANCELLATION_REASONS:
            excluded_windows.append(window)
        elif window.starts_at <= now and assignment.cancelled_at is None:
            opened_windows.append(window)
        elif assignment.has_patrol:
            excluded_windows.append(window)
        elif (
            window in expected_windows
            and assignment.user_id == schedule.user_id
            and assignment.route_id == schedule.route_id
        ):
            matching_assignments[window] = assignment
        elif assignment.cancelled_at is None:
            obsolete_assignments.append(assignment)

    kept_assignments = []
    for window, occurrence_date in expected_windows.items():
        if is_window_excluded(window, excluded_windows):
            continue
        if overlaps_opened_window(window, opened_windows, now):
            continue
        if window in matching_assignments:
            kept_assignments.append(matching_assignments[window])
            matching_assignments[window].occurrence_date = occurrence_date
        else:
            session.add(build_assignment(schedule, occurrence_date, window, timezone))

    update_cancellations(session, obsolete_assignments, CancellationReason.SCHEDULE_CHANGED)
    update_cancellations(session, kept_assignments, None)
    schedule.generated_through = get_horizon_date(now, timezone)
    session.queue_change("assignments")


def extend_schedules(database: Database, company_id: UUID) -> None:
    """Generate assignments for the company's schedules that fall short of the horizon."""
    with database.begin_transaction(company_id) as session:
        timezone = session.get_one(Company, company_id).zone_info
        schedule_ids = session.scalars(
            UNARCHIVED_SCHEDULES.with_only_columns(Schedule.id).where(
                Schedule.route.has(Route.active),
                Schedule.generated_through < get_horizon_date(get_current_time(), timezone),
                or_(Schedule.end_date.is_(None), Schedule.end_date > Schedule.generated_through),
            )
        ).all()

    # One transaction for each schedule keeps the company and user locks short.
    for schedule_id in schedule_ids:
        with database.begin_transaction(company_id) as session:
            timezone = lock_company(session).zone_info
            synchronize_assignments(session, get_record(session, Schedule, schedule_id), timezone)
