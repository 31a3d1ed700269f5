from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts import users
from beatline.accounts.dependencies import AdminCaller
from beatline.accounts.models import User
from beatline.accounts.passwords import generate_temporary_password
from beatline.accounts.schemas import (
    UserCreate,
    UserQuery,
    UserResponse,
    UserUpdate,
    UserWithPasswordResponse,
)
from beatline.core.pagination import Page
from beatline.core.records import create_record_once, get_record

router = APIRouter(prefix="/users", tags=["users"])


def build_password_response(user: User, temporary_password: str | None) -> UserWithPasswordResponse:
    user_response = UserWithPasswordResponse.model_validate(user)
    user_response.temporary_password = temporary_password
    return user_response


@router.post("", status_code=201)
def create_user(
    body: UserCreate, caller: AdminCaller, response: Response
) -> UserWithPasswordResponse:
    password = generate_temporary_password()
    with caller.begin_transaction() as session:
        user = create_record_once(
            session, User, body.id, response, lambda: users.create_user(session, body, password)
        )
        is_replay = response.status_code == 200
        return build_password_response(user, None if is_replay else password)


@router.get("")
def list_users(query: Annotated[UserQuery, Query()], caller: AdminCaller) -> Page[UserResponse]:
    with caller.begin_transaction() as session:
        return users.list_users(session, query)


@router.get("/{id}")
def get_user(id: UUID, caller: AdminCaller) -> UserResponse:
    with caller.begin_transaction() as session:
        return UserResponse.model_validate(get_record(session, User, id))


@router.patch("/{id}")
def update_user(id: UUID, body: UserUpdate, caller: AdminCaller) -> UserResponse:
    with caller.begin_transaction() as session:
        return UserResponse.model_validate(users.update_user(session, id, body))


@router.post("/{id}/reset-password")
def reset_password(id: UUID, caller: AdminCaller) -> UserWithPasswordResponse:
    with caller.begin_transaction() as session:
        temporary_password = users.reset_password(session, id)
        return build_password_response(get_record(session, User, id), temporary_password)
