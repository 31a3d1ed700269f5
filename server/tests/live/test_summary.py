from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.builders import build_zone, generate_id
from tests.support.incidents import build_sos


@pytest.fixture
def noon_timezone():
    """A time zone in which the current hour is 12."""
    return f"Etc/GMT{datetime.now(UTC).hour - 12:+d}"


@pytest.fixture
def admin_client(client_factory, noon_timezone):
    return client_factory.create_company_admin(timezone=noon_timezone)


@pytest.fixture
def create_assignment(admin_client, staff_client, route, noon_timezone):
    def post_assignment(window_end, day_offset=0):
        today = datetime.now(ZoneInfo(noon_timezone)).date()
        body = {
            "id": generate_id(),
            "routeId": route["id"],
            "userId": staff_client.user_id,
            "date": (today + timedelta(days=day_offset)).isoformat(),
            "windowStart": "00:00",
            "windowEnd": window_end,
        }
        admin_client.create_record("/assignments", body)

    return post_assignment


@pytest.fixture
def alert(admin_client, staff_client, shift):
    staff_client.create_record("/incidents", build_sos())
    [alert] = admin_client.list_items("/alerts")
    return alert


def get_counts(client, **params):
    summary = client.get_json("/live/summary", **params)
    return {"missed": summary["missedTodayCount"], "open": summary["openAlertCount"]}


def test_assignment_missed_today_is_counted(admin_client, create_assignment):
    create_assignment(window_end="01:00")

    assert get_counts(admin_client)["missed"] == 1


def test_assignment_missed_yesterday_is_not_counted(admin_client, create_assignment):
    create_assignment(window_end="23:00", day_offset=-1)

    assert get_counts(admin_client)["missed"] == 0


def test_assignment_with_an_open_window_is_not_counted(admin_client, create_assignment):
    create_assignment(window_end="23:00")

    assert get_counts(admin_client)["missed"] == 0


def test_open_alert_is_counted(admin_client, alert):
    assert get_counts(admin_client)["open"] == 1


def test_acknowledged_alert_is_not_counted(admin_client, alert):
    admin_client.post(f"/alerts/{alert['id']}/acknowledge")

    assert get_counts(admin_client)["open"] == 0


def test_site_filter_limits_the_counts(admin_client, site, alert, create_assignment):
    create_assignment(window_end="01:00")
    other_site = admin_client.create_record("/zones", build_zone(name="Other site"))

    assert get_counts(admin_client, siteId=site["id"]) == {"missed": 1, "open": 1}
    assert get_counts(admin_client, siteId=other_site["id"]) == {"missed": 0, "open": 0}


def test_another_company_is_not_counted(other_admin_client, alert, create_assignment):
    create_assignment(window_end="01:00")

    assert get_counts(other_admin_client) == {"missed": 0, "open": 0}
