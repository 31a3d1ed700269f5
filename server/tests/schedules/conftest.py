from datetime import datetime, time

import pytest

from tests.support.builders import build_assignment
from tests.support.schedules import build_schedule, get_date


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
    body = build_assignment(route, staff_client.user_id, starts_at)
    return admin_client.create_record("/assignments", body)
