"""A week of assignments, paged by user."""

from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, and_, or_, select

from beatline.accounts.models import Role, User, UserStatus
from beatline.accounts.users import build_user_search_condition
from beatline.core.clock import get_day_end, get_day_start
from beatline.core.database import CompanySession
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record
from beatline.patrols.assignment_status import ASSIGNMENT_STATUS
from beatline.patrols.models import Patrol
from beatline.routes.models import Route
from beatline.schedules.models import PERMANENT_CANCELLATION_REASONS, Assignment
from beatline.schedules.rules import MAX_WINDOW_DURATION
from beatline.schedules.schemas import AssignmentGroup, UserWeek, WeekAssignment, WeekQuery

# Leaves out unused rows that a change of a schedule, route or user cancelled.
IS_SHOWN = or_(
    Assignment.cancelled_at.is_(None),
    Assignment.cancellation_reason.in_(PERMANENT_CANCELLATION_REASONS),
    Assignment.has_patrol,
)


def build_week_condition(
    session: CompanySession, query: WeekQuery, timezone: ZoneInfo
) -> ColumnElement[bool]:
    last_date = query.start_date + timedelta(days=6)
    condition = and_(
        IS_SHOWN,
        Assignment.occurrence_date.between(query.start_date, last_date),
        # These wider bounds let the query use an index.
        Assignment.starts_at > get_day_start(query.start_date, timezone) - MAX_WINDOW_DURATION,
        Assignment.starts_at < get_day_end(last_date, timezone) + MAX_WINDOW_DURATION,
    )
    if query.route_id:
        condition &= Assignment.route == get_record(session, Route, query.route_id)
    return condition


def select_users(
    session: CompanySession, query: WeekQuery, week_condition: ColumnElement[bool]
) -> Select[User]:
    """Select users with an assignment and, without a route filter, all other active staff."""
    # Unlike EXISTS, a scalar subquery is never materialised for all users at once.
    is_listed: ColumnElement[bool] = (
        select(Assignment.id)
        .where(Assignment.user_id == User.id, week_condition)
        .limit(1)
        .scalar_subquery()
        .is_not(None)
    )
    if not query.route_id:
        is_listed = and_(User.role == Role.STAFF, User.status == UserStatus.ACTIVE) | is_listed
    statement = select(User).where(is_listed)
    if query.user_id:
        statement = statement.where(User.id == get_record(session, User, query.user_id).id)
    if query.search:
        statement = statement.where(build_user_search_condition(query.search))
    return statement


def load_groups_by_user(
    session: CompanySession, user_ids: list[UUID], week_condition: ColumnElement[bool]
) -> defaultdict[UUID, list[AssignmentGroup]]:
    # Columns, not ORM objects: a page holds more than a thousand hourly assignments.
    rows = session.execute(
        select(
            Assignment.user_id,
            Assignment.occurrence_date,
            Assignment.route_id,
            Assignment.schedule_id,
            Assignment.id,
            Assignment.starts_at,
            Assignment.ends_at,
            Assignment.cancellation_reason,
            ASSIGNMENT_STATUS.label("status"),
            Patrol.id.label("patrol_id"),
        )
        .outerjoin(Patrol, Patrol.assignment_id == Assignment.id)
        .where(Assignment.user_id.in_(user_ids), week_condition)
        .order_by(Assignment.user_id, Assignment.starts_at, Assignment.id)
    )
    assignments_by_key: defaultdict[tuple[UUID, date, UUID, UUID | None], list[WeekAssignment]] = (
        defaultdict(list)
    )
    for row in rows:
        key = (row.user_id, row.occurrence_date, row.route_id, row.schedule_id)
        assignments_by_key[key].append(WeekAssignment.model_validate(row._asdict()))

    route_ids = {route_id for _, _, route_id, _ in assignments_by_key}
    routes = session.scalars(select(Route).where(Route.id.in_(route_ids)))
    route_names = {route.id: route.name for route in routes}
    groups_by_user = defaultdict(list)
    for key, assignments in assignments_by_key.items():
        user_id, occurrence_date, route_id, schedule_id = key
        groups_by_user[user_id].append(
            AssignmentGroup(
                occurrence_date=occurrence_date,
                route_id=route_id,
                route_name=route_names[route_id],
                schedule_id=schedule_id,
                assignments=assignments,
            )
        )
    return groups_by_user


def build_empty_week(user: User) -> UserWeek:
    return UserWeek(
        user_id=user.id, employee_id=user.employee_id, name=user.name, status=user.status, groups=[]
    )


def list_user_weeks(
    session: CompanySession, query: WeekQuery, timezone: ZoneInfo
) -> Page[UserWeek]:
    week_condition = build_week_condition(session, query, timezone)
    page = fetch_page(
        session,
        select_users(session, query, week_condition),
        query,
        sort_columns=(User.name, User.id),
        build_item=build_empty_week,
    )
    user_ids = [week.user_id for week in page.items]
    groups_by_user = load_groups_by_user(session, user_ids, week_condition)
    for week in page.items:
        week.groups = groups_by_user[week.user_id]
    return page
