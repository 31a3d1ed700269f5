from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, WebSocket

from beatline.accounts.dependencies import AdminCaller
from beatline.core.pagination import Page
from beatline.live.connection import serve_socket
from beatline.live.schemas import LiveStaffResponse, LiveSummaryResponse, SetupProgressResponse
from beatline.live.setup import load_setup_progress
from beatline.live.staff import list_staff_on_duty
from beatline.live.summary import build_summary

router = APIRouter(prefix="/live")


@router.get("/staff", tags=["live"])
def list_live_staff(
    caller: AdminCaller, site_id: Annotated[UUID | None, Query(alias="siteId")] = None
) -> Page[LiveStaffResponse]:
    """List everyone on duty, in one page."""
    with caller.begin_transaction() as session:
        return Page(items=list_staff_on_duty(session, site_id), next_cursor=None)


# The counts change with the alerts, not with each capture that changes the list of staff.
@router.get("/summary", tags=["alerts"])
def get_live_summary(
    caller: AdminCaller, site_id: Annotated[UUID | None, Query(alias="siteId")] = None
) -> LiveSummaryResponse:
    with caller.begin_transaction() as session:
        return build_summary(session, caller.company.zone_info, site_id)


@router.get("/setup", tags=["zones", "checkpoints", "routes", "users", "assignments"])
def get_setup_progress(caller: AdminCaller) -> SetupProgressResponse:
    with caller.begin_transaction() as session:
        return load_setup_progress(session)


@router.websocket("")
async def stream_live_messages(websocket: WebSocket, caller: AdminCaller) -> None:
    await serve_socket(websocket, caller, websocket.state.broadcaster)
