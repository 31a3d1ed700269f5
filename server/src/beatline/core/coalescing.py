"""Lets concurrent requests share one database transaction."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from typing import Generic, TypeVar
from uuid import UUID

from fastapi.concurrency import run_in_threadpool

logger = logging.getLogger(__name__)

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")

# Keeps a group whose query hangs from blocking the groups after it.
MAX_GROUP_DELAY_S = 0.25


def process_by_company(
    items: Sequence[ItemT],
    get_company_id: Callable[[ItemT], UUID],
    process_company_items: Callable[[Sequence[ItemT]], Mapping[ItemT, ResultT]],
) -> list[ResultT | None]:
    """Call `process_company_items` once for each company, and return each item's result.

    The result is None if that call fails or omits the item. Process such an item again
    separately, so that only a faulty one fails.
    """
    items_by_company_id = defaultdict(list)
    for item in items:
        items_by_company_id[get_company_id(item)].append(item)

    results: dict[ItemT, ResultT] = {}
    for company_items in items_by_company_id.values():
        try:
            results.update(process_company_items(company_items))
        except Exception:
            logger.warning("A group of %d requests failed", len(company_items), exc_info=True)
    return [results.get(item) for item in items]


class Coalescer(Generic[ItemT, ResultT]):
    """Calls `process_group` in a thread, with all items that arrived during its previous call.

    An idle process therefore adds no delay, and a busy one does less work for each item.
    `process_group` must return one result for each item, in the same order.
    """

    def __init__(self, process_group: Callable[[Sequence[ItemT]], Sequence[ResultT]]) -> None:
        self._process_group = process_group
        self._waiting_items: list[ItemT] = []
        self._latest_task: asyncio.Task[Sequence[ResultT]] | None = None

    async def process_item(self, item: ItemT) -> ResultT:
        index = len(self._waiting_items)
        self._waiting_items.append(item)
        if index == 0:
            self._latest_task = asyncio.create_task(self._run_group(self._latest_task))
        assert self._latest_task is not None
        # Cancelling one request must not cancel the other items of its group.
        results = await asyncio.shield(self._latest_task)
        return results[index]

    async def _run_group(
        self, previous_task: asyncio.Task[Sequence[ResultT]] | None
    ) -> Sequence[ResultT]:
        if previous_task and not previous_task.done():
            await asyncio.wait([previous_task], timeout=MAX_GROUP_DELAY_S)
        items, self._waiting_items = self._waiting_items, []
        return await run_in_threadpool(self._process_group, items)
