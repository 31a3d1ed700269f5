"""Everything that one user's phone needs to work offline."""

from collections.abc import Container, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from itertools import chain
from uuid import UUID

from beatline.accounts.caller import Caller
from beatline.accounts.models import Company
from beatline.accounts.schemas import UserResponse
from beatline.attendance.models import Shift
from beatline.attendance.schemas import ShiftSummary
from beatline.captures import snapshot_queries as queries
from beatline.captures.schemas import (
    Snapshot,
    SnapshotAssignment,
    SnapshotCheckpoint,
    SnapshotPatrol,
    SnapshotRoute,
    SnapshotSettings,
)
from beatline.checkpoints.service import build_checkpoint_fields
from beatline.core.database import CompanySession
from beatline.incidents.models import Incident
from beatline.incidents.schemas import IncidentDetailResponse
from beatline.patrols.models import Patrol
from beatline.routes.models import Route
from beatline.zones.schemas import SitePlanResponse, ZoneResponse


@dataclass(frozen=True)
class SnapshotData:
    """What the snapshots of several users of one company are built from."""

    snapshot_at: datetime
    zones: list[ZoneResponse]
    site_plans: list[SitePlanResponse]
    routes_by_id: dict[UUID, SnapshotRoute]
    checkpoints_by_id: dict[UUID, SnapshotCheckpoint]
    assignments_by_user_id: dict[UUID, list[SnapshotAssignment]]
    open_shifts_by_user_id: dict[UUID, Shift]
    patrols_by_user_id: dict[UUID, Patrol]
    issues: Sequence[Incident]


def load_checkpoints(
    session: CompanySession, routes: Iterable[Route], patrols: Iterable[Patrol]
) -> dict[UUID, SnapshotCheckpoint]:
    checkpoint_ids = {id for patrol in patrols for id in patrol.checkpoint_ids}
    for route in routes:
        checkpoint_ids.update(route.revisions[-1].checkpoint_ids)
    return {
        checkpoint.id: SnapshotCheckpoint(
            **build_checkpoint_fields(checkpoint).model_dump(),
            id=checkpoint.id,
            qr_token_hash=sha256(checkpoint.revisions[-1].qr_token.encode()).hexdigest(),
        )
        for checkpoint in queries.find_unarchived_checkpoints(session, checkpoint_ids)
    }


def build_route(route: Route, unarchived_checkpoint_ids: Container[UUID]) -> SnapshotRoute:
    revision = route.revisions[-1]
    return SnapshotRoute(
        id=route.id,
        name=route.name,
        site_id=route.site_id,
        checkpoint_ids=[id for id in revision.checkpoint_ids if id in unarchived_checkpoint_ids],
        expected_minutes=revision.expected_minutes,
    )


def build_settings(company: Company) -> SnapshotSettings:
    return SnapshotSettings(
        company_name=company.name,
        timezone=company.timezone,
        max_shift_hours=company.max_shift_hours,
        emergency_phone=company.emergency_phone,
    )


def load_snapshot_data(
    session: CompanySession, callers: Sequence[Caller], now: datetime, zones: list[ZoneResponse]
) -> SnapshotData:
    user_ids = [caller.user.id for caller in callers]
    site_plans = queries.find_site_plans(session)
    shifts = queries.find_open_shifts(session, user_ids)
    patrols = queries.find_unended_patrols(session, shifts.values())
    assignments = queries.find_assignments(session, callers[0].company, user_ids, now)
    route_ids = {assignment.route_id for assignment in chain(*assignments.values())}
    routes = queries.find_routes(session, route_ids)
    checkpoints = load_checkpoints(session, routes, patrols.values())
    return SnapshotData(
        snapshot_at=now,
        zones=zones,
        site_plans=[SitePlanResponse.model_validate(site_plan) for site_plan in site_plans],
        routes_by_id={route.id: build_route(route, checkpoints) for route in routes},
        checkpoints_by_id=checkpoints,
        assignments_by_user_id=assignments,
        open_shifts_by_user_id=shifts,
        patrols_by_user_id=patrols,
        issues=queries.find_assigned_issues(session, user_ids, now),
    )


def select_checkpoints(
    data: SnapshotData, routes: Iterable[SnapshotRoute], patrol: Patrol | None
) -> list[SnapshotCheckpoint]:
    ids = {id for route in routes for id in route.checkpoint_ids}
    if patrol:
        ids.update(patrol.checkpoint_ids)
    return [data.checkpoints_by_id[id] for id in sorted(ids) if id in data.checkpoints_by_id]


def build_snapshot(session: CompanySession, caller: Caller, data: SnapshotData) -> Snapshot:
    user_id = caller.user.id
    shift = data.open_shifts_by_user_id.get(user_id)
    expired_shift = None if shift else queries.find_expired_shift(session, user_id)
    patrol = data.patrols_by_user_id.get(user_id)
    issues = [issue for issue in data.issues if issue.assignee_id == user_id]
    assignments = data.assignments_by_user_id[user_id]
    route_ids = {assignment.route_id for assignment in assignments}
    routes = [data.routes_by_id[id] for id in sorted(route_ids)]

    return Snapshot(
        snapshot_at=data.snapshot_at,
        user=UserResponse.model_validate(caller.user),
        settings=build_settings(caller.company),
        zones=data.zones,
        site_plans=data.site_plans,
        assignments=assignments,
        routes=routes,
        checkpoints=select_checkpoints(data, routes, patrol),
        open_shift=ShiftSummary.model_validate(shift) if shift else None,
        expired_shift=ShiftSummary.model_validate(expired_shift) if expired_shift else None,
        active_patrol=SnapshotPatrol.model_validate(patrol) if patrol else None,
        assigned_issues=[IncidentDetailResponse.model_validate(issue) for issue in issues],
    )
