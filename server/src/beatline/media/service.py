from pathlib import Path
from uuid import UUID

from beatline.accounts.caller import Caller
from beatline.accounts.capture_context import CaptureContext, lock_uploader
from beatline.accounts.ownership import find_replayed_user_record
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError, NotFoundError
from beatline.core.records import get_record
from beatline.core.settings import Settings
from beatline.media.models import MEDIA_URL_PREFIX, Media, MediaKind
from beatline.media.storage import get_media_path, move_staged_file


def store_media(caller: Caller, settings: Settings, media: Media, staged_path: Path) -> bool:
    """Store the row and its file. Return False on a replay, which changes neither."""
    with caller.begin_transaction() as session:
        lock_uploader(session, caller)
        if find_replayed_user_record(session, Media, media.id, caller.user.id):
            return False
        session.add(media)
        # Claim the id before writing to its path, and commit only once the file is there.
        session.flush()
        move_staged_file(staged_path, get_media_path(settings, media.company_id, media.id))
        return True


def resolve_media_url(
    session: CompanySession, url: str, kind: MediaKind, uploader_id: UUID | None = None
) -> UUID:
    """Return the id of the media at `url`, which must be of `kind` and by `uploader_id` if set."""
    media = get_record(session, Media, UUID(url.removeprefix(MEDIA_URL_PREFIX)))
    if uploader_id is not None and media.user_id != uploader_id:
        raise NotFoundError(Media.__name__, media.id)
    if media.kind is not kind:
        raise ApiError(422, "wrong_media_kind", f"{url} must be of kind {kind}, got {media.kind}")
    return media.id


def resolve_selfie_url(context: CaptureContext, url: str) -> UUID:
    return resolve_media_url(context.session, url, MediaKind.SELFIE, context.user_id)
