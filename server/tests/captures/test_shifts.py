from datetime import UTC, datetime

import pytest

from tests.support.builders import get_past_time, offset_time, parse_time
from tests.support.captures import post_check_in, post_check_out
from tests.support.clients import read_json


@pytest.fixture
def check_in_at():
    return get_past_time(days=2)


def test_shift_without_check_out_is_flagged_after_16_hours(admin_client, shift, check_in_at):
    stored_shift = admin_client.get_json(f"/shifts/{shift['id']}")

    assert stored_shift["flags"] == ["missingCheckOut"]
    assert parse_time(stored_shift["autoEndAt"]) == offset_time(check_in_at, hours=16)


def test_forgotten_check_out_does_not_block_the_next_day(staff_client, shift, check_in_at):
    response = post_check_in(staff_client, offset_time(check_in_at, hours=23, minutes=55))

    assert response.status_code == 201


def test_check_out_after_the_deadline_closes_the_shift(staff_client, shift, check_in_at):
    post_check_out(staff_client, offset_time(check_in_at, hours=17))

    stored_shift = staff_client.get_json(f"/shifts/{shift['id']}")
    assert (stored_shift["status"], stored_shift["flags"]) == ("closed", [])


def test_earlier_dated_check_in_ends_at_the_next_one(staff_client, shift, check_in_at):
    check_in = read_json(post_check_in(staff_client, offset_time(check_in_at, hours=-3)), 201)

    earlier_shift = staff_client.get_json(f"/shifts/{check_in['id']}")
    assert parse_time(earlier_shift["autoEndAt"]) == check_in_at


def test_earlier_dated_check_out_shortens_the_shift(staff_client, shift, check_in_at):
    post_check_out(staff_client, offset_time(check_in_at, hours=9))

    check_out = read_json(post_check_out(staff_client, offset_time(check_in_at, hours=8)), 201)

    assert staff_client.get_json(f"/shifts/{shift['id']}")["checkOut"] == check_out


def test_check_in_at_the_instant_of_a_check_out_is_accepted(staff_client, shift, check_in_at):
    handover_at = offset_time(check_in_at, hours=8)
    post_check_out(staff_client, handover_at)

    assert post_check_in(staff_client, handover_at).status_code == 201


@pytest.mark.parametrize(("snapshot_age_hours", "expected_hours"), [(1, 16), (0, 8)])
def test_shift_takes_the_maximum_length_that_the_phone_held(
    admin_client, staff_client, site, snapshot_age_hours, expected_hours
):
    admin_client.patch("/company", json={"maxShiftHours": 8})
    at = datetime.now(UTC)

    post_check_in(staff_client, at, snapshotAt=get_past_time(hours=snapshot_age_hours))

    [stored_shift] = staff_client.list_items("/shifts")
    assert parse_time(stored_shift["autoEndAt"]) == offset_time(at, hours=expected_hours)
