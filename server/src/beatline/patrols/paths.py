"""Links location points to patrols by time, so that neither depends on the other's upload."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from beatline.accounts.caller import Caller
from beatline.accounts.ownership import get_readable_record, resolve_user_filter
from beatline.core.database import CompanySession
from beatline.core.pagination import Page, fetch_page
from beatline.patrols.models import Patrol
from beatline.tracking.models import LocationPoint
from beatline.tracking.schemas import LocationPointQuery, LocationPointResponse


def find_patrols_between(
    session: CompanySession, user_id: UUID, first_at: datetime, last_at: datetime
) -> list[Patrol]:
    """Return the user's patrols whose path overlaps the interval, oldest first."""
    patrols = session.scalars(
        select(Patrol)
        .where(Patrol.user_id == user_id)
        .where(Patrol.started_at <= last_at, Patrol.timeline_end_at >= first_at)
        .order_by(Patrol.started_at)
    )
    return [patrol for patrol in patrols if patrol.path_end_at >= first_at]


def assign_patrol_id(points: Sequence[LocationPointResponse], patrol: Patrol) -> None:
    patrol_id, first_at, last_at = patrol.id, patrol.started_at, patrol.path_end_at
    for point in points:
        if first_at <= point.at <= last_at:
            point.patrol_id = patrol_id


def list_location_points(
    session: CompanySession, caller: Caller, query: LocationPointQuery
) -> Page[LocationPointResponse]:
    user_id = resolve_user_filter(session, caller, query.user_id)
    statement = select(LocationPoint)
    patrols = []
    if query.patrol_id:
        patrol = get_readable_record(session, caller, Patrol, query.patrol_id)
        patrols = [patrol]
        user_id = patrol.user_id
        statement = statement.where(LocationPoint.at.between(patrol.started_at, patrol.path_end_at))
    if query.since:
        statement = statement.where(LocationPoint.at >= query.since)
    user_id = user_id or caller.user.id

    page = fetch_page(
        session,
        statement.where(LocationPoint.user_id == user_id),
        query,
        sort_columns=(LocationPoint.at,),
        build_item=LocationPointResponse.model_validate,
    )
    if page.items and not patrols:
        patrols = find_patrols_between(session, user_id, page.items[0].at, page.items[-1].at)
    for patrol in patrols:
        assign_patrol_id(page.items, patrol)
    return page
