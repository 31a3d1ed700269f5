from tests.support.builders import build_zone, get_past_time, offset_position
from tests.support.captures import post_check_in, post_check_out, post_patrol_end, post_patrol_start
from tests.support.incidents import build_incident

OFF_SITE_POSITION = offset_position(north_m=2000)


def report_off_site_incident(client):
    """Report an incident dated 20 minutes ago."""
    body = build_incident(createdAt=get_past_time(minutes=20), **OFF_SITE_POSITION)
    return client.create_record("/incidents", body)


def reload_incident(client, incident):
    return client.get_json(f"/incidents/{incident['id']}")


def test_containing_site_outranks_the_shifts_site(admin_client, staff_client, shift):
    depot = admin_client.create_record("/zones", build_zone(name="Depot", center=OFF_SITE_POSITION))

    incident = report_off_site_incident(staff_client)

    assert (incident["siteId"], incident["siteName"]) == (depot["id"], "Depot")


def test_incident_outside_sites_and_shifts_has_no_site(staff_client, site):
    assert report_off_site_incident(staff_client)["siteId"] is None


def test_late_check_in_gives_the_incident_its_site(staff_client, site, check_in_at):
    incident = report_off_site_incident(staff_client)

    post_check_in(staff_client, check_in_at)

    assert reload_incident(staff_client, incident)["siteId"] == site["id"]


def test_late_check_out_removes_the_shifts_site(staff_client, shift):
    incident = report_off_site_incident(staff_client)

    post_check_out(staff_client, get_past_time(minutes=30))

    assert reload_incident(staff_client, incident)["siteId"] is None


def test_site_filter_includes_the_shifts_site(
    staff_client, other_staff_client, admin_client, shift
):
    incident = report_off_site_incident(staff_client)
    report_off_site_incident(other_staff_client)

    assert admin_client.list_items("/incidents", siteId=shift["zoneId"]) == [incident]


def test_incident_takes_the_running_patrol(staff_client, patrol):
    assert report_off_site_incident(staff_client)["patrolId"] == patrol["id"]


def test_incident_ignores_another_users_patrol(other_staff_client, patrol):
    assert report_off_site_incident(other_staff_client)["patrolId"] is None


def test_late_patrol_start_links_the_incident(staff_client, shift, patrol_start_at):
    incident = report_off_site_incident(staff_client)

    patrol = post_patrol_start(staff_client, patrol_start_at).json()

    assert reload_incident(staff_client, incident)["patrolId"] == patrol["id"]


def test_late_patrol_end_unlinks_a_later_incident(staff_client, patrol):
    incident = report_off_site_incident(staff_client)

    post_patrol_end(staff_client, patrol, get_past_time(minutes=30))

    assert reload_incident(staff_client, incident)["patrolId"] is None


def test_incident_after_abandonment_has_no_patrol(staff_client, site):
    post_check_in(staff_client, get_past_time(hours=5))
    post_patrol_start(staff_client, get_past_time(hours=4))

    assert report_off_site_incident(staff_client)["patrolId"] is None


def test_patrol_filter_selects_its_incidents(staff_client, patrol, check_in_at):
    staff_client.create_record("/incidents", build_incident(createdAt=check_in_at))
    incident = report_off_site_incident(staff_client)

    assert staff_client.list_items("/incidents", patrolId=patrol["id"]) == [incident]
