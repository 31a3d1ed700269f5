"""What admins do with issues: raise them, assign them and change their status."""

from uuid import UUID

from beatline.accounts.models import User, UserStatus
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.core.errors import FieldError, NotFoundError
from beatline.core.records import lock_record
from beatline.incidents.models import (
    UNRESOLVED_STATUSES,
    Incident,
    IncidentStatus,
    IssueEvent,
    IssueEventType,
)
from beatline.incidents.schemas import IssueCreate, IssueUpdate
from beatline.incidents.service import add_incident


def lock_user_for_share(session: CompanySession, user_id: UUID) -> User:
    """Take the lock that a foreign key needs. Taking it after the incident's could deadlock."""
    user = session.get(User, user_id, with_for_update={"read": True})
    if user is None:
        raise NotFoundError(User.__name__, user_id)
    return user


def add_event(
    incident: Incident, admin: User, event_type: IssueEventType, assignee: User | None = None
) -> None:
    incident.events.append(
        IssueEvent(user_id=admin.id, type=event_type, at=get_current_time(), assignee=assignee)
    )


def set_assignee(incident: Incident, admin: User, assignee: User | None) -> None:
    if assignee is incident.assignee:
        return
    if assignee and assignee.status is not UserStatus.ACTIVE:
        raise FieldError({"assigneeId": f"user {assignee.id} is {assignee.status}"})
    add_event(incident, admin, IssueEventType.ASSIGNEE_CHANGED, assignee)
    incident.assignee = assignee
    if incident.status in UNRESOLVED_STATUSES:
        incident.status = IncidentStatus.ASSIGNED if assignee else IncidentStatus.OPEN


def set_status(incident: Incident, admin: User, status: IncidentStatus) -> None:
    if status is incident.status:
        return
    if status is IncidentStatus.ASSIGNED and incident.assignee is None:
        raise FieldError({"assigneeId": "is required for status assigned"})

    if status not in UNRESOLVED_STATUSES:
        add_event(incident, admin, IssueEventType(status.value))
        incident.resolved_at = incident.resolved_at or get_current_time()
    elif incident.status not in UNRESOLVED_STATUSES:
        add_event(incident, admin, IssueEventType.REOPENED)
        incident.resolved_at = None
    incident.status = status


def create_issue(session: CompanySession, admin_id: UUID, body: IssueCreate) -> Incident:
    admin = lock_user_for_share(session, admin_id)
    assignee = lock_user_for_share(session, body.assignee_id) if body.assignee_id else None
    now = get_current_time()
    incident = Incident(
        **body.model_dump(exclude={"assignee_id"}),
        user_id=admin.id,
        is_raised_by_admin=True,
        created_at=now,
        synced_at=now,
    )
    add_incident(session, incident)
    set_assignee(incident, admin, assignee)
    # The title stays out of the audit log, because it can name a person.
    log_change(session, AuditAction.CREATED, "incidents", incident.id)
    return incident


def update_issue(
    session: CompanySession, admin_id: UUID, incident_id: UUID, update: IssueUpdate
) -> Incident:
    admin = lock_user_for_share(session, admin_id)
    assignee = lock_user_for_share(session, update.assignee_id) if update.assignee_id else None
    incident = lock_record(session, Incident, incident_id)
    if "assignee_id" in update.model_fields_set:
        set_assignee(incident, admin, assignee)
    if update.status:
        set_status(incident, admin, update.status)
    log_change(session, AuditAction.UPDATED, "incidents", incident.id)
    session.flush()
    return incident
