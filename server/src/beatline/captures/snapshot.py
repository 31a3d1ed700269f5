"""Everything that one user's phone needs to work offline."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select

from beatline.accounts.caller import Caller
from beatline.accounts.models import Company
from beatline.accounts.schemas import UserResponse
from beatline.attendance.models import IS_SHIFT_OPEN, Shift, ShiftStatus
from beatline.attendance.schemas import ShiftSummary
from beatline.captures.schemas import (
    Snapshot,
    SnapshotAssignment,
    SnapshotCheckpoint,
    SnapshotPatrol,
    SnapshotRoute,
    SnapshotSettings,
)
from beatline.captures.snapshot_incidents import load_assigned_issues
from beatline.checkpoints.service import build_checkpoint_fields, get_checkpoints
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.patrols.assignment_status import ASSIGNMENT_STATUS, add_assignment_status
from beatline.patrols.models import Patrol
from beatline.routes.models import Route
from beatline.routes.service import ROUTES_WITH_REVISIONS
from beatline.schedules.models import Assignment, AssignmentStatus
from beatline.schedules.rules import ASSIGNMENT_HORIZON, MAX_WINDOW_DURATION
from beatline.zones.cache import get_current_zones
from beatline.zones.models import SitePlan
from beatline.zones.schemas import SitePlanResponse


def find_assignments(
    session: CompanySession, caller: Caller, now: datetime
) -> Sequence[Assignment]:
    earliest_end_at = now - timedelta(hours=caller.company.max_shift_hours)
    earliest_start_at = earliest_end_at - MAX_WINDOW_DURATION
    return session.scalars(
        add_assignment_status(select(Assignment))
        .where(Assignment.user_id == caller.user.id, Assignment.ends_at >= earliest_end_at)
        .where(Assignment.starts_at.between(earliest_start_at, now + ASSIGNMENT_HORIZON))
        .where(ASSIGNMENT_STATUS != AssignmentStatus.CANCELLED)
        .order_by(Assignment.starts_at, Assignment.id)
    ).all()


def find_open_shift(session: CompanySession, user_id: UUID) -> Shift | None:
    return session.scalar(
        select(Shift)
        .where(Shift.user_id == user_id, IS_SHIFT_OPEN)
        .order_by(Shift.check_in_at.desc())
        .limit(1)
    )


def find_expired_shift(session: CompanySession, user_id: UUID) -> Shift | None:
    last_shift = session.scalar(
        select(Shift).where(Shift.user_id == user_id).order_by(Shift.check_in_at.desc()).limit(1)
    )
    is_expired = last_shift and last_shift.status is ShiftStatus.MISSING_CHECK_OUT
    return last_shift if is_expired else None


def find_unended_patrol(session: CompanySession, shift: Shift) -> Patrol | None:
    last_patrol = session.scalar(
        select(Patrol)
        .where(Patrol.shift_id == shift.id)
        .order_by(Patrol.started_at.desc())
        .limit(1)
    )
    return last_patrol if last_patrol and last_patrol.ended_at is None else None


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
        for checkpoint in get_checkpoints(session, sorted(checkpoint_ids))
        if checkpoint.archived_at is None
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


def build_snapshot(session: CompanySession, caller: Caller) -> Snapshot:
    now = get_current_time()
    zones = get_current_zones(session)
    site_plans = session.scalars(select(SitePlan).order_by(SitePlan.name, SitePlan.id)).all()
    shift = find_open_shift(session, caller.user.id)
    expired_shift = None if shift else find_expired_shift(session, caller.user.id)
    patrol = find_unended_patrol(session, shift) if shift else None

    assignments = find_assignments(session, caller, now)
    route_ids = {assignment.route_id for assignment in assignments}
    routes = session.scalars(
        ROUTES_WITH_REVISIONS.where(Route.id.in_(route_ids)).order_by(Route.id)
    ).all()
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
        assigned_issues=load_assigned_issues(session, caller.user.id, now),
    )
