"""Raises one `signalLost` alert for a tracking gap, and withdraws it if late points fill it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select

from beatline.accounts.models import Company, User
from beatline.alerts.models import Alert, AlertType
from beatline.alerts.rules import (
    UPLOAD_GRACE_PERIOD,
    PointTimes,
    TrackingGap,
    estimate_fix_times,
    find_tracking_gaps,
)
from beatline.alerts.schemas import NewAlert
from beatline.alerts.service import raise_alert, withdraw_alerts
from beatline.attendance.models import IS_SHIFT_OPEN, Shift
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession, Database
from beatline.core.flags import EvidenceFlag
from beatline.core.records import lock_record
from beatline.tracking.models import LocationPoint, ShiftTrack


def load_signal_timeout(session: CompanySession) -> timedelta:
    return timedelta(minutes=session.get_one(Company, session.company_id).signal_lost_minutes)


def load_point_times(session: CompanySession, shift: Shift, first_at: datetime) -> list[PointTimes]:
    rows = session.execute(
        select(LocationPoint.at, LocationPoint.synced_at)
        .where(LocationPoint.user_id == shift.user_id)
        .where(LocationPoint.at.between(first_at, shift.ends_at))
    )
    return [PointTimes(at, synced_at) for at, synced_at in rows]


def find_shift_gaps(
    shift: Shift, points: list[PointTimes], timeout: timedelta, now: datetime
) -> list[TrackingGap]:
    fix_times = estimate_fix_times(points, EvidenceFlag.CLOCK_SKEW in shift.check_in.flags)
    return find_tracking_gaps(fix_times, min(shift.ends_at, now), timeout)


def raise_alert_for_open_gap(
    session: CompanySession, track: ShiftTrack, timeout: timedelta
) -> None:
    shift = track.shift
    now = get_current_time()
    points = load_point_times(session, shift, track.position_at)
    if any(now - point.synced_at < UPLOAD_GRACE_PERIOD for point in points):
        return
    gaps = find_shift_gaps(shift, points, timeout, now)
    open_gap = next((gap for gap in gaps if gap.end_at == now), None)
    if open_gap is None:
        return
    if track.signal_alert_at and open_gap.contains_instant(track.signal_alert_at):
        return

    track.signal_alert_at = open_gap.start_at + timeout
    alert = NewAlert(
        type=AlertType.SIGNAL_LOST,
        deduplication_key=f"{AlertType.SIGNAL_LOST}:{shift.id}:{open_gap.start_at.timestamp()}",
        user_id=shift.user_id,
        at=track.signal_alert_at,
        subject_name=shift.site_name,
        site_id=shift.site_id,
    )
    raise_alert(session, alert)


def raise_signal_lost_alerts(database: Database, company_id: UUID) -> None:
    with database.begin_transaction(company_id) as session:
        timeout = load_signal_timeout(session)
        alert_at = ShiftTrack.signal_alert_at
        candidates = session.execute(
            select(Shift.id, Shift.user_id)
            .join(ShiftTrack)
            .where(IS_SHIFT_OPEN, ShiftTrack.position_at <= get_current_time() - timeout)
            .where(or_(alert_at.is_(None), alert_at <= ShiftTrack.position_at))
        ).all()

    for shift_id, user_id in candidates:
        with database.begin_transaction(company_id) as session:
            lock_record(session, User, user_id)
            # Deleting the user deletes the track.
            if track := session.get(ShiftTrack, shift_id):
                raise_alert_for_open_gap(session, track, timeout)


def can_disprove_signal_alert(track: ShiftTrack, first_new_point_at: datetime) -> bool:
    """Decide without a query. Call it before the new points are applied to `track`."""
    if track.signal_alert_at is None:
        return False
    is_gap_open = track.position_at < track.signal_alert_at
    return is_gap_open or first_new_point_at <= track.last_point_at


def withdraw_disproved_signal_alerts(session: CompanySession, track: ShiftTrack) -> None:
    """Withdraw the shift's alerts whose time no longer lies in a tracking gap."""
    if track.signal_alert_at is None:
        return
    shift = track.shift
    alerts = session.scalars(
        select(Alert)
        .where(Alert.deduplication_key.like(f"{AlertType.SIGNAL_LOST}:{shift.id}:%"))
        .where(Alert.withdrawn_at.is_(None))
    ).all()
    points = load_point_times(session, shift, shift.check_in_at)
    gaps = find_shift_gaps(shift, points, load_signal_timeout(session), get_current_time())

    valid_alerts = [
        alert for alert in alerts if any(gap.contains_instant(alert.at) for gap in gaps)
    ]
    withdraw_alerts(
        session, [alert.deduplication_key for alert in alerts if alert not in valid_alerts]
    )
    track.signal_alert_at = max((alert.at for alert in valid_alerts), default=None)
