"""One record of every kind, in one company."""

from dataclasses import dataclass

from tests.support.builders import (
    build_assignment,
    build_checkpoint,
    build_jpeg,
    build_path,
    build_route,
    build_site_plan,
    build_zone,
    get_past_time,
    offset_time,
)
from tests.support.captures import post_check_in, post_patrol_start, post_points, post_visit
from tests.support.clients import ApiClient, read_json
from tests.support.incidents import build_incident, post_comment, update_issue
from tests.support.privacy import create_account_request
from tests.support.reports import post_addition
from tests.support.schedules import build_schedule


@dataclass(frozen=True)
class Dataset:
    admin: ApiClient
    # Owns every record that belongs to a user.
    owner: ApiClient
    # Response bodies by record kind.
    records: dict

    def get_id(self, kind):
        return self.records[kind]["id"]

    def get_url(self, media_kind):
        return self.records[media_kind]["url"]

    def find_ids(self, text):
        """Return the ids of this dataset's records that `text` contains."""
        return {record["id"] for record in self.records.values() if record["id"] in text}


def create_configuration(admin, owner, starts_at):
    zone = admin.create_record("/zones", build_zone())
    checkpoint = admin.create_record("/checkpoints", build_checkpoint(zoneId=zone["id"]))
    route = admin.create_record("/routes", build_route(zone, [checkpoint]))
    plan_image = read_json(admin.upload_media("sitePlan", build_jpeg()), 201)
    assignment = build_assignment(route, owner.user_id, offset_time(starts_at, hours=3))
    return {
        "user": owner.get_json("/me"),
        "zone": zone,
        "checkpoint": checkpoint,
        "route": route,
        "plan_image": plan_image,
        "site_plan": admin.create_record("/site-plans", build_site_plan(plan_image["url"])),
        "assignment": admin.create_record("/assignments", assignment),
        "schedule": admin.create_record("/schedules", build_schedule(route, owner.user_id)),
    }


def create_shift_records(admin, owner, starts_at, configuration):
    check_in = read_json(post_check_in(owner, offset_time(starts_at, minutes=-10)), 201)
    assignment = build_assignment(configuration["route"], owner.user_id, starts_at)
    assignment_id = admin.create_record("/assignments", assignment)["id"]
    patrol = read_json(post_patrol_start(owner, starts_at, assignmentId=assignment_id), 201)
    visit_at = offset_time(starts_at, minutes=1)
    visit = read_json(post_visit(owner, patrol, configuration["checkpoint"], visit_at), 201)
    read_json(post_points(owner, build_path(visit_at, [150, 160])))
    return {
        "selfie": read_json(owner.upload_media("selfie", build_jpeg()), 201),
        "attendance": check_in,
        "shift": owner.get_json(f"/shifts/{check_in['shiftId']}"),
        "patrol": patrol,
        "visit": visit,
        "alert": admin.list_items("/alerts")[0],
    }


def create_incident_records(admin, owner):
    photo = read_json(owner.upload_media("incidentPhoto", build_jpeg()), 201)
    incident = owner.create_record("/incidents", build_incident(photoUrls=[photo["url"]]))
    update_issue(admin, incident, assigneeId=owner.user_id)
    return {
        "photo": photo,
        "incident": incident,
        "issue_event": admin.get_json(f"/issues/{incident['id']}")["events"][0],
        "comment": read_json(post_comment(owner, incident), 201),
    }


def create_dataset(client_factory, admin, owner_role="staff"):
    owner = client_factory.create_user(admin, role=owner_role)
    starts_at = get_past_time(hours=1)
    records = create_configuration(admin, owner, starts_at)
    records |= create_shift_records(admin, owner, starts_at, records)
    records |= create_incident_records(admin, owner)
    records["account_request"] = create_account_request(owner)
    added_shift_times = get_past_time(hours=9), get_past_time(hours=8)
    addition = post_addition(admin, owner, records["zone"], *added_shift_times)
    records["correction"] = read_json(addition, 201)
    return Dataset(admin, owner, records)
