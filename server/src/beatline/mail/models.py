from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from beatline.core.clock import get_current_time
from beatline.core.models import Record


class EmailKind(StrEnum):
    SOS = "sos"
    CRITICAL_INCIDENT = "criticalIncident"
    ACCOUNT_REQUEST = "accountRequest"


class PendingEmail(Record):
    """An email to one admin, deleted once it has been sent for the last time.

    It holds no personal data: the address and the text are read when it is sent.
    """

    __tablename__ = "pending_emails"
    __table_args__ = (Index(None, "due_at"),)

    kind: Mapped[EmailKind]
    # The incident or account request.
    record_id: Mapped[UUID]
    # No foreign key: it would make a capture wait for a lock on the admin's row.
    recipient_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    due_at: Mapped[datetime] = mapped_column(default=get_current_time)
    sent_count: Mapped[int] = mapped_column(default=0)
    # Failed attempts since the last successful one.
    failure_count: Mapped[int] = mapped_column(default=0)
