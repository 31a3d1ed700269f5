"""Reads and writes location points as plain rows. ORM objects would slow ingest several times."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, select, text

from beatline.accounts.capture_context import CaptureContext
from beatline.core.database import CompanySession
from beatline.geo.positions import Fix
from beatline.tracking.models import LocationPoint
from beatline.tracking.schemas import LocationPointCreate

# One JSON parameter costs a fraction of PyMySQL's escaping of every value. Coordinates are strings
# because MySQL's JSON parser rounds the last digit of a number.
INSERT_POINTS = text("""
    INSERT INTO location_points
        (company_id, user_id, synced_at, at, id, lat, lng, accuracy_m, speed, battery, mocked)
    SELECT :company_id, :user_id, :synced_at, TRIM(TRAILING 'Z' FROM at), UNHEX(id),
        lat, lng, accuracy_m, speed, battery, mocked
    FROM JSON_TABLE(:rows, '$[*]' COLUMNS (
        at VARCHAR(32) PATH '$[0]',
        id VARCHAR(32) PATH '$[1]',
        lat DOUBLE PATH '$[2]',
        lng DOUBLE PATH '$[3]',
        accuracy_m DOUBLE PATH '$[4]',
        speed DOUBLE PATH '$[5]',
        battery DOUBLE PATH '$[6]',
        mocked TINYINT PATH '$[7]'
    )) AS points
""")


def insert_points(context: CaptureContext, points: Sequence[LocationPointCreate]) -> None:
    if not points:
        return
    rows = [
        (
            point.at,
            point.id.hex,
            str(point.lat),
            str(point.lng),
            str(point.accuracy_m),
            point.speed,
            point.battery,
            1 if point.mocked else 0,
        )
        for point in points
    ]
    parameters = {
        "company_id": context.session.company_id.bytes,
        "user_id": context.user_id.bytes,
        "synced_at": context.received_at,
        "rows": to_json(rows).decode(),
    }
    context.session.connection().execute(INSERT_POINTS, parameters)


def find_stored_instants(context: CaptureContext, instants: Sequence[datetime]) -> set[datetime]:
    statement = select(LocationPoint.at).where(
        LocationPoint.user_id == context.user_id, LocationPoint.at.in_(instants)
    )
    return set(context.session.scalars(statement))


def load_fixes(
    session: CompanySession, user_id: UUID, first_at: datetime, last_at: datetime
) -> list[Fix]:
    rows = session.execute(
        select(LocationPoint.at, LocationPoint.lat, LocationPoint.lng, LocationPoint.accuracy_m)
        .where(LocationPoint.user_id == user_id, LocationPoint.at.between(first_at, last_at))
        .order_by(LocationPoint.at)
    )
    return [Fix(at, lat, lng, accuracy_m) for at, lat, lng, accuracy_m in rows]


def delete_points(
    session: CompanySession, user_id: UUID, after_at: datetime, before_at: datetime
) -> None:
    session.execute(
        delete(LocationPoint).where(
            LocationPoint.user_id == user_id,
            LocationPoint.at > after_at,
            LocationPoint.at < before_at,
        )
    )
