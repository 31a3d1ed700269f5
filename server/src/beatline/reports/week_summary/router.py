from fastapi import APIRouter

from beatline.accounts.dependencies import ActiveCaller
from beatline.core.clock import get_current_time
from beatline.reports.scope import begin_report_transaction
from beatline.reports.week_summary.schemas import WeekSummary
from beatline.reports.week_summary.service import compute_week_summary

router = APIRouter(tags=["reports"])


@router.get("/me/week-summary")
def get_week_summary(caller: ActiveCaller) -> WeekSummary:
    with begin_report_transaction(caller) as session:
        return compute_week_summary(session, caller.company, caller.user, get_current_time())
