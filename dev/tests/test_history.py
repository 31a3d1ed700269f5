from datetime import UTC, datetime, timedelta

import pytest

from beatline_dev.history import list_past_patrols

DEFAULT_REPORT_DURATION = timedelta(days=14)


def test_default_report_period_has_about_as_many_patrols_as_the_previous_period():
    now = datetime(2026, 6, 3, 12, tzinfo=UTC)

    period_indexes = [
        (now - plan.started_at) // DEFAULT_REPORT_DURATION for _, plan in list_past_patrols(now)
    ]

    assert period_indexes.count(0) > 200
    assert period_indexes.count(1) == pytest.approx(period_indexes.count(0), rel=0.1)
