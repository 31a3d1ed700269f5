from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.builders import build_jpeg
from tests.support.clients import read_json
from tests.support.incidents import build_incident, update_issue, upload_photo

ORIENTATION_ROTATE_90 = 6
OWNER_NAME = b"Gita Guard"


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_ROTATE_90
    exif[ExifTags.Base.Artist] = OWNER_NAME.decode()
    return exif.tobytes()


def build_landscape_jpeg(**metadata):
    buffer = BytesIO()
    Image.new("RGB", (64, 48)).save(buffer, "JPEG", **metadata)
    return buffer.getvalue()


def upload_and_download_photo(client, content):
    return client.get(upload_photo(client, content)).content


@pytest.fixture
def incident(other_staff_client):
    body = build_incident(photoUrls=[upload_photo(other_staff_client)])
    return other_staff_client.create_record("/incidents", body)


def test_photo_is_stored_upright(staff_client):
    content = upload_and_download_photo(staff_client, build_landscape_jpeg(exif=build_exif()))

    assert Image.open(BytesIO(content)).size == (48, 64)


@pytest.mark.parametrize(
    "metadata",
    [
        pytest.param({"exif": build_exif()}, id="exif"),
        pytest.param({"exif": b"Exif\0\0" + OWNER_NAME, "dpi": (72, 72)}, id="corrupt-exif"),
        pytest.param({"xmp": OWNER_NAME}, id="xmp"),
        pytest.param({"comment": OWNER_NAME}, id="comment"),
    ],
)
def test_photo_is_stored_without_metadata(staff_client, metadata):
    content = upload_and_download_photo(staff_client, build_landscape_jpeg(**metadata))

    assert OWNER_NAME not in content


def test_photo_without_metadata_is_not_encoded_again(staff_client):
    assert upload_and_download_photo(staff_client, build_jpeg()) == build_jpeg()


def test_selfie_keeps_its_metadata(staff_client):
    content = build_landscape_jpeg(exif=build_exif())

    media = read_json(staff_client.upload_media("selfie", content), 201)

    assert staff_client.get(media["url"]).content == content


def test_assignee_downloads_the_issues_photo(admin_client, staff_client, incident):
    update_issue(admin_client, incident, assigneeId=staff_client.user_id)

    assert staff_client.get(incident["photoUrls"][0]).status_code == 200


def test_former_assignee_cannot_download_the_photo(admin_client, staff_client, incident):
    update_issue(admin_client, incident, assigneeId=staff_client.user_id)
    update_issue(admin_client, incident, assigneeId=None)

    assert staff_client.get(incident["photoUrls"][0]).status_code == 404
