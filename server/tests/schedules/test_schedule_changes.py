from tests.support.captures import post_patrol_start
from tests.support.clients import read_error, read_json
from tests.support.schedules import (
    build_running_occurrence,
    get_assignment_status,
    get_date,
    list_pending_assignments,
    post_reassignment,
)


def update_schedule(admin_client, schedule, **changes):
    return read_json(admin_client.patch(f"/schedules/{schedule['id']}", json=changes))


def test_unchanged_windows_keep_their_ids(admin_client, create_schedule):
    schedule = create_schedule(endDate=get_date(2), repeatIntervalMinutes=60)
    original_assignments = list_pending_assignments(admin_client)

    update_schedule(admin_client, schedule, windowStart="10:00", windowEnd="13:00")

    *kept_assignments, added_assignment = list_pending_assignments(admin_client)
    assert kept_assignments == original_assignments[1:]
    assert added_assignment["windowStart"] == "12:00:00"


def test_reverted_edit_restores_the_original_assignments(admin_client, create_schedule):
    schedule = create_schedule()
    original_assignments = list_pending_assignments(admin_client)
    update_schedule(admin_client, schedule, windowStart="10:00")

    update_schedule(admin_client, schedule, windowStart="09:00")

    assert list_pending_assignments(admin_client) == original_assignments


def test_change_of_user_cancels_and_replaces(
    admin_client, staff_client, other_staff_client, create_schedule
):
    schedule = create_schedule(endDate=get_date(2))
    [original] = list_pending_assignments(admin_client)

    update_schedule(admin_client, schedule, userId=other_staff_client.user_id)

    [replacement] = list_pending_assignments(other_staff_client)
    assert replacement["startsAt"] == original["startsAt"]
    assert get_assignment_status(staff_client, original) == "cancelled"


def test_edit_leaves_the_open_window_unchanged(admin_client, other_staff_client, create_schedule):
    schedule = create_schedule(**build_running_occurrence())
    open_assignment, _ = list_pending_assignments(admin_client)

    update_schedule(admin_client, schedule, userId=other_staff_client.user_id)

    first_assignment, second_assignment = list_pending_assignments(admin_client)
    assert first_assignment == open_assignment
    assert second_assignment["userId"] == other_staff_client.user_id


def test_edit_does_not_replace_an_assignment_that_started_early(
    admin_client, staff_client, other_staff_client, create_schedule, shift, patrol_start_at
):
    schedule = create_schedule(endDate=get_date(2))
    [assignment] = list_pending_assignments(admin_client)
    post_patrol_start(staff_client, patrol_start_at, assignmentId=assignment["id"])

    update_schedule(admin_client, schedule, userId=other_staff_client.user_id)

    assert [item["status"] for item in admin_client.list_items("/assignments")] == ["inProgress"]


def test_cancellation_outlasts_a_change_of_interval(admin_client, create_schedule):
    schedule = create_schedule(endDate=get_date(3))
    admin_client.delete(f"/assignments/{list_pending_assignments(admin_client)[0]['id']}")

    update_schedule(admin_client, schedule, repeatIntervalMinutes=90)

    dates = [assignment["date"] for assignment in list_pending_assignments(admin_client)]
    assert dates == [str(get_date(3))] * 2


def test_reassignment_outlasts_an_edit(admin_client, other_staff_client, create_schedule):
    schedule = create_schedule(endDate=get_date(2))
    [original] = list_pending_assignments(admin_client)
    response = post_reassignment(admin_client, original, other_staff_client.user_id)

    update_schedule(admin_client, schedule, windowEnd="13:00")

    assert list_pending_assignments(admin_client) == [read_json(response, 201)]


def test_null_end_date_extends_the_schedule(admin_client, create_schedule):
    schedule = create_schedule(endDate=get_date(2))

    update_schedule(admin_client, schedule, endDate=None)

    assert list_pending_assignments(admin_client)[-1]["date"] == str(get_date(14))


def test_archiving_cancels_only_future_assignments(admin_client, create_schedule):
    schedule = create_schedule(**build_running_occurrence())

    admin_client.delete(f"/schedules/{schedule['id']}")

    statuses = [assignment["status"] for assignment in admin_client.list_items("/assignments")]
    assert statuses == ["pending", "cancelled"]


def test_archived_schedule_cannot_be_edited(admin_client, create_schedule):
    path = f"/schedules/{create_schedule()['id']}"
    admin_client.delete(path)

    assert read_error(admin_client.patch(path, json={"weekdays": [1]})) == (409, "archived")
