"""Reads and writes location points as plain rows. ORM objects would slow ingest several times."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from beatline.accounts.capture_context import CaptureContext
from beatline.core.database import CompanySession
from beatline.geo.positions import Fix
from beatline.tracking.models import LocationPoint
from beatline.tracking.schemas import LocationPointCreate

INSERT_POINTS_SQL = (
    "INSERT INTO location_points"
    " (company_id, user_id, at, id, lat, lng, accuracy_m, speed, battery, mocked, synced_at)"
    " VALUES (%s, %s, %s, %s, %s, %s, %s, %s, %s, %s, %s)"
)


def insert_points(context: CaptureContext, points: Sequence[LocationPointCreate]) -> None:
    """Insert through the driver, which skips SQLAlchemy's conversion of every value."""
    if not points:
        return
    company_id, user_id = context.session.company_id.bytes, context.user_id.bytes
    rows = [
        (
            company_id,
            user_id,
            point.at,
            point.id.bytes,
            point.lat,
            point.lng,
            point.accuracy_m,
            point.speed,
            point.battery,
            bool(point.mocked),
            context.received_at,
        )
        for point in points
    ]
    context.session.connection().exec_driver_sql(INSERT_POINTS_SQL, rows)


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
    session: CompanySession, user_id: UUID, after_at: datetime, last_at: datetime
) -> None:
    session.execute(
        delete(LocationPoint).where(
            LocationPoint.user_id == user_id,
            LocationPoint.at > after_at,
            LocationPoint.at <= last_at,
        )
    )
