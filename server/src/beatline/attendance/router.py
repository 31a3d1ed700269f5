from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatline.accounts.dependencies import ActiveCaller
from beatline.accounts.ownership import get_readable_record
from beatline.attendance import queries
from beatline.attendance.models import Attendance, Shift
from beatline.attendance.schemas import AttendanceResponse, ShiftQuery, ShiftResponse
from beatline.core.filters import SiteRecordQuery
from beatline.core.pagination import Page

router = APIRouter(tags=["attendance"])


@router.get("/attendance")
def list_attendance(
    query: Annotated[SiteRecordQuery, Query()], caller: ActiveCaller
) -> Page[AttendanceResponse]:
    with caller.begin_transaction() as session:
        return queries.list_attendance(session, caller, query)


@router.get("/attendance/{id}")
def get_attendance(id: UUID, caller: ActiveCaller) -> AttendanceResponse:
    with caller.begin_transaction() as session:
        attendance = get_readable_record(session, caller, Attendance, id)
        return AttendanceResponse.model_validate(attendance)


@router.get("/shifts")
def list_shifts(query: Annotated[ShiftQuery, Query()], caller: ActiveCaller) -> Page[ShiftResponse]:
    with caller.begin_transaction() as session:
        return queries.list_shifts(session, caller, query)


@router.get("/shifts/{id}")
def get_shift(id: UUID, caller: ActiveCaller) -> ShiftResponse:
    with caller.begin_transaction() as session:
        return ShiftResponse.model_validate(get_readable_record(session, caller, Shift, id))
