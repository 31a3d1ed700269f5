"""The daily removal of expired data."""

import os

import pytest
import time_machine
from sqlalchemy import select

from beatline.accounts.models import LoginSession
from beatline.media.storage import get_staging_directory
from beatline.privacy.media_removal import remove_pending_files
from beatline.privacy.retention import delete_expired_media, remove_expired_data
from tests.support.builders import build_jpeg, build_site_plan, generate_id, get_past_time
from tests.support.captures import post_check_in
from tests.support.clients import read_json
from tests.support.incidents import build_incident
from tests.support.privacy import get_file_path


def upload_aged_media(client, kind, **age):
    with time_machine.travel(get_past_time(**age)):
        return read_json(client.upload_media(kind, build_jpeg()), 201)


@pytest.mark.parametrize(("age_days", "is_kept"), [(29.99, True), (30.01, False)])
def test_unreferenced_media_is_kept_for_30_days(
    database, settings, staff_client, age_days, is_kept
):
    selfie = upload_aged_media(staff_client, "selfie", days=age_days)

    remove_expired_data(database, settings)

    assert get_file_path(settings, staff_client, selfie).exists() is is_kept
    assert staff_client.get(selfie["url"]).is_success is is_kept


def test_referenced_media_is_never_removed(
    database, settings, admin_client, staff_client, site, check_in_at
):
    selfie_url = upload_aged_media(staff_client, "selfie", days=400)["url"]
    photo_url = upload_aged_media(staff_client, "incidentPhoto", days=400)["url"]
    plan_url = upload_aged_media(admin_client, "sitePlan", days=400)["url"]
    post_check_in(staff_client, check_in_at, selfieUrl=selfie_url)
    staff_client.create_record("/incidents", build_incident(photoUrls=[photo_url]))
    admin_client.create_record("/site-plans", build_site_plan(plan_url))

    remove_expired_data(database, settings)

    statuses = [admin_client.get(url).status_code for url in (selfie_url, photo_url, plan_url)]
    assert statuses == [200, 200, 200]


def test_media_uploaded_again_before_its_removal_is_kept(database, settings, staff_client):
    selfie = upload_aged_media(staff_client, "selfie", days=31)
    delete_expired_media(database)
    read_json(staff_client.upload_media("selfie", build_jpeg(), selfie["id"]), 201)

    remove_pending_files(database, settings)

    assert get_file_path(settings, staff_client, selfie).exists()


@pytest.mark.parametrize(("age_minutes", "is_kept"), [(59, True), (61, False)])
def test_staged_file_is_kept_for_an_hour(database, settings, age_minutes, is_kept):
    staged_path = get_staging_directory(settings) / generate_id()
    staged_path.parent.mkdir(exist_ok=True)
    staged_path.touch()
    modified_timestamp = get_past_time(minutes=age_minutes).timestamp()
    os.utime(staged_path, (modified_timestamp, modified_timestamp))

    remove_expired_data(database, settings)

    assert staged_path.exists() is is_kept


def test_only_expired_sessions_are_deleted(client_factory, database, settings, admin_client):
    with time_machine.travel(get_past_time(days=31)):
        client_factory.create_user(admin_client)

    remove_expired_data(database, settings)

    with database.begin_transaction(admin_client.company.id) as session:
        assert session.scalars(select(LoginSession.user_id)).all() == [admin_client.user.id]
