import time

import pytest
from sqlalchemy import make_url

from beatline.core.engine import MAX_UNCHECKED_IDLE_TIME_S
from tests.support.builders import build_path
from tests.support.captures import post_points
from tests.support.clients import read_error, read_json
from tests.support.environment import run_server
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def proxy(settings):
    with TcpProxy(settings.database_url, default_port=3306) as proxy:
        yield proxy


@pytest.fixture
def server_url(settings, proxy):
    # MySQL 8 offers TLS, which would hide the statements from `cut_trigger`.
    url = make_url(proxy.url).update_query_dict({"ssl_disabled": "true"})
    database_url = url.render_as_string(hide_password=False)
    with run_server(settings.model_copy(update={"database_url": database_url})) as base_url:
        yield base_url


@pytest.fixture
def exit_points(shift, check_in_at):
    return build_path(check_in_at, [150, 160])


def test_health_fails_during_an_outage(anonymous_client, proxy):
    proxy.cut_connections()

    assert read_error(anonymous_client.get("/health")) == (503, "service_unavailable")


def test_capture_gets_a_retryable_error_during_an_outage(staff_client, proxy, exit_points):
    proxy.cut_connections()

    assert read_error(post_points(staff_client, exit_points)) == (503, "service_unavailable")


def test_first_capture_after_an_outage_succeeds(staff_client, proxy, exit_points):
    proxy.cut_connections()
    proxy.restore_connections()

    assert read_json(post_points(staff_client, exit_points))["storedCount"] == 2


def test_idle_connection_is_replaced_after_an_outage(anonymous_client, proxy):
    anonymous_client.get_json("/health")
    proxy.cut_connections()
    proxy.restore_connections()
    time.sleep(MAX_UNCHECKED_IDLE_TIME_S)

    assert anonymous_client.get("/health").status_code == 200


@pytest.mark.parametrize("statement", [b"INSERT INTO location_points", b"INSERT INTO alerts"])
def test_retry_after_a_cut_transaction_stores_everything_once(
    admin_client, staff_client, proxy, exit_points, statement
):
    proxy.cut_trigger = statement
    assert post_points(staff_client, exit_points).status_code == 503
    proxy.restore_connections()

    counts = read_json(post_points(staff_client, exit_points))

    assert counts["storedCount"] == 2
    assert len(admin_client.list_items("/alerts")) == 1
