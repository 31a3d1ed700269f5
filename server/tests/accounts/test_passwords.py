import pytest

from tests.support.builders import build_user
from tests.support.clients import PASSWORD, read_error, read_json

NEW_PASSWORD = f"{PASSWORD}-changed"


@pytest.fixture
def new_user(admin_client):
    return admin_client.create_record("/users", build_user())


@pytest.fixture
def new_user_client(client_factory, anonymous_client, admin_client, new_user):
    credentials = {
        "companyCode": admin_client.company.code,
        "employeeId": new_user["employeeId"],
        "password": new_user["temporaryPassword"],
    }
    login = read_json(anonymous_client.post("/auth/login", json=credentials))
    return client_factory.create_client(login["token"])


def post_password_change(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/change-password", json=body)


def test_temporary_password_blocks_other_routes(new_user_client):
    assert read_error(new_user_client.get("/sync/snapshot")) == (403, "password_change_required")


def test_token_continues_after_the_forced_change(new_user_client, new_user):
    post_password_change(new_user_client, new_user["temporaryPassword"])

    assert new_user_client.get_json("/me")["mustChangePassword"] is False


def test_change_requires_the_current_password(staff_client):
    response = post_password_change(staff_client, current_password="incorrect")

    assert list(read_json(response, 422)["fields"]) == ["currentPassword"]


def test_new_password_must_differ_from_the_current_one(staff_client):
    response = post_password_change(staff_client, new_password=PASSWORD)

    assert list(read_json(response, 422)["fields"]) == ["newPassword"]


def test_change_ends_other_sessions(client_factory, staff_client):
    second_client = client_factory.sign_in_user(staff_client.company, staff_client.user.id)

    post_password_change(staff_client)

    assert second_client.get("/me").status_code == 401


def test_characters_after_the_72nd_are_significant(anonymous_client, staff_client):
    assert post_password_change(staff_client, new_password="a" * 100).status_code == 204

    credentials = staff_client.credentials | {"password": "a" * 99 + "b"}

    assert anonymous_client.post("/auth/login", json=credentials).status_code == 401


def test_reset_ends_all_sessions(admin_client, staff_client):
    admin_client.post(f"/users/{staff_client.user_id}/reset-password")

    assert staff_client.get("/me").status_code == 401


def test_reset_gives_a_temporary_password(anonymous_client, admin_client, staff_client):
    user = read_json(admin_client.post(f"/users/{staff_client.user_id}/reset-password"))

    credentials = staff_client.credentials | {"password": user["temporaryPassword"]}
    login = read_json(anonymous_client.post("/auth/login", json=credentials))

    assert login["user"]["mustChangePassword"] is True
