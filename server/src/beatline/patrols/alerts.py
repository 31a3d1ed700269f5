"""Raises `missedPatrol` and `overduePatrol` alerts, and withdraws them after a late upload."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select

from beatline.accounts.models import User, UserStatus
from beatline.accounts.ownership import UserRecordT
from beatline.alerts.keys import build_record_alert_key
from beatline.alerts.models import Alert, AlertType
from beatline.alerts.rules import UPLOAD_GRACE_PERIOD
from beatline.alerts.schemas import NewAlert
from beatline.alerts.service import raise_alert, withdraw_alerts
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession, Database
from beatline.core.records import lock_record
from beatline.patrols.assignment_status import ASSIGNMENT_STATUS
from beatline.patrols.models import Patrol
from beatline.schedules.models import Assignment, AssignmentStatus

# Covers a shift that is uploaded a day late, and an outage of the worker. A window or patrol that
# ended longer ago raises no alert. Reports still count it.
LOOKBACK_PERIOD = timedelta(hours=48)


def build_alert_exists(alert_type: AlertType, link: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(link, Alert.type == alert_type, Alert.withdrawn_at.is_(None))


def select_unalerted_missed_assignments() -> Select[Assignment]:
    now = get_current_time()
    return (
        select(Assignment)
        .outerjoin(Patrol, Patrol.assignment_id == Assignment.id)
        .where(Assignment.ends_at.between(now - LOOKBACK_PERIOD, now))
        .where(~Assignment.is_started_in_time)
        .where(ASSIGNMENT_STATUS == AssignmentStatus.MISSED)
        .where(~build_alert_exists(AlertType.MISSED_PATROL, Alert.assignment_id == Assignment.id))
    )


def select_unalerted_overdue_patrols() -> Select[Patrol]:
    now = get_current_time()
    return (
        select(Patrol)
        .where(Patrol.abandon_at >= now - LOOKBACK_PERIOD)
        .where(Patrol.due_at < now, Patrol.due_at < Patrol.abandon_at)
        .where(Patrol.synced_at <= now - UPLOAD_GRACE_PERIOD)
        .where(~build_alert_exists(AlertType.OVERDUE_PATROL, Alert.patrol_id == Patrol.id))
    )


def build_missed_alert(assignment: Assignment) -> NewAlert:
    return NewAlert(
        type=AlertType.MISSED_PATROL,
        deduplication_key=build_record_alert_key(AlertType.MISSED_PATROL, assignment.id),
        user_id=assignment.user_id,
        at=assignment.ends_at,
        subject_name=assignment.route_name,
        site_id=assignment.site_id,
        assignment_id=assignment.id,
    )


def build_overdue_alert(patrol: Patrol) -> NewAlert:
    assert patrol.due_at is not None
    return NewAlert(
        type=AlertType.OVERDUE_PATROL,
        deduplication_key=build_record_alert_key(AlertType.OVERDUE_PATROL, patrol.id),
        user_id=patrol.user_id,
        at=patrol.due_at,
        subject_name=patrol.route_name,
        site_id=patrol.site_id,
        assignment_id=patrol.assignment_id,
        patrol_id=patrol.id,
    )


def raise_record_alerts(
    database: Database,
    company_id: UUID,
    model: type[UserRecordT],
    statement: Select[UserRecordT],
    build_alert: Callable[[UserRecordT], NewAlert],
) -> None:
    """Scan without locks, then check each match again under the locks that writers take."""
    with database.begin_transaction(company_id) as session:
        candidates = session.execute(statement.with_only_columns(model.id, model.user_id)).all()

    for record_id, user_id in candidates:
        with database.begin_transaction(company_id) as session:
            user = lock_record(session, User, user_id)
            lock_record(session, model, record_id)
            record = session.scalar(statement.where(model.id == record_id))
            if record and user.status is not UserStatus.DELETED:
                raise_alert(session, build_alert(record))


def raise_missed_patrol_alerts(database: Database, company_id: UUID) -> None:
    statement = select_unalerted_missed_assignments()
    raise_record_alerts(database, company_id, Assignment, statement, build_missed_alert)


def raise_overdue_patrol_alerts(database: Database, company_id: UUID) -> None:
    statement = select_unalerted_overdue_patrols()
    raise_record_alerts(database, company_id, Patrol, statement, build_overdue_alert)


def withdraw_disproved_missed_alert(session: CompanySession, patrol: Patrol) -> None:
    if patrol.assignment_id is None:
        return
    assignment = session.get_one(Assignment, patrol.assignment_id)
    if patrol.started_at <= assignment.ends_at < get_current_time():
        withdraw_alerts(session, [build_record_alert_key(AlertType.MISSED_PATROL, assignment.id)])


def withdraw_disproved_overdue_alert(session: CompanySession, patrol: Patrol) -> None:
    if patrol.due_at and patrol.abandon_at <= patrol.due_at < get_current_time():
        withdraw_alerts(session, [build_record_alert_key(AlertType.OVERDUE_PATROL, patrol.id)])
