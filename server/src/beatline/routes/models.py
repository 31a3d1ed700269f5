from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beatline.core.column_types import TypedJson
from beatline.core.models import Record
from beatline.core.revisions import Revision


class RouteRevision(Revision):
    __tablename__ = "route_revisions"

    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id"))
    checkpoint_ids: Mapped[list[UUID]] = mapped_column(TypedJson(TypeAdapter(list[UUID])))
    expected_minutes: Mapped[int]

    @property
    def definition(self) -> tuple[object, ...]:
        return (self.site_id, self.checkpoint_ids, self.expected_minutes)


class Route(Record):
    __tablename__ = "routes"
    __table_args__ = (Index(None, "company_id", "name"),)

    name: Mapped[str] = mapped_column(String(200))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id"))
    active: Mapped[bool]
    archived_at: Mapped[datetime | None]

    revisions: Mapped[list[RouteRevision]] = relationship(order_by=RouteRevision.id)
