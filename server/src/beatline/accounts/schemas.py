import re
from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from beatline.accounts.models import Role, UserStatus
from beatline.accounts.tile_urls import validate_tile_url
from beatline.core.email_addresses import EmailAddress
from beatline.core.pagination import PageQuery
from beatline.core.schemas import Name, Schema, ShortText

# The phone app dials this number, so it admits no letters and no commands such as * or #.
PHONE_NUMBER_PATTERN = re.compile(r"\(?\+?[ (]*([0-9][ ()./-]*){2,}")


def validate_phone_number(phone_number: str) -> str:
    if phone_number and not PHONE_NUMBER_PATTERN.fullmatch(phone_number):
        raise ValueError(
            "must be digits, with an optional leading + and spaces or ( ) . / - between them, "
            f"got {phone_number!r}"
        )
    return phone_number


@cache
def load_timezone_names() -> set[str]:
    return available_timezones() - {"Factory", "localtime"}


def validate_timezone(timezone: str) -> str:
    if timezone not in load_timezone_names():
        raise ValueError(f"must be an IANA time zone such as Europe/London, got {timezone!r}")
    return timezone


Identifier = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=64)]
PhoneText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=40)]
PhoneNumber = Annotated[PhoneText, AfterValidator(validate_phone_number)]
Timezone = Annotated[Identifier, AfterValidator(validate_timezone)]
TileUrl = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=500), AfterValidator(validate_tile_url)
]
EnteredPassword = Annotated[str, StringConstraints(max_length=128)]


class UserFields(Schema):
    employee_id: Identifier
    name: Name
    role: Role
    job_title: ShortText
    department: ShortText
    phone_work: PhoneText | None = None
    email: EmailAddress | None = None


class UserCreate(UserFields):
    id: UUID


class UserUpdate(Schema):
    employee_id: Identifier | None = None
    name: Name | None = None
    role: Role | None = None
    job_title: ShortText | None = None
    department: ShortText | None = None
    phone_work: PhoneText | None = None
    email: EmailAddress | None = None


class UserQuery(PageQuery):
    search: ShortText | None = None
    role: Role | None = None
    status: UserStatus | None = None


class UserResponse(Schema):
    id: UUID
    company_id: UUID
    employee_id: str
    name: str
    role: Role
    job_title: str
    department: str
    phone_work: str | None
    email: str | None
    status: UserStatus
    must_change_password: bool
    created_at: datetime


class UserWithPasswordResponse(UserResponse):
    temporary_password: str | None = Field(default=None, exclude_if=lambda value: value is None)
    """Absent on a replay."""


class LoginRequest(Schema):
    company_code: Identifier
    employee_id: Identifier
    password: EnteredPassword


class LoginResponse(Schema):
    token: str
    user: UserResponse


class PasswordChange(Schema):
    current_password: EnteredPassword
    new_password: EnteredPassword = Field(min_length=8)


class CompanyCreate(Schema):
    code: Identifier
    name: Name
    timezone: Timezone
    admin_employee_id: Identifier
    admin_name: Name


class CompanyFields(Schema):
    name: Name
    timezone: Timezone
    max_shift_hours: int = Field(ge=1, le=48)
    signal_lost_minutes: int = Field(ge=1, le=240)
    emergency_phone: PhoneNumber | None
    tile_url: TileUrl | None


class CompanyUpdate(Schema):
    name: Name | None = None
    timezone: str | None = None
    max_shift_hours: int | None = None
    signal_lost_minutes: int | None = None
    emergency_phone: PhoneNumber | None = None
    tile_url: TileUrl | None = None


class CompanyResponse(Schema):
    id: UUID
    code: str
    name: str
    timezone: str
    max_shift_hours: int
    signal_lost_minutes: int
    emergency_phone: str | None
    tile_url: str | None
    created_at: datetime
    is_email_enabled: bool = False
    """Whether the operator has configured an SMTP server."""
