import socket
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from beatline.accounts import passwords
from tests.support.clients import PASSWORD_HASH, ApiClient, read_error
from tests.support.environment import run_server


@pytest.fixture(autouse=True)
def low_cost_failures(monkeypatch):
    """Each failure otherwise takes 300 ms, and these tests cause more than a hundred."""
    monkeypatch.setattr(passwords, "get_dummy_hash", lambda: PASSWORD_HASH)


def post_login(client, address="192.0.2.1", **overrides):
    """Sign in from `address`, as a reverse proxy on the same host reports it."""
    headers = {"X-Forwarded-For": address}
    return client.post("/auth/login", json=client.credentials | overrides, headers=headers)


def fail_logins(client, failure_count, **overrides):
    for _ in range(failure_count):
        assert post_login(client, password="incorrect", **overrides).status_code == 401


def test_sign_in_succeeds_after_9_failures(staff_client):
    fail_logins(staff_client, 9)

    assert post_login(staff_client).status_code == 200


def test_sign_in_is_refused_after_10_failures(staff_client):
    fail_logins(staff_client, 10)

    response = post_login(staff_client)

    assert read_error(response) == (429, "too_many_attempts")
    assert "10 failed sign-ins" in response.json()["message"]


def test_retry_after_counts_from_the_oldest_failure(staff_client):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        fail_logins(staff_client, 1)
        clock.shift(timedelta(minutes=14))
        fail_logins(staff_client, 9)

        assert post_login(staff_client).headers["Retry-After"] == "60"


def test_failures_expire_after_15_minutes(staff_client):
    fail_logins(staff_client, 10)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=15)):
        assert post_login(staff_client).status_code == 200


def test_other_account_at_the_same_address_is_unaffected(staff_client, other_staff_client):
    fail_logins(staff_client, 10)

    assert post_login(other_staff_client).status_code == 200


@pytest.mark.parametrize(
    ("failing_address", "next_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_limit_applies_to_one_ipv4_address_or_ipv6_network(
    staff_client, failing_address, next_address, expected_status
):
    fail_logins(staff_client, 10, address=failing_address)

    assert post_login(staff_client, address=next_address).status_code == expected_status


@pytest.mark.parametrize("spelling", [" e-7 ", "É-7", "E-7 \u200b"])
def test_spellings_of_one_employee_id_share_the_limit(client_factory, admin_client, spelling):
    client = client_factory.create_user(admin_client, employeeId="E-7")
    fail_logins(client, 10, employeeId=spelling)

    assert post_login(client).status_code == 429


def test_unknown_account_is_throttled_like_a_real_one(staff_client):
    fail_logins(staff_client, 10, employeeId="unknown")

    assert post_login(staff_client, employeeId="unknown").status_code == 429


def test_password_change_counts_a_wrong_current_password(staff_client):
    body = {"currentPassword": "incorrect", "newPassword": "a new password"}

    responses = [staff_client.post("/auth/change-password", json=body) for _ in range(11)]

    assert [response.status_code for response in responses] == [422] * 10 + [429]


def test_limit_holds_for_concurrent_attempts(staff_client):
    with ThreadPoolExecutor(max_workers=25) as executor:
        responses = executor.map(lambda _: post_login(staff_client, password="x"), range(25))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 15}


def test_server_without_redis_shares_the_limit(settings, staff_client):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        with (
            run_server(settings.model_copy(update={"redis_url": redis_url})) as server_url,
            ApiClient(server_url, user=staff_client.user, company=staff_client.company) as client,
        ):
            fail_logins(client, 10)

    assert post_login(staff_client).status_code == 429
