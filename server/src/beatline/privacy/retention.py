"""The daily removal of data that nothing needs any more."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import delete, select

from beatline.accounts.models import LoginSession, LoginThrottle, User
from beatline.core.clock import get_current_time
from beatline.core.database import Database
from beatline.core.records import lock_record
from beatline.core.settings import Settings
from beatline.media.models import Media
from beatline.media.storage import get_staging_directory
from beatline.privacy.media_removal import (
    build_unreferenced_condition,
    delete_unreferenced_media,
    remove_pending_files,
)

# A phone uploads a photo before the capture that references it, and can go offline in between.
UNREFERENCED_MEDIA_RETENTION = timedelta(days=30)
# A staged file outlives its request only if the API process was killed.
STAGED_FILE_RETENTION = timedelta(hours=1)


def delete_expired_media(database: Database) -> None:
    uploaded_before = get_current_time() - UNREFERENCED_MEDIA_RETENTION
    with database.begin_unscoped_transaction() as unscoped_session:
        uploaders = unscoped_session.execute(
            select(Media.company_id, Media.user_id)
            .where(Media.created_at < uploaded_before, build_unreferenced_condition())
            .distinct()
        ).all()
    for company_id, user_id in uploaders:
        with database.begin_transaction(company_id) as session:
            lock_record(session, User, user_id)
            delete_unreferenced_media(session, user_id, uploaded_before)


def remove_expired_staged_files(settings: Settings) -> None:
    modified_before = get_current_time() - STAGED_FILE_RETENTION
    for staged_path in get_staging_directory(settings).glob("*"):
        # A running upload can move its file at any moment.
        with suppress(FileNotFoundError):
            if staged_path.stat().st_mtime < modified_before.timestamp():
                staged_path.unlink()


def delete_expired_login_rows(database: Database) -> None:
    now = get_current_time()
    with database.begin_unscoped_transaction() as session:
        session.execute(delete(LoginSession).where(LoginSession.expires_at <= now))
        session.execute(delete(LoginThrottle).where(LoginThrottle.expires_at <= now))


def remove_expired_data(database: Database, settings: Settings) -> None:
    delete_expired_login_rows(database)
    delete_expired_media(database)
    remove_pending_files(database, settings)
    remove_expired_staged_files(settings)
