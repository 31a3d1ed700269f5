"""Stores past captures through the server's services.

A shift takes one transaction here. Over HTTP it takes about 50 requests, too slow for the seed.
"""

from datetime import timedelta
from uuid import UUID

import time_machine
from pydantic import TypeAdapter
from sqlalchemy import event

from beatline.accounts.capture_context import CaptureContext
from beatline.accounts.models import Company
from beatline.attendance.schemas import AttendanceCreate
from beatline.captures.shifts import record_attendance
from beatline.captures.timeline import ingest_points
from beatline.core.database import CompanySession
from beatline.patrols.models import Patrol
from beatline.patrols.schemas import PatrolEnd, PatrolStart, VisitCreate
from beatline.patrols.service import end_patrol, start_patrol
from beatline.patrols.visits import build_visit
from beatline.tracking.schemas import LocationPointCreate
from beatline_dev.timeline import Capture

UPLOAD_DELAY = timedelta(seconds=2)
POINT_ADAPTER = TypeAdapter(LocationPointCreate)


def retain_loaded_rows(session: CompanySession) -> None:
    """Reference each row strongly, so that `session.get` finds it without another query."""
    rows: list[object] = []
    for event_name in ("pending_to_persistent", "loaded_as_persistent"):
        event.listen(session, event_name, lambda _, row: rows.append(row))


def add_visit(context: CaptureContext, body: VisitCreate) -> None:
    """Leave the patrol's derived state to its end, which rebuilds it once for all visits."""
    patrol = context.session.get_one(Patrol, body.patrol_id)
    patrol.visits.append(build_visit(context, body, patrol))


def store_captures(
    session: CompanySession, user_id: UUID, selfie_url: str, captures: list[Capture]
) -> None:
    """Store `captures`, which are in time order and start with a check-in."""
    company = session.get_one(Company, session.company_id)
    pending_points: list[LocationPointCreate] = []
    for capture in captures:
        context = CaptureContext(session, company, user_id, capture.at + UPLOAD_DELAY)
        body = dict(capture.body)
        if capture.selfie_field is not None:
            body[capture.selfie_field] = selfie_url
        is_batch_complete = capture is captures[-1]
        match capture.path.split("/")[1:]:
            case ["location-points"]:
                pending_points.append(POINT_ADAPTER.validate_python(body))
            case ["attendance"]:
                attendance = AttendanceCreate.model_validate(body)
                record_attendance(context, attendance)
                pending_points.append(POINT_ADAPTER.validate_python(body))
            case ["patrols"]:
                start_patrol(context, PatrolStart.model_validate(body))
            case ["checkpoint-visits"]:
                add_visit(context, VisitCreate.model_validate(body))
            case ["patrols", patrol_id, "end"]:
                end_patrol(context, UUID(patrol_id), PatrolEnd.model_validate(body))
                is_batch_complete = True
            case _:
                raise ValueError(f"unsupported capture path {capture.path!r}")
        if is_batch_complete:
            with time_machine.travel(context.received_at):
                ingest_points(context, pending_points)
            pending_points = []
