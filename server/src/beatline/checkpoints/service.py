import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.checkpoints.models import Checkpoint, CheckpointRevision
from beatline.checkpoints.schemas import (
    CheckpointCreate,
    CheckpointFields,
    CheckpointResponse,
    CheckpointUpdate,
)
from beatline.core.database import CompanySession
from beatline.core.errors import NotFoundError
from beatline.core.pagination import Page, PageQuery, fetch_page
from beatline.core.records import get_record, lock_record
from beatline.core.revisions import append_revision, end_last_revision
from beatline.core.validation import merge_update
from beatline.zones.models import Zone

CHECKPOINTS_WITH_REVISIONS = select(Checkpoint).options(selectinload(Checkpoint.revisions))


def generate_qr_token() -> str:
    return f"beatline-{secrets.token_urlsafe(18)}"


def build_checkpoint_fields(checkpoint: Checkpoint) -> CheckpointFields:
    revision = checkpoint.revisions[-1]
    return CheckpointFields(
        name=checkpoint.name,
        zone_id=checkpoint.zone_id,
        lat=revision.lat,
        lng=revision.lng,
        radius_m=revision.radius_m,
        selfie_required=revision.selfie_required,
        verification_mode=revision.verification_mode,
        instructions=checkpoint.instructions,
    )


def build_checkpoint_response(checkpoint: Checkpoint) -> CheckpointResponse:
    return CheckpointResponse(
        **build_checkpoint_fields(checkpoint).model_dump(),
        id=checkpoint.id,
        company_id=checkpoint.company_id,
        qr_token=checkpoint.revisions[-1].qr_token,
        archived_at=checkpoint.archived_at,
    )


def build_revision(fields: CheckpointFields, qr_token: str) -> CheckpointRevision:
    return CheckpointRevision(
        lat=fields.lat,
        lng=fields.lng,
        radius_m=fields.radius_m,
        selfie_required=fields.selfie_required,
        verification_mode=fields.verification_mode,
        qr_token=qr_token,
    )


def assign_fields(
    session: CompanySession, checkpoint: Checkpoint, fields: CheckpointFields
) -> None:
    checkpoint.zone_id = get_record(session, Zone, fields.zone_id).id if fields.zone_id else None
    checkpoint.name = fields.name
    checkpoint.instructions = fields.instructions or None


def create_checkpoint(session: CompanySession, body: CheckpointCreate) -> Checkpoint:
    checkpoint = Checkpoint(id=body.id, revisions=[build_revision(body, generate_qr_token())])
    assign_fields(session, checkpoint, body)
    session.add(checkpoint)
    log_change(session, AuditAction.CREATED, "checkpoints", checkpoint.id, checkpoint.name)
    return checkpoint


def update_checkpoint(
    session: CompanySession, checkpoint_id: UUID, update: CheckpointUpdate
) -> Checkpoint:
    checkpoint = lock_record(session, Checkpoint, checkpoint_id)
    fields = merge_update(CheckpointFields, build_checkpoint_fields(checkpoint), update)
    append_revision(checkpoint.revisions, build_revision(fields, checkpoint.revisions[-1].qr_token))
    assign_fields(session, checkpoint, fields)
    log_change(session, AuditAction.UPDATED, "checkpoints", checkpoint.id, checkpoint.name)
    return checkpoint


def rotate_qr_token(session: CompanySession, checkpoint_id: UUID) -> Checkpoint:
    checkpoint = lock_record(session, Checkpoint, checkpoint_id)
    fields = build_checkpoint_fields(checkpoint)
    append_revision(checkpoint.revisions, build_revision(fields, generate_qr_token()))
    log_change(session, AuditAction.TOKEN_ROTATED, "checkpoints", checkpoint.id, checkpoint.name)
    return checkpoint


def archive_checkpoint(session: CompanySession, checkpoint_id: UUID) -> None:
    checkpoint = lock_record(session, Checkpoint, checkpoint_id)
    if checkpoint.archived_at is None:
        checkpoint.archived_at = end_last_revision(checkpoint.revisions)
        log_change(session, AuditAction.ARCHIVED, "checkpoints", checkpoint.id, checkpoint.name)


def get_checkpoints(session: CompanySession, checkpoint_ids: Sequence[UUID]) -> list[Checkpoint]:
    """Return the checkpoints in the order of `checkpoint_ids`, archived ones included."""
    statement = CHECKPOINTS_WITH_REVISIONS.where(Checkpoint.id.in_(checkpoint_ids))
    checkpoints_by_id = {checkpoint.id: checkpoint for checkpoint in session.scalars(statement)}
    for checkpoint_id in checkpoint_ids:
        if checkpoint_id not in checkpoints_by_id:
            raise NotFoundError(Checkpoint.__name__, checkpoint_id)
    return [checkpoints_by_id[checkpoint_id] for checkpoint_id in checkpoint_ids]


def list_checkpoints(session: CompanySession, query: PageQuery) -> Page[CheckpointResponse]:
    return fetch_page(
        session,
        CHECKPOINTS_WITH_REVISIONS.where(Checkpoint.archived_at.is_(None)),
        query,
        sort_columns=(Checkpoint.name, Checkpoint.id),
        build_item=build_checkpoint_response,
    )
