"""Removal of files after a deletion."""

import pytest

from beatline.privacy.deletion import delete_user_data
from beatline.privacy.media_removal import remove_pending_files
from tests.support.builders import build_jpeg
from tests.support.clients import read_json
from tests.support.privacy import deactivate_user, get_file_path


@pytest.fixture
def deleted_selfie(database, admin_client, staff_client):
    """A selfie whose deletion committed in a process that stopped before removing the file."""
    selfie = read_json(staff_client.upload_media("selfie", build_jpeg()), 201)
    deactivate_user(admin_client, staff_client)
    with database.begin_transaction(admin_client.company.id) as session:
        delete_user_data(session, staff_client.user.id)
    return selfie


def test_selfie_is_unreadable_before_its_file_is_removed(admin_client, deleted_selfie):
    assert admin_client.get(deleted_selfie["url"]).status_code == 404


def test_later_run_finishes_an_interrupted_removal(
    database, settings, admin_client, deleted_selfie
):
    remove_pending_files(database, settings)

    assert not get_file_path(settings, admin_client, deleted_selfie).exists()


def test_failed_removal_is_retried(database, settings, admin_client, deleted_selfie, tmp_path):
    regular_file = tmp_path / "not-a-directory"
    regular_file.touch()
    remove_pending_files(database, settings.model_copy(update={"media_directory": regular_file}))

    remove_pending_files(database, settings)

    assert not get_file_path(settings, admin_client, deleted_selfie).exists()
