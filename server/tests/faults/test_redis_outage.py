from contextlib import suppress

import pytest
from websockets.exceptions import ConnectionClosed

from beatline.core import publishing
from tests.support.builders import build_path
from tests.support.captures import post_points
from tests.support.clients import read_json, receive_message
from tests.support.environment import run_server, wait_until
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def proxy(settings):
    with TcpProxy(str(settings.redis_url), default_port=6379) as proxy:
        yield proxy


@pytest.fixture
def server_url(settings, proxy, monkeypatch):
    # With this timeout, a request that waited for an unresponsive Redis would never return.
    monkeypatch.setattr(publishing, "REDIS_TIMEOUT_S", 3600)
    with run_server(settings.model_copy(update={"redis_url": proxy.url})) as base_url:
        yield base_url
        proxy.cut_connections()


def is_live(admin_client):
    with admin_client.connect_live_socket() as websocket, suppress(ConnectionClosed):
        return bool(receive_message(websocket, "heartbeat"))
    return False


def test_sign_in_does_not_wait_for_redis(anonymous_client, staff_client, proxy):
    proxy.is_discarding = True

    assert anonymous_client.post("/auth/login", json=staff_client.credentials).status_code == 200


def test_capture_does_not_wait_for_redis(staff_client, shift, check_in_at, proxy):
    proxy.is_discarding = True

    response = post_points(staff_client, build_path(check_in_at, [150, 160]))

    assert read_json(response)["storedCount"] == 2


def test_alert_of_an_outage_can_be_polled(admin_client, staff_client, shift, check_in_at, proxy):
    proxy.cut_connections()

    post_points(staff_client, build_path(check_in_at, [150, 160]))

    assert len(admin_client.list_items("/alerts")) == 1


def test_outage_closes_sockets_so_that_dashboards_poll(admin_client, proxy):
    with admin_client.connect_live_socket() as websocket:
        proxy.cut_connections()

        with pytest.raises(ConnectionClosed, match="1013"):
            receive_message(websocket, "alert")


def test_live_messages_resume_after_an_outage(
    admin_client, staff_client, shift, check_in_at, proxy
):
    proxy.cut_connections()
    wait_until(lambda: not is_live(admin_client))
    proxy.restore_connections()
    wait_until(lambda: is_live(admin_client))

    with admin_client.connect_live_socket() as websocket:
        post_points(staff_client, build_path(check_in_at, [150, 160]))

        assert receive_message(websocket, "alert")["alert"]["type"] == "zoneExit"
