"""The snapshot. It leaves out values that change with every fix, so that it rarely changes."""

from datetime import datetime
from uuid import UUID

from beatline.accounts.schemas import UserResponse
from beatline.attendance.schemas import ShiftSummary
from beatline.checkpoints.rules import VisitMethod
from beatline.checkpoints.schemas import CheckpointFields
from beatline.core.schemas import Schema
from beatline.incidents.schemas import IncidentDetailResponse
from beatline.patrols.schemas import PatrolSummary
from beatline.schedules.models import AssignmentStatus
from beatline.zones.schemas import SitePlanResponse, ZoneResponse


class SnapshotSettings(Schema):
    company_name: str
    timezone: str
    max_shift_hours: int
    emergency_phone: str | None


class SnapshotAssignment(Schema):
    id: UUID
    route_id: UUID
    starts_at: datetime
    ends_at: datetime
    status: AssignmentStatus
    patrol_id: UUID | None
    visited_count: int | None


class SnapshotRoute(Schema):
    id: UUID
    name: str
    site_id: UUID
    checkpoint_ids: list[UUID]
    expected_minutes: int


class SnapshotCheckpoint(CheckpointFields):
    id: UUID
    qr_token_hash: str
    """SHA-256 of the QR code's content in UTF-8, as lower-case hexadecimal."""


class SnapshotVisit(Schema):
    id: UUID
    checkpoint_id: UUID
    at: datetime
    method: VisitMethod


class SnapshotPatrol(PatrolSummary):
    checkpoint_ids: list[UUID]
    """A checkpoint archived since the start is absent from the snapshot's `checkpoints`."""
    valid_visits: list[SnapshotVisit]


class Snapshot(Schema):
    snapshot_at: datetime
    user: UserResponse
    settings: SnapshotSettings
    zones: list[ZoneResponse]
    site_plans: list[SitePlanResponse]
    assignments: list[SnapshotAssignment]
    """Uncancelled assignments from one maximum shift length ago to 14 days ahead."""
    routes: list[SnapshotRoute]
    checkpoints: list[SnapshotCheckpoint]
    open_shift: ShiftSummary | None
    expired_shift: ShiftSummary | None
    """The latest shift, if it ended without a check-out. It still accepts one."""
    active_patrol: SnapshotPatrol | None
    """The open shift's last patrol, unless it has ended.

    Its status is `abandoned` after 2 h without data, which points still on the phone can undo.
    """
    assigned_issues: list[IncidentDetailResponse]
    """Newest first. A resolved or closed issue stays for 7 days."""
