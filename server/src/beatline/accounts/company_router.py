from fastapi import APIRouter

from beatline.accounts.dependencies import AdminCaller
from beatline.accounts.schemas import CompanyResponse

router = APIRouter(prefix="/company", tags=["company"])


@router.get("")
def get_company(caller: AdminCaller) -> CompanyResponse:
    return CompanyResponse.model_validate(caller.company)
