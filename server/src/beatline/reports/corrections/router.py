from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts.caller import Caller
from beatline.accounts.dependencies import AdminCaller
from beatline.core.database import CompanySession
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


def create_correction_once(
    caller: Caller,
    correction_id: UUID,
    response: Response,
    create_correction: Callable[[CompanySession], TimesheetCorrection],
) -> CorrectionResponse:
    with caller.begin_transaction() as session:
        correction = create_record_once(
            session,
            TimesheetCorrection,
            correction_id,
            response,
            lambda: create_correction(session),
        )
        return CorrectionResponse.model_validate(correction)


@router.post("/adjustments", status_code=201)
def adjust_shift(
    body: ShiftAdjustmentCreate, caller: AdminCaller, response: Response
) -> CorrectionResponse:
    """Set the paid times of a captured or added shift. 409 `shift_overlap`."""
    return create_correction_once(
        caller, body.id, response, lambda session: service.adjust_shift(session, caller, body)
    )


@router.post("/additions", status_code=201)
def add_shift(
    body: ShiftAdditionCreate, caller: AdminCaller, response: Response
) -> CorrectionResponse:
    """Add a shift that no phone captured. `id` also becomes its `shiftId`. 409 `shift_overlap`."""
    return create_correction_once(
        caller, body.id, response, lambda session: service.add_shift(session, caller, body)
    )


@router.post("/exclusions", status_code=201)
def exclude_shift(
    body: ShiftExclusionCreate, caller: AdminCaller, response: Response
) -> CorrectionResponse:
    """Count no hours for a shift. A later adjustment counts it again."""
    return create_correction_once(
        caller, body.id, response, lambda session: service.exclude_shift(session, body)
    )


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
