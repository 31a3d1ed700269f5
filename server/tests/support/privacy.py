"""Account requests, deactivation and deletion through the API."""

from uuid import UUID

from beatline.media.storage import get_media_path
from tests.support.builders import generate_id, get_past_time
from tests.support.clients import read_json


def build_account_request(request_type="deactivate", **overrides):
    return {"id": generate_id(), "type": request_type, "at": get_past_time(minutes=1)} | overrides


def create_account_request(client, request_type="deactivate"):
    return client.create_record("/account-requests", build_account_request(request_type))


def deactivate_user(admin_client, user_client):
    return read_json(admin_client.post(f"/users/{user_client.user_id}/deactivate"))


def reactivate_user(admin_client, user_client):
    return read_json(admin_client.post(f"/users/{user_client.user_id}/reactivate"))


def delete_user(admin_client, user_client):
    deactivate_user(admin_client, user_client)
    return read_json(admin_client.post(f"/users/{user_client.user_id}/delete-data"))


def get_file_path(settings, client, media):
    return get_media_path(settings, client.company.id, UUID(media["id"]))
