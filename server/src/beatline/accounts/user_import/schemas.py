from typing import Literal
from uuid import UUID

from beatline.accounts.schemas import UserFields
from beatline.core.schemas import Schema


class ImportRow(UserFields):
    row_number: int
    temporary_password: str | None = None
    """Null unless the request created the user."""


class ImportRowError(Schema):
    row_number: int
    """Counted from 1, as a spreadsheet program shows it."""
    message: str
    """Written for the admin, to be shown as it is."""


class ImportResult(Schema):
    rows: list[ImportRow]
    """The rows that have no error."""
    errors: list[ImportRowError]


class ImportProgressMessage(Schema):
    type: Literal["importProgress"] = "importProgress"
    admin_id: UUID
    processed_row_count: int
