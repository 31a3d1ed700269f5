"""Request bodies and requests for incidents, issues and comments."""

from datetime import UTC, datetime

from tests.support.builders import SITE_CENTER, build_jpeg, generate_id
from tests.support.clients import read_json


def build_issue(**overrides):
    return {
        "id": generate_id(),
        "category": "security",
        "severity": "medium",
        "title": "Cut fence",
        "description": "A gap of one metre beside the gate.",
        **SITE_CENTER,
    } | overrides


def build_incident(**overrides):
    return build_issue(photoUrls=[], createdAt=datetime.now(UTC)) | overrides


def build_sos(**overrides):
    return build_incident(severity="critical", title="SOS", description="", isSos=True) | overrides


def upload_photo(client, content=None):
    return read_json(client.upload_media("incidentPhoto", content or build_jpeg()), 201)["url"]


def update_issue(admin_client, issue, **fields):
    return read_json(admin_client.patch(f"/issues/{issue['id']}", json=fields))


def post_comment(client, issue, **overrides):
    body = {
        "id": generate_id(),
        "incidentId": issue["id"],
        "text": "On my way",
        "at": datetime.now(UTC),
    }
    return client.post("/comments", json=body | overrides)


def post_resolution(client, issue, **overrides):
    body = {"id": generate_id(), "at": datetime.now(UTC)}
    return client.post(f"/issues/{issue['id']}/resolve", json=body | overrides)
