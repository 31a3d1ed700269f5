from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from beatline.core.clock import get_current_time
from beatline.core.models import Record
from beatline.core.publishing import Resource


class AuditAction(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    ARCHIVED = "archived"
    CANCELLED = "cancelled"
    DELETED = "deleted"
    DEACTIVATED = "deactivated"
    REACTIVATED = "reactivated"
    APPROVED = "approved"
    REJECTED = "rejected"
    PASSWORD_RESET = "passwordReset"
    TOKEN_ROTATED = "tokenRotated"


class AuditEntry(Record):
    """One change by an admin. People appear by id only, so deleting a user leaves no trace here."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "company_id", "at"),
        Index(None, "company_id", "resource", "at"),
        Index(None, "actor_id", "at"),
    )

    at: Mapped[datetime] = mapped_column(default=get_current_time)
    # None for a change made by the operator on the command line.
    actor_id: Mapped[UUID | None]
    action: Mapped[AuditAction]
    resource: Mapped[Resource] = mapped_column(String(32))
    record_id: Mapped[UUID]
    record_name: Mapped[str | None] = mapped_column(String(200))
