"""Deletion of a user's personal data. docs/privacy.md lists what goes and what stays."""

from uuid import UUID

from sqlalchemy import delete, select, update

from beatline.accounts.models import User, UserStatus
from beatline.accounts.users import lock_company
from beatline.alerts.models import Alert
from beatline.attendance.models import Attendance, Shift
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError
from beatline.core.records import lock_record
from beatline.patrols.models import CheckpointVisit, Patrol
from beatline.privacy.deactivation import complete_pending_requests
from beatline.privacy.media_removal import delete_unreferenced_media
from beatline.privacy.models import AccountRequestType
from beatline.privacy.redaction import redact_identifiers
from beatline.reports.models import TimesheetCorrection
from beatline.tracking.models import LocationPoint, ShiftTrack, ZoneEvent

DELETED_USER_NAME = "Former employee"
DELETED_REASON_TEXT = "Reason deleted with the employee's data"


def delete_location_history(session: CompanySession, user_id: UUID) -> None:
    shift_ids = session.scalars(select(Shift.id).where(Shift.user_id == user_id)).all()
    session.execute(delete(ShiftTrack).where(ShiftTrack.shift_id.in_(shift_ids)))
    session.execute(delete(LocationPoint).where(LocationPoint.user_id == user_id))
    session.execute(delete(ZoneEvent).where(ZoneEvent.user_id == user_id))
    session.execute(delete(Alert).where(Alert.user_id == user_id))


def anonymize_captures(session: CompanySession, user_id: UUID) -> None:
    """Clear positions and selfies. Times and results stay, so that reports do not change."""
    for model in (Attendance, CheckpointVisit):
        session.execute(
            update(model).filter_by(user_id=user_id).values(lat=None, lng=None, selfie_id=None)
        )
    session.execute(
        update(Patrol)
        .where(Patrol.user_id == user_id)
        .values(
            start_lat=None,
            start_lng=None,
            start_selfie_id=None,
            end_lat=None,
            end_lng=None,
            end_selfie_id=None,
            # Holds the latest fixes of a patrol that was never ended.
            progress=None,
        )
    )


def delete_correction_reasons(session: CompanySession, user_id: UUID) -> None:
    """A reason describes the user, for example "left early for hospital", without naming them."""
    session.execute(
        update(TimesheetCorrection).filter_by(user_id=user_id).values(reason=DELETED_REASON_TEXT)
    )


def anonymize_profile(user: User) -> None:
    """Keep the row and its restricted sessions, so that the phone gets `account_inactive`."""
    user.status = UserStatus.DELETED
    user.name = DELETED_USER_NAME
    user.employee_id = ""
    user.job_title = ""
    user.department = ""
    user.phone_work = None
    user.email = None
    user.password_hash = ""


def delete_user_data(session: CompanySession, user_id: UUID) -> User:
    """Delete the data of an inactive user. `remove_pending_files` then removes their files."""
    lock_company(session)
    user = lock_record(session, User, user_id)
    if user.status is UserStatus.DELETED:
        return user
    if user.status is UserStatus.ACTIVE:
        raise ApiError(409, "user_active", f"User {user_id} must be deactivated first")

    delete_location_history(session, user.id)
    anonymize_captures(session, user.id)
    delete_unreferenced_media(session, user.id)
    delete_correction_reasons(session, user.id)
    redact_identifiers(session, user, DELETED_USER_NAME)
    anonymize_profile(user)
    complete_pending_requests(session, user.id, AccountRequestType.DELETE_DATA, get_current_time())
    log_change(session, AuditAction.DELETED, "users", user.id)
    session.queue_change(
        "account-requests", "alerts", "assignments", "attendance", "incidents", "patrols", "reports"
    )
    return user
