import pytest

from tests.support.builders import get_past_time
from tests.support.clients import read_json, receive_message
from tests.support.incidents import build_incident, build_issue, build_sos


def list_alert_types(admin_client):
    return [alert["type"] for alert in admin_client.list_items("/alerts")]


def acknowledge_only_alert(admin_client):
    [alert] = admin_client.list_items("/alerts")
    return read_json(admin_client.post(f"/alerts/{alert['id']}/acknowledge"))


def test_sos_without_a_position_raises_only_the_sos_alert(admin_client, staff_client):
    staff_client.create_record("/incidents", build_sos(lat=None, lng=None))

    assert list_alert_types(admin_client) == ["sos"]


def test_replayed_sos_raises_no_second_alert(admin_client, staff_client):
    body = build_sos()
    staff_client.create_record("/incidents", body)

    read_json(staff_client.post("/incidents", json=body))

    assert list_alert_types(admin_client) == ["sos"]


def test_sos_is_always_critical(staff_client):
    incident = staff_client.create_record("/incidents", build_sos(severity="low"))

    assert incident["severity"] == "critical"


def test_sos_reaches_the_live_socket(admin_client, staff_client):
    with admin_client.connect_live_socket() as websocket:
        websocket.recv(timeout=10)

        incident = staff_client.create_record("/incidents", build_sos())

        assert receive_message(websocket, "alert")["alert"]["incidentId"] == incident["id"]


@pytest.mark.parametrize("age_days", [-400, 400])
def test_sos_with_any_device_time_is_accepted(staff_client, age_days):
    body = build_sos(createdAt=get_past_time(days=age_days))

    sos = staff_client.create_record("/incidents", body)

    assert (sos["id"], sos["sosAcknowledgedAt"]) == (body["id"], None)


def test_reporter_sees_the_acknowledgement(admin_client, staff_client):
    staff_client.create_record("/incidents", build_sos())

    alert = acknowledge_only_alert(admin_client)

    [incident] = staff_client.list_items("/incidents")
    assert incident["sosAcknowledgedAt"] == alert["acknowledgedAt"]


def test_critical_incident_raises_an_alert(admin_client, staff_client):
    staff_client.create_record("/incidents", build_incident(severity="critical"))

    assert list_alert_types(admin_client) == ["criticalIncident"]


def test_critical_issue_by_an_admin_raises_an_alert(admin_client):
    admin_client.create_record("/issues", build_issue(severity="critical"))

    assert list_alert_types(admin_client) == ["criticalIncident"]


def test_high_severity_raises_no_alert(admin_client, staff_client):
    staff_client.create_record("/incidents", build_incident(severity="high"))

    assert list_alert_types(admin_client) == []


def test_acknowledgement_of_a_critical_incident_does_not_reach_staff(admin_client, staff_client):
    staff_client.create_record("/incidents", build_incident(severity="critical"))

    acknowledge_only_alert(admin_client)

    assert staff_client.list_items("/incidents")[0]["sosAcknowledgedAt"] is None
