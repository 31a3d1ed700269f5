"""Who may read an incident: admins, its reporter and its assignee."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from beatline.accounts.caller import Caller
from beatline.core.database import CompanySession
from beatline.core.errors import NotFoundError
from beatline.core.records import get_record
from beatline.core.revisions import MAX_SNAPSHOT_AGE
from beatline.incidents.models import Comment, Incident, IncidentPhoto, IssueEventType


def can_read_incident(caller: Caller, incident: Incident) -> bool:
    return caller.is_admin or caller.user.id in (incident.reporter_id, incident.assignee_id)


def get_readable_incident(session: CompanySession, caller: Caller, incident_id: UUID) -> Incident:
    incident = get_record(session, Incident, incident_id)
    if not can_read_incident(caller, incident):
        raise NotFoundError(Incident.__name__, incident_id)
    return incident


def get_readable_comment(session: CompanySession, caller: Caller, comment_id: UUID) -> Comment:
    comment = get_record(session, Comment, comment_id)
    incident = get_record(session, Incident, comment.incident_id)
    if comment.author_id != caller.user.id and not can_read_incident(caller, incident):
        raise NotFoundError(Comment.__name__, comment_id)
    return comment


def is_photo_of_assigned_issue(session: CompanySession, media_id: UUID, user_id: UUID) -> bool:
    statement = (
        select(Incident.id)
        .join(Incident.photos)
        .where(IncidentPhoto.media_id == media_id, Incident.assignee_id == user_id)
    )
    return session.scalar(statement) is not None


def find_unassignment_time(incident: Incident, user_id: UUID) -> datetime | None:
    """Return when `user_id` last stopped being the assignee, if they ever did."""
    unassigned_at = None
    assignee_id = None
    for event in incident.events:
        if event.type is IssueEventType.ASSIGNEE_CHANGED:
            if assignee_id == user_id:
                unassigned_at = event.at
            assignee_id = event.assignee_id
    return unassigned_at


def require_capture_access(caller: Caller, incident: Incident, captured_at: datetime) -> None:
    """Also admit a former assignee, whose offline phone still showed the issue at `captured_at`."""
    if can_read_incident(caller, incident):
        return
    unassigned_at = find_unassignment_time(incident, caller.user.id)
    if unassigned_at is None or captured_at - unassigned_at > MAX_SNAPSHOT_AGE:
        raise NotFoundError(Incident.__name__, incident.id)
