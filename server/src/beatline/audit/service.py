from uuid import UUID

from beatline.audit.models import AuditAction, AuditEntry
from beatline.core.database import CompanySession
from beatline.core.publishing import Resource


def log_change(
    session: CompanySession,
    action: AuditAction,
    resource: Resource,
    record_id: UUID,
    record_name: str | None = None,
) -> None:
    """Log an admin's change and announce it to dashboards. `record_name` must not name a person."""
    session.add(
        AuditEntry(
            actor_id=session.actor_id,
            action=action,
            resource=resource,
            record_id=record_id,
            record_name=record_name,
        )
    )
    session.queue_change(resource)
