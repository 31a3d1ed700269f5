from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from beatline.core.pagination import PageQuery
from beatline.core.schemas import Name, Schema


def validate_unique_ids(ids: list[UUID]) -> list[UUID]:
    if len(set(ids)) < len(ids):
        raise ValueError("must not contain an id twice")
    return ids


CheckpointIds = Annotated[
    list[UUID], Field(min_length=1, max_length=500), AfterValidator(validate_unique_ids)
]
ExpectedMinutes = Annotated[int, Field(ge=1, le=24 * 60)]


class RouteFields(Schema):
    name: Name
    site_id: UUID
    checkpoint_ids: CheckpointIds
    expected_minutes: ExpectedMinutes
    active: bool = True


class RouteCreate(RouteFields):
    id: UUID


class RouteUpdate(Schema):
    name: Name | None = None
    site_id: UUID | None = None
    checkpoint_ids: CheckpointIds | None = None
    expected_minutes: ExpectedMinutes | None = None
    active: bool | None = None


class RouteQuery(PageQuery):
    site_id: UUID | None = None
    active: bool | None = None


class RouteResponse(RouteFields):
    id: UUID
    company_id: UUID
    archived_at: datetime | None
