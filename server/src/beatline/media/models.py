from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from beatline.accounts.models import UserRecord
from beatline.core.clock import get_current_time

MEDIA_URL_PREFIX = "/media/"


class MediaKind(StrEnum):
    SELFIE = "selfie"
    INCIDENT_PHOTO = "incidentPhoto"
    SITE_PLAN = "sitePlan"


def build_media_url(media_id: UUID) -> str:
    return f"{MEDIA_URL_PREFIX}{media_id}"


def build_optional_media_url(media_id: UUID | None) -> str | None:
    return None if media_id is None else build_media_url(media_id)


class Media(UserRecord):
    """An uploaded image. `user_id` is the uploader."""

    __tablename__ = "media"

    kind: Mapped[MediaKind]
    content_type: Mapped[str] = mapped_column(String(32))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def url(self) -> str:
        return build_media_url(self.id)
