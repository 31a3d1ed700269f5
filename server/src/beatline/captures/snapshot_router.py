from hashlib import sha256
from typing import Annotated

from fastapi import APIRouter, Header, Response

from beatline.accounts.dependencies import ActiveCaller
from beatline.captures.schemas import Snapshot
from beatline.captures.snapshot import build_snapshot
from beatline.core.clock import get_current_time
from beatline.zones.cache import get_company_zones, load_zones_version

router = APIRouter(tags=["sync"])


def compute_etag(snapshot: Snapshot, zones_digest: str) -> str:
    content = zones_digest + snapshot.model_dump_json(exclude={"snapshot_at", "zones"})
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
    now = get_current_time()
    with caller.begin_transaction() as session:
        zones = get_company_zones(session, load_zones_version(session))
        snapshot = build_snapshot(session, caller, now, zones.current_zones)
    headers = {
        "ETag": compute_etag(snapshot, zones.digest),
        "X-Snapshot-At": snapshot.snapshot_at.isoformat(),
        "Cache-Control": "no-store",
    }
    if if_none_match == headers["ETag"]:
        return Response(status_code=304, headers=headers)
    response.headers.update(headers)
    return snapshot
