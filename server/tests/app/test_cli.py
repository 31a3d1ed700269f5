from uuid import uuid4

import pytest
from click.testing import CliRunner

from beatline.cli import cli
from tests.support.environment import build_environment, create_temporary_database


@pytest.fixture
def runner(settings):
    return CliRunner(env=build_environment(settings))


def run_create_company(runner, code, timezone="Europe/London"):
    arguments = f"--code {code} --name Acme --timezone {timezone}"
    return runner.invoke(cli, f"create-company {arguments} --admin-employee-id A1 --admin-name Ann")


def read_temporary_password(result):
    assert result.exit_code == 0, result.output
    return result.output.splitlines()[-1].removeprefix("Temporary password: ")


def test_created_admin_can_sign_in(runner, anonymous_client):
    code = uuid4().hex
    password = read_temporary_password(run_create_company(runner, code))

    credentials = {"companyCode": code, "employeeId": "A1", "password": password}

    assert anonymous_client.post("/auth/login", json=credentials).json()["user"]["role"] == "admin"


def test_used_company_code_is_refused(runner, admin_client):
    result = run_create_company(runner, admin_client.company.code.lower())

    assert result.exit_code == 1
    assert "already in use" in result.output


def test_unknown_time_zone_is_refused(runner):
    result = run_create_company(runner, uuid4().hex, timezone="Mars/Olympus")

    assert result.exit_code == 1
    assert "--timezone" in result.output


def test_reset_password_prints_a_working_password(runner, anonymous_client, admin_client):
    arguments = f"reset-password --company-code {admin_client.company.code} --employee-id A-1"
    password = read_temporary_password(runner.invoke(cli, arguments))

    credentials = admin_client.credentials | {"password": password}

    assert anonymous_client.post("/auth/login", json=credentials).status_code == 200


@pytest.mark.parametrize("secret_key", [None, "x" * 31])
def test_missing_or_short_secret_key_stops_start_up(runner, secret_key):
    result = runner.invoke(cli, "serve", env={"SECRET_KEY": secret_key})

    assert result.exit_code == 1
    assert "SECRET_KEY" in result.output


@pytest.mark.parametrize("command_name", ["serve", "worker"])
def test_unmigrated_database_stops_start_up_with_one_line(runner, command_name):
    with create_temporary_database() as database_url:
        result = runner.invoke(cli, command_name, env={"DATABASE_URL": database_url})

    assert result.exit_code == 1
    assert result.output == "Error: The database is not migrated. Run `beatline migrate` first\n"
