"""Employee accounts."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select

from beatline.accounts.models import Company, Role, User, UserStatus
from beatline.accounts.passwords import (
    TEMPORARY_PASSWORD_COST,
    generate_temporary_password,
    hash_password,
)
from beatline.accounts.schemas import UserCreate, UserFields, UserQuery, UserResponse, UserUpdate
from beatline.accounts.sessions import revoke_user_sessions
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError
from beatline.core.filters import build_search_condition
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import lock_record
from beatline.core.validation import merge_update


def lock_company(session: CompanySession) -> Company:
    """Serialise changes whose rules span several users, such as unique employee IDs."""
    return session.get_one(Company, session.company_id, with_for_update=True)


def lock_users(session: CompanySession, user_ids: Collection[UUID]) -> None:
    """The caller must hold the company's lock, so that two callers cannot deadlock."""
    session.execute(select(User.id).where(User.id.in_(user_ids)).with_for_update())


def lock_editable_user(session: CompanySession, user_id: UUID) -> User:
    lock_company(session)
    user = lock_record(session, User, user_id)
    if user.status is UserStatus.DELETED:
        raise ApiError(409, "user_deleted", f"User {user_id} is deleted and cannot be changed")
    return user


def find_user_by_employee_id(session: CompanySession, employee_id: str) -> User | None:
    return session.scalar(select(User).where(User.employee_id == employee_id))


def require_unused_employee_id(session: CompanySession, employee_id: str, user_id: UUID) -> None:
    existing_user = find_user_by_employee_id(session, employee_id)
    if existing_user is not None and existing_user.id != user_id:
        raise ApiError(409, "employee_id_taken", f"employeeId {employee_id!r} is already in use")


def require_other_active_admin(session: CompanySession, user_id: UUID) -> None:
    """The caller must hold the company's lock."""
    other_admin_id = session.scalar(
        select(User.id)
        .where(User.role == Role.ADMIN, User.status == UserStatus.ACTIVE, User.id != user_id)
        .limit(1)
    )
    if other_admin_id is None:
        raise ApiError(409, "last_admin", f"User {user_id} is the company's last active admin")


def hash_temporary_password(temporary_password: str) -> str:
    return hash_password(temporary_password, TEMPORARY_PASSWORD_COST)


def add_user(session: CompanySession, body: UserCreate, password_hash: str) -> User:
    """The caller must hold the company's lock, and have checked that the employee ID is unused."""
    user = User(**body.model_dump(), password_hash=password_hash)
    session.add(user)
    log_change(session, AuditAction.CREATED, "users", user.id)
    return user


def create_user(session: CompanySession, body: UserCreate, temporary_password: str) -> User:
    lock_company(session)
    require_unused_employee_id(session, body.employee_id, body.id)
    return add_user(session, body, hash_temporary_password(temporary_password))


def update_user(session: CompanySession, user_id: UUID, update: UserUpdate) -> User:
    user = lock_editable_user(session, user_id)
    fields = merge_update(UserFields, user, update)
    require_unused_employee_id(session, fields.employee_id, user.id)
    if user.role is Role.ADMIN and fields.role is not Role.ADMIN:
        require_other_active_admin(session, user.id)

    user.employee_id = fields.employee_id
    user.name = fields.name
    user.role = fields.role
    user.job_title = fields.job_title
    user.department = fields.department
    user.phone_work = fields.phone_work
    user.email = fields.email
    log_change(session, AuditAction.UPDATED, "users", user.id)
    return user


def reset_password(session: CompanySession, user_id: UUID) -> str:
    """End all of the user's sessions and return their new temporary password."""
    user = lock_editable_user(session, user_id)
    temporary_password = generate_temporary_password()
    user.password_hash = hash_temporary_password(temporary_password)
    user.must_change_password = True
    revoke_user_sessions(session, user.id)
    log_change(session, AuditAction.PASSWORD_RESET, "users", user.id)
    return temporary_password


def build_user_search_condition(search: str) -> ColumnElement[bool]:
    return build_search_condition(
        search, User.name, User.employee_id, User.job_title, User.department
    )


def list_users(session: CompanySession, query: UserQuery) -> Page[UserResponse]:
    statement = select(User).where(
        User.status == query.status if query.status else User.status != UserStatus.DELETED
    )
    if query.role:
        statement = statement.where(User.role == query.role)
    if query.search:
        statement = statement.where(build_user_search_condition(query.search))
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(User.name, User.id),
        build_item=UserResponse.model_validate,
    )
