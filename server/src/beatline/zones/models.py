from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beatline.core.clock import get_current_time
from beatline.core.column_types import TypedJson
from beatline.core.models import Record
from beatline.core.revisions import Revision
from beatline.core.schemas import Position
from beatline.geo.shapes import Circle, Polygon, Shape
from beatline.media.models import build_media_url
from beatline.zones.rules import ZoneKind


class ZoneShape(StrEnum):
    CIRCLE = "circle"
    POLYGON = "polygon"


class ZoneRevision(Revision):
    __tablename__ = "zone_revisions"
    __table_args__ = (Index(None, "company_id", "valid_until"),)

    zone_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id"))
    kind: Mapped[ZoneKind]
    shape: Mapped[ZoneShape]
    center: Mapped[Position | None] = mapped_column(TypedJson(TypeAdapter(Position)))
    radius_m: Mapped[float | None]
    polygon: Mapped[list[Position] | None] = mapped_column(TypedJson(TypeAdapter(list[Position])))

    @property
    def definition(self) -> tuple[object, ...]:
        return (self.kind, self.shape, self.center, self.radius_m, self.polygon)

    def build_shape(self) -> Shape:
        if self.center is not None and self.radius_m is not None:
            return Circle(self.center, self.radius_m)
        assert self.polygon is not None
        return Polygon(self.polygon)


class Zone(Record):
    __tablename__ = "zones"
    __table_args__ = (Index(None, "company_id", "name"), Index(None, "company_id", "version"))

    name: Mapped[str] = mapped_column(String(200))
    alert_on_enter: Mapped[bool]
    alert_on_exit: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    archived_at: Mapped[datetime | None]
    # Every change must increment it, which invalidates `zones.cache`.
    version: Mapped[int] = mapped_column(default=1)

    revisions: Mapped[list[ZoneRevision]] = relationship(order_by=ZoneRevision.id)


class SitePlan(Record):
    """An image that lies under every map, positioned by its edges."""

    __tablename__ = "site_plans"
    __table_args__ = (Index(None, "company_id", "name"),)

    name: Mapped[str] = mapped_column(String(200))
    image_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"))
    north: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    west: Mapped[float]

    @property
    def image_url(self) -> str:
        return build_media_url(self.image_id)
