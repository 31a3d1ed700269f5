from datetime import timedelta

from fastapi import APIRouter, Request, Response

from beatline.accounts import sessions
from beatline.accounts.caller import require_admin_role
from beatline.accounts.dependencies import (
    SESSION_COOKIE_NAME,
    ActiveCaller,
    AuthenticatedCaller,
    PasswordChangeCaller,
)
from beatline.accounts.origins import require_same_origin
from beatline.accounts.schemas import LoginRequest, LoginResponse, PasswordChange, UserResponse
from beatline.accounts.throttling import ThrottledVerifier
from beatline.accounts.tokens import encode_token
from beatline.core.dependencies import AppDatabase, AppSettings

# The longest lifetime that browsers accept. The session row decides when the session ends.
COOKIE_MAX_AGE = timedelta(days=400)

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
def log_in(
    body: LoginRequest, verifier: ThrottledVerifier, database: AppDatabase, settings: AppSettings
) -> LoginResponse:
    user = sessions.verify_credentials(database, verifier, body)
    login_session = sessions.create_login_session(database, user)
    return LoginResponse(
        token=encode_token(settings, login_session.id), user=UserResponse.model_validate(user)
    )


@router.post("/auth/dashboard-login")
def log_in_to_dashboard(
    body: LoginRequest,
    request: Request,
    response: Response,
    verifier: ThrottledVerifier,
    database: AppDatabase,
    settings: AppSettings,
) -> UserResponse:
    """Sign an admin in with an HttpOnly cookie instead of a bearer token."""
    require_same_origin(request)
    user = sessions.verify_credentials(database, verifier, body)
    require_admin_role(user)
    login_session = sessions.create_login_session(database, user)
    response.set_cookie(
        SESSION_COOKIE_NAME,
        encode_token(settings, login_session.id),
        max_age=int(COOKIE_MAX_AGE.total_seconds()),
        httponly=True,
        samesite="strict",
        secure=request.url.scheme == "https",
    )
    return UserResponse.model_validate(user)


@router.post("/auth/change-password", status_code=204)
def change_password(
    body: PasswordChange, caller: PasswordChangeCaller, verifier: ThrottledVerifier
) -> None:
    """Set the caller's password and end their other sessions."""
    sessions.change_password(caller, verifier, body)


@router.post("/auth/logout", status_code=204)
def log_out(caller: AuthenticatedCaller, request: Request, response: Response) -> None:
    with caller.begin_transaction() as session:
        sessions.revoke_session(session, caller.login_session.id)
    if "Authorization" not in request.headers:
        response.delete_cookie(SESSION_COOKIE_NAME)


@router.get("/me")
def get_current_user(caller: ActiveCaller) -> UserResponse:
    return UserResponse.model_validate(caller.user)
