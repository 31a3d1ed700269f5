from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import selectinload

from beatline.accounts.models import User
from beatline.attendance.models import Shift
from beatline.core.database import CompanySession
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record
from beatline.reports.corrections.schemas import CorrectionQuery, CorrectionResponse
from beatline.reports.models import TimesheetCorrection
from beatline.reports.rules import ShiftInterval

IS_SHIFT_UNCORRECTED = ~exists().where(TimesheetCorrection.shift_id == Shift.id)


def find_current_correction(session: CompanySession, shift_id: UUID) -> TimesheetCorrection | None:
    return session.scalar(
        select(TimesheetCorrection).where(
            TimesheetCorrection.shift_id == shift_id, TimesheetCorrection.is_current
        )
    )


def get_current_version(session: CompanySession, shift_id: UUID) -> Shift | TimesheetCorrection:
    """Return the record that sets the timesheet times of a captured or added shift."""
    return find_current_correction(session, shift_id) or get_record(session, Shift, shift_id)


def load_corrected_intervals(
    session: CompanySession, start_at: datetime, end_at: datetime
) -> defaultdict[UUID, list[ShiftInterval]]:
    """Return, by user id, the paid intervals set by admins that reach into the given range."""
    corrections = session.scalars(
        select(TimesheetCorrection).where(
            TimesheetCorrection.is_current,
            TimesheetCorrection.check_in_at <= end_at,
            TimesheetCorrection.check_out_at >= start_at,
        )
    )
    intervals = defaultdict(list)
    for correction in corrections:
        intervals[correction.user_id].append(
            ShiftInterval(correction.shift_id, correction.check_in_at, correction.check_out_at)
        )
    return intervals


def list_corrections(session: CompanySession, query: CorrectionQuery) -> Page[CorrectionResponse]:
    statement = select(TimesheetCorrection).options(selectinload(TimesheetCorrection.author))
    if query.user_id:
        user = get_record(session, User, query.user_id)
        statement = statement.where(TimesheetCorrection.user_id == user.id)
    if query.shift_id:
        # An unknown id is not found, as in the filters of every other list.
        get_current_version(session, query.shift_id)
        statement = statement.where(TimesheetCorrection.shift_id == query.shift_id)
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(TimesheetCorrection.created_at, TimesheetCorrection.id),
        is_descending=True,
        build_item=CorrectionResponse.model_validate,
    )
