from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from beatline.core.pagination import PageQuery
from beatline.core.schemas import Latitude, Longitude, Name, Position, Schema
from beatline.geo.shapes import Polygon
from beatline.media.schemas import MediaUrl
from beatline.zones.models import ZoneShape
from beatline.zones.rules import ZoneKind

MIN_POLYGON_AREA_M2 = 1


def validate_ring(vertices: list[Position]) -> list[Position]:
    polygon = Polygon(vertices)
    if polygon.is_self_intersecting:
        raise ValueError("the boundary crosses itself")
    if polygon.area_m2 < MIN_POLYGON_AREA_M2:
        raise ValueError(f"the boundary must enclose at least {MIN_POLYGON_AREA_M2} square metre")
    return vertices


Ring = Annotated[
    list[Position], Field(min_length=3, max_length=1000), AfterValidator(validate_ring)
]
ZoneRadiusM = Annotated[float, Field(gt=0, le=100_000)]


class ZoneFields(Schema):
    name: Name
    kind: ZoneKind
    shape: ZoneShape
    center: Position | None = None
    radius_m: ZoneRadiusM | None = None
    polygon: Ring | None = None
    alert_on_enter: bool = False
    alert_on_exit: bool = False

    @model_validator(mode="after")
    def validate_geometry(self) -> Self:
        """Require the fields of `shape`, and clear those of the other shape."""
        if self.shape is ZoneShape.CIRCLE:
            if self.center is None or self.radius_m is None:
                raise ValueError("center and radiusM are required when shape is circle")
            self.polygon = None
        else:
            if self.polygon is None:
                raise ValueError("polygon is required when shape is polygon")
            self.center = self.radius_m = None
        return self


class ZoneCreate(ZoneFields):
    id: UUID


class ZoneUpdate(Schema):
    name: Name | None = None
    kind: ZoneKind | None = None
    shape: ZoneShape | None = None
    center: Position | None = None
    radius_m: ZoneRadiusM | None = None
    polygon: Ring | None = None
    alert_on_enter: bool | None = None
    alert_on_exit: bool | None = None


class ZoneQuery(PageQuery):
    kind: ZoneKind | None = None


class ZoneResponse(Schema):
    id: UUID
    company_id: UUID
    name: str
    kind: ZoneKind
    shape: ZoneShape
    center: Position | None
    radius_m: float | None
    polygon: list[Position] | None
    alert_on_enter: bool
    alert_on_exit: bool
    archived_at: datetime | None


class SitePlanFields(Schema):
    name: Name
    image_url: MediaUrl
    north: Latitude
    south: Latitude
    east: Longitude
    """Less than `west` when the plan spans the antimeridian."""
    west: Longitude

    @model_validator(mode="after")
    def validate_edges(self) -> Self:
        if self.north <= self.south:
            raise ValueError(f"north ({self.north}) must be greater than south ({self.south})")
        if not 0 < (self.east - self.west) % 360 < 180:
            raise ValueError(f"east ({self.east}) must lie east of west ({self.west})")
        return self


class SitePlanCreate(SitePlanFields):
    id: UUID


class SitePlanUpdate(Schema):
    name: Name | None = None
    image_url: MediaUrl | None = None
    north: Latitude | None = None
    south: Latitude | None = None
    east: Longitude | None = None
    west: Longitude | None = None


class SitePlanResponse(SitePlanFields):
    id: UUID
