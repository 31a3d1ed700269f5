import pytest

from tests.support.builders import build_jpeg, build_point, build_user, offset_time
from tests.support.captures import post_patrol_end, post_points, post_visit
from tests.support.clients import read_error
from tests.support.incidents import build_incident, build_issue, post_comment, upload_photo
from tests.support.privacy import deactivate_user, delete_user
from tests.support.reports import build_time, get_report, post_addition


@pytest.fixture
def incident(staff_client):
    body = build_incident(photoUrls=[upload_photo(staff_client)])
    return staff_client.create_record("/incidents", body)


def test_data_of_an_active_user_cannot_be_deleted(admin_client, staff_client):
    response = admin_client.post(f"/users/{staff_client.user_id}/delete-data")

    assert read_error(response) == (409, "user_active")


def test_deleted_user_cannot_be_reactivated(admin_client, staff_client):
    delete_user(admin_client, staff_client)

    response = admin_client.post(f"/users/{staff_client.user_id}/reactivate")

    assert read_error(response) == (409, "user_deleted")


def test_phone_of_a_deleted_user_is_told_the_account_is_inactive(admin_client, staff_client):
    delete_user(admin_client, staff_client)

    assert read_error(staff_client.get("/sync/snapshot")) == (403, "account_inactive")


def test_phone_of_a_deleted_user_is_told_to_erase_its_data(admin_client, staff_client):
    delete_user(admin_client, staff_client)

    assert staff_client.get("/sync/snapshot").headers["X-Account-Deleted"] == "true"


def test_phone_of_a_deactivated_user_is_not_told_to_erase_its_data(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    assert "X-Account-Deleted" not in staff_client.get("/sync/snapshot").headers


def test_deleted_user_cannot_sign_in(admin_client, staff_client):
    delete_user(admin_client, staff_client)

    response = staff_client.post("/auth/login", json=staff_client.credentials)

    assert read_error(response) == (401, "invalid_credentials")


def test_earlier_capture_is_refused(admin_client, staff_client, shift, check_in_at):
    delete_user(admin_client, staff_client)

    response = post_points(staff_client, [build_point(offset_time(check_in_at, minutes=1))])

    assert read_error(response) == (403, "account_inactive")


def test_media_is_refused(admin_client, staff_client):
    delete_user(admin_client, staff_client)

    response = staff_client.upload_media("selfie", build_jpeg())

    assert read_error(response) == (403, "account_inactive")


def test_incident_and_comment_stay_under_former_employee(admin_client, staff_client, incident):
    post_comment(staff_client, incident)

    delete_user(admin_client, staff_client)

    stored_incident = admin_client.get_json(f"/incidents/{incident['id']}")
    assert stored_incident["reporterName"] == "Former employee"
    assert stored_incident["comments"][0]["authorName"] == "Former employee"


def test_incident_photo_stays_readable(admin_client, staff_client, incident):
    delete_user(admin_client, staff_client)

    assert admin_client.get(incident["photoUrls"][0]).status_code == 200


def test_patrol_keeps_its_result(admin_client, staff_client, patrol, checkpoints, patrol_start_at):
    post_visit(staff_client, patrol, checkpoints[1], offset_time(patrol_start_at, minutes=5))
    post_patrol_end(staff_client, patrol, offset_time(patrol_start_at, minutes=10))

    delete_user(admin_client, staff_client)

    stored_patrol = admin_client.get_json(f"/patrols/{patrol['id']}")
    assert (stored_patrol["status"], stored_patrol["visitedCount"]) == ("completed", 1)
    assert stored_patrol["distanceM"] == pytest.approx(160, abs=1)


def test_timesheet_keeps_its_hours(admin_client, staff_client, site):
    post_addition(admin_client, staff_client, site, build_time(9), build_time(11))

    delete_user(admin_client, staff_client)

    [row] = get_report(admin_client, "timesheets")["rows"]
    assert (row["name"], row["durationMinutes"]) == ("Former employee", 120)


def test_correction_loses_its_reason(admin_client, staff_client, site):
    post_addition(admin_client, staff_client, site, build_time(9), build_time(11), reason="Unwell")

    delete_user(admin_client, staff_client)

    [row] = get_report(admin_client, "timesheets")["rows"]
    assert "Unwell" not in str(row)


def test_other_users_data_is_unchanged(admin_client, staff_client, other_staff_client, shift):
    delete_user(admin_client, other_staff_client)

    assert admin_client.get_json(f"/attendance/{shift['id']}") == shift
    assert len(admin_client.list_items("/live/staff")) == 1


def test_several_users_can_be_deleted(admin_client, staff_client, other_staff_client):
    delete_user(admin_client, staff_client)

    assert delete_user(admin_client, other_staff_client)["status"] == "deleted"


def test_employee_id_can_be_used_again(admin_client, staff_client):
    delete_user(admin_client, staff_client)

    body = build_user(employeeId=staff_client.user.employee_id)

    assert admin_client.post("/users", json=body).status_code == 201


@pytest.mark.parametrize(
    ("profile", "title", "expected_title"),
    [
        ({"name": "Jan Nov"}, "Ask JAN NOV.", "Ask Former employee."),
        ({"name": "Jan Nov"}, "Ask Jan Novák", "Ask Jan Novák"),
        ({"name": "Jan Nov"}, f"{'x' * 192} Jan Nov", f"{'x' * 192} Former "),
        ({"name": "Hope", "employeeId": "12"}, "Hope gate 12 holds", "Hope gate 12 holds"),
        ({"name": "Ada Admin"}, "Ask Ada Admin", "Ask Ada Admin"),
    ],
    ids=["any case", "longer name", "full column", "ordinary words", "namesake"],
)
def test_only_unambiguous_mentions_are_redacted(
    client_factory, admin_client, profile, title, expected_title
):
    user_client = client_factory.create_user(admin_client, **profile)
    issue = admin_client.create_record("/issues", build_issue(title=title))

    delete_user(admin_client, user_client)

    assert admin_client.get_json(f"/issues/{issue['id']}")["title"] == expected_title
