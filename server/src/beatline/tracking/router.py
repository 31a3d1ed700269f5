from typing import Annotated

from fastapi import APIRouter, Query

from beatline.accounts.dependencies import ActiveCaller
from beatline.core.pagination import Page
from beatline.tracking import zone_events
from beatline.tracking.schemas import ZoneEventQuery, ZoneEventResponse

router = APIRouter(tags=["tracking"])


@router.get("/zone-events")
def list_zone_events(
    query: Annotated[ZoneEventQuery, Query()], caller: ActiveCaller
) -> Page[ZoneEventResponse]:
    with caller.begin_transaction() as session:
        return zone_events.list_zone_events(session, caller, query)
