"""Company onboarding and settings."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import select

from beatline.accounts.models import Company, PastShiftLimit, Role
from beatline.accounts.passwords import generate_temporary_password
from beatline.accounts.schemas import (
    CompanyCreate,
    CompanyFields,
    CompanyResponse,
    CompanyUpdate,
    UserCreate,
)
from beatline.accounts.users import create_user, lock_company
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.database import CompanySession, Database
from beatline.core.errors import ApiError
from beatline.core.settings import Settings
from beatline.core.validation import merge_update


def find_company_by_code(database: Database, code: str) -> Company | None:
    with database.begin_unscoped_transaction() as session:
        return session.scalar(select(Company).where(Company.code == code))


def create_company(database: Database, body: CompanyCreate) -> str:
    """Create a company with its first admin, and return the admin's temporary password."""
    if find_company_by_code(database, body.code):
        raise ApiError(409, "company_code_taken", f"Company code {body.code!r} is already in use")

    company = Company(id=uuid4(), code=body.code, name=body.name, timezone=body.timezone)
    admin = UserCreate(
        id=uuid4(),
        employee_id=body.admin_employee_id,
        name=body.admin_name,
        role=Role.ADMIN,
        job_title="Administrator",
        department="Administration",
    )
    temporary_password = generate_temporary_password()
    with database.begin_transaction(company.id) as session:
        session.add(company)
        create_user(session, admin, temporary_password)
    return temporary_password


def update_company(session: CompanySession, update: CompanyUpdate) -> Company:
    company = lock_company(session)
    fields = merge_update(CompanyFields, company, update)
    if fields.max_shift_hours != company.max_shift_hours:
        session.add(PastShiftLimit(max_shift_hours=company.max_shift_hours))
    company.name = fields.name
    company.timezone = fields.timezone
    company.max_shift_hours = fields.max_shift_hours
    company.signal_lost_minutes = fields.signal_lost_minutes
    company.emergency_phone = fields.emergency_phone or None
    company.tile_url = fields.tile_url or None
    log_change(session, AuditAction.UPDATED, "company", company.id, company.name)
    return company


def load_max_shift_hours(session: CompanySession, company: Company, at: datetime) -> int:
    """Return the maximum shift length that was in force at `at`."""
    past_max_shift_hours = session.scalar(
        select(PastShiftLimit.max_shift_hours)
        .where(PastShiftLimit.valid_until > at)
        .order_by(PastShiftLimit.valid_until)
        .limit(1)
    )
    return past_max_shift_hours or company.max_shift_hours


def build_company_response(company: Company, settings: Settings) -> CompanyResponse:
    response = CompanyResponse.model_validate(company)
    response.is_email_enabled = settings.is_email_enabled
    return response
