from tests.support.builders import offset_time
from tests.support.captures import post_visit


def test_patrol_lists_each_flag_of_its_visits_once(
    admin_client, staff_client, patrol, checkpoints, patrol_start_at
):
    for minutes, checkpoint in enumerate(checkpoints[:2], start=1):
        visit_at = offset_time(patrol_start_at, minutes=minutes)
        post_visit(staff_client, patrol, checkpoint, visit_at, mocked=True)

    [item] = admin_client.list_items("/patrols", flag="mockLocation")

    assert item["visitFlags"] == ["mockLocation"]


def test_patrol_with_unflagged_visits_lists_no_visit_flags(
    admin_client, staff_client, patrol, checkpoints, patrol_start_at
):
    post_visit(staff_client, patrol, checkpoints[0], offset_time(patrol_start_at, minutes=1))

    [item] = admin_client.list_items("/patrols")

    assert item["visitFlags"] == []
