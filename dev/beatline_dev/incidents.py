"""Seeds the incidents in dev/demo/incidents.json, each reported during a past checkpoint visit."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import uuid4

import time_machine
from pydantic import TypeAdapter

from beatline_dev.api import ApiSession, sign_in
from beatline_dev.demo import (
    CHECKPOINTS_BY_NAME,
    DEMO,
    DEMO_DIRECTORY,
    DemoModel,
    DemoUser,
    convert_to_position,
    derive_id,
)
from beatline_dev.history import list_past_patrols
from beatline_dev.photos import render_scene

STEP_INTERVAL = timedelta(minutes=35)


class DemoComment(DemoModel):
    author: Literal["admin", "assignee"]
    text: str


class DemoIncident(DemoModel):
    hours_ago: int
    checkpoint: str
    category: str
    severity: str
    title: str
    description: str
    status: Literal["open", "assigned", "resolved", "closed"]
    photos: tuple[str, ...] = ()
    comments: tuple[DemoComment, ...] = ()
    is_assigned_to_demo_login: bool = False


def find_visit(incident: DemoIncident, now: datetime) -> tuple[datetime, DemoUser]:
    """Return the visit to the incident's checkpoint that is nearest to its `hours_ago`."""
    target_time = now - timedelta(hours=incident.hours_ago)
    visits = [
        (at, staff)
        for staff, plan in list_past_patrols(now)
        for at, checkpoint in plan.visits
        if checkpoint.name == incident.checkpoint
    ]
    return min(visits, key=lambda visit: abs(visit[0] - target_time))


def report_incident(reporter: ApiSession, incident: DemoIncident, at: datetime) -> str:
    incident_id = derive_id("incident", incident.title)
    photo_urls = [
        reporter.upload_media(str(uuid4()), "incidentPhoto", render_scene(name))
        for name in incident.photos
    ]
    body = {
        "id": incident_id,
        "createdAt": at,
        "photoUrls": photo_urls,
        **incident.model_dump(include={"category", "severity", "title", "description"}),
        **convert_to_position(CHECKPOINTS_BY_NAME[incident.checkpoint]),
    }
    reporter.post("/incidents", body)
    return incident_id


def create_incident(admin: ApiSession, incident: DemoIncident, now: datetime) -> None:
    at, reporter = find_visit(incident, now)
    with time_machine.travel(at) as clock:
        incident_id = report_incident(sign_in(admin.client, DEMO.company, reporter), incident, at)
        if incident.status == "open":
            return
        user = DEMO.company.staff if incident.is_assigned_to_demo_login else reporter
        assignee = sign_in(admin.client, DEMO.company, user)
        issue_path = f"/issues/{incident_id}"
        admin.send_json("PATCH", issue_path, {"assigneeId": derive_id("user", user.employee_id)})
        for comment in incident.comments:
            at += STEP_INTERVAL
            clock.move_to(at)
            author = admin if comment.author == "admin" else assignee
            author.post(
                "/comments",
                {"id": uuid4(), "incidentId": incident_id, "text": comment.text, "at": at},
            )
        at += STEP_INTERVAL
        clock.move_to(at)
        if incident.status in ("resolved", "closed"):
            assignee.post(f"{issue_path}/resolve", {"id": uuid4(), "at": at})
        if incident.status == "closed":
            admin.send_json("PATCH", issue_path, {"status": "closed"})


def create_incidents(admin: ApiSession, now: datetime) -> None:
    content = (DEMO_DIRECTORY / "incidents.json").read_bytes()
    for incident in TypeAdapter(list[DemoIncident]).validate_json(content):
        create_incident(admin, incident, now)
