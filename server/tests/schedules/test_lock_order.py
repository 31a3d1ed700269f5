"""An admin's change that arrives while a patrol start holds its user's lock."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import text

from beatline.patrols import service
from tests.support.captures import post_patrol_start
from tests.support.environment import wait_until

USER_LOCK_WAITS_QUERY = text(
    "SELECT COUNT(*) FROM information_schema.processlist"
    " WHERE db = DATABASE() AND info LIKE 'SELECT users.%FOR UPDATE'"
)


@pytest.fixture
def send_during_patrol_start(
    database, staff_client, shift, create_schedule, future_assignment, patrol_start_at, monkeypatch
):
    """A function that returns the statuses of the patrol start and of `send_request`."""
    create_schedule()
    user_locked, start_resumed = Event(), Event()
    resolve_selfie_url = service.resolve_selfie_url

    def pause_patrol_start(context, url):
        user_locked.set()
        start_resumed.wait(timeout=30)
        return resolve_selfie_url(context, url)

    def send_both_requests(send_request):
        with ThreadPoolExecutor() as executor:
            start = executor.submit(
                post_patrol_start,
                staff_client,
                patrol_start_at,
                assignmentId=future_assignment["id"],
            )
            wait_until(user_locked.is_set)
            change = executor.submit(send_request)
            with database.engine.connect() as connection:
                wait_until(lambda: connection.scalar(USER_LOCK_WAITS_QUERY))
            start_resumed.set()
        return start.result().status_code, change.result().status_code

    monkeypatch.setattr(service, "resolve_selfie_url", pause_patrol_start)
    return send_both_requests


def test_timezone_change_waits_for_the_start(admin_client, send_during_patrol_start):
    statuses = send_during_patrol_start(
        lambda: admin_client.patch("/company", json={"timezone": "Asia/Kolkata"})
    )

    assert statuses == (201, 200)


@pytest.mark.parametrize("is_active", [False, True])
def test_route_state_change_waits_for_the_start(
    admin_client, route, send_during_patrol_start, is_active
):
    path = f"/routes/{route['id']}"
    admin_client.patch(path, json={"active": not is_active})

    statuses = send_during_patrol_start(
        lambda: admin_client.patch(path, json={"active": is_active})
    )

    assert statuses == (201, 200)


def test_route_archiving_waits_for_the_start(admin_client, route, send_during_patrol_start):
    statuses = send_during_patrol_start(lambda: admin_client.delete(f"/routes/{route['id']}"))

    assert statuses == (201, 204)


def test_cancellation_waits_for_the_start(
    admin_client, future_assignment, send_during_patrol_start
):
    path = f"/assignments/{future_assignment['id']}"

    statuses = send_during_patrol_start(lambda: admin_client.delete(path))

    assert statuses == (201, 204)
