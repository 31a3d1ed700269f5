from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from beatline.accounts.dependencies import UploadCaller, authorize_admin
from beatline.core.dependencies import AppSettings
from beatline.media.images import validate_image
from beatline.media.models import Media, MediaKind
from beatline.media.schemas import MediaResponse
from beatline.media.service import store_media
from beatline.media.storage import stage_file

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201)
async def upload_media(
    id: Annotated[UUID, Form()],
    kind: Annotated[MediaKind, Form()],
    file: UploadFile,
    caller: UploadCaller,
    settings: AppSettings,
    response: Response,
) -> MediaResponse:
    if kind is MediaKind.SITE_PLAN:
        await authorize_admin(caller)
    image = await run_in_threadpool(validate_image, await file.read(), kind)

    media = Media(id=id, user_id=caller.user.id, kind=kind, content_type=image.content_type)
    async with stage_file(settings, image.content) as staged_path:
        is_created = await run_in_threadpool(store_media, caller, settings, media, staged_path)
    if not is_created:
        response.status_code = 200
    return MediaResponse.model_validate(media)
