from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import load_only, selectinload

from beatline.accounts.caller import Caller
from beatline.accounts.models import User
from beatline.accounts.ownership import select_readable_records
from beatline.alerts.models import Alert
from beatline.alerts.schemas import AlertMessage, AlertQuery, AlertResponse, NewAlert
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.core.filters import build_date_conditions
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record, lock_record

INSERT_ALERT = insert(Alert)
STORED_ALERTS_QUERY = (
    select(Alert)
    .where(Alert.deduplication_key.in_(bindparam("keys")))
    .options(load_only(Alert.deduplication_key, Alert.withdrawn_at))
    # New alerts are inserted at once, so the session's changes can wait for a later flush.
    .execution_options(autoflush=False)
)


def insert_alerts(session: CompanySession, alerts: Collection[NewAlert]) -> None:
    """Bypass the session's unit of work, which costs several times as much as the INSERT."""
    if not alerts:
        return
    common_values = {"company_id": session.company_id, "raised_at": get_current_time()}
    rows = [vars(alert) | common_values | {"id": uuid4()} for alert in alerts]
    session.connection().execute(INSERT_ALERT, rows)
    for row in rows:
        user = session.get_one(User, row["user_id"])
        response = AlertResponse(
            **row, user_name=user.name, acknowledged_at=None, acknowledged_by_name=None
        )
        session.queue_message(AlertMessage(alert=response))


def raise_alerts(session: CompanySession, alerts: Sequence[NewAlert]) -> None:
    """Add each alert to the feed once, or restore it if it was withdrawn.

    The caller must hold the lock on the row of each alert's user.
    """
    if not alerts:
        return
    new_alerts_by_key = {alert.deduplication_key: alert for alert in alerts}
    for stored_alert in session.scalars(STORED_ALERTS_QUERY, {"keys": list(new_alerts_by_key)}):
        del new_alerts_by_key[stored_alert.deduplication_key]
        if stored_alert.withdrawn_at is not None:
            stored_alert.withdrawn_at = None
            session.queue_change("alerts")
    insert_alerts(session, new_alerts_by_key.values())


def raise_alert(session: CompanySession, alert: NewAlert) -> None:
    raise_alerts(session, [alert])


def withdraw_alerts(session: CompanySession, deduplication_keys: Collection[str]) -> None:
    """Hide alerts that later data has disproved."""
    if not deduplication_keys:
        return
    for alert in session.scalars(STORED_ALERTS_QUERY, {"keys": list(deduplication_keys)}):
        if alert.withdrawn_at is None:
            alert.withdrawn_at = get_current_time()
            session.queue_change("alerts")


def acknowledge_alert(session: CompanySession, alert_id: UUID, admin_id: UUID) -> Alert:
    alert = lock_record(session, Alert, alert_id)
    if alert.acknowledged_at is None:
        alert.acknowledged_at = get_current_time()
        alert.acknowledged_by = get_record(session, User, admin_id)
        session.queue_change("alerts", "incidents")
    return alert


def list_alerts(session: CompanySession, caller: Caller, query: AlertQuery) -> Page[AlertResponse]:
    statement = (
        select_readable_records(session, caller, Alert, query.user_id)
        .where(Alert.withdrawn_at.is_(None))
        .where(*build_date_conditions(Alert.at, query, caller.company.zone_info))
        .options(selectinload(Alert.acknowledged_by))
    )
    if query.site_id:
        statement = statement.where(Alert.site_id == query.site_id)
    if query.type:
        statement = statement.where(Alert.type == query.type)
    if query.is_acknowledged is not None:
        is_open = Alert.acknowledged_at.is_(None)
        statement = statement.where(~is_open if query.is_acknowledged else is_open)
    sort_column = Alert.at if query.from_date or query.to_date else Alert.raised_at
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(sort_column, Alert.id),
        is_descending=True,
        build_item=AlertResponse.model_validate,
    )
