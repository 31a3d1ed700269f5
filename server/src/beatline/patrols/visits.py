"""Checkpoint visits. An invalid attempt is stored with its reason, not rejected."""

from beatline.accounts.capture_context import CaptureContext
from beatline.accounts.ownership import get_owned_record
from beatline.checkpoints.models import Checkpoint, CheckpointRevision
from beatline.checkpoints.rules import (
    InvalidReason,
    VerificationMode,
    VisitEvidence,
    find_invalid_reason,
)
from beatline.core.flags import EvidenceFlag
from beatline.core.records import get_record
from beatline.core.revisions import get_configuration_time, get_revision_at
from beatline.geo.positions import Fix
from beatline.geo.shapes import is_borderline
from beatline.media.service import resolve_selfie_url
from beatline.patrols.models import CheckpointVisit, Patrol
from beatline.patrols.schemas import VisitCreate
from beatline.patrols.timeline import rebuild_patrol


def build_evidence(body: VisitCreate) -> VisitEvidence:
    fix = body.fix
    return VisitEvidence(
        method=body.method,
        qr_token=body.qr_token,
        fix=Fix(body.at, fix.lat, fix.lng, fix.accuracy_m) if fix else None,
        has_selfie=body.selfie_url is not None,
    )


def build_visit_flags(
    context: CaptureContext, body: VisitCreate, revision: CheckpointRevision
) -> set[EvidenceFlag]:
    flags = context.build_flags(body.mocked)
    fix = body.fix
    if revision.verification_mode is VerificationMode.QR_ONLY:
        flags.add(EvidenceFlag.NO_GPS_CHECK)
    elif fix and is_borderline(revision.build_requirements().area, fix, fix.accuracy_m):
        flags.add(EvidenceFlag.BORDERLINE)
    if revision.valid_until <= body.at:
        flags.add(EvidenceFlag.STALE_CONFIGURATION)
    return flags


def build_visit(context: CaptureContext, body: VisitCreate, patrol: Patrol) -> CheckpointVisit:
    checkpoint = get_record(context.session, Checkpoint, body.checkpoint_id)
    configuration_at = get_configuration_time(body.at, body.snapshot_at)
    revision = get_revision_at(checkpoint.revisions, configuration_at)

    invalid_reason = find_invalid_reason(revision.build_requirements(), build_evidence(body))
    if checkpoint.id not in patrol.checkpoint_ids or checkpoint.is_archived_at(configuration_at):
        invalid_reason = InvalidReason.NOT_ON_ROUTE
    elif invalid_reason is None and not patrol.contains_instant(body.at):
        invalid_reason = InvalidReason.OUTSIDE_PATROL

    return CheckpointVisit(
        id=body.id,
        user_id=context.user_id,
        checkpoint_id=checkpoint.id,
        at=body.at,
        lat=body.lat,
        lng=body.lng,
        accuracy_m=body.accuracy_m,
        method=body.method,
        selfie_id=resolve_selfie_url(context, body.selfie_url) if body.selfie_url else None,
        invalid_reason=invalid_reason,
        flags=build_visit_flags(context, body, revision),
        synced_at=context.received_at,
    )


def create_visit(context: CaptureContext, body: VisitCreate) -> CheckpointVisit:
    """Store the visit. Of two valid visits to a checkpoint, keep and return the earlier-dated."""
    patrol = get_owned_record(context.session, Patrol, body.patrol_id, context.user_id)
    visit = build_visit(context, body, patrol)

    stored_visit = next(
        (other for other in patrol.valid_visits if other.checkpoint_id == visit.checkpoint_id), None
    )
    if visit.valid and stored_visit:
        if stored_visit.at <= visit.at:
            return stored_visit
        patrol.visits.remove(stored_visit)
    patrol.visits.append(visit)
    rebuild_patrol(context.session, patrol)
    return visit
