from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.builders import (
    build_zone,
    get_future_time,
    get_past_time,
    offset_position,
    parse_time,
)
from tests.support.captures import post_check_out
from tests.support.clients import read_error, read_json
from tests.support.reports import (
    REPORT_DATE,
    build_range,
    build_time,
    get_report,
    post_addition,
    post_adjustment,
    post_exclusion,
)
from tests.support.shifts import record_shift


@pytest.fixture
def shift_id(staff_client, site):
    """A shift from 08:00 without a check-out."""
    return record_shift(staff_client, build_time(8))["id"]


@pytest.fixture
def added_shift_id(admin_client, staff_client, site):
    """A shift from 14:00 to 22:00 that an admin added."""
    response = post_addition(admin_client, staff_client, site, build_time(14), build_time(22))
    return read_json(response, 201)["shiftId"]


def get_rows(admin_client, **params):
    return get_report(admin_client, "timesheets", **params)["rows"]


def get_durations(admin_client, **params):
    return {row["status"]: row["durationMinutes"] for row in get_rows(admin_client, **params)}


def test_correction_sets_the_hours_and_clears_the_missing_check_out(admin_client, shift_id):
    post_adjustment(admin_client, shift_id, build_time(8), build_time(12))

    [row] = get_rows(admin_client)

    assert (row["durationMinutes"], row["flags"], row["needsAttention"]) == (240, [], False)


def test_corrected_row_shows_the_author_the_reason_and_the_captured_time(admin_client, shift_id):
    post_adjustment(admin_client, shift_id, build_time(7), build_time(12), reason="Gate queue")

    [row] = get_rows(admin_client)

    assert row["correction"]["authorName"] == "Ada Admin"
    assert row["correction"]["reason"] == "Gate queue"
    assert parse_time(row["capturedCheckInAt"]) == build_time(8)


def test_correction_leaves_the_captured_shift_unchanged(admin_client, shift_id):
    expected_shift = admin_client.get_json(f"/shifts/{shift_id}")

    read_json(post_adjustment(admin_client, shift_id, build_time(7), build_time(12)), 201)

    assert admin_client.get_json(f"/shifts/{shift_id}") == expected_shift


def test_correction_outranks_a_later_check_out(admin_client, staff_client, shift_id):
    post_adjustment(admin_client, shift_id, build_time(8), build_time(12))

    read_json(post_check_out(staff_client, build_time(13)), 201)

    [row] = get_rows(admin_client)
    assert (row["durationMinutes"], parse_time(row["capturedCheckOutAt"])) == (240, build_time(13))


def test_latest_correction_counts(admin_client, shift_id):
    post_adjustment(admin_client, shift_id, build_time(8), build_time(12))
    post_adjustment(admin_client, shift_id, build_time(8), build_time(13))

    assert get_durations(admin_client) == {"corrected": 300}


def test_earlier_correction_is_kept(admin_client, shift_id):
    post_adjustment(admin_client, shift_id, build_time(8), build_time(12), reason="First")
    post_adjustment(admin_client, shift_id, build_time(8), build_time(13), reason="Second")

    corrections = admin_client.list_items("/timesheet-corrections", shiftId=shift_id)

    assert [correction["reason"] for correction in corrections] == ["Second", "First"]


def test_shift_corrected_to_another_date_counts_only_on_that_date(admin_client, shift_id):
    post_adjustment(admin_client, shift_id, build_time(23, day_offset=-1), build_time(9))

    previous_range = build_range(REPORT_DATE - timedelta(days=1))
    assert get_durations(admin_client, **previous_range) == {"corrected": 600}
    assert get_rows(admin_client) == []


def test_correction_is_in_the_audit_log(admin_client, shift_id):
    correction = post_adjustment(admin_client, shift_id, build_time(8), build_time(12)).json()

    entry = admin_client.list_items("/audit-entries")[0]

    assert (entry["recordId"], entry["actorId"]) == (correction["id"], admin_client.user_id)


@pytest.mark.parametrize(
    ("check_in_at", "check_out_at", "expected_message"),
    [
        (build_time(8), build_time(7), "must be after checkInAt"),
        (build_time(8), build_time(8, 0, 59), "must be after checkInAt"),
        (build_time(8), build_time(8, 1, day_offset=1), "must be at most 24 hours"),
    ],
)
def test_invalid_duration_is_rejected(
    admin_client, shift_id, check_in_at, check_out_at, expected_message
):
    response = post_adjustment(admin_client, shift_id, check_in_at, check_out_at)

    assert expected_message in read_json(response, 422)["fields"]["checkOutAt"]


