from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beatline.accounts.models import UserRecord
from beatline.attendance.models import Shift
from beatline.core.column_types import TypedJson
from beatline.core.models import CompanyScoped
from beatline.tracking.rules import Transition, ZoneEventType, ZoneState
from beatline.zones.models import Zone


class LocationPoint(CompanyScoped):
    """Clustered on user and time with no secondary index, which keeps inserts sequential."""

    __tablename__ = "location_points"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    speed: Mapped[float | None]
    battery: Mapped[float | None]
    mocked: Mapped[bool]
    synced_at: Mapped[datetime]


class ShiftTrack(CompanyScoped):
    """State derived from the location points of one shift. It can be rebuilt from them."""

    __tablename__ = "shift_tracks"

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), primary_key=True)
    # Device time of the latest point. A new point that is not later is out of order.
    last_point_at: Mapped[datetime]
    zone_state: Mapped[ZoneState] = mapped_column(TypedJson(TypeAdapter(ZoneState)))

    # The live position. `position_at` is the earlier of its device time and its receive time.
    position_at: Mapped[datetime]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    battery: Mapped[float | None]

    # Time of the shift's latest `signalLost` alert that has not been withdrawn.
    signal_alert_at: Mapped[datetime | None]

    shift: Mapped[Shift] = relationship()


class ZoneEvent(UserRecord):
    __tablename__ = "zone_events"
    __table_args__ = (Index(None, "company_id", "at"), Index(None, "user_id", "at"))

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    zone_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id"))
    type: Mapped[ZoneEventType]
    at: Mapped[datetime]

    zone: Mapped[Zone] = relationship()

    @property
    def zone_name(self) -> str:
        return self.zone.name

    @property
    def transition(self) -> Transition:
        return Transition(self.at, self.zone_id, self.type)
