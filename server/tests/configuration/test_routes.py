from tests.support.builders import build_route, build_zone
from tests.support.clients import read_json


def test_route_keeps_the_order_of_its_checkpoints(admin_client, route):
    reversed_ids = route["checkpointIds"][::-1]

    admin_client.patch(f"/routes/{route['id']}", json={"checkpointIds": reversed_ids})

    assert admin_client.get_json(f"/routes/{route['id']}")["checkpointIds"] == reversed_ids


def test_route_cannot_repeat_a_checkpoint(admin_client, site, checkpoints):
    response = admin_client.post("/routes", json=build_route(site, checkpoints * 2))

    assert list(read_json(response, 422)["fields"]) == ["checkpointIds"]


def test_route_belongs_to_a_zone_of_kind_site(admin_client, checkpoints):
    zone = admin_client.create_record("/zones", build_zone(kind="restricted"))

    response = admin_client.post("/routes", json=build_route(zone, checkpoints))

    assert list(read_json(response, 422)["fields"]) == ["siteId"]
