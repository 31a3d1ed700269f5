"""Reads the audit log. It stores people by id, so their current names are added here."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from beatline.accounts.caller import Caller
from beatline.accounts.models import User, UserRecord
from beatline.audit.models import AuditEntry
from beatline.core.database import CompanySession
from beatline.core.filters import build_date_conditions
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record
from beatline.incidents.models import Incident
from beatline.privacy.models import AccountRequest
from beatline.privacy.schemas import AuditEntryQuery, AuditEntryResponse
from beatline.reports.models import TimesheetCorrection
from beatline.schedules.models import Assignment, Schedule

USER_RECORD_MODELS: list[type[UserRecord]] = [
    AccountRequest,
    Assignment,
    Schedule,
    TimesheetCorrection,
]


def find_user_names(session: CompanySession, record_ids: Collection[UUID]) -> dict[UUID, str]:
    """Return a user's name for each id that is theirs or that of one of their records."""
    statements = [select(User.id, User.name).where(User.id.in_(record_ids))] + [
        select(model.id, User.name).join(model.user).where(model.id.in_(record_ids))
        for model in USER_RECORD_MODELS
    ]
    return {row.id: row.name for statement in statements for row in session.execute(statement)}


def add_current_names(session: CompanySession, entries: Sequence[AuditEntryResponse]) -> None:
    record_ids = {entry.record_id for entry in entries}
    actor_ids = {entry.actor_id for entry in entries if entry.actor_id}
    user_names = find_user_names(session, record_ids | actor_ids)
    incidents = session.execute(
        select(Incident.id, Incident.title).where(Incident.id.in_(record_ids))
    )
    incident_titles = {incident.id: incident.title for incident in incidents}
    for entry in entries:
        entry.actor_name = user_names[entry.actor_id] if entry.actor_id else None
        entry.user_name = user_names.get(entry.record_id)
        entry.record_name = entry.record_name or incident_titles.get(entry.record_id)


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
    add_current_names(session, page.items)
    return page
