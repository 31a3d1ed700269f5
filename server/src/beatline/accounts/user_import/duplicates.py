"""Finds employee IDs that the unique index would refuse."""

from collections.abc import Sequence

from sqlalchemy import func, literal, select

from beatline.accounts.models import User
from beatline.accounts.user_import.schemas import ImportResult, ImportRowError
from beatline.core.column_types import TEXT_COLLATION
from beatline.core.database import CompanySession

MAX_COLUMNS_PER_QUERY = 500


def fetch_collation_keys(session: CompanySession, values: Sequence[str]) -> list[bytes]:
    """Return one key for each value. Values that the database treats as equal share a key."""
    keys: list[bytes] = []
    for start_index in range(0, len(values), MAX_COLUMNS_PER_QUERY):
        columns = [
            func.weight_string(literal(value).collate(TEXT_COLLATION))
            for value in values[start_index : start_index + MAX_COLUMNS_PER_QUERY]
        ]
        keys.extend(session.execute(select(*columns)).one())
    return keys


def reject_duplicates(session: CompanySession, result: ImportResult) -> ImportResult:
    """Turn each row whose ID an existing user or an earlier row has into an error."""
    employee_ids = [row.employee_id for row in result.rows]
    existing_users = session.execute(
        select(func.weight_string(User.employee_id), User.name).where(
            User.employee_id.in_(employee_ids)
        )
    )
    conflicts_by_key = {key: f"already belongs to {name}" for key, name in existing_users}

    rows = []
    errors = list(result.errors)
    for row, key in zip(result.rows, fetch_collation_keys(session, employee_ids), strict=True):
        if key in conflicts_by_key:
            message = f"Employee ID “{row.employee_id}” {conflicts_by_key[key]}."
            errors.append(ImportRowError(row_number=row.row_number, message=message))
        else:
            conflicts_by_key[key] = f"is also in row {row.row_number}"
            rows.append(row)
    return ImportResult(rows=rows, errors=sorted(errors, key=lambda error: error.row_number))
