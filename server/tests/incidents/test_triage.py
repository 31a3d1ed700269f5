from tests.support.clients import read_error, read_json
from tests.support.incidents import build_incident, build_issue, update_issue
from tests.support.privacy import deactivate_user


def test_issue_with_an_assignee_is_assigned(issue):
    assert (issue["status"], issue["assigneeName"]) == ("assigned", "Gita Guard")


def test_replay_returns_the_stored_issue(admin_client, issue):
    assert read_json(admin_client.post("/issues", json=build_issue(id=issue["id"]))) == issue


def test_assigning_an_open_incident_changes_its_status(admin_client, staff_client):
    incident = staff_client.create_record("/incidents", build_incident())

    updated_issue = update_issue(admin_client, incident, assigneeId=staff_client.user_id)

    assert (incident["status"], updated_issue["status"]) == ("open", "assigned")


def test_removing_the_assignee_opens_the_issue(admin_client, issue):
    updated_issue = update_issue(admin_client, issue, assigneeId=None)

    assert (updated_issue["status"], updated_issue["assigneeId"]) == ("open", None)


def test_status_assigned_needs_an_assignee(admin_client, issue):
    body = {"status": "assigned", "assigneeId": None}

    response = admin_client.patch(f"/issues/{issue['id']}", json=body)

    assert list(read_json(response, 422)["fields"]) == ["assigneeId"]


def test_inactive_user_cannot_be_assigned(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    response = admin_client.post("/issues", json=build_issue(assigneeId=staff_client.user_id))

    assert list(read_json(response, 422)["fields"]) == ["assigneeId"]


def test_assignee_of_another_company_is_not_found(other_admin_client, staff_client):
    response = other_admin_client.post("/issues", json=build_issue(assigneeId=staff_client.user_id))

    assert read_error(response) == (404, "not_found")


def test_issue_of_another_company_is_not_found(other_admin_client, issue):
    assert read_error(other_admin_client.get(f"/incidents/{issue['id']}")) == (404, "not_found")


def test_closing_keeps_the_resolution_time(admin_client, issue):
    resolved_issue = update_issue(admin_client, issue, status="resolved")

    closed_issue = update_issue(admin_client, issue, status="closed")

    assert resolved_issue["resolvedAt"] is not None
    assert closed_issue["resolvedAt"] == resolved_issue["resolvedAt"]


def test_reopening_clears_the_resolution_time(admin_client, issue):
    update_issue(admin_client, issue, status="resolved")

    assert update_issue(admin_client, issue, status="assigned")["resolvedAt"] is None


def test_events_record_each_change_once(admin_client, issue):
    for status in ("closed", "closed", "assigned"):
        update_issue(admin_client, issue, status=status, assigneeId=issue["assigneeId"])

    events = admin_client.get_json(f"/issues/{issue['id']}")["events"]

    assert [event["type"] for event in events] == ["assigneeChanged", "closed", "reopened"]


def test_staff_list_only_their_assigned_issues(staff_client, issue):
    staff_client.create_record("/incidents", build_incident())

    assert staff_client.list_items("/issues") == [issue]


def test_former_assignee_cannot_read_the_issue(admin_client, staff_client, issue):
    update_issue(admin_client, issue, assigneeId=None)

    assert staff_client.get(f"/issues/{issue['id']}").status_code == 404


def test_status_filter_takes_several_values(admin_client, issue):
    open_issue = admin_client.create_record("/issues", build_issue())
    closed_issue = admin_client.create_record("/issues", build_issue())
    update_issue(admin_client, closed_issue, status="closed")

    assert admin_client.list_items("/issues", status=["open", "assigned"]) == [open_issue, issue]


def test_assignee_filter_selects_their_issues(admin_client, issue):
    admin_client.create_record("/issues", build_issue())

    assert admin_client.list_items("/issues", assigneeId=issue["assigneeId"]) == [issue]


def test_counts_cover_only_the_callers_company(admin_client, other_admin_client, issue):
    other_admin_client.create_record("/issues", build_issue())

    counts = admin_client.get_json("/issues/counts")

    assert counts == {"open": 0, "assigned": 1, "resolved": 0, "closed": 0}


def test_id_of_another_users_incident_conflicts(admin_client, staff_client):
    incident = staff_client.create_record("/incidents", build_incident())

    response = admin_client.post("/issues", json=build_issue(id=incident["id"]))

    assert read_error(response) == (409, "id_conflict")
