from concurrent.futures import ThreadPoolExecutor

from tests.support.builders import build_user, build_zone
from tests.support.clients import read_error, read_json

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get_json("/health") == {"status": "ok"}


def test_unknown_path_is_a_json_error(anonymous_client):
    assert read_error(anonymous_client.get("/missing")) == (404, "not_found")


def test_validation_error_names_the_field(admin_client):
    response = admin_client.post("/zones", json=build_zone(center={"lat": 91, "lng": 0}))

    assert list(read_json(response, 422)["fields"]) == ["center.lat"]


def test_not_a_number_is_a_validation_error(staff_client):
    response = staff_client.post("/attendance", content='{"lat": NaN}', headers=JSON_HEADERS)

    assert "lat" in read_json(response, 422)["fields"]


def test_oversized_chunked_body_is_rejected(admin_client):
    chunks = iter([b" " * 2**20, b" "])

    response = admin_client.post("/zones", content=chunks, headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")


def test_concurrent_replays_create_one_record(admin_client):
    body = build_user()

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: admin_client.post("/users", json=body), range(4))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


def test_pages_cover_rows_with_equal_sort_values_once(admin_client):
    expected_ids = {admin_client.create_record("/zones", build_zone())["id"] for _ in range(3)}

    first_page = admin_client.get_json("/zones", limit=2)
    second_page = admin_client.get_json("/zones", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [zone["id"] for zone in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(expected_ids)
    assert second_page["nextCursor"] is None


def test_invalid_cursor_is_a_validation_error(admin_client):
    response = admin_client.get("/zones", params={"cursor": "invalid"})

    assert read_error(response) == (422, "validation_error")
