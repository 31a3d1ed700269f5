"""Requests for deactivation or data deletion, and admins' decisions on them."""

from uuid import UUID

from beatline.accounts.caller import Caller
from beatline.accounts.capture_context import CaptureContext
from beatline.accounts.ownership import select_readable_records
from beatline.accounts.users import lock_company
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record
from beatline.mail.models import EmailKind
from beatline.mail.queue import queue_admin_emails
from beatline.privacy.deactivation import deactivate_user
from beatline.privacy.deletion import delete_user_data
from beatline.privacy.models import AccountRequest, AccountRequestStatus, AccountRequestType
from beatline.privacy.schemas import (
    AccountRequestCreate,
    AccountRequestQuery,
    AccountRequestResponse,
)


def create_request(context: CaptureContext, body: AccountRequestCreate) -> AccountRequest:
    request = AccountRequest(
        **body.model_dump(),
        user_id=context.user_id,
        flags=context.build_flags(),
        synced_at=context.received_at,
    )
    if context.deactivated_at and body.type is AccountRequestType.DEACTIVATE:
        # Had the phone been online, the deactivation would have completed this request.
        request.status = AccountRequestStatus.DONE
        request.decided_at = context.deactivated_at
    else:
        queue_admin_emails(context.session, EmailKind.ACCOUNT_REQUEST, request.id)
    context.session.add(request)
    context.session.queue_change("account-requests")
    return request


def lock_request(
    session: CompanySession, request_id: UUID, decision: AccountRequestStatus
) -> AccountRequest:
    """Return the request if it is pending or already has the status `decision`."""
    # Every change of a request's status holds the company's lock.
    lock_company(session)
    request = get_record(session, AccountRequest, request_id)
    if request.status not in (AccountRequestStatus.PENDING, decision):
        message = f"AccountRequest {request_id} already has status {request.status}"
        raise ApiError(409, "request_decided", message)
    return request


def approve_request(session: CompanySession, request_id: UUID) -> AccountRequest:
    request = lock_request(session, request_id, AccountRequestStatus.DONE)
    if request.status is AccountRequestStatus.PENDING:
        log_change(session, AuditAction.APPROVED, "account-requests", request.id)
        deactivate_user(session, request.user_id)
        if request.type is AccountRequestType.DELETE_DATA:
            delete_user_data(session, request.user_id)
    return request


def reject_request(session: CompanySession, request_id: UUID) -> AccountRequest:
    request = lock_request(session, request_id, AccountRequestStatus.REJECTED)
    if request.status is AccountRequestStatus.PENDING:
        request.status = AccountRequestStatus.REJECTED
        request.decided_at = get_current_time()
        log_change(session, AuditAction.REJECTED, "account-requests", request.id)
    return request


def list_requests(
    session: CompanySession, caller: Caller, query: AccountRequestQuery
) -> Page[AccountRequestResponse]:
    statement = select_readable_records(session, caller, AccountRequest, query.user_id)
    if query.status:
        statement = statement.where(AccountRequest.status == query.status)
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(AccountRequest.at, AccountRequest.id),
        is_descending=True,
        build_item=AccountRequestResponse.model_validate,
    )
