"""Look-up by id, and idempotent creation with a client id."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from fastapi import Response
from sqlalchemy.exc import IntegrityError

from beatline.core.database import CompanySession
from beatline.core.errors import ApiError, NotFoundError
from beatline.core.models import Record

RecordT = TypeVar("RecordT", bound=Record)


class IdConflictError(ApiError):
    def __init__(self, record_id: UUID) -> None:
        super().__init__(409, "id_conflict", f"id {record_id} belongs to another record")


def get_record(session: CompanySession, model: type[RecordT], record_id: UUID) -> RecordT:
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def lock_record(session: CompanySession, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return the record's current values, and lock its row until the transaction ends."""
    record = session.get(model, record_id, with_for_update=True, populate_existing=True)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def find_replayed_record(
    session: CompanySession, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    """Return the record that an earlier request created with `record_id`, if there is one."""
    record = session.get(model, record_id, execution_options={"include_all_companies": True})
    if record is not None and record.company_id != session.company_id:
        raise IdConflictError(record_id)
    return record


def create_record_once(
    session: CompanySession,
    model: type[RecordT],
    record_id: UUID,
    response: Response,
    create_record: Callable[[], RecordT],
) -> RecordT:
    """Call `create_record`, or on a replay return the stored record with status 200."""
    stored_record = find_replayed_record(session, model, record_id)
    if stored_record is None:
        try:
            with session.begin_nested():
                return create_record()
        except (IntegrityError, ApiError):
            # A concurrent request with the same id may have committed first.
            stored_record = find_replayed_record(session, model, record_id)
            if stored_record is None:
                raise
    response.status_code = 200
    return stored_record
