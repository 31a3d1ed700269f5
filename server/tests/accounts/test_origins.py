import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from beatline.accounts.dependencies import SESSION_COOKIE_NAME
from tests.support.clients import read_error, read_json, receive_message

OTHER_ORIGIN = "https://other.example"


@pytest.fixture
def cookie_client(anonymous_client, admin_client):
    read_json(anonymous_client.post("/auth/dashboard-login", json=admin_client.credentials))
    return anonymous_client


def rename_company(client, headers):
    return client.patch("/company", json={"name": "Renamed"}, headers=headers)


def connect_with_cookie(client, headers):
    cookie = f"{SESSION_COOKIE_NAME}={client.cookies[SESSION_COOKIE_NAME]}"
    url = str(client.base_url.copy_with(scheme="ws", path="/live"))
    return connect(url, additional_headers=headers | {"Cookie": cookie})


@pytest.mark.parametrize(
    "headers",
    [
        {"Origin": OTHER_ORIGIN},
        {"Origin": "http://127.0.0.1:1"},
        {"Origin": "null"},
        {"Sec-Fetch-Site": "same-site"},
        {"Sec-Fetch-Site": "cross-site"},
    ],
)
def test_cookie_request_from_another_origin_is_refused(cookie_client, headers):
    assert read_error(rename_company(cookie_client, headers)) == (403, "cross_origin_request")


def test_cookie_request_from_the_same_origin_is_accepted(cookie_client, server_url):
    assert rename_company(cookie_client, {"Origin": server_url}).status_code == 200


@pytest.mark.parametrize(
    "headers", [{"X-Forwarded-Host": "patrol.example"}, {"Sec-Fetch-Site": "same-origin"}]
)
def test_cookie_request_through_a_proxy_that_changes_host_is_accepted(cookie_client, headers):
    response = rename_company(cookie_client, headers | {"Origin": "https://patrol.example"})

    assert response.status_code == 200


def test_bearer_request_is_accepted_from_any_origin(admin_client):
    assert rename_company(admin_client, {"Origin": OTHER_ORIGIN}).status_code == 200


def test_dashboard_sign_in_from_another_origin_is_refused(anonymous_client, admin_client):
    response = anonymous_client.post(
        "/auth/dashboard-login", json=admin_client.credentials, headers={"Origin": OTHER_ORIGIN}
    )

    assert read_error(response) == (403, "cross_origin_request")


def test_cookie_is_secure_behind_a_tls_proxy(anonymous_client, admin_client):
    response = anonymous_client.post(
        "/auth/dashboard-login",
        json=admin_client.credentials,
        headers={"X-Forwarded-Proto": "https"},
    )

    assert "; Secure" in response.headers["Set-Cookie"]


def test_socket_from_another_origin_is_refused(cookie_client):
    with pytest.raises(InvalidStatus, match="403"):
        connect_with_cookie(cookie_client, {"Origin": OTHER_ORIGIN})


def test_socket_through_a_proxy_that_changes_host_is_accepted(cookie_client):
    headers = {"Origin": "https://patrol.example", "X-Forwarded-Host": "patrol.example"}

    with connect_with_cookie(cookie_client, headers) as websocket:
        assert receive_message(websocket, "heartbeat") == {"type": "heartbeat"}
