"""Typed access to dev/demo/demo.json, which the preview's panel also reads."""

from datetime import time
from pathlib import Path
from uuid import NAMESPACE_OID, uuid5
from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

DEMO_DIRECTORY = Path(__file__).parent.parent / "demo"


class DemoModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)


class PlanPoint(DemoModel):
    """Pixel coordinates on site-plan.png."""

    x: float
    y: float


class DemoUser(DemoModel):
    employee_id: str
    name: str


class RosterEntry(DemoUser):
    shift_start: time
    route: str
    weekdays: list[int]


class DemoCompany(DemoModel):
    code: str
    name: str
    timezone: ZoneInfo
    admin: DemoUser
    staff: DemoUser


class Bounds(DemoModel):
    north: float
    south: float
    west: float
    east: float


class DemoSitePlan(DemoModel):
    width_px: int
    height_px: int
    metres_per_pixel: float
    bounds: Bounds


class DemoZone(DemoModel):
    name: str
    kind: str
    north_west: PlanPoint
    south_east: PlanPoint


class DemoCheckpoint(PlanPoint):
    name: str
    verification_mode: str
    selfie_required: bool
    instructions: str


class RouteLeg(DemoModel):
    """The road from the previous checkpoint, or from the gate, to `checkpoint`."""

    checkpoint: str
    waypoints: list[PlanPoint]


class DemoRoute(DemoModel):
    name: str
    expected_minutes: int
    legs: list[RouteLeg]
    return_waypoints: list[PlanPoint]


class Demo(DemoModel):
    password: str
    company: DemoCompany
    second_company: DemoCompany
    simulator_admin: DemoUser
    simulated_staff: list[RosterEntry]
    site_plan: DemoSitePlan
    gate: PlanPoint
    zones: list[DemoZone]
    checkpoints: list[DemoCheckpoint]
    routes: list[DemoRoute]


DEMO = Demo.model_validate_json((DEMO_DIRECTORY / "demo.json").read_bytes())
CHECKPOINTS_BY_NAME = {checkpoint.name: checkpoint for checkpoint in DEMO.checkpoints}
ROUTES_BY_NAME = {route.name: route for route in DEMO.routes}


def derive_id(*key_parts: object) -> str:
    """Return the same UUID for the same `key_parts`, which makes a repeated create a replay."""
    return str(uuid5(NAMESPACE_OID, "/".join(map(str, key_parts))))


def convert_to_position(point: PlanPoint) -> dict[str, float]:
    plan, bounds = DEMO.site_plan, DEMO.site_plan.bounds
    return {
        "lat": round(bounds.north + (bounds.south - bounds.north) * point.y / plan.height_px, 7),
        "lng": round(bounds.west + (bounds.east - bounds.west) * point.x / plan.width_px, 7),
    }
