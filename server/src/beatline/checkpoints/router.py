from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from beatline.accounts.dependencies import AdminCaller
from beatline.checkpoints import qr_sheet, service
from beatline.checkpoints.models import Checkpoint
from beatline.checkpoints.schemas import CheckpointCreate, CheckpointResponse, CheckpointUpdate
from beatline.core.concurrency_limits import limit_concurrent_exports
from beatline.core.downloads import MEDIA_TYPES, build_download_response
from beatline.core.pagination import Page, PageQuery
from beatline.core.records import create_record_once, get_record

router = APIRouter(prefix="/checkpoints", tags=["checkpoints"])


@router.post("", status_code=201)
def create_checkpoint(
    body: CheckpointCreate, caller: AdminCaller, response: Response
) -> CheckpointResponse:
    with caller.begin_transaction() as session:
        checkpoint = create_record_once(
            session, Checkpoint, body.id, response, lambda: service.create_checkpoint(session, body)
        )
        return service.build_checkpoint_response(checkpoint)


@router.get("")
def list_checkpoints(
    query: Annotated[PageQuery, Query()], caller: AdminCaller
) -> Page[CheckpointResponse]:
    with caller.begin_transaction() as session:
        return service.list_checkpoints(session, query)


@router.get(
    "/qr-codes",
    response_class=Response,
    responses={200: {"content": {MEDIA_TYPES["pdf"]: {}}}},
    dependencies=[Depends(limit_concurrent_exports, scope="function")],
)
def download_qr_codes(
    caller: AdminCaller, checkpoint_id: Annotated[UUID | None, Query(alias="checkpointId")] = None
) -> Response:
    """Return a PDF with the label of one checkpoint, or of all of them."""
    with caller.begin_transaction() as session:
        labels = qr_sheet.load_labels(session, checkpoint_id)
    content = qr_sheet.render_qr_sheet(caller.company.name, labels)
    return build_download_response(content, "checkpoint-qr-codes", "pdf")


@router.get("/{id}")
def get_checkpoint(id: UUID, caller: AdminCaller) -> CheckpointResponse:
    with caller.begin_transaction() as session:
        return service.build_checkpoint_response(get_record(session, Checkpoint, id))


@router.patch("/{id}")
def update_checkpoint(id: UUID, body: CheckpointUpdate, caller: AdminCaller) -> CheckpointResponse:
    with caller.begin_transaction() as session:
        return service.build_checkpoint_response(service.update_checkpoint(session, id, body))


@router.post("/{id}/rotate-token")
def rotate_checkpoint_token(id: UUID, caller: AdminCaller) -> CheckpointResponse:
    with caller.begin_transaction() as session:
        return service.build_checkpoint_response(service.rotate_qr_token(session, id))


@router.delete("/{id}", status_code=204)
def archive_checkpoint(id: UUID, caller: AdminCaller) -> None:
    with caller.begin_transaction() as session:
        service.archive_checkpoint(session, id)
