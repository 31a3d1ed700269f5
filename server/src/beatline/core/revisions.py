"""Versions of a zone, checkpoint or route, each in force for an interval of time."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from beatline.core.clock import MAX_INSTANT, MIN_INSTANT, get_current_time
from beatline.core.errors import ApiError
from beatline.core.models import CompanyScoped

MAX_SNAPSHOT_AGE = timedelta(days=7)


class Revision(CompanyScoped):
    """In force from `valid_from` (inclusive) to `valid_until` (exclusive).

    The first revision also covers all earlier times. Archiving ends the last one.
    """

    __abstract__ = True

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, sort_order=-2)
    valid_from: Mapped[datetime] = mapped_column(default=MIN_INSTANT)
    valid_until: Mapped[datetime] = mapped_column(default=MAX_INSTANT)

    @property
    def definition(self) -> tuple[object, ...]:
        """The values that affect validation."""
        raise NotImplementedError


RevisionT = TypeVar("RevisionT", bound=Revision)


def append_revision(revisions: list[RevisionT], revision: RevisionT) -> None:
    """Put `revision` in force from now, unless its definition equals the current one."""
    current_revision = revisions[-1]
    if current_revision.valid_until != MAX_INSTANT:
        raise ApiError(409, "archived", "An archived record cannot be changed")
    if revision.definition != current_revision.definition:
        current_revision.valid_until = revision.valid_from = get_current_time()
        revisions.append(revision)


def end_last_revision(revisions: Sequence[Revision]) -> datetime:
    """End the last revision now, unless it has already ended, and return its end."""
    last_revision = revisions[-1]
    last_revision.valid_until = min(last_revision.valid_until, get_current_time())
    return last_revision.valid_until


def get_revision_at(revisions: Sequence[RevisionT], at: datetime) -> RevisionT:
    """Return the revision in force at `at`, or the last one if the record was archived by then."""
    return next(revision for revision in reversed(revisions) if revision.valid_from <= at)


def get_configuration_time(captured_at: datetime, snapshot_at: datetime | None) -> datetime:
    """Return the instant whose revisions validate a capture: those that the phone held."""
    if snapshot_at is None or captured_at - snapshot_at > MAX_SNAPSHOT_AGE:
        return captured_at
    return snapshot_at
