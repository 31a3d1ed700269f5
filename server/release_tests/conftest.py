"""Installs the built wheel outside the checkout, and sets it up as docs/deployment.md says."""

import subprocess
import venv
from datetime import UTC, datetime

import pytest

from release_tests.installation import Installation
from tests.support.builders import build_zone
from tests.support.captures import post_check_in
from tests.support.clients import PASSWORD, read_json
from tests.support.environment import REPOSITORY_ROOT, build_settings, create_temporary_database

DIST_DIRECTORY = REPOSITORY_ROOT / "server" / "dist"


@pytest.fixture(scope="session")
def environment_directory(tmp_path_factory):
    wheel_paths = list(DIST_DIRECTORY.glob("*.whl"))
    if not wheel_paths:
        pytest.exit("server/dist has no wheel. Run: npm run build:server", returncode=1)
    directory = tmp_path_factory.mktemp("environment")
    venv.create(directory, with_pip=True)
    pip_arguments = ["install", "--constraint", DIST_DIRECTORY / "constraints.txt", *wheel_paths]
    subprocess.run([directory / "bin" / "pip", *pip_arguments], check=True)
    return directory


@pytest.fixture(scope="session")
def installation(environment_directory, tmp_path_factory):
    """An installation with one company, whose admin has drawn a site and checked in."""
    with create_temporary_database() as database_url:
        settings = build_settings(database_url, tmp_path_factory.mktemp("media"))
        installation = Installation(environment_directory, settings)
        installation.run_script("beatline migrate")
        temporary_password = installation.run_documented_commands("Onboard a company").split()[-1]

        with installation.connect_as_admin(temporary_password) as client:
            body = {"currentPassword": temporary_password, "newPassword": PASSWORD}
            client.post("/auth/change-password", json=body).raise_for_status()
            client.create_record("/zones", build_zone(name="Łódź 𠮷"))
            read_json(post_check_in(client, datetime.now(UTC)), 201)
        yield installation
