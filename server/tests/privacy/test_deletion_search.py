"""Searches every table and the media directory for the data of one user."""

from uuid import UUID

import pytest
from sqlalchemy import MetaData, select

from tests.support.builders import build_jpeg, build_path, offset_time
from tests.support.captures import (
    post_check_in,
    post_check_out,
    post_patrol_end,
    post_patrol_start,
    post_points,
    post_visit,
)
from tests.support.clients import read_json
from tests.support.environment import wait_until
from tests.support.incidents import build_incident, build_issue, post_comment, upload_photo
from tests.support.privacy import create_account_request, delete_user
from tests.support.reports import post_addition

PROFILE = {
    "name": "Zofia Quillfeather",
    "employeeId": "ZQ-90417",
    "phoneWork": "+44 7700 900417",
    "email": "zq90417@example.com",
}
MENTION = " / ".join(PROFILE.values())
# Every fix of the user has this longitude, which no zone or checkpoint has.
LONGITUDE = 11.500031415
FIX = {"lat": 48.1, "lng": LONGITUDE, "accuracyM": 5}


@pytest.fixture
def staff_client(client_factory, admin_client):
    return client_factory.create_user(admin_client, **PROFILE)


def record_patrols(client, assignment, checkpoint, check_in_at):
    """Record one completed patrol, then one that leaves the site and is never ended."""
    times = [offset_time(check_in_at, minutes=minutes) for minutes in range(10, 40, 5)]
    read_json(post_check_in(client, check_in_at, **FIX), 201)
    patrol = post_patrol_start(client, times[0], startLoc=FIX, assignmentId=assignment["id"]).json()
    post_visit(client, patrol, checkpoint, times[1], lng=LONGITUDE, selfieUrl=client.selfie_url)
    post_patrol_end(client, patrol, times[2], endLoc=FIX, endReason=MENTION)
    post_patrol_start(client, times[3], startLoc=FIX)
    post_points(client, [point | {"lng": LONGITUDE} for point in build_path(times[4], [150, 160])])
    read_json(post_check_out(client, times[5], **FIX), 201)


def record_incidents(admin_client, client):
    body = build_incident(lng=LONGITUDE, severity="critical", photoUrls=[upload_photo(client)])
    incident = client.create_record("/incidents", body)
    post_comment(admin_client, incident, text=MENTION)
    issue = build_issue(title=MENTION, description=MENTION, severity="critical")
    admin_client.create_record("/issues", issue | {"assigneeId": client.user_id})


@pytest.fixture(autouse=True)
def history(admin_client, staff_client, site, assignment, checkpoints, check_in_at):
    record_patrols(staff_client, assignment, checkpoints[0], check_in_at)
    record_incidents(admin_client, staff_client)
    shift_times = offset_time(check_in_at, hours=-3), offset_time(check_in_at, hours=-2)
    read_json(post_addition(admin_client, staff_client, site, *shift_times, reason=MENTION), 201)
    create_account_request(staff_client, "deleteData")
    for unattached_kind in ("selfie", "incidentPhoto"):
        read_json(staff_client.upload_media(unattached_kind, build_jpeg()), 201)
    read_json(admin_client.patch(f"/users/{staff_client.user_id}", json={"jobTitle": "Lead"}))
    staff_client.post("/auth/login", json=staff_client.credentials | {"password": "incorrect"})


def find_tables_containing(database, company_id, values):
    """Search the tables that the database has, whether or not a model describes them."""
    metadata = MetaData()
    table_names = set()
    with database.engine.connect() as connection:
        metadata.reflect(connection)
        for table in metadata.tables.values():
            statement = select(table)
            if "company_id" in table.columns:
                statement = statement.where(table.c.company_id == company_id.bytes)
            content = repr([tuple(row) for row in connection.execute(statement)]).casefold()
            if any(str(value).casefold() in content for value in values):
                table_names.add(table.name)
    return table_names


def list_media_urls_on_disk(settings, company_id):
    paths = (settings.media_directory / company_id.hex).rglob("*")
    return [f"/media/{UUID(path.name)}" for path in paths if path.is_file()]


def test_no_table_keeps_the_name_employee_id_phone_or_email(database, admin_client, staff_client):
    company_id = admin_client.company.id
    tables_before = find_tables_containing(database, company_id, PROFILE.values())

    delete_user(admin_client, staff_client)

    assert tables_before >= {"users", "incidents", "comments", "patrols"}
    assert find_tables_containing(database, company_id, PROFILE.values()) == set()


def test_only_incidents_keep_coordinates(database, admin_client, staff_client):
    company_id = admin_client.company.id
    tables_before = find_tables_containing(database, company_id, [LONGITUDE])

    delete_user(admin_client, staff_client)

    assert tables_before >= {"attendance", "checkpoint_visits", "location_points", "shift_tracks"}
    assert find_tables_containing(database, company_id, [LONGITUDE]) == {"incidents"}


def test_only_incident_photos_remain_on_disk(settings, admin_client, staff_client):
    company_id = admin_client.company.id
    urls_before = list_media_urls_on_disk(settings, company_id)
    [incident] = staff_client.list_items("/incidents")

    delete_user(admin_client, staff_client)

    assert staff_client.selfie_url in urls_before
    wait_until(lambda: list_media_urls_on_disk(settings, company_id) == incident["photoUrls"])


@pytest.mark.parametrize("path", ["/alerts", "/zone-events"])
def test_no_alert_or_zone_event_remains(admin_client, staff_client, path):
    items_before = admin_client.list_items(path, userId=staff_client.user_id)

    delete_user(admin_client, staff_client)

    assert items_before != []
    assert admin_client.list_items(path, userId=staff_client.user_id) == []
