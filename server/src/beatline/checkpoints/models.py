from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beatline.checkpoints.rules import VerificationMode, VisitRequirements
from beatline.core.models import Record
from beatline.core.revisions import Revision
from beatline.geo.shapes import Circle


class CheckpointRevision(Revision):
    __tablename__ = "checkpoint_revisions"

    checkpoint_id: Mapped[UUID] = mapped_column(ForeignKey("checkpoints.id"))
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[float]
    selfie_required: Mapped[bool]
    verification_mode: Mapped[VerificationMode]
    qr_token: Mapped[str] = mapped_column(String(64, collation="utf8mb4_bin"))

    @property
    def definition(self) -> tuple[object, ...]:
        return (
            self.lat,
            self.lng,
            self.radius_m,
            self.selfie_required,
            self.verification_mode,
            self.qr_token,
        )

    def build_requirements(self) -> VisitRequirements:
        return VisitRequirements(
            area=Circle(self, self.radius_m),
            verification_mode=self.verification_mode,
            qr_token=self.qr_token,
            selfie_required=self.selfie_required,
        )


class Checkpoint(Record):
    __tablename__ = "checkpoints"
    __table_args__ = (Index(None, "company_id", "name"),)

    name: Mapped[str] = mapped_column(String(200))
    zone_id: Mapped[UUID | None] = mapped_column(ForeignKey("zones.id"))
    instructions: Mapped[str | None] = mapped_column(Text)
    archived_at: Mapped[datetime | None]

    revisions: Mapped[list[CheckpointRevision]] = relationship(order_by=CheckpointRevision.id)

    def is_archived_at(self, at: datetime) -> bool:
        return self.archived_at is not None and self.archived_at <= at
