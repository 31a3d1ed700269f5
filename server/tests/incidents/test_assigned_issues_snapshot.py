import pytest

from tests.support.builders import get_past_time
from tests.support.incidents import (
    build_incident,
    post_comment,
    post_resolution,
    update_issue,
    upload_photo,
)


def list_snapshot_issues(client):
    return client.get_json("/sync/snapshot")["assignedIssues"]


def test_snapshot_holds_the_whole_issue(admin_client, staff_client, other_staff_client):
    body = build_incident(photoUrls=[upload_photo(other_staff_client)])
    incident = other_staff_client.create_record("/incidents", body)
    post_comment(admin_client, incident)

    update_issue(admin_client, incident, assigneeId=staff_client.user_id)

    assert list_snapshot_issues(staff_client) == [admin_client.get_json(f"/issues/{body['id']}")]


def test_snapshot_omits_another_users_issue(other_staff_client, issue):
    assert list_snapshot_issues(other_staff_client) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_resolved_issue_stays_for_7_days(staff_client, issue, age_days, expected_count):
    post_resolution(staff_client, issue, at=get_past_time(days=age_days))

    assert len(list_snapshot_issues(staff_client)) == expected_count
