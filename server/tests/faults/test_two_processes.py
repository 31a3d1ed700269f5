from datetime import UTC, datetime

import pytest

from tests.support.builders import build_fix, build_path
from tests.support.captures import post_check_in, post_points
from tests.support.clients import receive_message
from tests.support.processes import run_server_process


@pytest.fixture(scope="module")
def second_server_url(settings):
    with run_server_process(settings) as (base_url, _):
        yield base_url


@pytest.fixture
def staff_client(staff_client, second_server_url):
    """Uses a different API process than `admin_client`."""
    staff_client.base_url = second_server_url
    return staff_client


def test_alert_reaches_a_socket_on_another_process(admin_client, staff_client, shift, check_in_at):
    with admin_client.connect_live_socket() as websocket:
        post_points(staff_client, build_path(check_in_at, [150, 160]))

        assert receive_message(websocket, "alert")["alert"]["type"] == "zoneExit"


def test_zone_edit_applies_at_once_on_another_process(admin_client, staff_client, site):
    distant_fix = build_fix(north_m=300)
    assert post_check_in(staff_client, datetime.now(UTC), **distant_fix).status_code == 422

    admin_client.patch(f"/zones/{site['id']}", json={"radiusM": 400})

    assert post_check_in(staff_client, datetime.now(UTC), **distant_fix).status_code == 201
