from beatline.schedules import configuration_router
from beatline.schedules.generation import extend_schedules
from tests.support.builders import get_future_time, get_past_time
from tests.support.clients import read_json
from tests.support.privacy import deactivate_user
from tests.support.schedules import (
    build_running_occurrence,
    get_assignment_status,
    get_date,
    list_pending_assignments,
)
from tests.support.shifts import assign_route


def set_route_active(admin_client, route, is_active):
    read_json(admin_client.patch(f"/routes/{route['id']}", json={"active": is_active}))


def set_timezone(admin_client, timezone):
    read_json(admin_client.patch("/company", json={"timezone": timezone}))


def test_route_deactivation_cancels_open_and_future_assignments(
    admin_client, route, create_schedule, future_assignment
):
    create_schedule(**build_running_occurrence())

    set_route_active(admin_client, route, False)

    assert [item["status"] for item in admin_client.list_items("/assignments")] == ["cancelled"] * 3


def test_route_deactivation_keeps_a_missed_assignment(admin_client, staff_client, route):
    assignment = assign_route(admin_client, staff_client, route, get_past_time(hours=3))

    set_route_active(admin_client, route, False)

    assert get_assignment_status(admin_client, assignment) == "missed"


def test_route_reactivation_restores_assignments(
    admin_client, route, create_schedule, future_assignment
):
    create_schedule(**build_running_occurrence())
    original_assignments = list_pending_assignments(admin_client)
    set_route_active(admin_client, route, False)

    set_route_active(admin_client, route, True)

    assert list_pending_assignments(admin_client) == original_assignments


def test_worker_finishes_an_interrupted_route_reactivation(
    database, admin_client, route, create_schedule, monkeypatch
):
    create_schedule()
    original_assignments = list_pending_assignments(admin_client)
    set_route_active(admin_client, route, False)
    monkeypatch.setattr(configuration_router, "extend_schedules", lambda *_: None)
    set_route_active(admin_client, route, True)

    extend_schedules(database, admin_client.company.id)

    assert list_pending_assignments(admin_client) == original_assignments


def test_route_reactivation_keeps_a_manual_cancellation(admin_client, route, future_assignment):
    admin_client.delete(f"/assignments/{future_assignment['id']}")
    set_route_active(admin_client, route, False)

    set_route_active(admin_client, route, True)

    assert get_assignment_status(admin_client, future_assignment) == "cancelled"


def test_route_reactivation_restores_nothing_for_an_inactive_user(
    admin_client, staff_client, route, create_schedule, future_assignment
):
    create_schedule()
    set_route_active(admin_client, route, False)
    deactivate_user(admin_client, staff_client)

    set_route_active(admin_client, route, True)

    assert list_pending_assignments(admin_client) == []


def test_route_archiving_ends_its_schedules(admin_client, route, create_schedule):
    create_schedule(**build_running_occurrence())

    admin_client.delete(f"/routes/{route['id']}")

    assert admin_client.list_items("/schedules") == []
    assert list_pending_assignments(admin_client) == []


def test_user_deactivation_affects_only_that_user(
    admin_client, staff_client, other_staff_client, create_schedule, future_assignment
):
    create_schedule(**build_running_occurrence())
    other_schedule = create_schedule(userId=other_staff_client.user_id)
    other_assignments = list_pending_assignments(other_staff_client)

    deactivate_user(admin_client, staff_client)

    assert admin_client.list_items("/schedules") == [other_schedule]
    assert list_pending_assignments(admin_client) == other_assignments


def test_timezone_change_keeps_ids_and_local_times(
    admin_client, create_schedule, future_assignment
):
    create_schedule(endDate=get_date(2))
    scheduled_assignment, _ = list_pending_assignments(admin_client)

    set_timezone(admin_client, "Asia/Kolkata")

    assert [(item["id"], item["startsAt"]) for item in list_pending_assignments(admin_client)] == [
        (scheduled_assignment["id"], f"{get_date(2)}T03:30:00Z"),
        (future_assignment["id"], f"{get_date(3)}T08:30:00Z"),
    ]


def test_timezone_change_does_not_recreate_a_cancelled_assignment(admin_client, create_schedule):
    create_schedule(endDate=get_date(2))
    admin_client.delete(f"/assignments/{list_pending_assignments(admin_client)[0]['id']}")

    set_timezone(admin_client, "Asia/Kolkata")

    assert list_pending_assignments(admin_client) == []


def test_timezone_change_cancels_a_window_that_would_have_ended(admin_client, staff_client, route):
    assignment = assign_route(admin_client, staff_client, route, get_future_time(hours=1))

    set_timezone(admin_client, "Asia/Tokyo")

    assert get_assignment_status(admin_client, assignment) == "cancelled"
