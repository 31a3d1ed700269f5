"""FastAPI dependencies that authenticate a request. Each route takes exactly one of them."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.security.utils import get_authorization_scheme_param

from beatline.accounts.caller import (
    Caller,
    require_active_account,
    require_admin_role,
    require_chosen_password,
    require_undeleted_account,
)
from beatline.accounts.origins import require_same_origin
from beatline.accounts.sessions import is_renewal_due, renew_session
from beatline.accounts.tokens import UnauthenticatedError, decode_session_id
from beatline.core.coalescing import Coalescer
from beatline.core.dependencies import get_settings
from beatline.core.settings import Settings

SESSION_COOKIE_NAME = "beatline_session"


def read_session_id(connection: HTTPConnection, settings: Settings) -> UUID:
    """Read the bearer token, or without one the dashboard's cookie."""
    scheme, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
    if scheme.lower() != "bearer":
        require_same_origin(connection)
        token = connection.cookies.get(SESSION_COOKIE_NAME, "")
    return decode_session_id(settings.secret_key, token)


async def authenticate_caller(connection: HTTPConnection) -> Caller:
    session_id = read_session_id(connection, await get_settings(connection))
    caller_coalescer: Coalescer[UUID, Caller | None] = connection.state.caller_coalescer
    caller = await caller_coalescer.process_item(session_id)
    if caller is None:
        raise UnauthenticatedError
    if is_renewal_due(caller.login_session):
        await run_in_threadpool(renew_session, caller)
    return caller


AuthenticatedCaller = Annotated[Caller, Depends(authenticate_caller)]


async def authorize_uploader(connection: HTTPConnection) -> Caller:
    """Also admit an inactive user, whose phone may still hold earlier captures."""
    # A direct call, because FastAPI resolves each nested dependency anew for every fix.
    caller = await authenticate_caller(connection)
    require_undeleted_account(caller.user)
    require_chosen_password(caller.user)
    return caller


async def authorize_password_change(caller: AuthenticatedCaller) -> Caller:
    require_active_account(caller)
    return caller


async def authorize_active_user(caller: AuthenticatedCaller) -> Caller:
    require_active_account(caller)
    require_chosen_password(caller.user)
    return caller


async def authorize_admin(caller: AuthenticatedCaller) -> Caller:
    await authorize_active_user(caller)
    require_admin_role(caller.user)
    return caller


UploadCaller = Annotated[Caller, Depends(authorize_uploader)]
PasswordChangeCaller = Annotated[Caller, Depends(authorize_password_change)]
ActiveCaller = Annotated[Caller, Depends(authorize_active_user)]
AdminCaller = Annotated[Caller, Depends(authorize_admin)]
