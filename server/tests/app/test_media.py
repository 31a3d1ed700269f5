from uuid import UUID

from beatline.media.storage import get_media_path
from tests.support.builders import build_jpeg, generate_id
from tests.support.clients import read_error, read_json


def test_admin_downloads_an_uploaded_selfie(admin_client, staff_client):
    media = read_json(staff_client.upload_media("selfie", build_jpeg()), 201)

    assert admin_client.get(media["url"]).content == build_jpeg()


def test_replay_keeps_the_first_file(staff_client):
    media_id = generate_id()
    staff_client.upload_media("selfie", build_jpeg(), media_id)

    media = read_json(staff_client.upload_media("selfie", build_jpeg(32, 32), media_id), 200)

    assert staff_client.get(media["url"]).content == build_jpeg()


def test_id_of_another_users_upload_conflicts(staff_client, other_staff_client):
    media_id = generate_id()
    staff_client.upload_media("selfie", build_jpeg(), media_id)

    response = other_staff_client.upload_media("selfie", build_jpeg(), media_id)

    assert read_error(response) == (409, "id_conflict")


def test_staff_cannot_download_another_users_selfie(staff_client, other_staff_client):
    assert other_staff_client.get(staff_client.selfie_url).status_code == 404


def test_staff_can_download_a_site_plan(admin_client, staff_client):
    media = read_json(admin_client.upload_media("sitePlan", build_jpeg()), 201)

    assert staff_client.get(media["url"]).status_code == 200


def test_staff_cannot_upload_a_site_plan(staff_client):
    assert read_error(staff_client.upload_media("sitePlan", build_jpeg())) == (403, "forbidden")


def test_truncated_jpeg_is_rejected(staff_client):
    response = staff_client.upload_media("selfie", build_jpeg(640, 480)[:-500])

    assert read_error(response) == (422, "validation_error")


def test_media_whose_file_is_missing_is_not_found(settings, staff_client):
    media = read_json(staff_client.upload_media("selfie", build_jpeg()), 201)
    get_media_path(settings, staff_client.company.id, UUID(media["id"])).unlink()

    assert read_error(staff_client.get(media["url"])) == (404, "not_found")
