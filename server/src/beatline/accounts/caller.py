"""The authenticated user of a request, and the checks on what they may do."""

from contextlib import AbstractContextManager
from dataclasses import dataclass

from beatline.accounts.models import Company, LoginSession, Role, User, UserStatus
from beatline.core.database import CompanySession, Database
from beatline.core.errors import ApiError


class AccountInactiveError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "account_inactive", "The account is inactive")


class AccountDeletedError(AccountInactiveError):
    """The header tells the phone to erase the user's outbox, which can never be accepted."""

    def __init__(self) -> None:
        super().__init__()
        self.headers["X-Account-Deleted"] = "true"


@dataclass(frozen=True)
class Caller:
    """The three rows are detached copies. Load them in a transaction to change them."""

    user: User
    company: Company
    login_session: LoginSession
    database: Database

    @property
    def is_admin(self) -> bool:
        return self.user.role is Role.ADMIN

    def begin_transaction(self) -> AbstractContextManager[CompanySession]:
        return self.database.begin_transaction(self.company.id, self.user.id)


def require_active_account(caller: Caller) -> None:
    require_undeleted_account(caller.user)
    if caller.user.status is not UserStatus.ACTIVE or caller.login_session.deactivated_at:
        raise AccountInactiveError


def require_undeleted_account(user: User) -> None:
    if user.status is UserStatus.DELETED:
        raise AccountDeletedError


def require_chosen_password(user: User) -> None:
    if user.must_change_password:
        raise ApiError(
            403, "password_change_required", "Call POST /auth/change-password before other routes"
        )


def require_admin_role(user: User) -> None:
    if user.role is not Role.ADMIN:
        raise ApiError(403, "forbidden", f"This route requires role admin, got {user.role}")
