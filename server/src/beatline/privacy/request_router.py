from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from beatline.accounts.dependencies import ActiveCaller, AdminCaller
from beatline.accounts.ownership import get_readable_record
from beatline.captures.pipeline import AuthorizedUpload, Capture, process_capture
from beatline.core.dependencies import AppSettings
from beatline.core.pagination import Page
from beatline.privacy import account_requests
from beatline.privacy.media_removal import remove_pending_files
from beatline.privacy.models import AccountRequest
from beatline.privacy.schemas import (
    AccountRequestCreate,
    AccountRequestQuery,
    AccountRequestResponse,
)

router = APIRouter(prefix="/account-requests", tags=["account-requests"])


@router.post("", status_code=201)
def create_account_request(
    body: AccountRequestCreate, upload: AuthorizedUpload
) -> AccountRequestResponse:
    capture = Capture(
        model=AccountRequest,
        id=body.id,
        at=body.at,
        apply_rule=lambda context: account_requests.create_request(context, body),
    )
    return process_capture(upload, capture, AccountRequestResponse)


@router.get("")
def list_account_requests(
    query: Annotated[AccountRequestQuery, Query()], caller: ActiveCaller
) -> Page[AccountRequestResponse]:
    with caller.begin_transaction() as session:
        return account_requests.list_requests(session, caller, query)


@router.get("/{id}")
def get_account_request(id: UUID, caller: ActiveCaller) -> AccountRequestResponse:
    with caller.begin_transaction() as session:
        request = get_readable_record(session, caller, AccountRequest, id)
        return AccountRequestResponse.model_validate(request)


@router.post("/{id}/approve")
def approve_account_request(
    id: UUID, caller: AdminCaller, settings: AppSettings, background_tasks: BackgroundTasks
) -> AccountRequestResponse:
    """Deactivate the user and, for `deleteData`, permanently delete their personal data."""
    background_tasks.add_task(remove_pending_files, caller.database, settings)
    with caller.begin_transaction() as session:
        return AccountRequestResponse.model_validate(account_requests.approve_request(session, id))


@router.post("/{id}/reject")
def reject_account_request(id: UUID, caller: AdminCaller) -> AccountRequestResponse:
    with caller.begin_transaction() as session:
        return AccountRequestResponse.model_validate(account_requests.reject_request(session, id))
