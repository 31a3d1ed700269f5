from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatline.accounts.dependencies import AdminCaller
from beatline.alerts import service
from beatline.alerts.schemas import AlertQuery, AlertResponse
from beatline.core.pagination import Page
from beatline.core.records import get_record
from beatline.zones.models import Zone

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("")
def list_alerts(query: Annotated[AlertQuery, Query()], caller: AdminCaller) -> Page[AlertResponse]:
    """List alerts, newest first: by `at` within dates, else by `raisedAt`. Omit withdrawn ones."""
    with caller.begin_transaction() as session:
        if query.site_id:
            get_record(session, Zone, query.site_id)
        return service.list_alerts(session, caller, query)


@router.post("/{id}/acknowledge")
def acknowledge_alert(id: UUID, caller: AdminCaller) -> AlertResponse:
    with caller.begin_transaction() as session:
        return AlertResponse.model_validate(service.acknowledge_alert(session, id, caller.user.id))
