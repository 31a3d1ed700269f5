"""The steps that every capture goes through. A 2xx response means that they have committed."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic
from uuid import UUID

from fastapi import Depends, Header, Response
from sqlalchemy.exc import IntegrityError

from beatline.accounts.caller import AccountInactiveError, Caller
from beatline.accounts.capture_context import CaptureContext, lock_uploader
from beatline.accounts.dependencies import UploadCaller
from beatline.accounts.ownership import UserRecordT, find_replayed_user_record
from beatline.captures.timeline import ingest_capture_fix
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError
from beatline.core.schemas import FixFields, Instant
from beatline.core.validation import SchemaT


@dataclass(frozen=True)
class Upload:
    """The HTTP request that delivers a capture."""

    caller: Caller
    response: Response
    received_at: datetime
    device_time: datetime | None


async def read_upload(
    caller: UploadCaller,
    response: Response,
    device_time: Annotated[Instant | None, Header(alias="X-Device-Time")] = None,
) -> Upload:
    return Upload(caller, response, get_current_time(), device_time)


AuthorizedUpload = Annotated[Upload, Depends(read_upload)]


@dataclass(frozen=True)
class Capture(Generic[UserRecordT]):
    model: type[UserRecordT]
    id: UUID
    at: datetime
    apply_rule: Callable[[CaptureContext], UserRecordT]
    # Also stored as a location point.
    fix: FixFields | None = None
    # Detects a replay of a capture that changes a record instead of creating one with `id`.
    find_replay: Callable[[CaptureContext], UserRecordT | None] | None = None
    is_future_time_allowed: bool = False


def build_context(
    session: CompanySession, upload: Upload, deactivated_at: datetime | None
) -> CaptureContext:
    return CaptureContext(
        session=session,
        company=upload.caller.company,
        user_id=upload.caller.user.id,
        received_at=upload.received_at,
        device_time=upload.device_time,
        deactivated_at=deactivated_at,
    )


@contextmanager
def begin_capture(upload: Upload) -> Iterator[CaptureContext]:
    """Lock the user's row. When the block ends, commit and then publish."""
    with upload.caller.begin_transaction() as session:
        deactivated_at = lock_uploader(session, upload.caller)
        yield build_context(session, upload, deactivated_at)


def find_stored_record(
    context: CaptureContext, capture: Capture[UserRecordT]
) -> UserRecordT | None:
    if capture.find_replay:
        return capture.find_replay(context)
    return find_replayed_user_record(context.session, capture.model, capture.id, context.user_id)


def validate_capture_time(context: CaptureContext, capture: Capture[UserRecordT]) -> None:
    if capture.at <= context.latest_allowed_at:
        return
    if context.deactivated_at:
        raise AccountInactiveError
    if not capture.is_future_time_allowed:
        message = f"Capture time {capture.at.isoformat()} is more than 24 h ahead of server time"
        raise ApiError(422, "future_capture", message)


def store_capture(
    upload: Upload, capture: Capture[UserRecordT], response_type: type[SchemaT]
) -> SchemaT:
    with begin_capture(upload) as context:
        if stored_record := find_stored_record(context, capture):
            upload.response.status_code = 200
            return response_type.model_validate(stored_record)

        validate_capture_time(context, capture)
        record = capture.apply_rule(context)
        if capture.fix:
            ingest_capture_fix(context, capture.at, capture.fix)
        context.session.flush()

        if record.id != capture.id:
            # The rule kept an earlier record instead of creating one.
            upload.response.status_code = 200
        return response_type.model_validate(record)


def process_capture(
    upload: Upload, capture: Capture[UserRecordT], response_type: type[SchemaT]
) -> SchemaT:
    try:
        return store_capture(upload, capture, response_type)
    except IntegrityError:
        # Another user's request committed the same id first. The replay check now finds it.
        return store_capture(upload, capture, response_type)
