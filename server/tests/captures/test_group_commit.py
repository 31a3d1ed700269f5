"""`store_group` is called directly where a test needs an exact group."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from fastapi import Response

from beatline.accounts.models import User
from beatline.accounts.sessions import create_login_session, find_callers
from beatline.captures.location_writer import LiveUpload, store_group
from beatline.captures.pipeline import Upload
from beatline.core.clock import get_current_time
from beatline.core.records import lock_record
from beatline.tracking.models import ShiftTrack
from beatline.tracking.rules import INSIDE, ZoneState
from beatline.tracking.schemas import LocationBatch
from tests.support.builders import build_path, build_zone, get_past_time
from tests.support.captures import post_check_in, post_patrol_start, post_points
from tests.support.clients import read_json
from tests.support.shifts import list_point_times

UNKNOWN_REVISION_ID = 0


@pytest.fixture
def check_in_at():
    return get_past_time(minutes=10)


@pytest.fixture(autouse=True)
def other_shift(other_staff_client, shift, check_in_at):
    return read_json(post_check_in(other_staff_client, check_in_at), 201)


@pytest.fixture
def build_upload(database, check_in_at):
    def build_live_upload(client, north_offsets_m):
        [caller] = find_callers(database, [create_login_session(database, client.user).id])
        batch = LocationBatch(points=build_path(check_in_at, north_offsets_m))
        return LiveUpload(Upload(caller, Response(), get_current_time(), None), batch.points)

    return build_live_upload


def get_stored_counts(responses):
    return [response and response.stored_count for response in responses]


def test_each_upload_gets_its_own_counts(staff_client, other_staff_client, build_upload):
    group = [build_upload(staff_client, [10]), build_upload(other_staff_client, [10, 20])]

    assert get_stored_counts(store_group(group)) == [1, 2]


def test_alert_names_the_user_who_left(
    admin_client, staff_client, other_staff_client, build_upload
):
    group = [build_upload(staff_client, [10, 20]), build_upload(other_staff_client, [150, 160])]

    store_group(group)

    alerts = admin_client.list_items("/alerts")
    assert [alert["userId"] for alert in alerts] == [other_staff_client.user_id]


def test_each_patrol_gets_its_own_distance(
    staff_client, other_staff_client, check_in_at, build_upload
):
    clients = [staff_client, other_staff_client]
    for client in clients:
        post_patrol_start(client, check_in_at)

    store_group([build_upload(staff_client, [30]), build_upload(other_staff_client, [80])])

    distances_m = [client.list_items("/patrols")[0]["distanceM"] for client in clients]
    assert distances_m == pytest.approx([30, 80], abs=0.5)


def test_each_company_gets_its_own_points(
    client_factory, other_admin_client, staff_client, check_in_at, build_upload
):
    other_admin_client.create_record("/zones", build_zone())
    foreign_client = client_factory.create_user(other_admin_client)
    post_check_in(foreign_client, check_in_at)

    store_group([build_upload(staff_client, [10]), build_upload(foreign_client, [10, 20])])

    assert [len(list_point_times(client)) for client in (staff_client, foreign_client)] == [2, 3]


def test_group_stores_one_upload_of_a_user(staff_client, build_upload):
    group = [build_upload(staff_client, [10]), build_upload(staff_client, [10])]

    assert get_stored_counts(store_group(group)) == [None, 1]


def test_group_omits_a_locked_user(database, staff_client, other_staff_client, build_upload):
    group = [build_upload(staff_client, [10]), build_upload(other_staff_client, [10])]

    with database.begin_transaction(staff_client.company.id) as session:
        lock_record(session, User, staff_client.user.id)
        responses = store_group(group)

    assert get_stored_counts(responses) == [None, 1]


def test_group_omits_a_user_deactivated_since_authentication(
    admin_client, staff_client, build_upload
):
    group = [build_upload(staff_client, [10])]
    admin_client.post(f"/users/{staff_client.user_id}/deactivate")

    assert store_group(group) == [None]


def test_failed_group_stores_nothing(
    database, staff_client, other_staff_client, shift, check_in_at, build_upload
):
    with database.begin_transaction(staff_client.company.id) as session:
        track = session.get_one(ShiftTrack, UUID(shift["id"]))
        track.zone_state = ZoneState(check_in_at, {UNKNOWN_REVISION_ID: INSIDE})

    responses = store_group(
        [build_upload(other_staff_client, [10]), build_upload(staff_client, [10])]
    )

    assert responses == [None, None]
    assert list_point_times(other_staff_client) == [check_in_at]


@pytest.mark.parametrize("point_count", [2, 100], ids=["live", "backlog"])
def test_concurrent_replays_store_each_point_once(
    staff_client, other_staff_client, check_in_at, point_count
):
    points = build_path(check_in_at, [10] * point_count, interval_s=1)
    clients = [staff_client, other_staff_client] * 8

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(lambda client: post_points(client, points), clients))

    assert sum(read_json(response)["storedCount"] for response in responses) == 2 * point_count
