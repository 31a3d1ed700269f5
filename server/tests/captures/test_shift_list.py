import pytest

from tests.support.builders import get_past_time, offset_time
from tests.support.captures import post_check_in


@pytest.fixture
def check_in_at():
    return get_past_time(days=2)


def test_shifts_can_be_filtered_by_flag(admin_client, staff_client, shift, check_in_at):
    response = post_check_in(staff_client, offset_time(check_in_at, days=1), mocked=True)

    flagged_shifts = admin_client.list_items("/shifts", flag="mockLocation")

    assert [item["id"] for item in flagged_shifts] == [response.json()["id"]]


def test_shifts_can_be_filtered_by_date(admin_client, staff_client, shift, check_in_at):
    post_check_in(staff_client, offset_time(check_in_at, days=1))
    date = check_in_at.date().isoformat()

    listed_shifts = admin_client.list_items("/shifts", **{"from": date, "to": date})

    assert [item["id"] for item in listed_shifts] == [shift["id"]]
