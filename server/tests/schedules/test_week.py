from tests.support.schedules import get_date


def get_week_page(admin_client, first_day_offset=0, **filters):
    return admin_client.get_json(
        "/assignments/week", startDate=str(get_date(first_day_offset)), **filters
    )


def list_week_assignments(admin_client, first_day_offset=0):
    [week] = get_week_page(admin_client, first_day_offset)["items"]
    return [assignment for group in week["groups"] for assignment in group["assignments"]]


def test_night_on_the_last_day_is_one_whole_group(admin_client, create_schedule):
    create_schedule(
        startDate=get_date(6), windowStart="19:00", windowEnd="07:00", repeatIntervalMinutes=60
    )

    [week] = get_week_page(admin_client)["items"]

    [group] = week["groups"]
    assert (group["occurrenceDate"], len(group["assignments"])) == (str(get_date(6)), 12)


def test_assignments_are_in_time_order(admin_client, create_schedule):
    create_schedule(repeatIntervalMinutes=60)

    start_times = [assignment["startsAt"] for assignment in list_week_assignments(admin_client)]

    assert start_times == [
        f"{get_date(offset)}T{hour:02}:00:00Z" for offset in range(2, 7) for hour in (9, 10, 11)
    ]


def test_edited_schedule_with_the_shortest_interval_shows_every_window(
    admin_client, create_schedule
):
    schedule = create_schedule(endDate=get_date(2), windowEnd="08:00", repeatIntervalMinutes=5)

    admin_client.patch(f"/schedules/{schedule['id']}", json={"windowEnd": "09:00"})

    assert len(list_week_assignments(admin_client)) == 24 * 12


def test_assignment_has_its_status_and_patrol(admin_client, patrol):
    [assignment] = list_week_assignments(admin_client, first_day_offset=-1)

    assert (assignment["status"], assignment["patrolId"]) == ("inProgress", patrol["id"])


def test_manually_cancelled_assignment_is_shown(admin_client, future_assignment):
    admin_client.delete(f"/assignments/{future_assignment['id']}")

    assert [item["status"] for item in list_week_assignments(admin_client)] == ["cancelled"]


def test_assignment_replaced_by_an_edit_is_hidden(admin_client, create_schedule):
    schedule = create_schedule(endDate=get_date(2))

    admin_client.patch(f"/schedules/{schedule['id']}", json={"windowStart": "10:00"})

    assert [item["status"] for item in list_week_assignments(admin_client)] == ["pending"]


def test_staff_without_assignments_are_paged_by_name(
    admin_client, other_staff_client, staff_client
):
    first_page = get_week_page(admin_client, limit=1)
    second_page = get_week_page(admin_client, limit=1, cursor=first_page["nextCursor"])

    names = [week["name"] for week in first_page["items"] + second_page["items"]]
    assert names == ["Gita Guard", "Omar Other"]


def test_route_filter_lists_only_its_users(
    admin_client, other_staff_client, route, future_assignment
):
    weeks = get_week_page(admin_client, routeId=route["id"])["items"]

    assert [week["name"] for week in weeks] == ["Gita Guard"]


def test_another_company_sees_nothing(other_admin_client, future_assignment):
    assert get_week_page(other_admin_client)["items"] == []
