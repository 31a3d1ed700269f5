from itertools import product
from uuid import uuid4

import pytest

from beatline.core.clock import MAX_INSTANT, MIN_INSTANT
from beatline.core.schemas import Position
from beatline.geo.shapes import Circle, Polygon
from beatline.zones.rules import Geofence, GeofenceIndex, ZoneKind
from tests.support.builders import offset_position

# A square whose slot is narrower than a cell, so that it passes between the cell's corners.
SLOTTED_SQUARE_OFFSETS_M = [
    *((-500, -500), (-500, 500), (500, 500)),
    *((500, 80), (-300, 80), (-300, 40), (500, 40)),
    (500, -500),
]


def build_position(north_m, east_m):
    return Position(**offset_position(north_m=north_m, east_m=east_m))


def build_geofence(shape):
    return Geofence(
        revision_id=1,
        zone_id=uuid4(),
        zone_name="Main site",
        zone_created_at=MIN_INSTANT,
        alert_on_enter=False,
        alert_on_exit=False,
        kind=ZoneKind.SITE,
        shape=shape,
        valid_from=MIN_INSTANT,
        valid_until=MAX_INSTANT,
    )


@pytest.mark.parametrize(
    "shape",
    [
        Circle(build_position(0, 0), radius_m=500),
        Polygon([build_position(*offsets_m) for offsets_m in SLOTTED_SQUARE_OFFSETS_M]),
    ],
    ids=["circle", "concave polygon"],
)
def test_index_agrees_with_a_shape_that_spans_several_cells(shape):
    offsets_m = range(-600, 600, 30)
    positions = [build_position(*offset) for offset in product(offsets_m, repeat=2)]

    containing_ids = GeofenceIndex([build_geofence(shape)]).find_containing_ids(positions)

    assert [bool(ids) for ids in containing_ids] == shape.contains_positions(positions)
