from fastapi import APIRouter

from beatline.accounts.companies import build_company_response
from beatline.accounts.dependencies import AdminCaller
from beatline.accounts.schemas import CompanyResponse
from beatline.core.dependencies import AppSettings

router = APIRouter(prefix="/company", tags=["company"])


@router.get("")
def get_company(caller: AdminCaller, settings: AppSettings) -> CompanyResponse:
    return build_company_response(caller.company, settings)
