"""Each input limit, at the limit and one unit past it."""

import json
from io import BytesIO

import pytest
from PIL import Image

from tests.support.builders import build_jpeg, build_path, get_past_time
from tests.support.captures import post_points
from tests.support.clients import PASSWORD
from tests.support.imports import build_csv, post_import
from tests.support.incidents import build_incident, post_comment, upload_photo
from tests.support.reports import build_range

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE


def assert_limit(valid_response, invalid_response, limit_text):
    assert valid_response.is_success, valid_response.text
    assert invalid_response.status_code in (413, 422)
    assert limit_text in invalid_response.json()["message"]


def build_blank_image(width, height, image_format="JPEG"):
    buffer = BytesIO()
    Image.new("L", (width, height)).save(buffer, image_format)
    return buffer.getvalue()


def test_json_body_size_is_limited(admin_client):
    def send_body(size_bytes):
        content = json.dumps({"name": "Harbour"}).ljust(size_bytes)
        headers = {"Content-Type": "application/json"}
        return admin_client.patch("/company", content=content, headers=headers)

    assert_limit(send_body(MEGABYTE), send_body(MEGABYTE + 1), "1 MB")


def test_location_batch_length_is_limited(staff_client):
    points = build_path(get_past_time(hours=5), [0] * 501)

    assert_limit(post_points(staff_client, points[:500]), post_points(staff_client, points), "500")


@pytest.mark.parametrize(
    ("kind", "max_size_bytes", "limit_text"),
    [
        ("selfie", 400 * KILOBYTE, "400 KB"),
        ("incidentPhoto", 2 * MEGABYTE, "2 MB"),
        ("sitePlan", 10 * MEGABYTE, "10 MB"),
    ],
)
def test_image_file_size_is_limited(admin_client, kind, max_size_bytes, limit_text):
    def upload_image(size_bytes):
        return admin_client.upload_media(kind, build_jpeg().ljust(size_bytes, b"\0"))

    assert_limit(upload_image(max_size_bytes), upload_image(max_size_bytes + 1), limit_text)


@pytest.mark.parametrize(
    ("kind", "width", "max_height", "limit_text"),
    [
        ("selfie", 1280, 1280, "1280 px"),
        ("incidentPhoto", 5000, 5000, "25 megapixels"),
        ("sitePlan", 8000, 5000, "40 megapixels"),
    ],
)
def test_image_dimensions_are_limited(admin_client, kind, width, max_height, limit_text):
    def upload_image(height):
        return admin_client.upload_media(kind, build_blank_image(width, height))

    assert_limit(upload_image(max_height), upload_image(max_height + 1), limit_text)


@pytest.mark.parametrize(
    ("kind", "expected_status"), [("selfie", 422), ("incidentPhoto", 422), ("sitePlan", 201)]
)
def test_only_a_site_plan_can_be_a_png(admin_client, kind, expected_status):
    response = admin_client.upload_media(kind, build_blank_image(8, 8, "PNG"))

    assert response.status_code == expected_status


def test_incident_photo_count_is_limited(staff_client):
    def report_incident(photo_count):
        photo_urls = [upload_photo(staff_client) for _ in range(photo_count)]
        return staff_client.post("/incidents", json=build_incident(photoUrls=photo_urls))

    assert_limit(report_incident(5), report_incident(6), "at most 5")


@pytest.mark.parametrize(("field", "max_length"), [("title", 200), ("description", 5000)])
def test_incident_text_length_is_limited(staff_client, field, max_length):
    def report_incident(length):
        return staff_client.post("/incidents", json=build_incident(**{field: "𠮷" * length}))

    assert_limit(report_incident(max_length), report_incident(max_length + 1), str(max_length))


def test_comment_length_is_limited(staff_client):
    incident = staff_client.create_record("/incidents", build_incident())

    def add_comment(length):
        return post_comment(staff_client, incident, text="𠮷" * length)

    assert_limit(add_comment(5000), add_comment(5001), "5000")


def test_import_file_size_is_limited(admin_client):
    def import_file(size_bytes):
        padding_lines = [" " * 100_000] * 53
        content = build_csv("G-1,Guard,Officer,Gate", *padding_lines)[:size_bytes]
        return post_import(admin_client, content, dryRun=True)

    assert_limit(import_file(5 * MEGABYTE), import_file(5 * MEGABYTE + 1), "5 MB")


@pytest.mark.parametrize(("valid_length", "invalid_length"), [(8, 7), (128, 129)])
def test_password_length_is_limited(staff_client, other_staff_client, valid_length, invalid_length):
    def change_password(client, length):
        body = {"currentPassword": PASSWORD, "newPassword": "x" * length}
        return client.post("/auth/change-password", json=body)

    valid_response = change_password(staff_client, valid_length)
    invalid_response = change_password(other_staff_client, invalid_length)

    assert_limit(valid_response, invalid_response, f"{valid_length} characters")


@pytest.mark.parametrize(("path", "max_size"), [("/patrols", 200), ("/location-points", 5000)])
def test_page_size_is_limited(admin_client, path, max_size):
    def get_page(size):
        return admin_client.get(path, params={"limit": size})

    assert_limit(get_page(max_size), get_page(max_size + 1), str(max_size))


def test_report_range_is_limited(admin_client):
    def get_report(day_count):
        return admin_client.get("/reports/efficiency", params=build_range(day_count=day_count))

    assert_limit(get_report(366), get_report(367), "366")
