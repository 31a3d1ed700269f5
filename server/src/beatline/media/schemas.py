from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from beatline.core.schemas import Schema
from beatline.media.models import MEDIA_URL_PREFIX

UUID_PATTERN = "[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"

MediaUrl = Annotated[str, StringConstraints(pattern=f"^{MEDIA_URL_PREFIX}{UUID_PATTERN}$")]


class MediaResponse(Schema):
    id: UUID
    url: str
