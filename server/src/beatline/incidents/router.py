from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts.dependencies import ActiveCaller, AdminCaller
from beatline.core.pagination import Page
from beatline.core.records import IdConflictError, create_record_once
from beatline.incidents import queries, triage
from beatline.incidents.access import get_readable_comment, get_readable_incident
from beatline.incidents.models import Incident
from beatline.incidents.schemas import (
    CommentQuery,
    CommentResponse,
    IncidentDetailResponse,
    IncidentQuery,
    IncidentResponse,
    IssueCounts,
    IssueCreate,
    IssueUpdate,
)

router = APIRouter(tags=["incidents"])


@router.get("/incidents")
def list_incidents(
    query: Annotated[IncidentQuery, Query()], caller: ActiveCaller
) -> Page[IncidentResponse]:
    """List incidents, newest first. Staff get those that they reported."""
    with caller.begin_transaction() as session:
        return queries.list_incidents(session, caller, query, owner_column=Incident.user_id)


@router.get("/incidents/{id}")
def get_incident(id: UUID, caller: ActiveCaller) -> IncidentDetailResponse:
    with caller.begin_transaction() as session:
        return IncidentDetailResponse.model_validate(get_readable_incident(session, caller, id))


@router.post("/issues", status_code=201)
def create_issue(body: IssueCreate, caller: AdminCaller, response: Response) -> IncidentResponse:
    with caller.begin_transaction() as session:
        incident = create_record_once(
            session,
            Incident,
            body.id,
            response,
            lambda: triage.create_issue(session, caller.user.id, body),
        )
        if incident.reporter_id != caller.user.id:
            raise IdConflictError(body.id)
        return IncidentResponse.model_validate(incident)


@router.get("/issues")
def list_issues(
    query: Annotated[IncidentQuery, Query()], caller: ActiveCaller
) -> Page[IncidentResponse]:
    """List incidents for triage, newest first. Staff get those that are assigned to them."""
    with caller.begin_transaction() as session:
        return queries.list_incidents(session, caller, query, owner_column=Incident.assignee_id)


@router.get("/issues/counts")
def get_issue_counts(caller: AdminCaller) -> IssueCounts:
    with caller.begin_transaction() as session:
        return queries.count_issues(session)


@router.get("/issues/{id}")
def get_issue(id: UUID, caller: ActiveCaller) -> IncidentDetailResponse:
    return get_incident(id, caller)


@router.patch("/issues/{id}")
def update_issue(id: UUID, body: IssueUpdate, caller: AdminCaller) -> IncidentDetailResponse:
    with caller.begin_transaction() as session:
        incident = triage.update_issue(session, caller.user.id, id, body)
        return IncidentDetailResponse.model_validate(incident)


@router.get("/comments")
def list_comments(
    query: Annotated[CommentQuery, Query()], caller: ActiveCaller
) -> Page[CommentResponse]:
    """List comments, oldest first. Without `incidentId`, staff get their own."""
    with caller.begin_transaction() as session:
        return queries.list_comments(session, caller, query)


@router.get("/comments/{id}")
def get_comment(id: UUID, caller: ActiveCaller) -> CommentResponse:
    with caller.begin_transaction() as session:
        return CommentResponse.model_validate(get_readable_comment(session, caller, id))
