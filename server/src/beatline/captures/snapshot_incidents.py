"""The snapshot's assigned issues."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import selectinload

from beatline.core.database import CompanySession
from beatline.incidents.models import Comment, Incident, IssueEvent
from beatline.incidents.schemas import IncidentDetailResponse

MAX_RESOLVED_ISSUE_AGE = timedelta(days=7)


def load_assigned_issues(
    session: CompanySession, user_id: UUID, now: datetime
) -> list[IncidentDetailResponse]:
    earliest_resolved_at = now - MAX_RESOLVED_ISSUE_AGE
    issues = session.scalars(
        select(Incident)
        .where(Incident.assignee_id == user_id)
        .where(or_(Incident.resolved_at.is_(None), Incident.resolved_at >= earliest_resolved_at))
        .order_by(Incident.created_at.desc(), Incident.id)
        .options(
            selectinload(Incident.user),
            selectinload(Incident.photos),
            selectinload(Incident.comments).selectinload(Comment.user),
            selectinload(Incident.events).options(
                selectinload(IssueEvent.user), selectinload(IssueEvent.assignee)
            ),
        )
    )
    return [IncidentDetailResponse.model_validate(issue) for issue in issues]
