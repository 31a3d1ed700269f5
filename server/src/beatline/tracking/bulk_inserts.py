"""Inserts location points and zone events, several times faster than PyMySQL's `executemany`.

Formatting the values into the statement is safe because none is text from a request: each is a
UUID, a UTC instant, a finite number, a boolean or an enum member.
"""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import uuid4

from pydantic_core import to_json

from beatline.accounts.capture_context import CaptureContext
from beatline.attendance.models import Shift
from beatline.core.database import CompanySession
from beatline.tracking.rules import Transition
from beatline.tracking.schemas import LocationPointCreate

INSERT_POINTS_SQL = (
    "INSERT INTO location_points"
    " (company_id, user_id, synced_at, id, at, lat, lng, accuracy_m, speed, battery, mocked)"
    " VALUES "
)
INSERT_ZONE_EVENTS_SQL = (
    "INSERT INTO zone_events (company_id, user_id, shift_id, id, zone_id, type, at) VALUES "
)
SINGLE_QUOTES = bytes.maketrans(b'"', b"'")


class UserPoints(NamedTuple):
    context: CaptureContext
    points: Sequence[LocationPointCreate]


def format_literals(rows: Sequence[Sequence[datetime | float | bool | None]]) -> list[str]:
    """Return each row as comma-separated SQL literals. `rows` must not be empty.

    JSON writes these types as SQL does, apart from its double quotes and the `Z` of an instant.
    """
    arrays = to_json(rows).translate(SINGLE_QUOTES, delete=b"Z").decode()
    return arrays.strip("[]").split("],[")


def format_point_rows(context: CaptureContext, points: Sequence[LocationPointCreate]) -> list[str]:
    owner = f"x'{context.session.company_id.hex}',x'{context.user_id.hex}'"
    [synced_at] = format_literals([(context.received_at,)])
    fixes = [
        (
            point.at,
            point.lat,
            point.lng,
            point.accuracy_m,
            point.speed,
            point.battery,
            bool(point.mocked),
        )
        for point in points
    ]
    return [
        f"({owner},{synced_at},x'{point.id.hex}',{fix})"
        for point, fix in zip(points, format_literals(fixes), strict=True)
    ]


def insert_points(session: CompanySession, batches: Iterable[UserPoints]) -> None:
    rows = []
    for context, points in batches:
        if points:
            rows += format_point_rows(context, points)
    if rows:
        session.connection().exec_driver_sql(INSERT_POINTS_SQL + ",".join(rows))


def insert_zone_events(
    session: CompanySession, shift: Shift, transitions: Sequence[Transition]
) -> None:
    if not transitions:
        return
    owner = f"x'{session.company_id.hex}',x'{shift.user_id.hex}',x'{shift.id.hex}'"
    instants = format_literals([(transition.at,) for transition in transitions])
    rows = [
        f"({owner},x'{uuid4().hex}',x'{transition.zone_id.hex}','{transition.type}',{at})"
        for transition, at in zip(transitions, instants, strict=True)
    ]
    session.connection().exec_driver_sql(INSERT_ZONE_EVENTS_SQL + ",".join(rows))
