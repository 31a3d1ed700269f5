import pytest

from tests.support.builders import build_checkpoint
from tests.support.clients import read_json


@pytest.mark.parametrize(
    ("radius_m", "expected_status"), [(9, 422), (10, 201), (200, 201), (201, 422)]
)
def test_checkpoint_radius_is_10_to_200_m(admin_client, radius_m, expected_status):
    response = admin_client.post("/checkpoints", json=build_checkpoint(radiusM=radius_m))

    assert response.status_code == expected_status


def test_moving_a_checkpoint_keeps_its_token(admin_client, checkpoints):
    response = admin_client.patch(f"/checkpoints/{checkpoints[0]['id']}", json={"lat": 48.2})

    assert read_json(response) == checkpoints[0] | {"lat": 48.2}
