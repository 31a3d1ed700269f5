from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts.dependencies import ActiveCaller, AdminCaller
from beatline.accounts.ownership import get_readable_record
from beatline.core.pagination import Page
from beatline.core.records import create_record_once
from beatline.patrols import assignment_status, assignment_week
from beatline.patrols.reassignment import reassign_pending_assignment
from beatline.schedules import assignments
from beatline.schedules.models import Assignment
from beatline.schedules.schemas import (
    AssignmentCreate,
    AssignmentQuery,
    AssignmentResponse,
    Reassignment,
    UserWeek,
    WeekQuery,
)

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
            lambda: assignments.create_assignment(session, body),
        )
        return assignment_status.load_assignment_response(session, assignment.id)


@router.get("")
def list_assignments(
    query: Annotated[AssignmentQuery, Query()], caller: ActiveCaller
) -> Page[AssignmentResponse]:
    """List assignments, earliest window first."""
    with caller.begin_transaction() as session:
        return assignment_status.list_assignments(session, caller, query)


@router.get("/week")
def list_user_weeks(query: Annotated[WeekQuery, Query()], caller: AdminCaller) -> Page[UserWeek]:
    """List users by name, each with their assignments of the 7 days from `startDate`."""
    with caller.begin_transaction() as session:
        return assignment_week.list_user_weeks(session, query, caller.company.zone_info)


@router.get("/{id}")
def get_assignment(id: UUID, caller: ActiveCaller) -> AssignmentResponse:
    with caller.begin_transaction() as session:
        assignment = get_readable_record(session, caller, Assignment, id)
        return assignment_status.load_assignment_response(session, assignment.id)


@router.delete("/{id}", status_code=204)
def cancel_assignment(id: UUID, caller: AdminCaller) -> None:
    with caller.begin_transaction() as session:
        assignments.cancel_assignment(session, id)


@router.post("/{id}/reassign", status_code=201)
def reassign_assignment(
    id: UUID, body: Reassignment, caller: AdminCaller, response: Response
) -> AssignmentResponse:
    """Cancel a pending assignment, and return its replacement for another user."""
    with caller.begin_transaction() as session:
        replacement = create_record_once(
            session,
            Assignment,
            body.id,
            response,
            lambda: reassign_pending_assignment(session, id, body),
        )
        return assignment_status.load_assignment_response(session, replacement.id)
