from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from beatline.incidents import service
from tests.support.builders import get_future_time, get_past_time, parse_time
from tests.support.clients import read_error, read_json
from tests.support.incidents import build_incident, upload_photo
from tests.support.privacy import delete_user


def test_incident_keeps_its_device_time(staff_client):
    created_at = get_past_time(hours=6)

    incident = staff_client.create_record("/incidents", build_incident(createdAt=created_at))

    assert parse_time(incident["createdAt"]) == created_at
    assert parse_time(incident["syncedAt"]) > get_past_time(minutes=1)


def test_incident_keeps_the_order_of_its_photos(admin_client, staff_client):
    photo_urls = [upload_photo(staff_client) for _ in range(5)]

    staff_client.create_record("/incidents", build_incident(photoUrls=photo_urls))

    assert admin_client.list_items("/incidents")[0]["photoUrls"] == photo_urls


def test_photo_of_another_user_is_not_found(staff_client, other_staff_client):
    body = build_incident(photoUrls=[upload_photo(other_staff_client)])

    assert read_error(staff_client.post("/incidents", json=body)) == (404, "not_found")


def test_replay_returns_the_stored_incident(staff_client):
    body = build_incident()
    incident = staff_client.create_record("/incidents", body)

    assert read_json(staff_client.post("/incidents", json=body | {"title": "Other"})) == incident


def test_id_of_another_users_incident_conflicts(staff_client, other_staff_client):
    body = build_incident()
    staff_client.create_record("/incidents", body)

    assert read_error(other_staff_client.post("/incidents", json=body)) == (409, "id_conflict")


@pytest.mark.parametrize("position", [{"lat": None, "lng": None}, {"lng": None}])
def test_incident_needs_a_position(staff_client, position):
    response = staff_client.post("/incidents", json=build_incident(**position))

    assert read_error(response) == (422, "validation_error")


def test_incident_dated_two_days_ahead_is_rejected(staff_client):
    body = build_incident(createdAt=get_future_time(days=2))

    assert read_error(staff_client.post("/incidents", json=body)) == (422, "future_capture")


def test_mocked_position_is_flagged(staff_client):
    incident = staff_client.create_record("/incidents", build_incident(mocked=True))

    assert incident["flags"] == ["mockLocation"]


def test_deleted_reporter_is_a_former_employee(admin_client, staff_client):
    staff_client.create_record("/incidents", build_incident())

    delete_user(admin_client, staff_client)

    assert admin_client.list_items("/incidents")[0]["reporterName"] == "Former employee"


def test_staff_cannot_read_another_users_incident(staff_client, other_staff_client):
    incident = staff_client.create_record("/incidents", build_incident())

    assert other_staff_client.get(f"/incidents/{incident['id']}").status_code == 404


def test_staff_list_no_incident_of_another_user(staff_client, other_staff_client):
    staff_client.create_record("/incidents", build_incident())

    assert other_staff_client.list_items("/incidents") == []


@pytest.mark.parametrize(
    ("fields", "params"),
    [
        ({"severity": "high"}, {"severity": "high"}),
        ({"category": "safety"}, {"category": "safety"}),
        ({"mocked": True}, {"flag": "mockLocation"}),
        ({"title": "Tank 90% full"}, {"search": "%"}),
        ({"description": "Oil on the quay"}, {"search": "QUAY"}),
        ({"createdAt": "2026-03-01T23:59:00Z"}, {"from": "2026-03-01", "to": "2026-03-01"}),
    ],
)
def test_filter_selects_the_matching_incident(admin_client, staff_client, fields, params):
    staff_client.create_record("/incidents", build_incident())
    expected_incident = staff_client.create_record("/incidents", build_incident(**fields))

    assert admin_client.list_items("/incidents", **params) == [expected_incident]


def test_user_filter_selects_the_reporter(admin_client, staff_client, other_staff_client):
    incident = staff_client.create_record("/incidents", build_incident())
    other_staff_client.create_record("/incidents", build_incident())

    assert admin_client.list_items("/incidents", userId=staff_client.user_id) == [incident]


def test_incident_takes_the_company_of_the_session(staff_client, other_admin_client):
    body = build_incident(companyId=other_admin_client.company.id)

    incident = staff_client.create_record("/incidents", body)

    assert incident["companyId"] == str(staff_client.company.id)


def test_concurrent_use_of_one_id_by_two_users_conflicts(
    staff_client, other_staff_client, monkeypatch
):
    barrier = Barrier(2, timeout=30)

    def wait_for_both_replay_checks(*_):
        barrier.wait()
        return []

    monkeypatch.setattr(service, "resolve_photo_urls", wait_for_both_replay_checks)
    body = build_incident()
    clients = [staff_client, other_staff_client]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda client: client.post("/incidents", json=body), clients)

    assert sorted(response.status_code for response in responses) == [201, 409]
