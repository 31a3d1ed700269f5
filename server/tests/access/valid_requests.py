"""Valid requests for any operation, in which one field can name another dataset's record."""

from datetime import UTC, datetime

from tests.access.expectations import RECORD_KINDS_BY_PATH
from tests.support.builders import (
    build_assignment,
    build_checkpoint,
    build_fix,
    build_route,
    build_site_plan,
    build_user,
    build_zone,
    generate_id,
    get_past_time,
)
from tests.support.incidents import build_incident, build_issue
from tests.support.privacy import build_account_request
from tests.support.schedules import build_schedule, get_date


def get_reference(operation, field, dataset):
    """Return the value with which `field`, a location and a name, names a record of `dataset`."""
    location, name = field
    if (operation.path, location, name) == ("/issues/{id}/resolve", "body", "id"):
        return dataset.get_id("issue_event")
    if name == "id":
        [path] = [path for path in RECORD_KINDS_BY_PATH if operation.path.startswith(path)]
        return dataset.get_id(RECORD_KINDS_BY_PATH[path])
    values_by_name = {
        "assigneeId": dataset.get_id("user"),
        "assignmentId": dataset.get_id("assignment"),
        "checkpointId": dataset.get_id("checkpoint"),
        "checkpointIds": [dataset.get_id("checkpoint")],
        "endSelfieUrl": dataset.get_url("selfie"),
        "imageUrl": dataset.get_url("plan_image"),
        "incidentId": dataset.get_id("incident"),
        "patrolId": dataset.get_id("patrol"),
        "photoUrls": [dataset.get_url("photo")],
        "routeId": dataset.get_id("route"),
        "selfieUrl": dataset.get_url("selfie"),
        "shiftId": dataset.get_id("shift"),
        "siteId": dataset.get_id("zone"),
        "startSelfieUrl": dataset.get_url("selfie"),
        "userId": dataset.get_id("user"),
        "zoneId": dataset.get_id("zone"),
    }
    return values_by_name[name]


def build_capture_bodies(dataset):
    now = datetime.now(UTC)
    capture = {"id": generate_id(), "at": now}
    selfie_url = dataset.get_url("selfie")
    visit = {"patrolId": dataset.get_id("patrol"), "checkpointId": dataset.get_id("checkpoint")}
    return {
        "/account-requests": build_account_request(),
        "/attendance": capture | build_fix() | {"type": "out", "selfieUrl": selfie_url},
        "/checkpoint-visits": capture | build_fix() | visit | {"method": "gps"},
        "/comments": capture | {"incidentId": dataset.get_id("incident"), "text": "Seen"},
        "/incidents": build_incident(),
        "/issues/{id}/resolve": capture,
        "/patrols": {
            "id": generate_id(),
            "startedAt": dataset.records["shift"]["checkInAt"],
            "startLoc": build_fix(),
            "startSelfieUrl": selfie_url,
        },
        "/patrols/{id}/end": {"endedAt": now, "endLoc": build_fix(), "endSelfieUrl": selfie_url},
    }


def build_admin_bodies(dataset):
    records = dataset.records
    user_id = dataset.get_id("user")
    correction = {
        "id": generate_id(),
        "shiftId": dataset.get_id("shift"),
        "userId": user_id,
        "siteId": dataset.get_id("zone"),
        "checkInAt": get_past_time(hours=5),
        "checkOutAt": get_past_time(hours=4),
        "reason": "Gate log",
    }
    return {
        "/assignments": build_assignment(records["route"], user_id, datetime.now(UTC)),
        "/assignments/{id}/reassign": {"id": generate_id(), "userId": dataset.admin.user_id},
        "/checkpoints": build_checkpoint(),
        "/issues": build_issue(),
        "/routes": build_route(records["zone"], [records["checkpoint"]]),
        "/schedules": build_schedule(records["route"], user_id),
        "/site-plans": build_site_plan(dataset.get_url("plan_image")),
        "/timesheet-corrections/additions": correction,
        "/timesheet-corrections/adjustments": correction,
        "/timesheet-corrections/exclusions": correction,
        "/users": build_user(),
        "/zones": build_zone(),
    }


def send_request(client, operation, dataset, replacements=None):
    """Call `operation` on the records of `dataset`.

    `replacements` maps the location and name of a field to the value that it gets instead.
    """
    dates = {"from": get_date(-1), "startDate": get_date(-1), "to": get_date(0)}
    bodies = build_capture_bodies(dataset) | build_admin_bodies(dataset)
    request = {"path": {}, "query": {}, "body": bodies.get(operation.path, {})}
    for parameter in operation.parameters:
        location, name = field = parameter["in"], parameter["name"]
        if parameter["required"]:
            request[location][name] = dates.get(name) or get_reference(operation, field, dataset)
    for (location, name), value in (replacements or {}).items():
        request[location][name] = value

    return client.request(
        operation.method,
        operation.path.format(**request["path"]),
        params=request["query"],
        json=request["body"] if "requestBody" in operation.definition else None,
    )
