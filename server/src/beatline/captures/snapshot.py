"""Everything that one user's phone needs to work offline."""

from collections.abc import Sequence
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from beatline.accounts.caller import Caller
from beatline.accounts.models import Company
from beatline.accounts.schemas import UserResponse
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
from beatline.incidents.schemas import IncidentDetailResponse
from beatline.patrols.models import Patrol
from beatline.routes.models import Route
from beatline.zones.schemas import SitePlanResponse, ZoneResponse


def load_checkpoints(
    session: CompanySession, routes: Sequence[Route], patrol: Patrol | None
) -> list[SnapshotCheckpoint]:
    checkpoint_ids = set(patrol.checkpoint_ids if patrol else ())
    for route in routes:
        checkpoint_ids.update(route.revisions[-1].checkpoint_ids)
    return [
        SnapshotCheckpoint(
            **build_checkpoint_fields(checkpoint).model_dump(),
            id=checkpoint.id,
            qr_token_hash=sha256(checkpoint.revisions[-1].qr_token.encode()).hexdigest(),
        )
        for checkpoint in queries.find_unarchived_checkpoints(session, checkpoint_ids)
    ]


def build_route(route: Route, unarchived_checkpoint_ids: set[UUID]) -> SnapshotRoute:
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


def build_snapshot(
    session: CompanySession, caller: Caller, now: datetime, zones: list[ZoneResponse]
) -> Snapshot:
    site_plans = queries.find_site_plans(session)
    shift = queries.find_open_shift(session, caller.user.id)
    expired_shift = None if shift else queries.find_expired_shift(session, caller.user.id)
    patrol = queries.find_unended_patrol(session, shift) if shift else None
    issues = queries.find_assigned_issues(session, caller.user.id, now)

    assignments = queries.find_assignments(session, caller, now)
    routes = queries.find_routes(session, {assignment.route_id for assignment in assignments})
    checkpoints = load_checkpoints(session, routes, patrol)
    checkpoint_ids = {checkpoint.id for checkpoint in checkpoints}

    return Snapshot(
        snapshot_at=now,
        user=UserResponse.model_validate(caller.user),
        settings=build_settings(caller.company),
        zones=zones,
        site_plans=[SitePlanResponse.model_validate(site_plan) for site_plan in site_plans],
        assignments=[SnapshotAssignment.model_validate(assignment) for assignment in assignments],
        routes=[build_route(route, checkpoint_ids) for route in routes],
        checkpoints=checkpoints,
        open_shift=ShiftSummary.model_validate(shift) if shift else None,
        expired_shift=ShiftSummary.model_validate(expired_shift) if expired_shift else None,
        active_patrol=SnapshotPatrol.model_validate(patrol) if patrol else None,
        assigned_issues=[IncidentDetailResponse.model_validate(issue) for issue in issues],
    )
