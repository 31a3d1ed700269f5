from fastapi import APIRouter

from beatline.accounts import companies
from beatline.accounts.dependencies import AdminCaller
from beatline.accounts.schemas import CompanyResponse, CompanyUpdate

router = APIRouter(prefix="/company", tags=["company"])


@router.get("")
def get_company(caller: AdminCaller) -> CompanyResponse:
    return CompanyResponse.model_validate(caller.company)


@router.patch("")
def update_company(body: CompanyUpdate, caller: AdminCaller) -> CompanyResponse:
    with caller.begin_transaction() as session:
        return CompanyResponse.model_validate(companies.update_company(session, body))
