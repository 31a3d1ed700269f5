import pytest

from tests.support.builders import build_jpeg, build_site_plan
from tests.support.clients import read_error, read_json


@pytest.fixture
def body(admin_client):
    image = read_json(admin_client.upload_media("sitePlan", build_jpeg()), 201)
    return build_site_plan(image["url"])


def test_site_plan_reaches_the_snapshot(admin_client, staff_client, body):
    admin_client.create_record("/site-plans", body)

    assert staff_client.get_json("/sync/snapshot")["sitePlans"] == [body]


def test_site_plan_can_span_the_antimeridian(admin_client, body):
    response = admin_client.post("/site-plans", json=body | {"west": 179.99, "east": -179.99})

    assert response.status_code == 201


@pytest.mark.parametrize("edge", [{"north": 48.0}, {"east": 11.0}])
def test_reversed_edges_are_rejected(admin_client, body, edge):
    admin_client.create_record("/site-plans", body)

    response = admin_client.patch(f"/site-plans/{body['id']}", json=edge)

    assert read_error(response) == (422, "validation_error")


def test_selfie_cannot_become_a_site_plan(admin_client, staff_client, body):
    response = admin_client.post("/site-plans", json=body | {"imageUrl": staff_client.selfie_url})

    assert read_error(response) == (422, "wrong_media_kind")


def test_deleted_site_plan_is_not_listed(admin_client, body):
    admin_client.create_record("/site-plans", body)

    admin_client.delete(f"/site-plans/{body['id']}")

    assert admin_client.list_items("/site-plans") == []
