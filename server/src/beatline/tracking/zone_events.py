"""Stores derived zone events and raises or withdraws their alerts."""

from collections.abc import Sequence

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import joinedload, selectinload

from beatline.accounts.caller import Caller
from beatline.accounts.ownership import select_readable_records
from beatline.alerts.models import Alert, AlertType
from beatline.alerts.service import raise_alerts, withdraw_alerts
from beatline.attendance.models import Shift
from beatline.core.database import CompanySession
from beatline.core.filters import build_date_conditions
from beatline.core.pagination import Page, fetch_page
from beatline.core.revisions import get_revision_at
from beatline.tracking.models import ZoneEvent
from beatline.tracking.rules import Transition, ZoneEventType
from beatline.tracking.schemas import ZoneEventQuery, ZoneEventResponse
from beatline.zones.models import Zone
from beatline.zones.rules import ZoneKind
from beatline.zones.service import build_zone_conditions

ALERT_TYPES = {ZoneEventType.ENTER: AlertType.ZONE_ENTER, ZoneEventType.EXIT: AlertType.ZONE_EXIT}

INSERT_ZONE_EVENTS = insert(ZoneEvent)
ALERTING_ZONES_QUERY = (
    select(Zone)
    .where(Zone.id.in_(bindparam("zone_ids")), Zone.alert_on_enter | Zone.alert_on_exit)
    .options(joinedload(Zone.revisions))
)


def build_alert_key(shift: Shift, transition: Transition) -> str:
    return f"{transition.type}:{shift.id}:{transition.zone_id}:{transition.at.timestamp()}"


def build_alert(shift: Shift, zone: Zone, transition: Transition) -> Alert:
    zone_kind = get_revision_at(zone.revisions, transition.at).kind
    return Alert(
        type=ALERT_TYPES[transition.type],
        deduplication_key=build_alert_key(shift, transition),
        user_id=shift.user_id,
        at=transition.at,
        subject_name=zone.name,
        is_restricted_zone=zone_kind is ZoneKind.RESTRICTED,
        site_id=shift.site_id,
        zone_id=zone.id,
    )


def is_alert_enabled(zone: Zone, event_type: ZoneEventType) -> bool:
    return zone.alert_on_enter if event_type is ZoneEventType.ENTER else zone.alert_on_exit


def raise_zone_alerts(
    session: CompanySession, shift: Shift, transitions: Sequence[Transition]
) -> None:
    zone_ids = list({transition.zone_id for transition in transitions})
    zones = session.scalars(ALERTING_ZONES_QUERY, {"zone_ids": zone_ids}).unique()
    zones_by_id = {zone.id: zone for zone in zones}
    alerts = [
        build_alert(shift, zone, transition)
        for transition in transitions
        if (zone := zones_by_id.get(transition.zone_id)) and is_alert_enabled(zone, transition.type)
    ]
    raise_alerts(session, alerts)


def add_zone_events(
    session: CompanySession, shift: Shift, transitions: Sequence[Transition]
) -> None:
    if not transitions:
        return
    owner = {"company_id": shift.company_id, "user_id": shift.user_id, "shift_id": shift.id}
    rows = [owner | transition._asdict() for transition in transitions]
    session.connection().execute(INSERT_ZONE_EVENTS, rows)
    raise_zone_alerts(session, shift, transitions)


def replace_zone_events(
    session: CompanySession, shift: Shift, transitions: Sequence[Transition]
) -> None:
    """Make the shift's events equal `transitions`. Events that still hold keep their alerts."""
    stored_events = session.scalars(select(ZoneEvent).where(ZoneEvent.shift_id == shift.id))
    events_by_transition = {event.transition: event for event in stored_events}

    obsolete_transitions = events_by_transition.keys() - transitions
    for transition in obsolete_transitions:
        session.delete(events_by_transition[transition])
    withdraw_alerts(
        session, [build_alert_key(shift, transition) for transition in obsolete_transitions]
    )
    add_zone_events(session, shift, sorted(set(transitions) - events_by_transition.keys()))


def list_zone_events(
    session: CompanySession, caller: Caller, query: ZoneEventQuery
) -> Page[ZoneEventResponse]:
    statement = (
        select_readable_records(session, caller, ZoneEvent, query.user_id)
        .where(*build_date_conditions(ZoneEvent.at, query, caller.company.zone_info))
        .where(*build_zone_conditions(session, ZoneEvent.zone_id, query.zone_id))
        .options(selectinload(ZoneEvent.zone))
    )
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(ZoneEvent.at, ZoneEvent.id),
        is_descending=True,
        build_item=ZoneEventResponse.model_validate,
    )
