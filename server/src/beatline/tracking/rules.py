"""Derives zone events from a shift's fixes. The result does not depend on how they are batched."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from beatline.geo.positions import Fix
from beatline.zones.rules import Geofence, GeofenceIndex, ZoneKind


class ZoneEventType(StrEnum):
    ENTER = "enter"
    EXIT = "exit"


class Transition(NamedTuple):
    at: datetime
    zone_id: UUID
    type: ZoneEventType


class Presence(NamedTuple):
    is_inside: bool
    # Time of the previous fix if it was on the other side. The next fix confirms or clears it.
    pending_at: datetime | None = None


OUTSIDE = Presence(is_inside=False)
INSIDE = Presence(is_inside=True)


@dataclass(slots=True)
class ZoneState:
    last_fix_at: datetime | None = None
    # Revisions that are absent have the presence OUTSIDE.
    presence_by_revision_id: dict[int, Presence] = field(default_factory=dict)


def get_tracking_start(geofence: Geofence, shift_synced_at: datetime) -> datetime:
    """A shift that the server held before a zone was created sees it only from its creation."""
    if shift_synced_at < geofence.zone_created_at:
        return max(geofence.valid_from, geofence.zone_created_at)
    return geofence.valid_from


def get_initial_presence(
    geofence: Geofence, fix: Fix, is_contained: bool, is_shift_start: bool
) -> Presence:
    if not is_contained:
        return OUTSIDE
    if is_shift_start and geofence.kind is ZoneKind.RESTRICTED:
        return Presence(is_inside=False, pending_at=fix.at)
    return INSIDE


def advance_presence(
    presence: Presence, geofence: Geofence, fix: Fix, is_contained: bool
) -> tuple[Presence, Transition | None]:
    """A transition takes two consecutive fixes on the other side, and the time of the first."""
    if not presence.is_inside and not is_contained:
        return OUTSIDE, None
    if presence.is_inside and (
        is_contained or geofence.shape.compute_boundary_distance_m(fix) <= fix.accuracy_m
    ):
        return INSIDE, None

    if presence.pending_at is None:
        return Presence(presence.is_inside, pending_at=fix.at), None
    if presence.is_inside:
        return OUTSIDE, Transition(presence.pending_at, geofence.zone_id, ZoneEventType.EXIT)
    return INSIDE, Transition(presence.pending_at, geofence.zone_id, ZoneEventType.ENTER)


def advance_zone_state(
    state: ZoneState,
    fix: Fix,
    containing_ids: set[int],
    geofences: GeofenceIndex,
    shift_synced_at: datetime,
) -> tuple[ZoneState, list[Transition]]:
    presence_by_revision_id = {}
    transitions = []
    for revision_id in containing_ids.union(state.presence_by_revision_id):
        is_contained = revision_id in containing_ids
        previous_presence = state.presence_by_revision_id.get(revision_id, OUTSIDE)
        geofence = geofences.by_revision_id[revision_id]
        if is_contained and previous_presence == INSIDE and fix.at < geofence.valid_until:
            presence_by_revision_id[revision_id] = INSIDE
            continue

        tracking_start = get_tracking_start(geofence, shift_synced_at)
        if not tracking_start <= fix.at < geofence.valid_until:
            continue

        if state.last_fix_at is None or state.last_fix_at < tracking_start:
            is_shift_start = state.last_fix_at is None
            presence = get_initial_presence(geofence, fix, is_contained, is_shift_start)
        else:
            presence, transition = advance_presence(previous_presence, geofence, fix, is_contained)
            if transition:
                transitions.append(transition)
        if presence != OUTSIDE:
            presence_by_revision_id[revision_id] = presence
    return ZoneState(fix.at, presence_by_revision_id), transitions


def derive_zone_events(
    state: ZoneState, fixes: Iterable[Fix], geofences: GeofenceIndex, shift_synced_at: datetime
) -> tuple[ZoneState, list[Transition]]:
    """Apply `fixes`, which must be in time order and later than those already in `state`."""
    accurate_fixes = [fix for fix in fixes if fix.is_accurate]
    containing_ids_by_index = geofences.find_containing_ids(accurate_fixes)
    transitions = []
    for fix, containing_ids in zip(accurate_fixes, containing_ids_by_index, strict=True):
        state, fix_transitions = advance_zone_state(
            state, fix, containing_ids, geofences, shift_synced_at
        )
        transitions += fix_transitions
    return state, sorted(transitions)
