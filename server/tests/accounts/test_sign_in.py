from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.clients import read_error, read_json


def test_sign_in_returns_a_working_token(client_factory, anonymous_client, staff_client):
    login = read_json(anonymous_client.post("/auth/login", json=staff_client.credentials))

    assert client_factory.create_client(login["token"]).get_json("/me") == login["user"]


def test_code_and_employee_id_ignore_case_and_spaces(anonymous_client, staff_client):
    credentials = staff_client.credentials | {
        "companyCode": f" {staff_client.company.code.swapcase()} ",
        "employeeId": f" {staff_client.user.employee_id.swapcase()} ",
    }

    assert anonymous_client.post("/auth/login", json=credentials).status_code == 200


@pytest.mark.parametrize("field", ["companyCode", "employeeId", "password"])
def test_any_wrong_credential_gets_the_same_answer(anonymous_client, staff_client, field):
    response = anonymous_client.post("/auth/login", json=staff_client.credentials | {field: "x"})

    assert read_error(response) == (401, "invalid_credentials")


def test_invalid_token_is_unauthenticated(client_factory):
    response = client_factory.create_client("not-a-token").get("/me")

    assert read_error(response) == (401, "unauthenticated")


def test_logout_revokes_the_token(staff_client):
    staff_client.post("/auth/logout")

    assert read_error(staff_client.get("/me")) == (401, "unauthenticated")


def test_session_ends_after_30_days_without_use(staff_client):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=30, minutes=1)):
        assert staff_client.get("/me").status_code == 401


def test_use_extends_the_session(staff_client):
    now = datetime.now(UTC)
    with time_machine.travel(now + timedelta(days=20)):
        staff_client.get("/me")

    with time_machine.travel(now + timedelta(days=40)):
        assert staff_client.get("/me").status_code == 200


def test_phone_sign_in_sets_no_cookie(anonymous_client, admin_client):
    response = anonymous_client.post("/auth/login", json=admin_client.credentials)

    assert "set-cookie" not in response.headers


def test_dashboard_sign_in_sets_a_protected_cookie(anonymous_client, admin_client):
    response = anonymous_client.post("/auth/dashboard-login", json=admin_client.credentials)

    assert "HttpOnly" in response.headers["set-cookie"]
    assert "SameSite=strict" in response.headers["set-cookie"]


def test_dashboard_cookie_authenticates(anonymous_client, admin_client):
    anonymous_client.post("/auth/dashboard-login", json=admin_client.credentials)

    assert anonymous_client.get_json("/me")["id"] == admin_client.user_id


def test_staff_cannot_sign_in_to_the_dashboard(anonymous_client, staff_client):
    response = anonymous_client.post("/auth/dashboard-login", json=staff_client.credentials)

    assert read_error(response) == (403, "forbidden")


def test_bearer_token_takes_precedence_over_the_cookie(admin_client, staff_client):
    staff_client.post("/auth/dashboard-login", json=admin_client.credentials)

    assert staff_client.get_json("/me")["id"] == staff_client.user_id
