import pytest

from tests.support.clients import read_error, read_json
from tests.support.privacy import build_account_request, create_account_request, deactivate_user


def post_decision(admin_client, request, decision):
    return admin_client.post(f"/account-requests/{request['id']}/{decision}")


def get_request_status(admin_client, request):
    return admin_client.get_json(f"/account-requests/{request['id']}")["status"]


def get_user_status(admin_client, user_client):
    return admin_client.get_json(f"/users/{user_client.user_id}")["status"]


def test_new_request_is_in_the_admins_queue(admin_client, staff_client):
    request = create_account_request(staff_client)

    assert admin_client.list_items("/account-requests", status="pending") == [request]


def test_replay_returns_the_stored_request(staff_client):
    body = build_account_request()
    request = staff_client.create_record("/account-requests", body)

    assert read_json(staff_client.post("/account-requests", json=body), 200) == request


def test_staff_list_only_their_own_requests(staff_client, other_staff_client):
    request = create_account_request(staff_client)
    create_account_request(other_staff_client)

    assert staff_client.list_items("/account-requests") == [request]


@pytest.mark.parametrize(
    ("request_type", "decision", "expected_status", "expected_user_status"),
    [
        ("deactivate", "approve", "done", "inactive"),
        ("deleteData", "approve", "done", "deleted"),
        ("deleteData", "reject", "rejected", "active"),
    ],
)
def test_decision_sets_the_status_of_request_and_user(
    admin_client,
    staff_client,
    request_type,
    decision,
    expected_status,
    expected_user_status,
):
    request = create_account_request(staff_client, request_type)

    decided_request = read_json(post_decision(admin_client, request, decision))

    assert decided_request["status"] == expected_status
    assert get_user_status(admin_client, staff_client) == expected_user_status


def test_repeated_approval_does_not_undo_a_reactivation(admin_client, staff_client):
    request = create_account_request(staff_client)
    post_decision(admin_client, request, "approve")
    admin_client.post(f"/users/{staff_client.user_id}/reactivate")

    read_json(post_decision(admin_client, request, "approve"))

    assert get_user_status(admin_client, staff_client) == "active"


def test_rejected_request_cannot_be_approved(admin_client, staff_client):
    request = create_account_request(staff_client, "deleteData")
    post_decision(admin_client, request, "reject")

    response = post_decision(admin_client, request, "approve")

    assert read_error(response) == (409, "request_decided")


for_each_status_after_deactivation = pytest.mark.parametrize(
    ("request_type", "expected_status"), [("deactivate", "done"), ("deleteData", "pending")]
)


@for_each_status_after_deactivation
def test_deactivation_completes_only_a_deactivation_request(
    admin_client, staff_client, request_type, expected_status
):
    request = create_account_request(staff_client, request_type)

    deactivate_user(admin_client, staff_client)

    assert get_request_status(admin_client, request) == expected_status


@for_each_status_after_deactivation
def test_request_uploaded_after_the_deactivation_gets_the_same_status(
    admin_client, staff_client, request_type, expected_status
):
    deactivate_user(admin_client, staff_client)

    request = create_account_request(staff_client, request_type)

    assert get_request_status(admin_client, request) == expected_status


@pytest.mark.parametrize("request_type", ["deactivate", "deleteData"])
def test_request_of_the_last_admin_cannot_be_approved(admin_client, request_type):
    request = create_account_request(admin_client, request_type)

    response = post_decision(admin_client, request, "approve")

    assert read_error(response) == (409, "last_admin")
    assert get_request_status(admin_client, request) == "pending"
