"""Access to records that belong to a user: admins read all of them, staff only their own."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from beatline.accounts.caller import Caller
from beatline.accounts.models import User, UserRecord
from beatline.core.database import CompanySession
from beatline.core.errors import NotFoundError
from beatline.core.records import IdConflictError, find_replayed_record, get_record

UserRecordT = TypeVar("UserRecordT", bound=UserRecord)


def get_owned_record(
    session: CompanySession, model: type[UserRecordT], record_id: UUID, owner_id: UUID
) -> UserRecordT:
    record = get_record(session, model, record_id)
    if record.user_id != owner_id:
        raise NotFoundError(model.__name__, record_id)
    return record


def get_readable_record(
    session: CompanySession, caller: Caller, model: type[UserRecordT], record_id: UUID
) -> UserRecordT:
    if caller.is_admin:
        return get_record(session, model, record_id)
    return get_owned_record(session, model, record_id, caller.user.id)


def find_replayed_user_record(
    session: CompanySession, model: type[UserRecordT], record_id: UUID, owner_id: UUID
) -> UserRecordT | None:
    record = find_replayed_record(session, model, record_id)
    if record is not None and record.user_id != owner_id:
        raise IdConflictError(record_id)
    return record


def resolve_user_filter(
    session: CompanySession, caller: Caller, user_id: UUID | None
) -> UUID | None:
    """Return the user whose records a list may show, or None for all users."""
    if caller.is_admin:
        return None if user_id is None else get_record(session, User, user_id).id
    if user_id is not None and user_id != caller.user.id:
        raise NotFoundError(User.__name__, user_id)
    return caller.user.id


def select_readable_records(
    session: CompanySession, caller: Caller, model: type[UserRecordT], user_id: UUID | None
) -> Select[UserRecordT]:
    statement = select(model).options(selectinload(model.user))
    owner_id = resolve_user_filter(session, caller, user_id)
    return statement if owner_id is None else statement.where(model.user_id == owner_id)
