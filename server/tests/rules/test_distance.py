from datetime import UTC, datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from beatline.geo.positions import Fix
from beatline.patrols.rules.distance import DistanceState, advance_distance
from tests.support.builders import offset_position

START_AT = datetime(2026, 1, 1, tzinfo=UTC)


def build_timed_fix(offset_s, east_m, accuracy_m):
    position = offset_position(east_m=east_m)
    return Fix(START_AT + timedelta(seconds=offset_s), **position, accuracy_m=accuracy_m)


fix_lists = st.lists(
    st.builds(build_timed_fix, st.integers(0, 200), st.integers(0, 300), st.integers(1, 60)),
    unique_by=lambda fix: fix.at,
).map(lambda fixes: sorted(fixes, key=lambda fix: fix.at))


def test_an_hour_of_jitter_adds_no_distance():
    fixes = [build_timed_fix(30 * index, 8 if index % 2 else -8, 20) for index in range(120)]

    assert advance_distance(DistanceState(), fixes).distance_m == 0


@settings(deadline=None, derandomize=True)
@given(fixes=fix_lists, batch_size=st.integers(1, 5))
def test_batching_does_not_change_the_distance(fixes, batch_size):
    state = DistanceState()
    for index in range(0, len(fixes), batch_size):
        state = advance_distance(state, fixes[index : index + batch_size])

    assert state.distance_m == advance_distance(DistanceState(), fixes).distance_m
