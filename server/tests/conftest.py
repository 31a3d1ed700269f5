"""Fixtures. Tests share one server and database; each test gets a company of its own."""

import gc
from contextlib import closing

import pytest
import time_machine
from sqlalchemy.exc import OperationalError

from beatline.core.database import Database
from beatline.migrations.runner import upgrade_database
from tests.support.builders import (
    build_checkpoint,
    build_route,
    build_zone,
    get_past_time,
    offset_time,
)
from tests.support.captures import post_check_in, post_patrol_start
from tests.support.clients import ClientFactory, read_json
from tests.support.environment import build_settings, create_temporary_database, run_server
from tests.support.shifts import assign_route


def pytest_configure():
    # With the default of 700 allocations, garbage collection takes about a tenth of the CPU time.
    gc.set_threshold(50_000)


def pytest_sessionstart():
    try:
        with create_temporary_database():
            pass
    except OperationalError as error:
        pytest.exit(f"Start MySQL, or set DATABASE_URL in .env: {error.orig}", returncode=1)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield build_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def database(settings):
    with closing(Database(settings)) as database:
        yield database


@pytest.fixture(scope="session")
def server_url(settings):
    with run_server(settings) as base_url:
        yield base_url


@pytest.fixture
def clock():
    """A running clock that `clock.shift` moves, for the server too."""
    with time_machine.travel(get_past_time()) as traveller:
        yield traveller


@pytest.fixture
def client_factory(server_url, settings, database):
    with closing(ClientFactory(server_url, settings, database)) as factory:
        yield factory


@pytest.fixture
def anonymous_client(client_factory):
    return client_factory.create_client()


@pytest.fixture
def admin_client(client_factory):
    return client_factory.create_company_admin()


@pytest.fixture
def second_admin_client(client_factory, admin_client):
    return client_factory.create_user(admin_client, role="admin")


@pytest.fixture
def other_admin_client(client_factory):
    """An admin of a second company."""
    return client_factory.create_company_admin()


@pytest.fixture
def staff_client(client_factory, admin_client):
    return client_factory.create_user(admin_client)


@pytest.fixture
def other_staff_client(client_factory, admin_client):
    """A second staff member of the same company."""
    return client_factory.create_user(admin_client, name="Omar Other")


@pytest.fixture
def site(admin_client):
    """A circle of 100 m that alerts on exit."""
    return admin_client.create_record("/zones", build_zone())


@pytest.fixture
def checkpoints(admin_client):
    """Two checkpoints with a radius of 15 m, 40 m and 80 m north of the site's centre."""
    return [
        admin_client.create_record("/checkpoints", build_checkpoint(north_m))
        for north_m in (40, 80)
    ]


@pytest.fixture
def route(admin_client, site, checkpoints):
    return admin_client.create_record("/routes", build_route(site, checkpoints))


@pytest.fixture
def check_in_at():
    """One hour ago. A test module can override it to move `shift`, `assignment` and `patrol`."""
    return get_past_time(hours=1).replace(microsecond=0)


@pytest.fixture
def patrol_start_at(check_in_at):
    return offset_time(check_in_at, minutes=10)


@pytest.fixture
def shift(staff_client, site, check_in_at):
    """The check-in that opened the shift. The two share an id."""
    return read_json(post_check_in(staff_client, check_in_at), 201)


@pytest.fixture
def assignment(admin_client, staff_client, route, patrol_start_at):
    return assign_route(admin_client, staff_client, route, patrol_start_at)


@pytest.fixture
def patrol(staff_client, shift, assignment, patrol_start_at):
    response = post_patrol_start(staff_client, patrol_start_at, assignmentId=assignment["id"])
    return read_json(response, 201)