def test_future_check_out_is_rejected(admin_client, shift_id):
    response = post_adjustment(
        admin_client, shift_id, get_past_time(hours=1), get_future_time(hours=1)
    )

    assert read_json(response, 422)["fields"] == {"checkOutAt": "must not be in the future"}


def test_blank_reason_is_rejected(admin_client, shift_id):
    response = post_adjustment(admin_client, shift_id, build_time(8), build_time(9), reason=" ")

    assert list(read_json(response, 422)["fields"]) == ["reason"]


def test_correction_into_an_added_shift_is_rejected(admin_client, shift_id, added_shift_id):
    response = post_adjustment(admin_client, shift_id, build_time(8), build_time(14, 1))

    assert read_error(response) == (409, "shift_overlap")


def test_addition_around_a_captured_check_in_is_rejected(
    admin_client, staff_client, site, shift_id
):
    response = post_addition(admin_client, staff_client, site, build_time(7), build_time(15))

    assert read_error(response) == (409, "shift_overlap")


def test_addition_may_start_in_the_minute_of_a_check_out(admin_client, staff_client, site):
    record_shift(staff_client, build_time(6), build_time(14, 0, 30))

    post_addition(admin_client, staff_client, site, build_time(14), build_time(15))

    assert get_durations(admin_client) == {"complete": 480, "added": 60}


def test_concurrent_additions_of_the_same_hours_store_one_shift(admin_client, staff_client, site):
    def add_shift(_):
        return post_addition(admin_client, staff_client, site, build_time(6), build_time(14))

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(add_shift, range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_replayed_addition_returns_the_stored_one(admin_client, staff_client, site, added_shift_id):
    response = post_addition(
        admin_client, staff_client, site, build_time(14), build_time(22), id=added_shift_id
    )

    assert read_json(response, 200)["shiftId"] == added_shift_id


def test_late_upload_of_an_added_shift_is_not_paid_twice(
    admin_client, staff_client, added_shift_id
):
    record_shift(staff_client, build_time(13, 55), build_time(22, 10))

    assert get_durations(admin_client) == {"added": 480, "overlapping": None}
    assert get_durations(admin_client, needsAttention=True) == {"overlapping": None}


def test_overlap_is_found_outside_the_reported_site_and_date(admin_client, staff_client, site):
    other_site = admin_client.create_record(
        "/zones", build_zone(center=offset_position(north_m=900))
    )
    midnight, morning = build_time(0, day_offset=1), build_time(8, day_offset=1)
    post_addition(admin_client, staff_client, other_site, midnight + timedelta(minutes=5), morning)

    record_shift(staff_client, build_time(23, 55), morning)

    assert get_durations(admin_client, siteId=site["id"]) == {"overlapping": None}


def test_excluding_the_added_shift_pays_the_captured_one(
    admin_client, staff_client, added_shift_id
):
    record_shift(staff_client, build_time(13, 55), build_time(22, 10))

    read_json(post_exclusion(admin_client, added_shift_id), 201)

    assert get_durations(admin_client) == {"excluded": None, "complete": 495}


def test_excluded_shift_counts_again_after_a_correction(admin_client, added_shift_id):
    post_exclusion(admin_client, added_shift_id)

    post_adjustment(admin_client, added_shift_id, build_time(14), build_time(15))

    assert get_durations(admin_client) == {"added": 60}


def test_addition_with_the_id_of_a_captured_shift_is_a_conflict(
    admin_client, staff_client, site, shift_id
):
    response = post_addition(
        admin_client, staff_client, site, build_time(1), build_time(2), id=shift_id
    )

    assert read_error(response) == (409, "id_conflict")


def test_staff_cannot_correct_their_shift(staff_client, shift_id):
    response = post_adjustment(staff_client, shift_id, build_time(8), build_time(20))

    assert read_error(response) == (403, "forbidden")


def test_shift_of_another_company_is_not_found(other_admin_client, added_shift_id):
    assert read_error(post_exclusion(other_admin_client, added_shift_id)) == (404, "not_found")
