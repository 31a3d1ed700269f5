from datetime import date, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from beatline.schedules.rules import Recurrence, expand_recurrence

BERLIN = ZoneInfo("Europe/Berlin")
MONDAY = date(2026, 6, 1)
SUNDAY = date(2026, 6, 7)


def expand_nights(first_date, last_date, **overrides):
    fields = {
        "start_date": first_date,
        "end_date": None,
        "weekdays": range(1, 8),
        "window_start": time(19),
        "window_end": time(7),
        "repeat_interval_minutes": None,
    }
    return list(expand_recurrence(Recurrence(**fields | overrides), first_date, last_date, BERLIN))


def get_durations(occurrences):
    return [window.ends_at - window.starts_at for _, window in occurrences]


@pytest.mark.parametrize(
    ("night", "expected_count"), [(date(2026, 3, 28), 11), (MONDAY, 12), (date(2026, 10, 24), 13)]
)
def test_interval_counts_elapsed_time_across_daylight_saving(night, expected_count):
    occurrences = expand_nights(night, night, repeat_interval_minutes=60)

    assert get_durations(occurrences) == [timedelta(hours=1)] * expected_count


def test_last_window_takes_the_remainder():
    occurrences = expand_nights(MONDAY, MONDAY, repeat_interval_minutes=300)

    assert get_durations(occurrences) == [timedelta(hours=hours) for hours in (5, 5, 2)]


def test_weekday_is_the_day_on_which_an_overnight_window_starts():
    [(_, window)] = expand_nights(MONDAY, SUNDAY, weekdays=[5])

    assert [at.astimezone(BERLIN).isoweekday() for at in window] == [5, 6]


def test_end_date_is_inclusive():
    occurrences = expand_nights(MONDAY, SUNDAY, end_date=date(2026, 6, 2))

    assert [occurrence_date.day for occurrence_date, _ in occurrences] == [1, 2]
