"""Sequences that are sorted by `at`."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from datetime import datetime
from typing import Protocol, TypeVar


class Timestamped(Protocol):
    at: datetime


ItemT = TypeVar("ItemT", bound=Timestamped)


def slice_by_time(items: Sequence[ItemT], first_at: datetime, last_at: datetime) -> Sequence[ItemT]:
    """Return the items from `first_at` to `last_at`, both included."""
    start_index = bisect_left(items, first_at, key=lambda item: item.at)
    end_index = bisect_right(items, last_at, key=lambda item: item.at)
    return items[start_index:end_index]
