"""Sign-in, session look-up, revocation and password change."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.exc import DBAPIError

from beatline.accounts.caller import AccountInactiveError, Caller
from beatline.accounts.models import Company, LoginSession, User, UserStatus
from beatline.accounts.passwords import hash_password
from beatline.accounts.schemas import LoginRequest, PasswordChange
from beatline.accounts.throttling import PasswordVerifier
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession, Database
from beatline.core.errors import ApiError, FieldError
from beatline.core.models import CURRENT_TIME
from beatline.core.records import lock_record

SESSION_IDLE_TIMEOUT = timedelta(days=30)
RESTRICTED_SESSION_LIFETIME = timedelta(days=30)
# Bounds how often a request writes to its session row.
SESSION_RENEWAL_INTERVAL = timedelta(minutes=10)

CALLERS_QUERY = (
    select(LoginSession, User, Company)
    .join(User, User.id == LoginSession.user_id)
    .join(Company, Company.id == LoginSession.company_id)
    .where(LoginSession.id.in_(bindparam("session_ids")), LoginSession.expires_at > CURRENT_TIME)
)


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401, "invalid_credentials", "companyCode, employeeId or password is incorrect"
        )


def verify_credentials(
    database: Database, verifier: PasswordVerifier, credentials: LoginRequest
) -> User:
    with database.begin_unscoped_transaction() as session:
        user = session.scalar(
            select(User)
            .join(Company, Company.id == User.company_id)
            .where(Company.code == credentials.company_code)
            .where(User.employee_id == credentials.employee_id)
        )
    is_password_correct = verifier.verify_password(
        credentials.company_code,
        credentials.employee_id,
        credentials.password,
        user.password_hash if user else None,
    )
    if user is None or not is_password_correct:
        raise InvalidCredentialsError
    return user


def create_login_session(database: Database, verified_user: User) -> LoginSession:
    with database.begin_transaction(verified_user.company_id) as session:
        # A reset or deactivation may have committed while the password was being verified.
        user = lock_record(session, User, verified_user.id)
        if user.password_hash != verified_user.password_hash:
            raise InvalidCredentialsError
        if user.status is not UserStatus.ACTIVE:
            raise AccountInactiveError
        login_session = LoginSession(
            user_id=user.id, expires_at=get_current_time() + SESSION_IDLE_TIMEOUT
        )
        session.add(login_session)
        return login_session


def load_callers(database: Database, session_ids: Sequence[UUID]) -> dict[UUID, Caller]:
    with database.begin_unscoped_transaction() as session:
        rows = session.execute(CALLERS_QUERY, {"session_ids": session_ids})
        return {
            login_session.id: Caller(user, company, login_session, database)
            for login_session, user, company in rows
        }


def find_callers(database: Database, session_ids: Sequence[UUID]) -> list[Caller | None]:
    """Return the caller of each session, or None if the session is revoked or has expired."""
    try:
        callers_by_session_id = load_callers(database, session_ids)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
        # The pool does not ping a recently used connection. It has now discarded all of them.
        callers_by_session_id = load_callers(database, session_ids)
    return [callers_by_session_id.get(session_id) for session_id in session_ids]


def is_renewal_due(login_session: LoginSession) -> bool:
    renewed_at = login_session.expires_at - SESSION_IDLE_TIMEOUT
    is_stale = get_current_time() - renewed_at > SESSION_RENEWAL_INTERVAL
    return is_stale and login_session.deactivated_at is None


def renew_session(caller: Caller) -> None:
    with caller.begin_transaction() as session:
        # Matches no row if the session was revoked or restricted since it was read.
        session.execute(
            update(LoginSession)
            .where(LoginSession.id == caller.login_session.id)
            .where(LoginSession.deactivated_at.is_(None))
            .values(expires_at=get_current_time() + SESSION_IDLE_TIMEOUT)
        )


def revoke_session(session: CompanySession, session_id: UUID) -> None:
    session.execute(delete(LoginSession).where(LoginSession.id == session_id))
    session.queue_change("users")


def revoke_user_sessions(
    session: CompanySession, user_id: UUID, excluded_session_id: UUID | None = None
) -> None:
    session.execute(
        delete(LoginSession).where(
            LoginSession.user_id == user_id, LoginSession.id != excluded_session_id
        )
    )
    session.queue_change("users")


def restrict_user_sessions(
    session: CompanySession, user_id: UUID, deactivated_at: datetime
) -> None:
    """Limit the user's live sessions to uploading captures dated up to `deactivated_at`."""
    session.execute(
        update(LoginSession)
        .where(LoginSession.user_id == user_id, LoginSession.deactivated_at.is_(None))
        .where(LoginSession.expires_at > deactivated_at)
        .values(
            deactivated_at=deactivated_at, expires_at=deactivated_at + RESTRICTED_SESSION_LIFETIME
        )
    )


def change_password(caller: Caller, verifier: PasswordVerifier, change: PasswordChange) -> None:
    if not verifier.verify_password(
        caller.company.code,
        caller.user.employee_id,
        change.current_password,
        caller.user.password_hash,
    ):
        raise FieldError({"currentPassword": "is incorrect"})
    if change.new_password == change.current_password:
        raise FieldError({"newPassword": "must differ from currentPassword"})
    password_hash = hash_password(change.new_password)

    with caller.begin_transaction() as session:
        user = lock_record(session, User, caller.user.id)
        if user.password_hash != caller.user.password_hash:
            raise FieldError({"currentPassword": "is incorrect"})
        user.password_hash = password_hash
        user.must_change_password = False
        revoke_user_sessions(session, user.id, excluded_session_id=caller.login_session.id)
