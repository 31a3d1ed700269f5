"""Walked distance without GPS noise. The result does not depend on how fixes are batched."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import timedelta

from beatline.geo.positions import Fix, compute_distance_m

NEIGHBOR_WINDOW = timedelta(seconds=15)
MAX_ACCURACY_RATIO = 2
MAX_SPEED_M_PER_S = 55


@dataclass(frozen=True)
class PathSum:
    distance_m: float = 0
    # Where the last counted step ended.
    anchor_fix: Fix | None = None
    previous_fix: Fix | None = None


@dataclass(frozen=True)
class DistanceState:
    """A fix is pending while a later fix could still fall within its `NEIGHBOR_WINDOW`."""

    # Includes the pending fixes.
    distance_m: float = 0
    final_sum: PathSum = PathSum()
    # The final fixes that can be neighbours of pending ones.
    context_fixes: list[Fix] = field(default_factory=list)
    pending_fixes: list[Fix] = field(default_factory=list)


def select_precise_fixes(fixes: Sequence[Fix], start_index: int, end_index: int) -> list[Fix]:
    """Return the fixes of the slice that have no neighbour more than twice as accurate."""
    instants = [fix.at for fix in fixes]
    accuracies_m = [fix.accuracy_m for fix in fixes]
    best_accuracy_m = min(accuracies_m)

    def is_precise(fix: Fix) -> bool:
        if fix.accuracy_m <= MAX_ACCURACY_RATIO * best_accuracy_m:
            return True
        first_index = bisect_left(instants, fix.at - NEIGHBOR_WINDOW)
        last_index = bisect_right(instants, fix.at + NEIGHBOR_WINDOW)
        return fix.accuracy_m <= MAX_ACCURACY_RATIO * min(accuracies_m[first_index:last_index])

    return [fix for fix in fixes[start_index:end_index] if is_precise(fix)]


def add_steps(path_sum: PathSum, fixes: Iterable[Fix]) -> PathSum:
    """Count a step once it exceeds the combined accuracy of its ends. Skip impossible jumps."""
    distance_m = path_sum.distance_m
    anchor_fix = path_sum.anchor_fix
    previous_fix = path_sum.previous_fix
    for fix in fixes:
        if anchor_fix is None or previous_fix is None:
            anchor_fix = previous_fix = fix
            continue
        elapsed_s = (fix.at - previous_fix.at).total_seconds()
        step_m = compute_distance_m(previous_fix, fix)
        if step_m > MAX_SPEED_M_PER_S * elapsed_s:
            continue
        if anchor_fix is not previous_fix:
            step_m = compute_distance_m(anchor_fix, fix)
        previous_fix = fix
        if step_m > anchor_fix.accuracy_m + fix.accuracy_m:
            distance_m += step_m
            anchor_fix = fix
    return PathSum(distance_m, anchor_fix, previous_fix)


def advance_distance(state: DistanceState, new_fixes: Iterable[Fix]) -> DistanceState:
    """Apply `new_fixes`, which must be in time order and later than those already in `state`."""
    accurate_fixes = [fix for fix in new_fixes if fix.is_accurate]
    if not accurate_fixes:
        return state
    fixes = state.context_fixes + state.pending_fixes + accurate_fixes
    pending_from = fixes[-1].at - NEIGHBOR_WINDOW
    pending_index = bisect_left(fixes, pending_from, key=lambda fix: fix.at)
    context_index = bisect_left(fixes, pending_from - NEIGHBOR_WINDOW, key=lambda fix: fix.at)

    final_fixes = select_precise_fixes(fixes, len(state.context_fixes), pending_index)
    final_sum = add_steps(state.final_sum, final_fixes)
    total_sum = add_steps(final_sum, select_precise_fixes(fixes, pending_index, len(fixes)))
    return DistanceState(
        distance_m=total_sum.distance_m,
        final_sum=final_sum,
        context_fixes=fixes[context_index:pending_index],
        pending_fixes=fixes[pending_index:],
    )
