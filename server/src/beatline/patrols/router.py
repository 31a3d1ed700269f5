from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatline.accounts.dependencies import ActiveCaller
from beatline.accounts.ownership import get_readable_record
from beatline.core.pagination import Page
from beatline.patrols import paths, queries
from beatline.patrols.models import CheckpointVisit, Patrol
from beatline.patrols.schemas import (
    PatrolDetailResponse,
    PatrolQuery,
    PatrolResponse,
    VisitQuery,
    VisitResponse,
)
from beatline.tracking.schemas import LocationPointQuery, LocationPointResponse

router = APIRouter(tags=["patrols"])


@router.get("/patrols")
def list_patrols(
    query: Annotated[PatrolQuery, Query()], caller: ActiveCaller
) -> Page[PatrolResponse]:
    with caller.begin_transaction() as session:
        return queries.list_patrols(session, caller, query)


@router.get("/patrols/{id}")
def get_patrol(id: UUID, caller: ActiveCaller) -> PatrolDetailResponse:
    with caller.begin_transaction() as session:
        patrol = get_readable_record(session, caller, Patrol, id)
        return queries.build_patrol_detail(session, patrol)


@router.get("/checkpoint-visits")
def list_checkpoint_visits(
    query: Annotated[VisitQuery, Query()], caller: ActiveCaller
) -> Page[VisitResponse]:
    with caller.begin_transaction() as session:
        return queries.list_visits(session, caller, query)


@router.get("/checkpoint-visits/{id}")
def get_checkpoint_visit(id: UUID, caller: ActiveCaller) -> VisitResponse:
    with caller.begin_transaction() as session:
        visit = get_readable_record(session, caller, CheckpointVisit, id)
        return VisitResponse.model_validate(visit)


@router.get("/location-points")
def list_location_points(
    query: Annotated[LocationPointQuery, Query()], caller: ActiveCaller
) -> Page[LocationPointResponse]:
    """List the points of one patrol or one user, oldest first."""
    with caller.begin_transaction() as session:
        return paths.list_location_points(session, caller, query)
