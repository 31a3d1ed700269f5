"""Base class and field types of request and response bodies."""

from datetime import UTC, date, datetime, time
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from beatline.core.flags import EvidenceFlag

# Leaves room for date arithmetic within the ranges of `datetime` and MySQL's DATETIME.
MIN_YEAR = 1900
MAX_YEAR = 9000


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    validate_year(value)
    return value.astimezone(UTC)


def validate_local_time(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError(f"time must have no UTC offset, got {value.isoformat()}")
    return value.replace(microsecond=0)


Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
LocalDate = Annotated[date, AfterValidator(validate_year)]
LocalTime = Annotated[time, AfterValidator(validate_local_time)]

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=5000)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
AccuracyM = Annotated[float, Field(ge=0)]

EvidenceFlags = Annotated[list[EvidenceFlag], AfterValidator(lambda flags: sorted(flags))]


class Position(Schema):
    lat: Latitude
    lng: Longitude


class FixFields(Position):
    accuracy_m: AccuracyM
    mocked: bool | None = None


def build_optional_position(lat: float | None, lng: float | None) -> Position | None:
    return None if lat is None or lng is None else Position(lat=lat, lng=lng)
