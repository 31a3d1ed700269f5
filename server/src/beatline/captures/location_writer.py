"""Stores location batches. The live fixes of phones that send at the same time share a commit."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from anyio import CapacityLimiter, to_thread

from beatline.accounts.capture_context import lock_available_uploaders
from beatline.captures.pipeline import Upload, begin_capture, build_context
from beatline.captures.timeline import ingest_points, ingest_points_of_users
from beatline.core.coalescing import Coalescer
from beatline.tracking.bulk_inserts import UserPoints
from beatline.tracking.schemas import LocationBatchResponse, LocationPointCreate

logger = logging.getLogger(__name__)

MAX_LIVE_POINT_COUNT = 10
MAX_LIVE_POINT_AGE = timedelta(hours=1)
# Keeps connections free for an SOS or a check-in while many phones upload their backlogs.
MAX_SEPARATE_TRANSACTIONS = 4


@dataclass(frozen=True, eq=False)
class LocationUpload:
    upload: Upload
    points: Sequence[LocationPointCreate]

    @property
    def is_live(self) -> bool:
        """A backlog is not live. It would delay the other uploads of a shared transaction."""
        earliest_at = self.upload.received_at - MAX_LIVE_POINT_AGE
        is_small = len(self.points) <= MAX_LIVE_POINT_COUNT
        return is_small and all(point.at >= earliest_at for point in self.points)


def store_separately(location_upload: LocationUpload) -> LocationBatchResponse:
    with begin_capture(location_upload.upload) as context:
        return ingest_points(context, location_upload.points)


def store_company_group(
    group: Sequence[LocationUpload],
) -> dict[LocationUpload, LocationBatchResponse]:
    """Store one upload of each active user whose row is not locked. Omit the other uploads."""
    items_by_user_id = {item.upload.caller.user.id: item for item in group}
    caller = group[0].upload.caller
    with caller.database.begin_transaction(caller.company.id) as session:
        items = [items_by_user_id[id] for id in lock_available_uploaders(session, items_by_user_id)]
        batches = []
        for item in items:
            deactivated_at = item.upload.caller.login_session.deactivated_at
            context = build_context(session, item.upload, deactivated_at)
            batches.append(UserPoints(context, item.points))
        return dict(zip(items, ingest_points_of_users(session, batches), strict=True))


def store_group(group: Sequence[LocationUpload]) -> list[LocationBatchResponse | None]:
    """Use one transaction for each company. The result is None for an upload that is not stored."""
    groups_by_company_id = defaultdict(list)
    for item in group:
        groups_by_company_id[item.upload.caller.company.id].append(item)

    responses: dict[LocationUpload, LocationBatchResponse] = {}
    for company_group in groups_by_company_id.values():
        try:
            responses |= store_company_group(company_group)
        except Exception as error:
            # Each upload is stored again separately, so that only the faulty one fails.
            error_type = type(error).__name__
            logger.warning("A group of %d uploads raised %s", len(company_group), error_type)
    return [responses.get(item) for item in group]


class LocationWriter:
    def __init__(self) -> None:
        self._coalescer = Coalescer(store_group)
        self._limiter = CapacityLimiter(MAX_SEPARATE_TRANSACTIONS)

    async def store_upload(self, location_upload: LocationUpload) -> LocationBatchResponse:
        """Return once the transaction that holds the upload's points has committed."""
        if location_upload.is_live:
            response = await self._coalescer.process_item(location_upload)
            if response is not None:
                return response
        return await to_thread.run_sync(store_separately, location_upload, limiter=self._limiter)
