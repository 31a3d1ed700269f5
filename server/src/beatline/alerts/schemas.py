from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from beatline.alerts.models import AlertType
from beatline.core.filters import SiteRecordQuery
from beatline.core.schemas import Schema


@dataclass(frozen=True, kw_only=True)
class NewAlert:
    """The columns of `Alert` that describe the occurrence."""

    type: AlertType
    deduplication_key: str
    user_id: UUID
    at: datetime
    subject_name: str | None
    site_id: UUID | None
    is_restricted_zone: bool = False
    zone_id: UUID | None = None
    assignment_id: UUID | None = None
    patrol_id: UUID | None = None
    incident_id: UUID | None = None


class AlertQuery(SiteRecordQuery):
    type: AlertType | None = None
    is_acknowledged: bool | None = None


class AlertResponse(Schema):
    id: UUID
    type: AlertType
    user_id: UUID
    user_name: str
    at: datetime
    raised_at: datetime
    acknowledged_at: datetime | None
    acknowledged_by_name: str | None
    subject_name: str | None
    """Name of the zone or route, or title of the incident."""
    is_restricted_zone: bool
    site_id: UUID | None
    zone_id: UUID | None
    assignment_id: UUID | None
    patrol_id: UUID | None
    incident_id: UUID | None


class AlertMessage(Schema):
    type: Literal["alert"] = "alert"
    alert: AlertResponse
