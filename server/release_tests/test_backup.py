"""Runs the backup and restore commands of docs/deployment.md."""

import pytest
from sqlalchemy import MetaData, NullPool, create_engine, make_url, select

from release_tests.installation import Installation
from tests.support.builders import build_jpeg
from tests.support.environment import build_settings, create_temporary_database


def run_backup_commands(installation, heading):
    url = make_url(installation.settings.database_url)
    options_path = installation.environment_directory / "mysql.cnf"
    options_path.write_text(
        f"[client]\nhost={url.host}\nport={url.port or 3306}\n"
        f'user={url.username}\npassword="{url.password or ""}"\n'
    )
    installation.run_documented_commands(
        heading, DATABASE_NAME=url.database, MYSQL_OPTIONS_FILE=options_path
    )


def read_all_rows(installation):
    engine = create_engine(installation.settings.database_url, poolclass=NullPool)
    metadata = MetaData()
    with engine.connect() as connection:
        metadata.reflect(connection)
        return {
            name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for name, table in metadata.tables.items()
        }


@pytest.fixture
def restored_installation(installation, tmp_path):
    run_backup_commands(installation, "Back up")
    with create_temporary_database() as database_url:
        settings = build_settings(database_url, tmp_path)
        restored_installation = Installation(installation.environment_directory, settings)
        run_backup_commands(restored_installation, "Restore")
        yield restored_installation


def test_restored_database_has_every_row(installation, restored_installation):
    assert read_all_rows(restored_installation) == read_all_rows(installation)


def test_restored_server_shows_the_check_in_with_its_selfie(restored_installation):
    with restored_installation.connect_as_admin() as client:
        [check_in] = client.list_items("/attendance")

        assert client.get(check_in["selfieUrl"]).content == build_jpeg()
