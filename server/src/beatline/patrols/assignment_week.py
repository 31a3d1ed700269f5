"""A week of assignments, paged by user."""

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, and_, func, or_, select

from beatline.accounts.models import Role, User, UserStatus
from beatline.accounts.users import build_user_search_condition
from beatline.core.clock import get_day_end, get_day_start
from beatline.core.database import CompanySession
from beatline.core.json_columns import build_json_object, coerce_json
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

ASSIGNMENT_JSON = build_json_object(
    id=Assignment.id,
    starts_at=Assignment.starts_at,
    ends_at=Assignment.ends_at,
    status=ASSIGNMENT_STATUS,
    cancellation_reason=Assignment.cancellation_reason,
    patrol_id=Patrol.id,
)
GROUP_JSON = build_json_object(
    occurrence_date=Assignment.occurrence_date,
    route_id=Assignment.route_id,
    route_name=select(Route.name).where(Route.id == Assignment.route_id).scalar_subquery(),
    schedule_id=Assignment.schedule_id,
    assignments=func.json_arrayagg(ASSIGNMENT_JSON),
)
GROUPS_QUERY = (
    select(Assignment.user_id, coerce_json(AssignmentGroup, GROUP_JSON))
    .outerjoin(Patrol, Patrol.assignment_id == Assignment.id)
    .group_by(
        Assignment.user_id, Assignment.occurrence_date, Assignment.route_id, Assignment.schedule_id
    )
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


def build_listed_user_condition(
    query: WeekQuery, week_condition: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Match users with an assignment and, without a route filter, all other active staff."""
    assigned_user_ids = select(Assignment.user_id).where(week_condition)
    if query.route_id:
        return User.id.in_(assigned_user_ids)
    # Unlike IN and EXISTS, a scalar subquery is never materialised for all users at once.
    own_user_id = assigned_user_ids.where(Assignment.user_id == User.id).limit(1).scalar_subquery()
    is_active_staff = and_(User.role == Role.STAFF, User.status == UserStatus.ACTIVE)
    return or_(is_active_staff, own_user_id.is_not(None))


def select_users(
    session: CompanySession, query: WeekQuery, week_condition: ColumnElement[bool]
) -> Select[User]:
    statement = select(User).where(build_listed_user_condition(query, week_condition))
    if query.user_id:
        statement = statement.where(User.id == get_record(session, User, query.user_id).id)
    if query.search:
        statement = statement.where(build_user_search_condition(query.search))
    return statement


def get_sort_key(assignment: WeekAssignment) -> tuple[datetime, UUID]:
    return assignment.starts_at, assignment.id


def load_groups_by_user(
    session: CompanySession, user_ids: list[UUID], week_condition: ColumnElement[bool]
) -> defaultdict[UUID, list[AssignmentGroup]]:
    rows = session.execute(GROUPS_QUERY.where(Assignment.user_id.in_(user_ids), week_condition))
    groups_by_user = defaultdict(list)
    for user_id, group in rows:
        group.assignments.sort(key=get_sort_key)
        groups_by_user[user_id].append(group)
    for groups in groups_by_user.values():
        groups.sort(key=lambda group: get_sort_key(group.assignments[0]))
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
