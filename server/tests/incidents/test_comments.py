from datetime import timedelta

import pytest

from tests.support.builders import generate_id, get_past_time
from tests.support.clients import read_error, read_json
from tests.support.incidents import post_comment, update_issue


def test_assignee_reads_all_comments_in_device_time_order(admin_client, staff_client, issue):
    post_comment(admin_client, issue)
    post_comment(staff_client, issue, at=get_past_time(minutes=5))

    comments = staff_client.list_items("/comments", incidentId=issue["id"])

    assert [comment["authorName"] for comment in comments] == ["Gita Guard", "Ada Admin"]


def test_replay_returns_the_stored_comment(staff_client, issue):
    comment_id = generate_id()
    comment = read_json(post_comment(staff_client, issue, id=comment_id), 201)

    assert read_json(post_comment(staff_client, issue, id=comment_id)) == comment


@pytest.mark.parametrize("change", [{"assigneeId": None}, {"status": "closed"}])
def test_offline_comment_survives_an_admins_change(admin_client, staff_client, issue, change):
    update_issue(admin_client, issue, **change)

    comment = read_json(post_comment(staff_client, issue), 201)

    assert admin_client.get_json(f"/issues/{issue['id']}")["comments"] == [comment]


def test_former_assignee_cannot_comment_after_7_days(admin_client, staff_client, issue, clock):
    update_issue(admin_client, issue, assigneeId=None)
    clock.shift(timedelta(days=8))

    assert read_error(post_comment(staff_client, issue)) == (404, "not_found")


def test_unrelated_user_cannot_comment(other_staff_client, issue):
    assert read_error(post_comment(other_staff_client, issue)) == (404, "not_found")


def test_unrelated_user_lists_no_comments(staff_client, other_staff_client, issue):
    read_json(post_comment(staff_client, issue), 201)

    assert other_staff_client.list_items("/comments") == []


@pytest.mark.parametrize("url", ["/comments/{id}", "/comments?incidentId={incidentId}"])
def test_unrelated_user_cannot_read_a_comment(staff_client, other_staff_client, issue, url):
    comment = read_json(post_comment(staff_client, issue), 201)

    assert read_error(other_staff_client.get(url.format(**comment))) == (404, "not_found")


def test_blank_comment_is_rejected(staff_client, issue):
    assert list(read_json(post_comment(staff_client, issue, text=" \n"), 422)["fields"]) == ["text"]
