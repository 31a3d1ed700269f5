from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from beatline.checkpoints.rules import VerificationMode
from beatline.core.schemas import Latitude, Longitude, LongText, Name, Schema

CheckpointRadiusM = Annotated[float, Field(ge=10, le=200)]


class CheckpointFields(Schema):
    name: Name
    zone_id: UUID | None = None
    lat: Latitude
    lng: Longitude
    radius_m: CheckpointRadiusM
    selfie_required: bool
    verification_mode: VerificationMode = VerificationMode.QR_OR_GPS
    instructions: LongText | None = None


class CheckpointCreate(CheckpointFields):
    id: UUID


class CheckpointUpdate(Schema):
    name: Name | None = None
    zone_id: UUID | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_m: CheckpointRadiusM | None = None
    selfie_required: bool | None = None
    verification_mode: VerificationMode | None = None
    instructions: LongText | None = None


class CheckpointResponse(CheckpointFields):
    id: UUID
    company_id: UUID
    qr_token: str
    """The whole content of the QR code."""
    archived_at: datetime | None
