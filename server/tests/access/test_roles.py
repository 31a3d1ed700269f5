"""Calls every route as each kind of caller, and compares the refusals with the expectations."""

import json

import pytest
from websockets.exceptions import InvalidStatus

from beatline.accounts.models import User
from tests.access.expectations import (
    ADMIN_ROUTES,
    ALL_ROUTES,
    PUBLIC_ROUTES,
    SESSION_ROUTES,
    UPLOAD_ROUTES,
)
from tests.access.operations import OPERATIONS
from tests.support.builders import generate_id
from tests.support.clients import read_error
from tests.support.privacy import deactivate_user, delete_user, reactivate_user

LOGOUT_ROUTE = "POST /auth/logout"
SOCKET_ROUTE = "WS /live"
PROTECTED_ROUTES = (ALL_ROUTES - PUBLIC_ROUTES) | {SOCKET_ROUTE}


def collect_refusals(client):
    """Return the status and code of each 401 or 403, by route.

    Requests have an unknown id and no body, so those that are admitted change nothing.
    """
    refusals = {}
    try:
        with client.connect_live_socket():
            pass
    except InvalidStatus as error:
        refusals[SOCKET_ROUTE] = error.response.status_code, json.loads(error.response.body)["code"]

    for operation in sorted(OPERATIONS, key=lambda operation: operation.name == LOGOUT_ROUTE):
        response = client.request(operation.method, operation.path.format(id=generate_id()))
        assert not response.is_server_error, operation.name
        if response.status_code in (401, 403):
            refusals[operation.name] = read_error(response)
    return refusals


def test_every_route_has_an_expectation():
    assert {operation.name for operation in OPERATIONS} == ALL_ROUTES


def test_anonymous_caller_reaches_only_public_routes(anonymous_client):
    refusals = collect_refusals(anonymous_client)

    assert refusals == dict.fromkeys(PROTECTED_ROUTES, (401, "unauthenticated"))


def test_admin_reaches_every_route(admin_client):
    assert collect_refusals(admin_client) == {}


def test_staff_reach_no_admin_route(staff_client):
    refusals = collect_refusals(staff_client)

    assert refusals == dict.fromkeys(ADMIN_ROUTES | {SOCKET_ROUTE}, (403, "forbidden"))


@pytest.mark.parametrize("is_reactivated", [False, True])
def test_session_from_before_a_deactivation_can_only_upload_and_log_out(
    admin_client, second_admin_client, is_reactivated
):
    deactivate_user(admin_client, second_admin_client)
    if is_reactivated:
        reactivate_user(admin_client, second_admin_client)

    refusals = collect_refusals(second_admin_client)

    expected_routes = PROTECTED_ROUTES - UPLOAD_ROUTES - {LOGOUT_ROUTE}
    assert refusals == dict.fromkeys(expected_routes, (403, "account_inactive"))


def test_deleted_user_can_only_log_out(admin_client, second_admin_client):
    delete_user(admin_client, second_admin_client)

    refusals = collect_refusals(second_admin_client)

    assert refusals == dict.fromkeys(PROTECTED_ROUTES - {LOGOUT_ROUTE}, (403, "account_inactive"))


def test_user_with_a_temporary_password_can_only_change_it_and_log_out(database, admin_client):
    with database.begin_transaction(admin_client.company.id) as session:
        session.get_one(User, admin_client.user.id).must_change_password = True

    refusals = collect_refusals(admin_client)

    expected_routes = PROTECTED_ROUTES - SESSION_ROUTES
    assert refusals == dict.fromkeys(expected_routes, (403, "password_change_required"))
