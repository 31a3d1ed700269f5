from datetime import UTC, datetime, time

import pytest
import time_machine

from tests.support.schedules import build_schedule, get_date
from tests.support.shifts import assign_route


@pytest.fixture(autouse=True)
def noon_clock():
    """Keeps `get_date` from changing during a test."""
    with time_machine.travel(datetime.combine(get_date(0), time(12), UTC)):
        yield


@pytest.fixture
def create_schedule(admin_client, staff_client, route):
    def post_schedule(**overrides):
        body = build_schedule(route, staff_client.user_id, **overrides)
        return admin_client.create_record("/schedules", body)

    return post_schedule


@pytest.fixture
def future_assignment(admin_client, staff_client, route):
    """A one-off assignment from 14:00 to 15:00, three days from now."""
    starts_at = datetime.combine(get_date(3), time(14))
    return assign_route(admin_client, staff_client, route, starts_at)
