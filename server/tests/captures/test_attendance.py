from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.builders import (
    SITE_RADIUS_M,
    build_fix,
    build_zone,
    get_future_time,
    get_past_time,
    offset_time,
    parse_time,
)
from tests.support.captures import post_check_in, post_check_out
from tests.support.clients import read_error, read_json

pytestmark = pytest.mark.usefixtures("site")


def test_check_in_inside_site_is_stored_with_its_device_time(staff_client, site, check_in_at):
    attendance = read_json(post_check_in(staff_client, check_in_at), 201)

    assert attendance["zoneId"] == site["id"]
    assert attendance["insideZone"] is True
    assert parse_time(attendance["at"]) == check_in_at


def test_check_in_outside_site_is_rejected(staff_client, check_in_at):
    response = post_check_in(staff_client, check_in_at, **build_fix(SITE_RADIUS_M + 300))

    assert read_error(response) == (422, "outside_zone")


def test_accuracy_of_50_m_is_accepted(staff_client, check_in_at):
    assert post_check_in(staff_client, check_in_at, accuracyM=50).status_code == 201


def test_accuracy_worse_than_50_m_is_rejected(staff_client, check_in_at):
    response = post_check_in(staff_client, check_in_at, accuracyM=50.1)

    assert read_error(response) == (422, "poor_accuracy")


def test_check_in_belongs_to_the_smallest_site(admin_client, staff_client, check_in_at):
    small_site = admin_client.create_record("/zones", build_zone(radiusM=30))

    assert post_check_in(staff_client, check_in_at).json()["zoneId"] == small_site["id"]


def test_replay_returns_the_stored_record(staff_client, shift, check_in_at):
    response = post_check_in(staff_client, check_in_at, id=shift["id"])

    assert read_json(response, 200) == shift


def test_id_of_another_users_record_conflicts(other_staff_client, shift, check_in_at):
    response = post_check_in(other_staff_client, check_in_at, id=shift["id"])

    assert read_error(response) == (409, "id_conflict")


def test_another_users_selfie_is_not_found(staff_client, other_staff_client, check_in_at):
    response = post_check_in(staff_client, check_in_at, selfieUrl=other_staff_client.selfie_url)

    assert read_error(response) == (404, "not_found")


def test_second_check_in_is_rejected(staff_client, shift, check_in_at):
    response = post_check_in(staff_client, offset_time(check_in_at, minutes=5))

    assert read_error(response) == (409, "already_checked_in")


def test_concurrent_check_ins_open_one_shift(staff_client, check_in_at):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: post_check_in(staff_client, check_in_at), range(4))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_capture_more_than_24_hours_ahead_is_rejected(staff_client):
    response = post_check_in(staff_client, get_future_time(hours=25))

    assert read_error(response) == (422, "future_capture")


def test_check_out_outside_site_is_stored_as_outside(staff_client, shift):
    response = post_check_out(staff_client, get_past_time(minutes=1), **build_fix(400))

    assert read_json(response, 201)["insideZone"] is False


def test_check_out_without_a_shift_is_rejected(staff_client, check_in_at):
    assert read_error(post_check_out(staff_client, check_in_at)) == (409, "not_checked_in")


def test_second_check_out_is_rejected(staff_client, shift):
    post_check_out(staff_client, get_past_time(minutes=10))

    response = post_check_out(staff_client, get_past_time(minutes=5))

    assert read_error(response) == (409, "not_checked_in")


def test_staff_list_only_their_own_attendance(other_staff_client, shift):
    assert other_staff_client.list_items("/attendance") == []


def test_staff_cannot_read_another_users_attendance(other_staff_client, shift):
    assert other_staff_client.get(f"/attendance/{shift['id']}").status_code == 404
