"""An assignment's status, computed from its patrol and the clock when it is read."""

from uuid import UUID

from sqlalchemy import Select, and_, case, or_, select
from sqlalchemy.orm import selectinload, with_expression

from beatline.accounts.caller import Caller
from beatline.accounts.ownership import select_readable_records
from beatline.core.database import CompanySession
from beatline.core.filters import build_date_conditions
from beatline.core.models import CURRENT_TIME, coerce_to_enum
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record
from beatline.patrols.models import IS_PATROL_ACTIVE, Patrol
from beatline.routes.models import Route
from beatline.schedules.models import Assignment, AssignmentStatus
from beatline.schedules.schemas import AssignmentQuery, AssignmentResponse
from beatline.schedules.site_filter import build_assignment_site_conditions

IS_STARTED_IN_TIME = Patrol.started_at <= Assignment.ends_at

# Requires an outer join from Assignment to Patrol.
ASSIGNMENT_STATUS = coerce_to_enum(
    case(
        (and_(IS_STARTED_IN_TIME, IS_PATROL_ACTIVE), AssignmentStatus.IN_PROGRESS.value),
        (IS_STARTED_IN_TIME, AssignmentStatus.DONE.value),
        (Assignment.cancelled_at.is_not(None), AssignmentStatus.CANCELLED.value),
        (
            or_(Patrol.id.is_not(None), Assignment.ends_at < CURRENT_TIME),
            AssignmentStatus.MISSED.value,
        ),
        else_=AssignmentStatus.PENDING.value,
    ),
    AssignmentStatus,
)


def add_assignment_status(statement: Select[Assignment]) -> Select[Assignment]:
    """Also load the attributes of `Assignment` that depend on its patrol."""
    return (
        statement.outerjoin(Patrol, Patrol.assignment_id == Assignment.id)
        .options(
            with_expression(Assignment.status, ASSIGNMENT_STATUS),
            with_expression(Assignment.patrol_id, Patrol.id),
            with_expression(Assignment.visited_count, Patrol.visited_count),
        )
        .execution_options(populate_existing=True)
    )


def load_assignment_response(session: CompanySession, assignment_id: UUID) -> AssignmentResponse:
    statement = add_assignment_status(select(Assignment).where(Assignment.id == assignment_id))
    return AssignmentResponse.model_validate(session.scalars(statement).one())


def list_assignments(
    session: CompanySession, caller: Caller, query: AssignmentQuery
) -> Page[AssignmentResponse]:
    statement = (
        add_assignment_status(select_readable_records(session, caller, Assignment, query.user_id))
        .where(*build_date_conditions(Assignment.starts_at, query, caller.company.zone_info))
        .where(*build_assignment_site_conditions(session, query.site_id))
        .options(selectinload(Assignment.route).selectinload(Route.revisions))
    )
    if query.route_id:
        statement = statement.where(Assignment.route == get_record(session, Route, query.route_id))
    if query.status:
        statement = statement.where(ASSIGNMENT_STATUS.in_([query.status]))
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(Assignment.starts_at, Assignment.id),
        build_item=AssignmentResponse.model_validate,
    )
