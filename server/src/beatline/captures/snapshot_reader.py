"""Loads snapshots. Phones that ask at the same time share their queries."""

from collections.abc import Sequence
from hashlib import sha256
from typing import NamedTuple

from fastapi.concurrency import run_in_threadpool

from beatline.accounts.caller import Caller
from beatline.captures.schemas import Snapshot
from beatline.captures.snapshot import build_snapshot, load_snapshot_data
from beatline.core.clock import get_current_time
from beatline.core.coalescing import Coalescer, process_by_company
from beatline.zones.cache import get_company_zones, load_zones_version


class TaggedSnapshot(NamedTuple):
    snapshot: Snapshot
    etag: str


def compute_etag(snapshot: Snapshot, zones_digest: str) -> str:
    content = zones_digest + snapshot.model_dump_json(exclude={"snapshot_at", "zones"})
    return f'W/"{sha256(content.encode()).hexdigest()[:32]}"'


def load_company_snapshots(callers: Sequence[Caller]) -> dict[Caller, TaggedSnapshot]:
    """All of `callers` must belong to the same company."""
    now = get_current_time()
    with callers[0].database.begin_transaction(callers[0].company.id) as session:
        zones = get_company_zones(session, load_zones_version(session))
        data = load_snapshot_data(session, callers, now, zones.current_zones)
        snapshots = {caller: build_snapshot(session, caller, data) for caller in callers}
    return {
        caller: TaggedSnapshot(snapshot, compute_etag(snapshot, zones.digest))
        for caller, snapshot in snapshots.items()
    }


def load_snapshots(callers: Sequence[Caller]) -> list[TaggedSnapshot | None]:
    """Use one transaction for each company. The result is None where that transaction fails."""
    return process_by_company(callers, lambda caller: caller.company.id, load_company_snapshots)


class SnapshotReader:
    def __init__(self) -> None:
        self._coalescer = Coalescer(load_snapshots)

    async def load_snapshot(self, caller: Caller) -> TaggedSnapshot:
        snapshot = await self._coalescer.process_item(caller)
        if snapshot is None:
            snapshots = await run_in_threadpool(load_company_snapshots, [caller])
            return snapshots[caller]
        return snapshot
