from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from beatline.accounts.models import UserRecord
from beatline.core.flags import EvidenceFlag


class AccountRequestType(StrEnum):
    DEACTIVATE = "deactivate"
    DELETE_DATA = "deleteData"


class AccountRequestStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    REJECTED = "rejected"


class AccountRequest(UserRecord):
    """A user's request that an admin deactivate their account or delete their data."""

    __tablename__ = "account_requests"
    __table_args__ = (Index(None, "company_id", "status", "at"),)

    type: Mapped[AccountRequestType]
    status: Mapped[AccountRequestStatus] = mapped_column(default=AccountRequestStatus.PENDING)
    at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
    flags: Mapped[set[EvidenceFlag]]
    synced_at: Mapped[datetime]

    @property
    def employee_id(self) -> str:
        return self.user.employee_id


class FileRemoval(UserRecord):
    """A media file that may still be on disk after its row was deleted.

    `id` and `user_id` are those of the deleted row.
    """

    __tablename__ = "file_removals"
