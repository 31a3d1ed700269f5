"""Runs `beatline worker` as a process, on the real Redis and MySQL."""

import os
import subprocess
from contextlib import closing, contextmanager
from uuid import uuid4

import pytest
from redis import Redis
from sqlalchemy import select

from beatline.core.database import Database
from beatline.jobs.periodic import run_for_each_company
from beatline.mail.models import PendingEmail
from beatline.media.storage import get_media_path
from beatline.migrations.runner import upgrade_database
from beatline.privacy.deletion import delete_user_data
from tests.support.builders import build_jpeg, get_past_time
from tests.support.environment import (
    build_environment,
    build_settings,
    create_temporary_database,
    run_server,
    wait_until,
)
from tests.support.incidents import build_sos
from tests.support.privacy import deactivate_user
from tests.support.processes import BEATLINE_COMMAND
from tests.support.shifts import assign_route
from tests.support.tcp_proxy import TcpProxy

WORKER_TIMEOUT_S = 60


@pytest.fixture(scope="module")
def settings(tmp_path_factory):
    """A database of its own, because a worker scans every company that earlier tests created."""
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield build_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="module")
def database(settings):
    with closing(Database(settings)) as database:
        yield database


@pytest.fixture(scope="module")
def server_url(settings):
    with run_server(settings) as base_url:
        yield base_url


@contextmanager
def run_worker_process(settings, working_directory, **overrides):
    variables = {name.upper(): str(value) for name, value in overrides.items()}
    environment = os.environ | build_environment(settings) | variables
    command = [*BEATLINE_COMMAND, "worker"]
    with subprocess.Popen(command, env=environment, cwd=working_directory) as process:
        try:
            yield process
        finally:
            process.terminate()
    with Redis.from_url(str(settings.redis_url)) as redis:
        for key in redis.scan_iter(f"{settings.redis_prefix}:_kombu*"):
            redis.delete(key)


def load_failure_count(database, admin_client):
    with database.begin_transaction(admin_client.company.id) as session:
        return session.scalar(select(PendingEmail.failure_count))


def test_worker_raises_alerts_and_exits_without_leaving_files(
    settings, admin_client, staff_client, route, tmp_path
):
    assign_route(admin_client, staff_client, route, get_past_time(minutes=70))

    with run_worker_process(settings, tmp_path) as process:
        wait_until(lambda: admin_client.list_items("/alerts"), WORKER_TIMEOUT_S)

    assert process.returncode == 0
    assert list(tmp_path.iterdir()) == []


def test_two_workers_send_one_email_when_the_smtp_server_comes_up(
    settings, database, admin_client, staff_client, smtp_server, admin_address, tmp_path
):
    staff_client.create_record("/incidents", build_sos())

    with (
        run_worker_process(settings, tmp_path, **smtp_server.settings_overrides),
        run_worker_process(settings, tmp_path, **smtp_server.settings_overrides),
    ):
        wait_until(lambda: load_failure_count(database, admin_client), WORKER_TIMEOUT_S)
        with smtp_server.accept_connections():
            wait_until(lambda: load_failure_count(database, admin_client) == 0, WORKER_TIMEOUT_S)

    assert len(smtp_server.list_messages(admin_address)) == 1


def test_email_queued_during_a_redis_and_mysql_outage_is_sent_after_it(
    settings, staff_client, smtp_server, admin_address, tmp_path
):
    def wait_for_message_count(count):
        wait_until(lambda: len(smtp_server.list_messages(admin_address)) == count, WORKER_TIMEOUT_S)

    with (
        smtp_server.accept_connections(),
        TcpProxy(str(settings.redis_url), 6379) as redis_proxy,
        TcpProxy(settings.database_url, 3306) as mysql_proxy,
        run_worker_process(
            settings,
            tmp_path,
            redis_url=redis_proxy.url,
            database_url=mysql_proxy.url,
            **smtp_server.settings_overrides,
        ),
    ):
        staff_client.create_record("/incidents", build_sos())
        wait_for_message_count(1)

        redis_proxy.cut_connections()
        mysql_proxy.cut_connections()
        staff_client.create_record("/incidents", build_sos())
        redis_proxy.restore_connections()
        mysql_proxy.restore_connections()

        wait_for_message_count(2)


def test_failure_of_one_company_does_not_stop_the_others(
    database, admin_client, other_admin_client
):
    company_ids = set()

    def raise_error(_, company_id):
        company_ids.add(company_id)
        raise RuntimeError(f"Task failed for company_id {company_id}")

    run_for_each_company(database, raise_error)

    assert company_ids >= {admin_client.company.id, other_admin_client.company.id}


def test_worker_finishes_a_file_removal_recorded_before_it_started(
    settings, database, admin_client, staff_client, tmp_path
):
    selfie_id = uuid4()
    staff_client.upload_media("selfie", build_jpeg(), selfie_id).raise_for_status()
    deactivate_user(admin_client, staff_client)
    with database.begin_transaction(admin_client.company.id) as session:
        delete_user_data(session, staff_client.user.id)
    selfie_path = get_media_path(settings, admin_client.company.id, selfie_id)
    assert selfie_path.exists()

    with run_worker_process(settings, tmp_path):
        wait_until(lambda: not selfie_path.exists(), timeout_s=WORKER_TIMEOUT_S)
