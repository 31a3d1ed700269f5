"""Reading an image needs the same right as reading the record that shows it."""

from uuid import UUID

from beatline.accounts.caller import Caller
from beatline.core.database import CompanySession
from beatline.core.errors import NotFoundError
from beatline.core.records import get_record
from beatline.incidents.access import is_photo_of_assigned_issue
from beatline.media.models import Media, MediaKind


def get_readable_media(session: CompanySession, caller: Caller, media_id: UUID) -> Media:
    media = get_record(session, Media, media_id)
    if caller.is_admin or media.user_id == caller.user.id or media.kind is MediaKind.SITE_PLAN:
        return media
    if is_photo_of_assigned_issue(session, media.id, caller.user.id):
        return media
    raise NotFoundError(Media.__name__, media_id)
