"""`load_snapshots` is called directly, so that each test has an exact group."""

import pytest

from beatline.accounts.sessions import create_login_session, find_callers
from beatline.captures.snapshot_reader import load_snapshots
from benchmarks.query_log import record_queries
from tests.support.builders import get_past_time
from tests.support.captures import post_check_in, post_patrol_start
from tests.support.incidents import build_incident, update_issue


@pytest.fixture
def create_callers(database):
    def create_client_callers(*clients):
        session_ids = [create_login_session(database, client.user).id for client in clients]
        return find_callers(database, session_ids)

    return create_client_callers


def load_etags(callers):
    return [tagged_snapshot.etag for tagged_snapshot in load_snapshots(callers)]


def count_queries(callers):
    with record_queries() as statements:
        load_snapshots(callers)
    return len(statements)


@pytest.mark.usefixtures("patrol")
def test_each_user_of_a_group_gets_the_same_snapshot_as_alone(
    admin_client, staff_client, other_staff_client, create_callers
):
    post_check_in(other_staff_client, get_past_time(minutes=5))
    post_patrol_start(other_staff_client, get_past_time(minutes=4))
    incident = staff_client.create_record("/incidents", build_incident())
    update_issue(admin_client, incident, assigneeId=other_staff_client.user_id)
    clients = [staff_client, other_staff_client, admin_client]

    etags = load_etags(create_callers(*clients))

    assert etags == [client.get("/sync/snapshot").headers["ETag"] for client in clients]


def test_each_company_of_a_group_gets_its_own_zones(
    admin_client, other_admin_client, site, create_callers
):
    snapshots = load_snapshots(create_callers(admin_client, other_admin_client))

    assert [len(snapshot.zones) for snapshot, _ in snapshots] == [1, 0]


@pytest.mark.usefixtures("shift")
def test_second_user_on_duty_adds_no_query(staff_client, other_staff_client, create_callers):
    post_check_in(other_staff_client, get_past_time(minutes=5))
    callers = create_callers(staff_client, other_staff_client)

    assert count_queries(callers) == count_queries(callers[:1])
