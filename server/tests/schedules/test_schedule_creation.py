import pytest

from tests.support.clients import read_error, read_json
from tests.support.schedules import (
    build_running_occurrence,
    build_schedule,
    get_date,
    list_pending_assignments,
)


def test_assignments_exist_for_the_next_14_days(admin_client, create_schedule):
    create_schedule()

    dates = [assignment["date"] for assignment in list_pending_assignments(admin_client)]

    assert dates == [str(get_date(day_offset)) for day_offset in range(2, 15)]


def test_window_after_midnight_has_the_next_date(admin_client, create_schedule):
    create_schedule(
        endDate=get_date(2), windowStart="23:00", windowEnd="01:00", repeatIntervalMinutes=60
    )

    assignments = list_pending_assignments(admin_client)

    assert [(item["date"], item["windowStart"], item["windowEnd"]) for item in assignments] == [
        (str(get_date(2)), "23:00:00", "00:00:00"),
        (str(get_date(3)), "00:00:00", "01:00:00"),
    ]


def test_open_window_is_created_but_an_ended_one_is_not(admin_client, create_schedule):
    create_schedule(**build_running_occurrence())

    statuses = [assignment["status"] for assignment in admin_client.list_items("/assignments")]

    assert statuses == ["pending", "pending"]


def test_assignments_reach_the_snapshot(staff_client, create_schedule):
    create_schedule(endDate=get_date(2), repeatIntervalMinutes=60)

    assert len(staff_client.get_json("/sync/snapshot")["assignments"]) == 3


def test_replay_creates_no_further_assignments(admin_client, staff_client, route):
    body = build_schedule(route, staff_client.user_id, endDate=get_date(3))
    schedule = admin_client.create_record("/schedules", body)

    response = admin_client.post("/schedules", json=body)

    assert read_json(response, 200) == schedule
    assert len(admin_client.list_items("/assignments")) == 2


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [0]}, "weekdays.0"),
        ({"repeatIntervalMinutes": 0}, "repeatIntervalMinutes"),
        ({"endDate": "2001-01-01"}, "endDate"),
    ],
)
def test_invalid_field_is_named(admin_client, staff_client, route, overrides, expected_field):
    body = build_schedule(route, staff_client.user_id, **overrides)

    response = admin_client.post("/schedules", json=body)

    assert list(read_json(response, 422)["fields"]) == [expected_field]


def test_inactive_route_cannot_be_scheduled(admin_client, staff_client, route):
    admin_client.patch(f"/routes/{route['id']}", json={"active": False})

    response = admin_client.post("/schedules", json=build_schedule(route, staff_client.user_id))

    assert list(read_json(response, 422)["fields"]) == ["routeId"]


def test_user_of_another_company_is_not_found(admin_client, other_admin_client, route):
    body = build_schedule(route, other_admin_client.user_id)

    assert read_error(admin_client.post("/schedules", json=body)) == (404, "not_found")


def test_list_is_searched_by_user_name(admin_client, other_staff_client, create_schedule):
    create_schedule()
    expected_schedule = create_schedule(userId=other_staff_client.user_id)

    assert admin_client.list_items("/schedules", search="omar") == [expected_schedule]
