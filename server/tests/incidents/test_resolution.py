from tests.support.builders import generate_id, get_past_time, parse_time
from tests.support.clients import read_error, read_json
from tests.support.incidents import build_incident, build_issue, post_resolution, update_issue


def close_and_reopen_issue(admin_client, issue):
    update_issue(admin_client, issue, status="closed")
    update_issue(admin_client, issue, status="assigned")


def list_resolver_names(admin_client, issue):
    events = admin_client.get_json(f"/issues/{issue['id']}")["events"]
    return [event["userName"] for event in events if event["type"] == "resolved"]


def test_issue_is_resolved_at_the_device_time(staff_client, issue):
    at = get_past_time(minutes=5)

    resolved_issue = read_json(post_resolution(staff_client, issue, at=at))

    assert (resolved_issue["status"], parse_time(resolved_issue["resolvedAt"])) == ("resolved", at)


def test_resolution_dated_before_a_reassignment_applies(admin_client, staff_client, issue):
    update_issue(admin_client, issue, assigneeId=admin_client.user_id)

    response = post_resolution(staff_client, issue, at=get_past_time(minutes=5))

    assert read_json(response)["status"] == "resolved"


def test_resolution_dated_after_a_reassignment_is_only_recorded(admin_client, staff_client, issue):
    update_issue(admin_client, issue, assigneeId=admin_client.user_id)

    response = post_resolution(staff_client, issue)

    assert read_json(response)["status"] == "assigned"
    assert list_resolver_names(admin_client, issue) == ["Gita Guard"]


def test_closed_issue_takes_only_the_time_of_a_late_resolution(admin_client, staff_client, issue):
    at = get_past_time(minutes=5)
    update_issue(admin_client, issue, status="closed")

    closed_issue = read_json(post_resolution(staff_client, issue, at=at))

    assert (closed_issue["status"], parse_time(closed_issue["resolvedAt"])) == ("closed", at)


def test_replay_does_not_undo_a_reopening(admin_client, staff_client, issue):
    resolution_id = generate_id()
    post_resolution(staff_client, issue, id=resolution_id)
    update_issue(admin_client, issue, status="assigned")

    response = post_resolution(staff_client, issue, id=resolution_id)

    assert read_json(response)["status"] == "assigned"


def test_resolution_dated_before_a_reopening_is_only_recorded(admin_client, staff_client, issue):
    close_and_reopen_issue(admin_client, issue)

    response = post_resolution(staff_client, issue, at=get_past_time(minutes=5))

    assert read_json(response)["status"] == "assigned"
    assert list_resolver_names(admin_client, issue) == ["Gita Guard"]


def test_phone_with_a_slow_clock_resolves_a_reopened_issue(admin_client, staff_client, issue):
    close_and_reopen_issue(admin_client, issue)
    device_time = get_past_time(minutes=40)
    staff_client.headers["X-Device-Time"] = device_time.isoformat()

    response = post_resolution(staff_client, issue, at=device_time)

    assert read_json(response)["status"] == "resolved"


def test_resolution_id_of_another_issue_conflicts(admin_client, staff_client, issue):
    resolution_id = generate_id()
    post_resolution(staff_client, issue, id=resolution_id)
    other_issue = admin_client.create_record("/issues", build_issue())

    response = post_resolution(staff_client, other_issue, id=resolution_id)

    assert read_error(response) == (409, "id_conflict")


def test_reporter_cannot_resolve_an_unassigned_incident(staff_client):
    incident = staff_client.create_record("/incidents", build_incident())

    assert read_error(post_resolution(staff_client, incident)) == (403, "forbidden")


def test_unrelated_user_cannot_resolve(other_staff_client, issue):
    assert read_error(post_resolution(other_staff_client, issue)) == (404, "not_found")
