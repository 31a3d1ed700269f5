from typing import Annotated

from fastapi import APIRouter, Header, Request, Response

from beatline.accounts.dependencies import ActiveCaller
from beatline.captures.schemas import Snapshot
from beatline.captures.snapshot_reader import SnapshotReader

router = APIRouter(tags=["sync"])


@router.get("/sync/snapshot", response_model=Snapshot)
async def get_snapshot(
    caller: ActiveCaller,
    request: Request,
    response: Response,
    if_none_match: Annotated[str | None, Header(alias="If-None-Match")] = None,
) -> Snapshot | Response:
    """Return the caller's snapshot, or 304 if `If-None-Match` holds its current `ETag`.

    After a 304, the header `X-Snapshot-At` is the new `snapshotAt` of the unchanged snapshot.
    """
    snapshot_reader: SnapshotReader = request.state.snapshot_reader
    snapshot, etag = await snapshot_reader.load_snapshot(caller)
    headers = {
        "ETag": etag,
        "X-Snapshot-At": snapshot.snapshot_at.isoformat(),
        "Cache-Control": "no-store",
    }
    if if_none_match == etag:
        return Response(status_code=304, headers=headers)
    response.headers.update(headers)
    return snapshot
