from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from beatline.accounts.caller import Caller
from beatline.accounts.ownership import select_readable_records
from beatline.attendance.models import Attendance, Shift, ShiftStatus
from beatline.attendance.schemas import AttendanceResponse, ShiftQuery, ShiftResponse
from beatline.core.database import CompanySession
from beatline.core.filters import SiteRecordQuery, build_date_conditions, build_flag_condition
from beatline.core.flags import EvidenceFlag
from beatline.core.pagination import Page, fetch_page
from beatline.zones.service import build_zone_conditions


def list_attendance(
    session: CompanySession, caller: Caller, query: SiteRecordQuery
) -> Page[AttendanceResponse]:
    statement = (
        select_readable_records(session, caller, Attendance, query.user_id)
        .where(*build_date_conditions(Attendance.at, query, caller.company.zone_info))
        .where(*build_zone_conditions(session, Attendance.zone_id, query.site_id))
        .options(selectinload(Attendance.zone))
    )
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(Attendance.at, Attendance.id),
        is_descending=True,
        build_item=AttendanceResponse.model_validate,
    )


def build_status_condition(status: ShiftStatus) -> ColumnElement[bool]:
    if status is ShiftStatus.CLOSED:
        return Shift.status == status
    # The first condition lets the query use an index.
    return Shift.check_out_at.is_(None) & (Shift.status == status)


def list_shifts(session: CompanySession, caller: Caller, query: ShiftQuery) -> Page[ShiftResponse]:
    statement = (
        select_readable_records(session, caller, Shift, query.user_id)
        .where(*build_date_conditions(Shift.check_in_at, query, caller.company.zone_info))
        .where(*build_zone_conditions(session, Shift.site_id, query.site_id))
        .options(selectinload(Shift.site), selectinload(Shift.attendance_records))
    )
    if query.status:
        statement = statement.where(build_status_condition(query.status))
    if query.flag is EvidenceFlag.MISSING_CHECK_OUT:
        statement = statement.where(build_status_condition(ShiftStatus.MISSING_CHECK_OUT))
    elif query.flag:
        has_flag = build_flag_condition(Attendance.flags, query.flag)
        statement = statement.where(Shift.id.in_(select(Attendance.shift_id).where(has_flag)))
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(Shift.check_in_at, Shift.id),
        is_descending=True,
        build_item=ShiftResponse.model_validate,
    )
