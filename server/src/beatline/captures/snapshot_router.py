from hashlib import sha256
from typing import Annotated

from fastapi import APIRouter, Header, Response

from beatline.accounts.dependencies import ActiveCaller
from beatline.captures.schemas import Snapshot
from beatline.captures.snapshot import build_snapshot

router = APIRouter(tags=["sync"])


def compute_etag(snapshot: Snapshot) -> str:
    content = snapshot.model_dump_json(exclude={"snapshot_at"})
    return f'W/"{sha256(content.encode()).hexdigest()[:32]}"'


@router.get("/sync/snapshot", response_model=Snapshot)
def get_snapshot(
    caller: ActiveCaller,
    response: Response,
    if_none_match: Annotated[str | None, Header(alias="If-None-Match")] = None,
) -> Snapshot | Response:
    """Return the caller's snapshot, or 304 if `If-None-Match` holds its current `ETag`.

    After a 304, the header `X-Snapshot-At` is the new `snapshotAt` of the unchanged snapshot.
    """
    with caller.begin_transaction() as session:
        snapshot = build_snapshot(session, caller)
    headers = {
        "ETag": compute_etag(snapshot),
        "X-Snapshot-At": snapshot.snapshot_at.isoformat(),
        "Cache-Control": "no-store",
    }
    if if_none_match == headers["ETag"]:
        return Response(status_code=304, headers=headers)
    response.headers.update(headers)
    return snapshot
