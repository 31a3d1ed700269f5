from datetime import UTC, datetime

from tests.support.builders import build_zone, offset_position
from tests.support.captures import post_check_in
from tests.support.clients import read_error, read_json


def build_polygon(*offsets_m):
    vertices = [offset_position(north_m=north_m, east_m=east_m) for north_m, east_m in offsets_m]
    return {"shape": "polygon", "polygon": vertices}


def test_self_intersecting_ring_gets_a_message_that_says_so(admin_client):
    body = build_zone(**build_polygon((0, 0), (100, 100), (100, 0), (0, 100)))

    assert "crosses itself" in read_json(admin_client.post("/zones", json=body), 422)["message"]


def test_ring_may_repeat_its_first_vertex(admin_client):
    body = build_zone(**build_polygon((0, 0), (100, 0), (0, 100), (0, 0)))

    assert admin_client.post("/zones", json=body).status_code == 201


def test_ring_without_area_is_rejected(admin_client):
    body = build_zone(**build_polygon((0, 0), (0, 0), (0, 0)))

    assert read_error(admin_client.post("/zones", json=body)) == (422, "validation_error")


def test_circle_needs_a_radius(admin_client):
    response = admin_client.post("/zones", json=build_zone(radiusM=None))

    assert "radiusM" in read_json(response, 422)["message"]


def test_changing_the_shape_clears_the_previous_geometry(admin_client, site):
    body = build_polygon((0, 0), (100, 0), (0, 100))

    zone = read_json(admin_client.patch(f"/zones/{site['id']}", json=body))

    assert (zone["polygon"], zone["center"], zone["radiusM"]) == (body["polygon"], None, None)


def test_renaming_starts_no_revision(admin_client, staff_client, site):
    snapshot_at = datetime.now(UTC)
    admin_client.patch(f"/zones/{site['id']}", json={"name": "Renamed"})

    response = post_check_in(staff_client, datetime.now(UTC), snapshotAt=snapshot_at)

    assert response.json()["flags"] == []


def test_list_filters_by_the_current_kind(admin_client, site):
    admin_client.patch(f"/zones/{site['id']}", json={"kind": "restricted"})

    assert admin_client.list_items("/zones", kind="site") == []


def test_archived_zone_is_not_listed(admin_client, site):
    admin_client.delete(f"/zones/{site['id']}")

    assert admin_client.list_items("/zones") == []


def test_archived_zone_cannot_be_edited(admin_client, site):
    admin_client.delete(f"/zones/{site['id']}")

    response = admin_client.patch(f"/zones/{site['id']}", json={"radiusM": 50})

    assert read_error(response) == (409, "archived")


def test_check_in_from_before_the_archiving_is_accepted(
    admin_client, staff_client, site, check_in_at
):
    admin_client.delete(f"/zones/{site['id']}")

    assert post_check_in(staff_client, check_in_at).status_code == 201
