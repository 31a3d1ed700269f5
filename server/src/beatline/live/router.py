from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, WebSocket

from beatline.accounts.dependencies import AdminCaller
from beatline.core.pagination import Page
from beatline.live.connection import serve_socket
from beatline.live.schemas import LiveStaffResponse
from beatline.live.staff import list_staff_on_duty

router = APIRouter(prefix="/live", tags=["live"])


@router.get("/staff")
def list_live_staff(
    caller: AdminCaller, site_id: Annotated[UUID | None, Query(alias="siteId")] = None
) -> Page[LiveStaffResponse]:
    """List everyone on duty, in one page."""
    with caller.begin_transaction() as session:
        return Page(items=list_staff_on_duty(session, site_id), next_cursor=None)


@router.websocket("")
async def stream_live_messages(websocket: WebSocket, caller: AdminCaller) -> None:
    await serve_socket(websocket, caller, websocket.state.broadcaster)
