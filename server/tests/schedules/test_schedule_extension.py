from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import time_machine

from beatline.schedules import generation
from beatline.schedules.generation import extend_schedules
from tests.support.schedules import get_date, list_pending_assignments


def run_extension(database, admin_client, day_offset, worker_count=1):
    with time_machine.travel(timedelta(days=day_offset)), ThreadPoolExecutor() as executor:
        runs = [
            executor.submit(extend_schedules, database, admin_client.company.id)
            for _ in range(worker_count)
        ]
        for run in runs:
            run.result()


def list_pending_dates(admin_client):
    return [assignment["date"] for assignment in list_pending_assignments(admin_client)]


def build_dates(first_day_offset, last_day_offset):
    return [str(get_date(offset)) for offset in range(first_day_offset, last_day_offset + 1)]


def test_extension_keeps_14_days_ahead(database, admin_client, create_schedule):
    create_schedule()

    run_extension(database, admin_client, day_offset=3)

    assert list_pending_dates(admin_client) == build_dates(2, 17)


def test_concurrent_extensions_create_each_assignment_once(database, admin_client, create_schedule):
    create_schedule()

    run_extension(database, admin_client, day_offset=1, worker_count=4)

    assert list_pending_dates(admin_client) == build_dates(2, 15)


def test_extension_covers_every_batch_of_schedules(
    database, admin_client, create_schedule, monkeypatch
):
    monkeypatch.setattr(generation, "SCHEDULES_PER_TRANSACTION", 2)
    for _ in range(3):
        create_schedule(startDate=get_date(15))

    run_extension(database, admin_client, day_offset=1)

    assert list_pending_dates(admin_client) == [str(get_date(15))] * 3


def test_cancelled_assignment_is_not_recreated(database, admin_client, create_schedule):
    create_schedule()
    admin_client.delete(f"/assignments/{list_pending_assignments(admin_client)[0]['id']}")

    run_extension(database, admin_client, day_offset=1)

    assert list_pending_dates(admin_client) == build_dates(3, 15)


def test_schedule_beyond_the_horizon_starts_when_reached(database, admin_client, create_schedule):
    create_schedule(startDate=get_date(20))

    run_extension(database, admin_client, day_offset=7)

    assert list_pending_dates(admin_client) == build_dates(20, 21)


def test_inactive_route_gets_no_assignments(database, admin_client, route, create_schedule):
    create_schedule()
    admin_client.patch(f"/routes/{route['id']}", json={"active": False})

    run_extension(database, admin_client, day_offset=3)

    assert list_pending_dates(admin_client) == []
