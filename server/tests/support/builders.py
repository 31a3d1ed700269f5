"""Request bodies with valid defaults. Keyword arguments override fields by their wire names."""

import math
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

from beatline.geo.positions import METRES_PER_DEGREE

SITE_CENTER = {"lat": 48.1, "lng": 11.5}
SITE_RADIUS_M = 100


def generate_id():
    return str(uuid4())


def get_past_time(**duration):
    return datetime.now(UTC) - timedelta(**duration)


def get_future_time(**duration):
    return datetime.now(UTC) + timedelta(**duration)


def offset_time(at, **duration):
    return at + timedelta(**duration)


def parse_time(value):
    return datetime.fromisoformat(value)


def offset_position(origin=SITE_CENTER, north_m=0, east_m=0):
    metres_per_lng_degree = METRES_PER_DEGREE * math.cos(math.radians(origin["lat"]))
    return {
        "lat": origin["lat"] + north_m / METRES_PER_DEGREE,
        "lng": origin["lng"] + east_m / metres_per_lng_degree,
    }


def build_fix(north_m=0, east_m=0, accuracy_m=5):
    """Return a fix at the given offset from the centre of the default site."""
    return offset_position(north_m=north_m, east_m=east_m) | {"accuracyM": accuracy_m}


def build_jpeg(width=64, height=48):
    buffer = BytesIO()
    Image.linear_gradient("L").resize((width, height)).save(buffer, "JPEG")
    return buffer.getvalue()


def build_user(**overrides):
    return {
        "id": generate_id(),
        "employeeId": f"G-{uuid4().hex[:8]}",
        "name": "Gita Guard",
        "role": "staff",
        "jobTitle": "Security officer",
        "department": "Operations",
    } | overrides


def build_zone(**overrides):
    return {
        "id": generate_id(),
        "name": "Main site",
        "kind": "site",
        "shape": "circle",
        "center": SITE_CENTER,
        "radiusM": SITE_RADIUS_M,
        "alertOnEnter": False,
        "alertOnExit": True,
    } | overrides


def build_checkpoint(north_m=0, **overrides):
    return {
        "id": generate_id(),
        "name": f"Post {north_m}",
        **offset_position(north_m=north_m),
        "radiusM": 15,
        "selfieRequired": False,
    } | overrides


def build_site_plan(image_url, **overrides):
    bounds = {"north": 48.11, "south": 48.09, "east": 11.51, "west": 11.49}
    return {"id": generate_id(), "name": "Ground floor", "imageUrl": image_url} | bounds | overrides


def build_route(site, checkpoints, **overrides):
    return {
        "id": generate_id(),
        "name": "Fence line",
        "siteId": site["id"],
        "checkpointIds": [checkpoint["id"] for checkpoint in checkpoints],
        "expectedMinutes": 45,
    } | overrides


def build_assignment(route, user_id, starts_at, duration_minutes=60, **overrides):
    """`starts_at` must be in the company's time zone."""
    return {
        "id": generate_id(),
        "routeId": route["id"],
        "userId": user_id,
        "date": starts_at.date(),
        "windowStart": starts_at.time(),
        "windowEnd": offset_time(starts_at, minutes=duration_minutes).time(),
    } | overrides


def build_point(at, north_m=0, east_m=0, accuracy_m=5, **overrides):
    return {"id": generate_id(), "at": at} | build_fix(north_m, east_m, accuracy_m) | overrides


def build_path(start_at, north_offsets_m, accuracy_m=5, interval_s=30):
    """Return one point for each offset, the first of them `interval_s` after `start_at`."""
    return [
        build_point(offset_time(start_at, seconds=index * interval_s), north_m, 0, accuracy_m)
        for index, north_m in enumerate(north_offsets_m, start=1)
    ]
