"""Routes that the phone's outbox calls for incidents and issues."""

from uuid import UUID

from fastapi import APIRouter

from beatline.captures.pipeline import AuthorizedUpload, Capture, process_capture
from beatline.incidents import resolution, service
from beatline.incidents.models import Comment, Incident
from beatline.incidents.schemas import (
    CommentCreate,
    CommentResponse,
    IncidentCreate,
    IncidentResponse,
    IssueResolution,
)

router = APIRouter(tags=["captures"])


@router.post("/incidents", status_code=201)
def create_incident(body: IncidentCreate, upload: AuthorizedUpload) -> IncidentResponse:
    capture = Capture(
        model=Incident,
        id=body.id,
        at=body.created_at,
        is_future_time_allowed=body.is_sos,
        apply_rule=lambda context: service.create_incident(context, body),
    )
    return process_capture(upload, capture, IncidentResponse)


@router.post("/comments", status_code=201)
def create_comment(body: CommentCreate, upload: AuthorizedUpload) -> CommentResponse:
    capture = Capture(
        model=Comment,
        id=body.id,
        at=body.at,
        apply_rule=lambda context: service.create_comment(context, upload.caller, body),
    )
    return process_capture(upload, capture, CommentResponse)


@router.post("/issues/{id}/resolve")
def resolve_issue(id: UUID, body: IssueResolution, upload: AuthorizedUpload) -> IncidentResponse:
    """Add the resolution to the issue's events, and return the issue.

    The status stays as it is if the issue is closed, was reopened after `at`, or had been taken
    from the caller before `at`.
    """
    capture = Capture(
        model=Incident,
        id=id,
        at=body.at,
        find_replay=lambda context: resolution.find_resolved_issue(context, id, body.id),
        apply_rule=lambda context: resolution.resolve_issue(context, upload.caller, id, body),
    )
    return process_capture(upload, capture, IncidentResponse)
