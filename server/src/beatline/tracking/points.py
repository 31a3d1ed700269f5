"""Reads and deletes location points as plain rows, which is several times faster than the ORM."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from beatline.accounts.capture_context import CaptureContext
from beatline.core.database import CompanySession
from beatline.geo.positions import Fix
from beatline.tracking.models import LocationPoint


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
