from typing import Annotated

from fastapi import APIRouter, Query

from beatline.accounts.dependencies import AdminCaller
from beatline.core.pagination import Page
from beatline.privacy import audit_log
from beatline.privacy.schemas import AuditEntryQuery, AuditEntryResponse

router = APIRouter(prefix="/audit-entries", tags=["audit-entries"])


@router.get("")
def list_audit_entries(
    query: Annotated[AuditEntryQuery, Query()], caller: AdminCaller
) -> Page[AuditEntryResponse]:
    """List the changes that admins made, newest first."""
    with caller.begin_transaction() as session:
        return audit_log.list_entries(session, caller, query)
