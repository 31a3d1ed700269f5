from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts.dependencies import ActiveCaller, AdminCaller
from beatline.accounts.ownership import get_readable_record
from beatline.core.pagination import Page
from beatline.core.records import create_record_once
from beatline.patrols import assignment_status
from beatline.schedules import assignments
from beatline.schedules.models import Assignment
from beatline.schedules.schemas import AssignmentCreate, AssignmentQuery, AssignmentResponse

router = APIRouter(prefix="/assignments", tags=["assignments"])


@router.post("", status_code=201)
def create_assignment(
    body: AssignmentCreate, caller: AdminCaller, response: Response
) -> AssignmentResponse:
    with caller.begin_transaction() as session:
        assignment = create_record_once(
            session,
            Assignment,
            body.id,
            response,
            lambda: assignments.create_assignment(session, body, caller.company.zone_info),
        )
        return assignment_status.load_assignment_response(session, assignment.id)


@router.get("")
def list_assignments(
    query: Annotated[AssignmentQuery, Query()], caller: ActiveCaller
) -> Page[AssignmentResponse]:
    """List assignments, earliest window first."""
    with caller.begin_transaction() as session:
        return assignment_status.list_assignments(session, caller, query)


@router.get("/{id}")
def get_assignment(id: UUID, caller: ActiveCaller) -> AssignmentResponse:
    with caller.begin_transaction() as session:
        assignment = get_readable_record(session, caller, Assignment, id)
        return assignment_status.load_assignment_response(session, assignment.id)


@router.delete("/{id}", status_code=204)
def cancel_assignment(id: UUID, caller: AdminCaller) -> None:
    with caller.begin_transaction() as session:
        assignments.cancel_assignment(session, id)
