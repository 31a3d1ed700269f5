from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute, selectinload

from beatline.accounts.caller import Caller
from beatline.accounts.ownership import (
    get_readable_record,
    resolve_user_filter,
    select_readable_records,
)
from beatline.attendance.models import Shift
from beatline.core.database import CompanySession
from beatline.core.filters import (
    build_date_conditions,
    build_flag_condition,
    build_search_condition,
)
from beatline.core.pagination import Page, fetch_page
from beatline.incidents.access import get_readable_incident
from beatline.incidents.models import Comment, Incident
from beatline.incidents.schemas import (
    CommentQuery,
    CommentResponse,
    IncidentQuery,
    IncidentResponse,
    IssueCounts,
)
from beatline.patrols.models import Patrol
from beatline.zones.service import build_zone_conditions


def build_site_precondition(site_id: UUID) -> ColumnElement[bool]:
    """Avoid the shift look-up of `Incident.site_id` for reporters who never worked at the site."""
    return or_(
        Incident.containing_site_id.is_not(None),
        Incident.user_id.in_(select(Shift.user_id).where(Shift.site_id == site_id)),
    )


def build_incident_conditions(
    session: CompanySession, caller: Caller, query: IncidentQuery
) -> list[ColumnElement[bool]]:
    conditions = build_date_conditions(Incident.created_at, query, caller.company.zone_info)
    if query.site_id:
        conditions.append(build_site_precondition(query.site_id))
        conditions += build_zone_conditions(session, Incident.site_id, query.site_id)
    if query.user_id:
        conditions.append(Incident.user_id == resolve_user_filter(session, caller, query.user_id))
    if query.assignee_id:
        assignee_id = resolve_user_filter(session, caller, query.assignee_id)
        conditions.append(Incident.assignee_id == assignee_id)
    if query.patrol_id:
        patrol = get_readable_record(session, caller, Patrol, query.patrol_id)
        # The first two conditions let the query use an index.
        conditions += [
            Incident.user_id == patrol.user_id,
            Incident.created_at.between(patrol.started_at, patrol.path_end_at),
            Incident.patrol_id == patrol.id,
        ]
    if query.status:
        conditions.append(Incident.status.in_(query.status))
    if query.severity:
        conditions.append(Incident.severity == query.severity)
    if query.category:
        conditions.append(Incident.category == query.category)
    if query.flag:
        conditions.append(build_flag_condition(Incident.flags, query.flag))
    if query.search:
        conditions.append(
            build_search_condition(query.search, Incident.title, Incident.description)
        )
    return conditions


def list_incidents(
    session: CompanySession,
    caller: Caller,
    query: IncidentQuery,
    owner_column: InstrumentedAttribute[UUID | None],
) -> Page[IncidentResponse]:
    """Staff get only the incidents whose `owner_column` holds their id."""
    statement = select(Incident)
    if not caller.is_admin:
        statement = statement.where(owner_column == caller.user.id)
    return fetch_page(
        session,
        statement.where(*build_incident_conditions(session, caller, query)).options(
            selectinload(Incident.user),
            selectinload(Incident.assignee),
            selectinload(Incident.photos),
        ),
        query,
        sort_columns=(Incident.created_at, Incident.id),
        is_descending=True,
        build_item=IncidentResponse.model_validate,
    )


def count_issues(session: CompanySession) -> IssueCounts:
    rows = session.execute(select(Incident.status, func.count()).group_by(Incident.status))
    return IssueCounts.model_validate({status.value: count for status, count in rows})


def list_comments(
    session: CompanySession, caller: Caller, query: CommentQuery
) -> Page[CommentResponse]:
    if query.incident_id and not query.user_id:
        statement = select(Comment).options(selectinload(Comment.user))
    else:
        statement = select_readable_records(session, caller, Comment, query.user_id)
    if query.incident_id:
        incident = get_readable_incident(session, caller, query.incident_id)
        statement = statement.where(Comment.incident_id == incident.id)
    return fetch_page(
        session,
        statement.where(*build_date_conditions(Comment.at, query, caller.company.zone_info)),
        query,
        sort_columns=(Comment.at, Comment.id),
        build_item=CommentResponse.model_validate,
    )
