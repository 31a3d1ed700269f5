"""Stores location batches. The live fixes of phones that send at the same time share a commit."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from anyio import CapacityLimiter, to_thread
from pydantic import ValidationError

from beatline.accounts.capture_context import lock_available_uploaders
from beatline.captures.pipeline import Upload, begin_capture, build_context
from beatline.captures.timeline import flush_timelines, ingest_points, ingest_points_of_users
from beatline.core.coalescing import Coalescer, process_by_company
from beatline.core.validation import build_field_error
from beatline.tracking.bulk_inserts import UserPoints
from beatline.tracking.schemas import LocationBatch, LocationBatchResponse, LocationPointCreate

# About 20 points.
MAX_LIVE_BODY_BYTES = 4096
MAX_LIVE_POINT_AGE = timedelta(hours=1)
# While many phones upload their backlogs, this keeps connections free for an SOS or a check-in.
# It also bounds memory, because a parsed batch is several times the size of its JSON.
MAX_SEPARATE_TRANSACTIONS = 4


@dataclass(frozen=True, eq=False)
class LiveUpload:
    upload: Upload
    points: Sequence[LocationPointCreate]


def parse_points(body: bytes) -> list[LocationPointCreate]:
    try:
        return LocationBatch.model_validate_json(body).points
    except ValidationError as error:
        raise build_field_error(error.errors()) from error


def are_points_recent(upload: Upload, points: Sequence[LocationPointCreate]) -> bool:
    return all(upload.received_at - point.at <= MAX_LIVE_POINT_AGE for point in points)


def store_separately(
    upload: Upload, points: Sequence[LocationPointCreate]
) -> LocationBatchResponse:
    with begin_capture(upload) as context:
        response = ingest_points(context, points)
        flush_timelines(context.session)
        return response


def store_large_batch(upload: Upload, body: bytes) -> LocationBatchResponse:
    return store_separately(upload, parse_points(body))


def store_company_group(group: Sequence[LiveUpload]) -> dict[LiveUpload, LocationBatchResponse]:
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
        responses = ingest_points_of_users(session, batches)
        flush_timelines(session)
        return dict(zip(items, responses, strict=True))


def store_group(group: Sequence[LiveUpload]) -> list[LocationBatchResponse | None]:
    """Use one transaction for each company. The result is None for an upload that is not stored."""
    return process_by_company(
        group, lambda item: item.upload.caller.company.id, store_company_group
    )


class LocationWriter:
    def __init__(self) -> None:
        self._coalescer = Coalescer(store_group)
        self._limiter = CapacityLimiter(MAX_SEPARATE_TRANSACTIONS)

    async def store_batch(self, upload: Upload, body: bytes) -> LocationBatchResponse:
        """Store `body`, the JSON of a `LocationBatch`. Return once its points are committed."""
        if len(body) > MAX_LIVE_BODY_BYTES:
            return await to_thread.run_sync(store_large_batch, upload, body, limiter=self._limiter)

        points = parse_points(body)
        # An old point can cause a rebuild, which would delay the other uploads of its group.
        if are_points_recent(upload, points):
            response = await self._coalescer.process_item(LiveUpload(upload, points))
            if response is not None:
                return response
        return await to_thread.run_sync(store_separately, upload, points, limiter=self._limiter)
