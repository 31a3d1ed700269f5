from tests.support.builders import build_zone
from tests.support.incidents import build_issue
from tests.support.privacy import create_account_request, deactivate_user, delete_user


def list_summaries(admin_client, **filters):
    entries = admin_client.list_items("/audit-entries", **filters)
    return [
        (entry["actorName"], entry["action"], entry["userName"] or entry["recordName"])
        for entry in entries
    ]


def test_entries_say_who_changed_what_newest_first(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    assert list_summaries(admin_client) == [
        ("Ada Admin", "deactivated", "Gita Guard"),
        ("Ada Admin", "created", "Gita Guard"),
        (None, "created", "Ada Admin"),
    ]


def test_decision_names_the_requester(admin_client, staff_client):
    request = create_account_request(staff_client)

    admin_client.post(f"/account-requests/{request['id']}/reject")

    summaries = list_summaries(admin_client, resource="account-requests")
    assert summaries == [("Ada Admin", "rejected", "Gita Guard")]


def test_assignment_names_its_route_and_user(admin_client, assignment):
    [entry] = admin_client.list_items("/audit-entries", resource="assignments")

    assert (entry["recordName"], entry["userName"]) == ("Fence line", "Gita Guard")


def test_issue_is_named_by_its_title(admin_client):
    admin_client.create_record("/issues", build_issue(title="Broken lamp"))

    assert list_summaries(admin_client, limit=1) == [("Ada Admin", "created", "Broken lamp")]


def test_refused_change_is_not_logged(admin_client):
    admin_client.post(f"/users/{admin_client.user_id}/deactivate")

    assert list_summaries(admin_client, userId=admin_client.user_id) == []


def test_deleted_user_appears_as_former_employee(admin_client, staff_client):
    delete_user(admin_client, staff_client)

    assert list_summaries(admin_client, limit=1) == [("Ada Admin", "deleted", "Former employee")]


def test_deleted_admins_changes_stay_under_former_employee(client_factory, admin_client):
    author_client = client_factory.create_user(admin_client, role="admin")
    author_client.create_record("/zones", build_zone())

    delete_user(admin_client, author_client)

    summaries = list_summaries(admin_client, resource="zones")
    assert summaries == [("Former employee", "created", "Main site")]
