from sqlalchemy import or_
from sqlalchemy.orm import selectinload

from beatline.accounts.caller import Caller
from beatline.accounts.ownership import get_readable_record, select_readable_records
from beatline.checkpoints.models import Checkpoint
from beatline.checkpoints.service import get_checkpoints
from beatline.core.database import CompanySession
from beatline.core.filters import build_date_conditions, build_flag_condition
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record
from beatline.core.revisions import get_revision_at
from beatline.patrols.models import (
    IS_PATROL_ABANDONED,
    IS_PATROL_ACTIVE,
    CheckpointVisit,
    Patrol,
    PatrolStatus,
)
from beatline.patrols.schemas import (
    PatrolCheckpoint,
    PatrolDetailResponse,
    PatrolQuery,
    PatrolResponse,
    VisitQuery,
    VisitResponse,
)
from beatline.routes.models import Route
from beatline.zones.service import build_zone_conditions


def list_patrols(
    session: CompanySession, caller: Caller, query: PatrolQuery
) -> Page[PatrolResponse]:
    statement = (
        select_readable_records(session, caller, Patrol, query.user_id)
        .where(*build_date_conditions(Patrol.started_at, query, caller.company.zone_info))
        .where(*build_zone_conditions(session, Patrol.site_id, query.site_id))
        .options(selectinload(Patrol.site), selectinload(Patrol.route))
    )
    if query.route_id:
        statement = statement.where(Patrol.route == get_record(session, Route, query.route_id))
    if query.status is PatrolStatus.ACTIVE:
        statement = statement.where(IS_PATROL_ACTIVE)
    elif query.status is PatrolStatus.ABANDONED:
        statement = statement.where(IS_PATROL_ABANDONED)
    elif query.status:
        statement = statement.where(Patrol.status == query.status)
    if query.flag:
        statement = statement.where(
            or_(
                build_flag_condition(Patrol.flags, query.flag),
                build_flag_condition(Patrol.visit_flags, query.flag),
            )
        )
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(Patrol.started_at, Patrol.id),
        is_descending=True,
        build_item=PatrolResponse.model_validate,
    )


def build_patrol_checkpoint(patrol: Patrol, checkpoint: Checkpoint) -> PatrolCheckpoint:
    revision = get_revision_at(checkpoint.revisions, patrol.started_at)
    return PatrolCheckpoint(
        id=checkpoint.id,
        name=checkpoint.name,
        lat=revision.lat,
        lng=revision.lng,
        radius_m=revision.radius_m,
    )


def build_patrol_detail(session: CompanySession, patrol: Patrol) -> PatrolDetailResponse:
    checkpoints = get_checkpoints(session, patrol.checkpoint_ids)
    return PatrolDetailResponse(
        **PatrolResponse.model_validate(patrol).model_dump(),
        checkpoints=[build_patrol_checkpoint(patrol, checkpoint) for checkpoint in checkpoints],
        visits=[VisitResponse.model_validate(visit) for visit in patrol.visits],
    )


def list_visits(session: CompanySession, caller: Caller, query: VisitQuery) -> Page[VisitResponse]:
    statement = (
        select_readable_records(session, caller, CheckpointVisit, query.user_id)
        .where(*build_date_conditions(CheckpointVisit.at, query, caller.company.zone_info))
        .options(selectinload(CheckpointVisit.checkpoint))
    )
    if query.patrol_id:
        patrol = get_readable_record(session, caller, Patrol, query.patrol_id)
        statement = statement.where(CheckpointVisit.patrol_id == patrol.id)
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(CheckpointVisit.at, CheckpointVisit.id),
        is_descending=True,
        build_item=VisitResponse.model_validate,
    )
