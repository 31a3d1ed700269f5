from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, with_config

from beatline.core.filters import RecordQuery
from beatline.core.pagination import PageQuery
from beatline.core.schemas import AccuracyM, Instant, Latitude, Longitude, Schema
from beatline.geo.positions import Fix
from beatline.tracking.rules import ZoneEventType


# A dataclass is faster to build and to read than a model, and the rules accept it as a `Fix`.
@with_config(Schema.model_config)
@dataclass(slots=True, kw_only=True)
class LocationPointCreate(Fix):
    at: Instant
    lat: Latitude
    lng: Longitude
    accuracy_m: AccuracyM
    mocked: bool | None = None
    id: UUID
    speed: float | None = None
    """Metres per second."""
    battery: Annotated[float | None, Field(ge=0, le=100)] = None
    """Percent."""


class LocationBatch(Schema):
    points: list[LocationPointCreate] = Field(max_length=500)


class LocationBatchResponse(Schema):
    stored_count: int
    duplicate_count: int
    discarded_count: int


class LocationPointQuery(PageQuery):
    limit: int = Field(default=1000, ge=1, le=5000)
    patrol_id: UUID | None = None
    user_id: UUID | None = None
    """Defaults to the patrol's user, or without `patrolId` to the caller."""
    since: Instant | None = None


class LocationPointResponse(Schema):
    id: UUID
    user_id: UUID
    patrol_id: UUID | None = None
    at: datetime
    lat: float
    lng: float
    accuracy_m: float
    speed: float | None
    battery: float | None
    mocked: bool
    synced_at: datetime


class LivePosition(Schema):
    user_id: UUID
    at: datetime
    """The earlier of the fix's device time and its receive time."""
    lat: float
    lng: float
    accuracy_m: float
    battery: float | None


class PositionMessage(Schema):
    type: Literal["position"] = "position"
    position: LivePosition


class ZoneEventQuery(RecordQuery):
    zone_id: UUID | None = None


class ZoneEventResponse(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    zone_id: UUID
    zone_name: str
    type: ZoneEventType
    at: datetime
