"""The live map's counts of missed assignments and open alerts."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from beatline.alerts.models import Alert
from beatline.core.clock import get_current_time, get_day_start
from beatline.core.database import CompanySession
from beatline.live.schemas import LiveSummaryResponse
from beatline.patrols.assignment_status import ASSIGNMENT_STATUS
from beatline.patrols.models import Patrol
from beatline.schedules.models import Assignment, AssignmentStatus
from beatline.schedules.site_filter import build_assignment_site_conditions
from beatline.zones.service import build_zone_conditions


def count_missed_today(session: CompanySession, timezone: ZoneInfo, site_id: UUID | None) -> int:
    now = get_current_time()
    day_start = get_day_start(now.astimezone(timezone).date(), timezone)
    return session.scalars(
        select(func.count(Assignment.id))
        .outerjoin(Patrol, Patrol.assignment_id == Assignment.id)
        .where(Assignment.starts_at.between(day_start, now), ~Assignment.is_started_in_time)
        .where(ASSIGNMENT_STATUS.in_([AssignmentStatus.MISSED]))
        .where(*build_assignment_site_conditions(session, site_id))
    ).one()


def count_open_alerts(session: CompanySession, site_id: UUID | None) -> int:
    return session.scalars(
        select(func.count(Alert.id))
        .where(Alert.acknowledged_at.is_(None), Alert.withdrawn_at.is_(None))
        .where(*build_zone_conditions(session, Alert.site_id, site_id))
    ).one()


def build_summary(
    session: CompanySession, timezone: ZoneInfo, site_id: UUID | None
) -> LiveSummaryResponse:
    return LiveSummaryResponse(
        missed_today_count=count_missed_today(session, timezone, site_id),
        open_alert_count=count_open_alerts(session, site_id),
        server_time=get_current_time(),
    )
