"""SQL expressions that link an incident to its site, patrol and alert.

They are evaluated when the incident is read, so they do not depend on the order of uploads.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Mapped

from beatline.alerts.models import Alert, AlertType
from beatline.attendance.models import Shift
from beatline.patrols.models import Patrol
from beatline.zones.models import Zone

# Aliases, so that a query can also join these tables.
ALERTS = Alert.__table__.alias("incident_alerts")
PATROLS = Patrol.__table__.alias("incident_patrols")
SHIFTS = Shift.__table__.alias("incident_shifts")
SITES = Zone.__table__.alias("incident_sites")


def build_latest_record_id(
    model: type[Shift | Patrol], start_column_name: str, user_id: Mapped[UUID], at: Mapped[datetime]
) -> ColumnElement[UUID]:
    """The user's last record that started by `at`. An index answers this without reading rows."""
    table = model.__table__.alias()
    start_at = table.c[start_column_name]
    return (
        select(table.c.id)
        .where(table.c.user_id == user_id, start_at <= at)
        .order_by(start_at.desc())
        .limit(1)
        .correlate_except(table)
        .scalar_subquery()
    )


def build_site_id(
    containing_site_id: Mapped[UUID | None], reporter_id: Mapped[UUID], created_at: Mapped[datetime]
) -> ColumnElement[UUID | None]:
    """The site that contains the position, else the site of the reporter's shift."""
    latest_shift_id = build_latest_record_id(Shift, "check_in_at", reporter_id, created_at)
    shift_end_at = func.coalesce(SHIFTS.c.check_out_at, SHIFTS.c.auto_end_at)
    shift_site_id = (
        select(SHIFTS.c.site_id)
        .where(SHIFTS.c.id == latest_shift_id, shift_end_at >= created_at)
        .correlate_except(SHIFTS)
        .scalar_subquery()
    )
    return func.coalesce(containing_site_id, shift_site_id, type_=SHIFTS.c.site_id.type)


def build_site_name(
    containing_site_id: Mapped[UUID | None], reporter_id: Mapped[UUID], created_at: Mapped[datetime]
) -> ColumnElement[str | None]:
    return (
        select(SITES.c.name)
        .where(SITES.c.id == build_site_id(containing_site_id, reporter_id, created_at))
        .correlate_except(SITES)
        .scalar_subquery()
    )


def build_patrol_id(
    reporter_id: Mapped[UUID], created_at: Mapped[datetime]
) -> ColumnElement[UUID | None]:
    """The reporter's patrol that has `created_at` between its start and `Patrol.path_end_at`."""
    latest_patrol_id = build_latest_record_id(Patrol, "started_at", reporter_id, created_at)
    path_end_at = case(
        (PATROLS.c.ended_at.is_(None), PATROLS.c.abandon_at), else_=PATROLS.c.timeline_end_at
    )
    return (
        select(PATROLS.c.id)
        .where(PATROLS.c.id == latest_patrol_id, path_end_at >= created_at)
        .correlate_except(PATROLS)
        .scalar_subquery()
    )


def build_sos_acknowledged_at(incident_id: Mapped[UUID]) -> ColumnElement[datetime | None]:
    return (
        select(ALERTS.c.acknowledged_at)
        .where(ALERTS.c.incident_id == incident_id, ALERTS.c.type == AlertType.SOS)
        .correlate_except(ALERTS)
        .scalar_subquery()
    )
