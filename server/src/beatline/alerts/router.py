from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatline.accounts.dependencies import AdminCaller
from beatline.alerts import service
from beatline.alerts.schemas import AlertQuery, AlertResponse
from beatline.core.pagination import Page

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("")
def list_alerts(query: Annotated[AlertQuery, Query()], caller: AdminCaller) -> Page[AlertResponse]:
    """List alerts, most recently raised first. Withdrawn alerts are left out."""
    with caller.begin_transaction() as session:
        return service.list_alerts(session, caller, query)


@router.post("/{id}/acknowledge")
def acknowledge_alert(id: UUID, caller: AdminCaller) -> AlertResponse:
    with caller.begin_transaction() as session:
        return AlertResponse.model_validate(service.acknowledge_alert(session, id, caller.user.id))
