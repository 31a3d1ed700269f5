"""Removes media in two steps: the row, which makes it unreadable at once, then the file.

The first step records the second in `file_removals`, so that no crash can leave a file behind.
"""

import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.dialects.mysql import insert

from beatline.accounts.models import User
from beatline.core.clock import MAX_INSTANT
from beatline.core.database import CompanySession, Database
from beatline.core.models import Base
from beatline.core.records import lock_record
from beatline.core.settings import Settings
from beatline.core.tables import import_all_models
from beatline.media.models import Media
from beatline.media.storage import get_media_path
from beatline.privacy.models import FileRemoval

logger = logging.getLogger(__name__)


def build_unreferenced_condition() -> ColumnElement[bool]:
    """Match the media that no foreign key of any table references."""
    import_all_models()
    referencing_columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
    return and_(*(~exists().where(column == Media.id) for column in referencing_columns))


def delete_unreferenced_media(
    session: CompanySession, user_id: UUID, uploaded_before: datetime = MAX_INSTANT
) -> None:
    """Delete the rows of the user's unreferenced uploads. The caller must hold the user's lock."""
    media_ids = session.scalars(
        select(Media.id).where(
            Media.user_id == user_id,
            Media.created_at < uploaded_before,
            build_unreferenced_condition(),
        )
    ).all()
    if not media_ids:
        return
    session.execute(delete(Media).where(Media.id.in_(media_ids)))
    removals = [
        {"id": media_id, "company_id": session.company_id, "user_id": user_id}
        for media_id in media_ids
    ]
    session.execute(insert(FileRemoval).values(removals).on_duplicate_key_update(id=FileRemoval.id))


def remove_file(session: CompanySession, settings: Settings, removal: FileRemoval) -> None:
    # A phone can upload the same id again. An upload holds its user's lock.
    lock_record(session, User, removal.user_id)
    if session.get(Media, removal.id) is None:
        get_media_path(settings, removal.company_id, removal.id).unlink(missing_ok=True)
    session.execute(delete(FileRemoval).where(FileRemoval.id == removal.id))


def remove_pending_files(database: Database, settings: Settings) -> None:
    """Carry out the recorded removals. It is safe to repeat, interrupt or run concurrently."""
    with database.begin_unscoped_transaction() as unscoped_session:
        removals = unscoped_session.scalars(select(FileRemoval)).all()
    for removal in removals:
        try:
            with database.begin_transaction(removal.company_id) as session:
                remove_file(session, settings, removal)
        except OSError as error:
            logger.error("Cannot remove media %s, and will retry: %s", removal.id, error)
