"""Routes that the phone's outbox calls during a shift."""

from uuid import UUID

from fastapi import APIRouter, Request
from starlette.requests import ClientDisconnect

from beatline.attendance.models import Attendance
from beatline.attendance.schemas import AttendanceCreate, AttendanceResponse
from beatline.captures.location_writer import LocationWriter
from beatline.captures.pipeline import AuthorizedUpload, Capture, process_capture
from beatline.captures.shifts import record_attendance
from beatline.core.errors import ApiError
from beatline.patrols import service as patrol_service
from beatline.patrols.models import CheckpointVisit, Patrol
from beatline.patrols.schemas import (
    PatrolEnd,
    PatrolResponse,
    PatrolStart,
    VisitCreate,
    VisitResponse,
)
from beatline.patrols.visits import create_visit
from beatline.tracking.schemas import LocationBatchResponse

LOCATION_BATCH_BODY = {
    "required": True,
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/LocationBatch"}}},
}

router = APIRouter(tags=["captures"])


@router.post("/attendance", status_code=201)
def create_attendance(body: AttendanceCreate, upload: AuthorizedUpload) -> AttendanceResponse:
    capture = Capture(
        model=Attendance,
        id=body.id,
        at=body.at,
        fix=body,
        apply_rule=lambda context: record_attendance(context, body),
    )
    return process_capture(upload, capture, AttendanceResponse)


@router.post("/patrols", status_code=201)
def start_patrol(body: PatrolStart, upload: AuthorizedUpload) -> PatrolResponse:
    capture = Capture(
        model=Patrol,
        id=body.id,
        at=body.started_at,
        fix=body.start_loc,
        apply_rule=lambda context: patrol_service.start_patrol(context, body),
    )
    return process_capture(upload, capture, PatrolResponse)


@router.post("/patrols/{id}/end")
def end_patrol(id: UUID, body: PatrolEnd, upload: AuthorizedUpload) -> PatrolResponse:
    capture = Capture(
        model=Patrol,
        id=id,
        at=body.ended_at,
        fix=body.end_loc,
        find_replay=lambda context: patrol_service.find_ended_patrol(context, id),
        apply_rule=lambda context: patrol_service.end_patrol(context, id, body),
    )
    return process_capture(upload, capture, PatrolResponse)


@router.post("/checkpoint-visits", status_code=201)
def create_checkpoint_visit(body: VisitCreate, upload: AuthorizedUpload) -> VisitResponse:
    """Store a visit or an invalid attempt. A second valid visit returns the first, with 200."""
    capture = Capture(
        model=CheckpointVisit,
        id=body.id,
        at=body.at,
        fix=body.fix,
        apply_rule=lambda context: create_visit(context, body),
    )
    return process_capture(upload, capture, VisitResponse)


async def read_body(request: Request) -> bytes:
    try:
        return await request.body()
    except ClientDisconnect as error:
        raise ApiError(400, "bad_request", "The connection closed before the body ended") from error


# FastAPI would parse a declared body on the event loop, before `LocationWriter` can queue it.
@router.post("/location-points", openapi_extra={"requestBody": LOCATION_BATCH_BODY})
async def create_location_points(
    upload: AuthorizedUpload, request: Request
) -> LocationBatchResponse:
    location_writer: LocationWriter = request.state.location_writer
    return await location_writer.store_batch(upload, await read_body(request))
