"""Loads snapshots. Phones that ask at the same time share their queries."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from hashlib import sha256
from typing import NamedTuple

from fastapi.concurrency import run_in_threadpool

from beatline.accounts.caller import Caller
from beatline.captures.schemas import Snapshot
from beatline.captures.snapshot import build_snapshot, load_snapshot_data
from beatline.core.clock import get_current_time
from beatline.core.coalescing import Coalescer
from beatline.zones.cache import get_company_zones, load_zones_version

logger = logging.getLogger(__name__)


class TaggedSnapshot(NamedTuple):
    snapshot: Snapshot
    etag: str


def compute_etag(snapshot: Snapshot, zones_digest: str) -> str:
    content = zones_digest + snapshot.model_dump_json(exclude={"snapshot_at", "zones"})
    return f'W/"{sha256(content.encode()).hexdigest()[:32]}"'


def load_company_snapshots(callers: Sequence[Caller]) -> list[TaggedSnapshot]:
    """All of `callers` must belong to the same company."""
    now = get_current_time()
    with callers[0].database.begin_transaction(callers[0].company.id) as session:
        zones = get_company_zones(session, load_zones_version(session))
        data = load_snapshot_data(session, callers, now, zones.current_zones)
        snapshots = [build_snapshot(session, caller, data) for caller in callers]
    return [
        TaggedSnapshot(snapshot, compute_etag(snapshot, zones.digest)) for snapshot in snapshots
    ]


def load_snapshots(callers: Sequence[Caller]) -> list[TaggedSnapshot | None]:
    """Use one transaction for each company. The result is None where that transaction fails."""
    callers_by_company_id = defaultdict(list)
    for caller in callers:
        callers_by_company_id[caller.company.id].append(caller)

    snapshots: dict[Caller, TaggedSnapshot] = {}
    for company_callers in callers_by_company_id.values():
        try:
            snapshots |= zip(company_callers, load_company_snapshots(company_callers), strict=True)
        except Exception:
            # Each snapshot is loaded again separately, so that only the faulty one fails.
            logger.warning("A group of %d snapshots failed", len(company_callers), exc_info=True)
    return [snapshots.get(caller) for caller in callers]


class SnapshotReader:
    def __init__(self) -> None:
        self._coalescer = Coalescer(load_snapshots)

    async def load_snapshot(self, caller: Caller) -> TaggedSnapshot:
        snapshot = await self._coalescer.process_item(caller)
        if snapshot is None:
            [snapshot] = await run_in_threadpool(load_company_snapshots, [caller])
        return snapshot
