from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from beatline.accounts.dependencies import ActiveCaller
from beatline.core.dependencies import AppSettings
from beatline.core.errors import ApiError
from beatline.media.storage import get_media_path
from beatline.privacy.media_access import get_readable_media

router = APIRouter(prefix="/media", tags=["media"])


@router.get(
    "/{id}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
def download_media(id: UUID, caller: ActiveCaller, settings: AppSettings) -> FileResponse:
    with caller.begin_transaction() as session:
        media = get_readable_media(session, caller, id)
    media_path = get_media_path(settings, media.company_id, media.id)
    if not media_path.is_file():
        raise ApiError(404, "not_found", f"Media {media.id} has no file in MEDIA_DIRECTORY")
    return FileResponse(
        media_path,
        media_type=media.content_type,
        headers={"Cache-Control": "private, no-store"},
    )
