"""A printable sheet of labelled QR codes."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from uuid import UUID

import segno

from beatline.checkpoints.models import Checkpoint
from beatline.checkpoints.service import CHECKPOINTS_WITH_REVISIONS
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError
from beatline.core.pdf.renderer import render_pdf
from beatline.core.records import get_record
from beatline.zones.models import Zone

TEMPLATE_PATH = Path(__file__).with_name("qr_sheet.typ")


@dataclass(frozen=True)
class QrLabel:
    name: str
    zone_name: str | None
    coordinates: str
    svg: str


def build_label(checkpoint: Checkpoint, zone_name: str | None) -> QrLabel:
    revision = checkpoint.revisions[-1]
    # Error correction level Q still scans with a quarter of the label damaged.
    qr_code = segno.make_qr(revision.qr_token, error="q")
    buffer = BytesIO()
    qr_code.save(buffer, kind="svg")
    return QrLabel(
        name=checkpoint.name,
        zone_name=zone_name,
        coordinates=f"{revision.lat:.5f}, {revision.lng:.5f}",
        svg=buffer.getvalue().decode(),
    )


def load_labels(session: CompanySession, checkpoint_id: UUID | None) -> list[QrLabel]:
    statement = (
        CHECKPOINTS_WITH_REVISIONS.add_columns(Zone.name)
        .outerjoin(Zone, Zone.id == Checkpoint.zone_id)
        .where(Checkpoint.archived_at.is_(None))
        .order_by(Zone.name, Checkpoint.name)
    )
    if checkpoint_id:
        checkpoint = get_record(session, Checkpoint, checkpoint_id)
        statement = statement.where(Checkpoint.id == checkpoint.id)
    rows = session.execute(statement).all()
    if not rows:
        raise ApiError(404, "not_found", "There is no unarchived checkpoint to print")
    return [build_label(checkpoint, zone_name) for checkpoint, zone_name in rows]


def render_qr_sheet(company_name: str, labels: Sequence[QrLabel]) -> bytes:
    return render_pdf(TEMPLATE_PATH, {"company_name": company_name, "labels": labels})
