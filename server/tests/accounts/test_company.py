import pytest

from tests.support.clients import read_json


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "Quay Watch"),
        ("timezone", "Asia/Kolkata"),
        ("maxShiftHours", 24),
        ("signalLostMinutes", 5),
        ("emergencyPhone", "112"),
        ("emergencyPhone", "+44 (0)20 7946-0123"),
        ("tileUrl", "https://{s}.tiles.example.com/{z}/{x}/{y}{r}.png?key=a-1"),
        ("tileUrl", "http://maps:8080/tile?z={z}&x={x}&y={y}"),
    ],
)
def test_valid_setting_is_stored(admin_client, field, value):
    original_company = admin_client.get_json("/company")

    admin_client.patch("/company", json={field: value})

    assert admin_client.get_json("/company") == original_company | {field: value}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", None),
        ("timezone", "Mars/Olympus"),
        ("maxShiftHours", 0),
        ("signalLostMinutes", 241),
        ("emergencyPhone", "control room"),
        ("emergencyPhone", "*21*555#"),
        ("tileUrl", "https://tiles.example.com/{z}/{x}.png"),
        ("tileUrl", "ftp://tiles.example.com/{z}/{x}/{y}"),
        ("tileUrl", "https://example.com; script-src */{z}/{x}/{y}"),
        ("tileUrl", "https://example.com\n/{z}/{x}/{y}"),
        ("tileUrl", "https://user:secret@example.com/{z}/{x}/{y}"),
        ("tileUrl", "https://example.com/{style}/{z}/{x}/{y}"),
    ],
)
def test_invalid_setting_is_named(admin_client, field, value):
    response = admin_client.patch("/company", json={field: value})

    assert list(read_json(response, 422)["fields"]) == [field]


def test_empty_text_clears_an_optional_setting(admin_client):
    admin_client.patch("/company", json={"emergencyPhone": "112"})

    response = admin_client.patch("/company", json={"emergencyPhone": " "})

    assert read_json(response)["emergencyPhone"] is None
