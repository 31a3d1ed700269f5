"""Reads the audit log. It stores people by id, so their current names are added here."""

from collections.abc import Sequence

from sqlalchemy import select

from beatline.accounts.caller import Caller
from beatline.accounts.models import User
from beatline.audit.models import AuditEntry
from beatline.core.database import CompanySession
from beatline.core.filters import build_date_conditions
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record
from beatline.privacy.models import AccountRequest
from beatline.privacy.schemas import AuditEntryQuery, AuditEntryResponse


def add_user_names(session: CompanySession, entries: Sequence[AuditEntryResponse]) -> None:
    """Name each actor, and each record that is a user or a user's request."""
    actor_ids = {entry.actor_id for entry in entries}
    record_ids = {entry.record_id for entry in entries}
    user_names = select(User.id, User.name).where(User.id.in_(actor_ids | record_ids))
    requester_names = (
        select(AccountRequest.id, User.name)
        .join(AccountRequest.user)
        .where(AccountRequest.id.in_(record_ids))
    )
    names_by_id = {
        record_id: name
        for statement in (user_names, requester_names)
        for record_id, name in session.execute(statement)
    }
    for entry in entries:
        entry.actor_name = names_by_id[entry.actor_id] if entry.actor_id else None
        entry.record_name = entry.record_name or names_by_id.get(entry.record_id)


def list_entries(
    session: CompanySession, caller: Caller, query: AuditEntryQuery
) -> Page[AuditEntryResponse]:
    statement = select(AuditEntry).where(
        *build_date_conditions(AuditEntry.at, query, caller.company.zone_info)
    )
    if query.user_id:
        actor = get_record(session, User, query.user_id)
        statement = statement.where(AuditEntry.actor_id == actor.id)
    if query.resource:
        statement = statement.where(AuditEntry.resource == query.resource)
    page = fetch_page(
        session,
        statement,
        query,
        sort_columns=(AuditEntry.at, AuditEntry.id),
        is_descending=True,
        build_item=AuditEntryResponse.model_validate,
    )
    add_user_names(session, page.items)
    return page
