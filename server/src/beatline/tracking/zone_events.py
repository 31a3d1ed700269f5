"""Stores derived zone events and raises or withdraws their alerts."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from beatline.accounts.caller import Caller
from beatline.accounts.ownership import select_readable_records
from beatline.alerts.models import AlertType
from beatline.alerts.schemas import NewAlert
from beatline.alerts.service import raise_alerts, withdraw_alerts
from beatline.attendance.models import Shift
from beatline.core.database import CompanySession
from beatline.core.filters import build_date_conditions
from beatline.core.pagination import Page, fetch_page
from beatline.tracking.bulk_inserts import insert_zone_events
from beatline.tracking.models import ZoneEvent
from beatline.tracking.rules import Transition, ZoneEventType
from beatline.tracking.schemas import ZoneEventQuery, ZoneEventResponse
from beatline.zones.rules import Geofence, GeofenceIndex, ZoneKind
from beatline.zones.service import build_zone_conditions

ALERT_TYPES = {ZoneEventType.ENTER: AlertType.ZONE_ENTER, ZoneEventType.EXIT: AlertType.ZONE_EXIT}


def build_alert_key(shift: Shift, transition: Transition) -> str:
    return f"{transition.type}:{shift.id}:{transition.zone_id}:{transition.at.timestamp()}"


def build_alert(shift: Shift, geofence: Geofence, transition: Transition) -> NewAlert:
    return NewAlert(
        type=ALERT_TYPES[transition.type],
        deduplication_key=build_alert_key(shift, transition),
        user_id=shift.user_id,
        at=transition.at,
        subject_name=geofence.zone_name,
        is_restricted_zone=geofence.kind is ZoneKind.RESTRICTED,
        site_id=shift.site_id,
        zone_id=geofence.zone_id,
    )


def is_alert_enabled(geofence: Geofence, event_type: ZoneEventType) -> bool:
    return geofence.alert_on_enter if event_type is ZoneEventType.ENTER else geofence.alert_on_exit


def add_zone_events(
    session: CompanySession,
    shift: Shift,
    transitions: Sequence[Transition],
    geofences: GeofenceIndex,
) -> None:
    insert_zone_events(session, shift, transitions)
    alerts = []
    for transition in transitions:
        geofence = geofences.get_geofence(transition.zone_id, transition.at)
        if is_alert_enabled(geofence, transition.type):
            alerts.append(build_alert(shift, geofence, transition))
    raise_alerts(session, alerts)


def replace_zone_events(
    session: CompanySession,
    shift: Shift,
    transitions: Sequence[Transition],
    geofences: GeofenceIndex,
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
    new_transitions = sorted(set(transitions) - events_by_transition.keys())
    add_zone_events(session, shift, new_transitions, geofences)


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
