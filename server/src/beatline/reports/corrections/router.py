from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts.dependencies import AdminCaller
from beatline.core.pagination import Page
from beatline.core.records import create_record_once, get_record
from beatline.reports.corrections import queries, service
from beatline.reports.corrections.schemas import (
    CorrectionQuery,
    CorrectionResponse,
    ShiftAdditionCreate,
    ShiftAdjustmentCreate,
    ShiftExclusionCreate,
)
from beatline.reports.models import TimesheetCorrection

router = APIRouter(prefix="/timesheet-corrections", tags=["reports"])


@router.post("/adjustments", status_code=201)
def adjust_shift(
    body: ShiftAdjustmentCreate, caller: AdminCaller, response: Response
) -> CorrectionResponse:
    """Set the paid times of a captured or added shift. 409 `shift_overlap`."""
    with caller.begin_transaction() as session:
        correction = create_record_once(
            session,
            TimesheetCorrection,
            body.id,
            response,
            lambda: service.adjust_shift(session, caller, body),
        )
        return CorrectionResponse.model_validate(correction)


@router.post("/additions", status_code=201)
def add_shift(
    body: ShiftAdditionCreate, caller: AdminCaller, response: Response
) -> CorrectionResponse:
    """Add a shift that no phone captured. `id` also becomes its `shiftId`. 409 `shift_overlap`."""
    with caller.begin_transaction() as session:
        correction = create_record_once(
            session,
            TimesheetCorrection,
            body.id,
            response,
            lambda: service.add_shift(session, caller, body),
        )
        return CorrectionResponse.model_validate(correction)


@router.post("/exclusions", status_code=201)
def exclude_shift(
    body: ShiftExclusionCreate, caller: AdminCaller, response: Response
) -> CorrectionResponse:
    """Count no hours for a shift. A later adjustment counts it again."""
    with caller.begin_transaction() as session:
        correction = create_record_once(
            session,
            TimesheetCorrection,
            body.id,
            response,
            lambda: service.exclude_shift(session, body),
        )
        return CorrectionResponse.model_validate(correction)


@router.get("")
def list_timesheet_corrections(
    query: Annotated[CorrectionQuery, Query()], caller: AdminCaller
) -> Page[CorrectionResponse]:
    with caller.begin_transaction() as session:
        return queries.list_corrections(session, query)


@router.get("/{id}")
def get_timesheet_correction(id: UUID, caller: AdminCaller) -> CorrectionResponse:
    with caller.begin_transaction() as session:
        return CorrectionResponse.model_validate(get_record(session, TimesheetCorrection, id))
