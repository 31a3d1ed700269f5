"""A patrol's distance and inactivity deadline, as a function of its timeline."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from beatline.geo.positions import Fix
from beatline.patrols.rules.distance import DistanceState, advance_distance

INACTIVITY_TIMEOUT = timedelta(hours=2)


@dataclass(frozen=True)
class PatrolProgress:
    # Time of the latest fix or visit. An earlier one is out of order.
    last_activity_at: datetime
    # The end of the first `INACTIVITY_TIMEOUT` without a fix or visit.
    inactive_at: datetime
    distance: DistanceState


def create_progress(started_at: datetime) -> PatrolProgress:
    return PatrolProgress(started_at, started_at + INACTIVITY_TIMEOUT, DistanceState())


def advance_progress(
    progress: PatrolProgress,
    fixes: Sequence[Fix],
    visit_times: Sequence[datetime],
    is_ended: bool,
) -> PatrolProgress:
    """Apply fixes (in time order) and visits that are not before `progress.last_activity_at`.

    Fixes after the inactivity deadline add distance only if the user ended the patrol later.
    """
    activity_times = sorted([*(fix.at for fix in fixes), *visit_times])
    if not activity_times:
        return progress

    inactive_at = progress.inactive_at
    for at in activity_times:
        if at > inactive_at:
            break
        inactive_at = at + INACTIVITY_TIMEOUT

    path_fixes = fixes if is_ended else [fix for fix in fixes if fix.at <= inactive_at]
    return PatrolProgress(
        activity_times[-1], inactive_at, advance_distance(progress.distance, path_fixes)
    )
