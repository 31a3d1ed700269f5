from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from beatline.core.pagination import PageQuery
from beatline.core.schemas import Instant, Schema
from beatline.reports.models import CorrectionKind

Reason = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class CorrectionFields(Schema):
    id: UUID
    reason: Reason


class CorrectedTimeFields(CorrectionFields):
    check_in_at: Instant
    check_out_at: Instant


class ShiftAdjustmentCreate(CorrectedTimeFields):
    shift_id: UUID


class ShiftAdditionCreate(CorrectedTimeFields):
    user_id: UUID
    site_id: UUID


class ShiftExclusionCreate(CorrectionFields):
    shift_id: UUID


class CorrectionQuery(PageQuery):
    user_id: UUID | None = None
    shift_id: UUID | None = None


class CorrectionResponse(Schema):
    id: UUID
    shift_id: UUID
    user_id: UUID
    site_id: UUID
    kind: CorrectionKind
    check_in_at: datetime
    check_out_at: datetime | None
    """Null for an exclusion."""
    reason: str
    author_id: UUID
    author_name: str
    created_at: datetime
    is_current: bool
