"""Recurring schedules."""

from uuid import UUID

from sqlalchemy.orm import selectinload

from beatline.accounts.models import User
from beatline.accounts.users import build_user_search_condition, lock_company
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record, lock_record
from beatline.core.validation import merge_update
from beatline.routes.models import Route
from beatline.schedules.assignments import get_assignable_route, lock_assignable_user
from beatline.schedules.generation import UNARCHIVED_SCHEDULES, synchronize_assignments
from beatline.schedules.models import Schedule
from beatline.schedules.schemas import (
    ScheduleCreate,
    ScheduleFields,
    ScheduleQuery,
    ScheduleResponse,
    ScheduleUpdate,
)


def create_schedule(session: CompanySession, body: ScheduleCreate) -> Schedule:
    timezone = lock_company(session).zone_info
    schedule = Schedule(
        **body.model_dump(),
        user=lock_assignable_user(session, body.user_id),
        route=get_assignable_route(session, body.route_id),
    )
    session.add(schedule)
    session.flush()
    synchronize_assignments(session, schedule, timezone)
    log_change(session, AuditAction.CREATED, "schedules", schedule.id, schedule.route_name)
    return schedule


def update_schedule(session: CompanySession, schedule_id: UUID, update: ScheduleUpdate) -> Schedule:
    timezone = lock_company(session).zone_info
    schedule = get_record(session, Schedule, schedule_id)
    if schedule.archived_at:
        raise ApiError(409, "archived", f"Schedule {schedule_id} is archived and cannot be changed")
    fields = merge_update(ScheduleFields, schedule, update)

    # A change of `user_id` cancels assignments of the previous user.
    lock_record(session, User, schedule.user_id)
    schedule.user = lock_assignable_user(session, fields.user_id)
    if fields.route_id != schedule.route_id:
        schedule.route = get_assignable_route(session, fields.route_id)
    schedule.start_date = fields.start_date
    schedule.end_date = fields.end_date
    schedule.weekdays = fields.weekdays
    schedule.window_start = fields.window_start
    schedule.window_end = fields.window_end
    schedule.repeat_interval_minutes = fields.repeat_interval_minutes
    session.flush()
    synchronize_assignments(session, schedule, timezone)
    log_change(session, AuditAction.UPDATED, "schedules", schedule.id, schedule.route_name)
    return schedule


def archive_schedule(session: CompanySession, schedule_id: UUID) -> None:
    timezone = lock_company(session).zone_info
    schedule = get_record(session, Schedule, schedule_id)
    if schedule.archived_at is None:
        lock_record(session, User, schedule.user_id)
        schedule.archived_at = get_current_time()
        synchronize_assignments(session, schedule, timezone)
        log_change(session, AuditAction.ARCHIVED, "schedules", schedule.id, schedule.route_name)


def list_schedules(session: CompanySession, query: ScheduleQuery) -> Page[ScheduleResponse]:
    statement = UNARCHIVED_SCHEDULES.options(
        selectinload(Schedule.user), selectinload(Schedule.route)
    )
    if query.user_id:
        statement = statement.where(Schedule.user == get_record(session, User, query.user_id))
    if query.route_id:
        statement = statement.where(Schedule.route == get_record(session, Route, query.route_id))
    if query.search:
        statement = statement.where(Schedule.user.has(build_user_search_condition(query.search)))
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(Schedule.created_at, Schedule.id),
        build_item=ScheduleResponse.model_validate,
        is_descending=True,
    )
