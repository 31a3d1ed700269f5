"""A route that an admin moves to another site leaves its history at the first site."""

import pytest

from tests.support.builders import build_zone, get_future_time, offset_position
from tests.support.clients import read_json
from tests.support.reports import build_time, get_report
from tests.support.shifts import assign_route, record_patrol, record_shift


@pytest.fixture(autouse=True)
def history(admin_client, staff_client, route):
    """One done and one missed assignment."""
    record_shift(staff_client, build_time(8), build_time(16))
    record_patrol(staff_client, assign_route(admin_client, staff_client, route, build_time(9)))
    assign_route(admin_client, staff_client, route, build_time(11))


@pytest.fixture
def new_site(admin_client):
    return admin_client.create_record("/zones", build_zone(center=offset_position(north_m=900)))


def move_route(admin_client, route, site):
    read_json(admin_client.patch(f"/routes/{route['id']}", json={"siteId": site["id"]}))


def list_assignment_site_ids(admin_client, site):
    return [item["siteId"] for item in admin_client.list_items("/assignments", siteId=site["id"])]


@pytest.mark.parametrize("name", ["efficiency", "site-activity"])
def test_report_of_the_first_site_is_unchanged(admin_client, route, site, new_site, name):
    expected_report = get_report(admin_client, name, siteId=site["id"])

    move_route(admin_client, route, new_site)

    assert get_report(admin_client, name, siteId=site["id"]) == expected_report


@pytest.mark.parametrize("name", ["efficiency", "site-activity"])
def test_report_of_the_new_site_has_no_earlier_work(admin_client, route, new_site, name):
    move_route(admin_client, route, new_site)

    assert get_report(admin_client, name, siteId=new_site["id"])["rows"] == []


def test_past_assignments_stay_at_the_first_site(admin_client, route, site, new_site):
    move_route(admin_client, route, new_site)

    assert list_assignment_site_ids(admin_client, site) == [site["id"]] * 2


def test_future_assignment_moves_to_the_new_site(admin_client, staff_client, route, new_site):
    assign_route(admin_client, staff_client, route, get_future_time(hours=2))

    move_route(admin_client, route, new_site)

    assert list_assignment_site_ids(admin_client, new_site) == [new_site["id"]]
