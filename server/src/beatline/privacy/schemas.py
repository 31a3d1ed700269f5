from datetime import datetime
from uuid import UUID

from beatline.audit.models import AuditAction
from beatline.core.filters import RecordQuery
from beatline.core.pagination import PageQuery
from beatline.core.publishing import Resource
from beatline.core.schemas import EvidenceFlags, Instant, Schema
from beatline.privacy.models import AccountRequestStatus, AccountRequestType


class AccountRequestCreate(Schema):
    id: UUID
    type: AccountRequestType
    at: Instant


class AccountRequestQuery(PageQuery):
    user_id: UUID | None = None
    status: AccountRequestStatus | None = None


class AccountRequestResponse(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    employee_id: str
    type: AccountRequestType
    status: AccountRequestStatus
    at: datetime
    decided_at: datetime | None
    flags: EvidenceFlags
    synced_at: datetime


class AuditEntryQuery(RecordQuery):
    """`userId` selects the changes that one admin made."""

    resource: Resource | None = None


class AuditEntryResponse(Schema):
    id: UUID
    at: datetime
    actor_id: UUID | None
    """Null for a change that the operator made on the command line."""
    actor_name: str | None = None
    action: AuditAction
    resource: Resource
    record_id: UUID
    record_name: str | None
    user_name: str | None = None
    """The employee that the record is, or belongs to."""
