from typing import Annotated

from fastapi import APIRouter, Query, Response, UploadFile

from beatline.accounts.dependencies import AdminCaller
from beatline.accounts.user_import import service
from beatline.accounts.user_import.schemas import ImportResult
from beatline.core.downloads import MEDIA_TYPES, build_download_response

router = APIRouter(prefix="/users/import", tags=["users"])

TEMPLATE_CONTENT = {MEDIA_TYPES["xlsx"]: {"schema": {"type": "string", "format": "binary"}}}


@router.post("")
def import_users(
    file: UploadFile, caller: AdminCaller, dry_run: Annotated[bool, Query(alias="dryRun")] = False
) -> ImportResult:
    """Create users from XLSX or UTF-8 text. With `dryRun` or any error, create none."""
    content = file.file.read()
    if dry_run:
        return service.preview_import(caller, content)
    return service.import_users(caller, content)


@router.get("/template", response_class=Response, responses={200: {"content": TEMPLATE_CONTENT}})
def download_import_template(caller: AdminCaller) -> Response:
    # Imported here because few API processes need openpyxl, which takes 8 MB.
    from beatline.accounts.user_import.template import render_template

    return build_download_response(render_template(), "employees-template", "xlsx")
