from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts.dependencies import AdminCaller
from beatline.core.pagination import Page
from beatline.core.records import create_record_once, get_record
from beatline.schedules import service
from beatline.schedules.models import Schedule
from beatline.schedules.schemas import (
    ScheduleCreate,
    ScheduleQuery,
    ScheduleResponse,
    ScheduleUpdate,
)

router = APIRouter(prefix="/schedules", tags=["schedules"])


@router.post("", status_code=201)
def create_schedule(
    body: ScheduleCreate, caller: AdminCaller, response: Response
) -> ScheduleResponse:
    """Create a schedule and its assignments for the next 14 days."""
    with caller.begin_transaction() as session:
        schedule = create_record_once(
            session, Schedule, body.id, response, lambda: service.create_schedule(session, body)
        )
        return ScheduleResponse.model_validate(schedule)


@router.get("")
def list_schedules(
    query: Annotated[ScheduleQuery, Query()], caller: AdminCaller
) -> Page[ScheduleResponse]:
    """List unarchived schedules, newest first."""
    with caller.begin_transaction() as session:
        return service.list_schedules(session, query)


@router.get("/{id}")
def get_schedule(id: UUID, caller: AdminCaller) -> ScheduleResponse:
    with caller.begin_transaction() as session:
        return ScheduleResponse.model_validate(get_record(session, Schedule, id))


@router.patch("/{id}")
def update_schedule(id: UUID, body: ScheduleUpdate, caller: AdminCaller) -> ScheduleResponse:
    """Change the schedule and its future assignments. Unchanged windows keep their ids."""
    with caller.begin_transaction() as session:
        return ScheduleResponse.model_validate(service.update_schedule(session, id, body))


@router.delete("/{id}", status_code=204)
def archive_schedule(id: UUID, caller: AdminCaller) -> None:
    """Archive the schedule and cancel its future assignments."""
    with caller.begin_transaction() as session:
        service.archive_schedule(session, id)
