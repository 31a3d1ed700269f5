import os
from pathlib import Path
from unittest.mock import Mock

import click
import pytest
from dotenv import dotenv_values
from sqlalchemy import NullPool, create_engine, inspect, make_url
from sqlalchemy.exc import OperationalError

from beatline_dev.database import create_database, drop_database
from beatline_dev.seed import INCOMPLETE_SEED_MARKER, prepare_database

DEV_DIRECTORY = Path(__file__).parent.parent


@pytest.fixture
def database_url():
    settings = {
        **dotenv_values(DEV_DIRECTORY / "defaults.env"),
        **dotenv_values(DEV_DIRECTORY.parent / ".env"),
        **os.environ,
    }
    url = make_url(settings["DATABASE_URL"])
    url = url.set(drivername="mysql+pymysql", database=f"{url.database}_seed_{os.getpid()}")
    test_database_url = url.render_as_string(hide_password=False)
    yield test_database_url
    drop_database(test_database_url)


def test_database_is_seeded_only_once(database_url):
    seed_database = Mock()

    prepare_database(database_url, seed_database)
    prepare_database(database_url, seed_database)

    assert seed_database.call_count == 1


def test_interrupted_seed_drops_the_database(database_url):
    with pytest.raises(KeyboardInterrupt):
        prepare_database(database_url, Mock(side_effect=KeyboardInterrupt))

    with pytest.raises(OperationalError, match="Unknown database"):
        create_engine(database_url, poolclass=NullPool).connect()


def test_killed_seed_is_discarded_and_repeated(database_url):
    engine = create_engine(database_url, poolclass=NullPool)
    create_database(database_url)
    INCOMPLETE_SEED_MARKER.create(engine)
    with engine.begin() as connection:
        connection.exec_driver_sql("CREATE TABLE partial_data (id INT PRIMARY KEY)")
    seed_database = Mock()

    prepare_database(database_url, seed_database)

    assert seed_database.call_count == 1
    assert not inspect(engine).has_table("partial_data")


def test_unreachable_mysql_is_reported_with_the_setting_to_change(tmp_path):
    unreachable_url = f"mysql+pymysql://root@localhost/beatline?unix_socket={tmp_path}/absent"

    with pytest.raises(click.ClickException, match="set DATABASE_URL"):
        prepare_database(unreachable_url, Mock())
