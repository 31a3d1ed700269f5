from datetime import UTC, datetime

import pytest

from tests.support.builders import build_path, build_zone, offset_position, offset_time, parse_time
from tests.support.captures import post_check_in, post_check_out, post_points


def list_events(client):
    events = reversed(client.list_items("/zone-events"))
    return [(event["type"], parse_time(event["at"])) for event in events]


def test_two_fixes_outside_are_an_exit_at_the_first(staff_client, shift, check_in_at):
    points = build_path(check_in_at, [50, 150, 160, 170])

    post_points(staff_client, points)

    assert list_events(staff_client) == [("exit", points[1]["at"])]


def test_one_fix_outside_is_no_exit(staff_client, shift, check_in_at):
    post_points(staff_client, build_path(check_in_at, [150, 50, 150, 50]))

    assert list_events(staff_client) == []


def test_jitter_at_the_boundary_is_no_event(staff_client, shift, check_in_at):
    post_points(staff_client, build_path(check_in_at, [105, 108, 92, 95, 106, 110], accuracy_m=30))

    assert list_events(staff_client) == []


def test_inaccurate_fixes_are_skipped(staff_client, shift, check_in_at):
    post_points(staff_client, build_path(check_in_at, [2000, 2000], accuracy_m=17_000))
    post_points(staff_client, build_path(offset_time(check_in_at, minutes=1), [0]))

    assert list_events(staff_client) == []


def test_only_enabled_transitions_raise_alerts(admin_client, staff_client, shift, check_in_at):
    post_points(staff_client, build_path(check_in_at, [150, 160, 50, 40]))

    assert [event_type for event_type, _ in list_events(admin_client)] == ["exit", "enter"]
    assert [alert["type"] for alert in admin_client.list_items("/alerts")] == ["zoneExit"]


def test_reordered_batches_give_one_exit(admin_client, staff_client, shift, check_in_at):
    points = build_path(check_in_at, [10, 20, 30, 40, 150, 160, 170, 180])

    for start_index in (0, 4, 2, 6):
        post_points(staff_client, points[start_index : start_index + 2])

    assert list_events(admin_client) == [("exit", points[4]["at"])]
    assert len(admin_client.list_items("/alerts")) == 1


def test_recomputation_keeps_an_acknowledgement(admin_client, staff_client, shift, check_in_at):
    points = build_path(check_in_at, [10, 150, 160])
    post_points(staff_client, points[1:])
    [alert] = admin_client.list_items("/alerts")
    acknowledged_alert = admin_client.post(f"/alerts/{alert['id']}/acknowledge").json()

    post_points(staff_client, points[:1])

    assert admin_client.list_items("/alerts") == [acknowledged_alert]


@pytest.mark.parametrize("path", ["/zone-events", "/alerts"])
def test_late_fix_withdraws_the_exit_it_disproves(
    admin_client, staff_client, shift, check_in_at, path
):
    first_outside, inside, second_outside = build_path(check_in_at, [150, 50, 150])
    post_points(staff_client, [first_outside, second_outside])

    post_points(staff_client, [inside])

    assert admin_client.list_items(path) == []


def test_late_check_out_withdraws_a_later_exit(admin_client, staff_client, shift, check_in_at):
    check_out_at = offset_time(check_in_at, minutes=5)
    post_points(staff_client, build_path(check_out_at, [150, 160]))

    post_check_out(staff_client, check_out_at)

    assert admin_client.list_items("/alerts") == []


def test_shift_starts_outside_a_restricted_zone(admin_client, staff_client, site, check_in_at):
    admin_client.create_record("/zones", build_zone(kind="restricted", radiusM=20))
    post_check_in(staff_client, check_in_at)

    post_points(staff_client, build_path(check_in_at, [0]))

    assert list_events(admin_client) == [("enter", check_in_at)]


def test_new_zone_ignores_the_past_of_a_held_shift(admin_client, staff_client, shift, check_in_at):
    zone = build_zone(kind="restricted", center=offset_position(north_m=60), radiusM=20)
    admin_client.create_record("/zones", zone)

    post_points(staff_client, build_path(check_in_at, [0, 60, 60]))

    assert list_events(admin_client) == []


def test_moving_a_zone_away_from_a_user_is_no_exit(admin_client, staff_client, site, shift):
    admin_client.patch(f"/zones/{site['id']}", json={"center": offset_position(north_m=500)})

    post_points(staff_client, build_path(datetime.now(UTC), [0, 0, 0]))

    assert list_events(admin_client) == []


def test_edited_geometry_applies_at_once(admin_client, staff_client, site, shift):
    admin_client.patch(f"/zones/{site['id']}", json={"radiusM": 30})
    points = build_path(datetime.now(UTC), [0, 60, 60])

    post_points(staff_client, points)

    assert list_events(admin_client) == [("exit", points[1]["at"])]


def test_archived_zone_gives_no_events(admin_client, staff_client, site, shift):
    admin_client.delete(f"/zones/{site['id']}")

    post_points(staff_client, build_path(datetime.now(UTC), [0, 150, 160]))

    assert list_events(admin_client) == []


def test_check_in_at_the_instant_of_a_check_out_sets_the_state(staff_client, shift, check_in_at):
    handover_at = offset_time(check_in_at, minutes=10)
    post_check_out(staff_client, handover_at)
    post_check_in(staff_client, handover_at)
    points = build_path(handover_at, [150, 160])

    post_points(staff_client, points)

    assert list_events(staff_client) == [("exit", points[0]["at"])]


def test_alert_takes_the_zones_new_name(admin_client, staff_client, site, shift, check_in_at):
    admin_client.patch(f"/zones/{site['id']}", json={"name": "North yard"})

    post_points(staff_client, build_path(check_in_at, [150, 160]))

    assert [alert["subjectName"] for alert in admin_client.list_items("/alerts")] == ["North yard"]


def test_disabled_alert_setting_applies_at_once(
    admin_client, staff_client, site, shift, check_in_at
):
    admin_client.patch(f"/zones/{site['id']}", json={"alertOnExit": False})

    post_points(staff_client, build_path(check_in_at, [150, 160]))

    assert admin_client.list_items("/alerts") == []
