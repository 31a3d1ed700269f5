"""Deactivation and reactivation of an account."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from beatline.accounts.models import Role, User, UserStatus
from beatline.accounts.sessions import restrict_user_sessions
from beatline.accounts.users import lock_editable_user, require_other_active_admin
from beatline.attendance.models import IS_SHIFT_OPEN, Shift
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.patrols.timeline import update_timeline_ends
from beatline.privacy.models import AccountRequest, AccountRequestStatus, AccountRequestType
from beatline.schedules.lifecycle import stop_user_assignments
from beatline.tracking.tracks import truncate_track


def complete_pending_requests(
    session: CompanySession, user_id: UUID, request_type: AccountRequestType, at: datetime
) -> None:
    for request in session.scalars(
        select(AccountRequest).filter_by(
            user_id=user_id, type=request_type, status=AccountRequestStatus.PENDING
        )
    ):
        request.status = AccountRequestStatus.DONE
        request.decided_at = at
        session.queue_change("account-requests")


def end_open_shifts(session: CompanySession, user_id: UUID, at: datetime) -> None:
    shifts = session.scalars(select(Shift).where(Shift.user_id == user_id, IS_SHIFT_OPEN)).all()
    for shift in shifts:
        # A fast device clock can date the check-in after `at`, and a track needs its first point.
        shift.auto_end_at = max(at, shift.check_in_at)
        truncate_track(session, shift)
        shift.auto_end_at = at
        update_timeline_ends(session, shift)
        session.queue_change("attendance", "live")


def deactivate_user(session: CompanySession, user_id: UUID) -> User:
    """Deactivate the user unless they already are. The user's lock orders this with captures."""
    user = lock_editable_user(session, user_id)
    if user.status is UserStatus.INACTIVE:
        return user
    if user.role is Role.ADMIN:
        require_other_active_admin(session, user.id)

    now = get_current_time()
    user.status = UserStatus.INACTIVE
    # Queued first, so that the user's own live socket closes before it gets any other message.
    log_change(session, AuditAction.DEACTIVATED, "users", user.id)
    restrict_user_sessions(session, user.id, now)
    end_open_shifts(session, user.id, now)
    stop_user_assignments(session, user.id)
    complete_pending_requests(session, user.id, AccountRequestType.DEACTIVATE, now)
    return user


def reactivate_user(session: CompanySession, user_id: UUID) -> User:
    """Allow new sign-ins. Sessions from before the deactivation stay restricted."""
    user = lock_editable_user(session, user_id)
    if user.status is UserStatus.INACTIVE:
        user.status = UserStatus.ACTIVE
        log_change(session, AuditAction.REACTIVATED, "users", user.id)
    return user
