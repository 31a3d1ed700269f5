"""Sends captures as a phone does. Each function returns the HTTP response."""

from tests.support.builders import build_fix, generate_id


def post_check_in(client, at, **overrides):
    body = {"id": generate_id(), "type": "in", "at": at, "selfieUrl": client.selfie_url}
    return client.post("/attendance", json=body | build_fix() | overrides)


def post_check_out(client, at, **overrides):
    return post_check_in(client, at, type="out", **overrides)


def post_patrol_start(client, at, **overrides):
    body = {
        "id": generate_id(),
        "startedAt": at,
        "startLoc": build_fix(),
        "startSelfieUrl": client.selfie_url,
    }
    return client.post("/patrols", json=body | overrides)


def post_patrol_end(client, patrol, at, **overrides):
    body = {"endedAt": at, "endLoc": build_fix(), "endSelfieUrl": client.selfie_url}
    return client.post(f"/patrols/{patrol['id']}/end", json=body | overrides)


def post_visit(client, patrol, checkpoint, at, **overrides):
    """By default, scan the checkpoint's code at its centre."""
    body = {
        "id": generate_id(),
        "patrolId": patrol["id"],
        "checkpointId": checkpoint["id"],
        "at": at,
        "method": "qr",
        "qrToken": checkpoint["qrToken"],
        "lat": checkpoint["lat"],
        "lng": checkpoint["lng"],
        "accuracyM": 5,
    }
    return client.post("/checkpoint-visits", json=body | overrides)


def post_points(client, points):
    return client.post("/location-points", json={"points": points})
