import pytest

from tests.support.builders import build_user
from tests.support.clients import read_error, read_json


def test_replay_does_not_return_a_temporary_password(admin_client):
    body = build_user()
    admin_client.create_record("/users", body)

    replayed_user = read_json(admin_client.post("/users", json=body), 200)

    assert "temporaryPassword" not in replayed_user


def test_employee_id_is_unique_in_any_letter_case(admin_client):
    admin_client.create_record("/users", build_user(employeeId="G-7"))

    response = admin_client.post("/users", json=build_user(employeeId=" g-7 "))

    assert read_error(response) == (409, "employee_id_taken")


def test_two_companies_can_use_one_employee_id(admin_client, other_admin_client):
    admin_client.create_record("/users", build_user(employeeId="G-7"))

    assert other_admin_client.post("/users", json=build_user(employeeId="G-7")).status_code == 201


def test_staff_cannot_create_users(staff_client):
    assert read_error(staff_client.post("/users", json=build_user())) == (403, "forbidden")


def test_update_changes_only_the_given_fields(admin_client, staff_client):
    original_user = staff_client.get_json("/me")

    response = admin_client.patch(f"/users/{staff_client.user_id}", json={"jobTitle": "Supervisor"})

    assert read_json(response) == original_user | {"jobTitle": "Supervisor"}


def test_update_cannot_clear_a_required_field(admin_client, staff_client):
    response = admin_client.patch(f"/users/{staff_client.user_id}", json={"employeeId": None})

    assert list(read_json(response, 422)["fields"]) == ["employeeId"]


def test_last_admin_cannot_be_demoted(admin_client):
    response = admin_client.patch(f"/users/{admin_client.user_id}", json={"role": "staff"})

    assert read_error(response) == (409, "last_admin")


def test_search_treats_wildcards_as_text(admin_client):
    admin_client.create_record("/users", build_user(name="Cover 100%"))

    users = admin_client.list_items("/users", search="%")

    assert [user["name"] for user in users] == ["Cover 100%"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("phoneWork", "020 7946 0123 ext. 204"),
        ("email", "control@plant.local"),
        ("email", "control@staging.test"),
    ],
)
def test_internal_contact_details_are_stored(admin_client, field, value):
    user = admin_client.create_record("/users", build_user(**{field: value}))

    assert user[field] == value
