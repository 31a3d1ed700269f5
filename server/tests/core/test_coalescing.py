import asyncio
from threading import Event

import pytest

from beatline.core.coalescing import Coalescer

pytestmark = pytest.mark.anyio

TIMEOUT_S = 10


@pytest.fixture
def anyio_backend():
    return "asyncio"


def double_items(items):
    return [2 * item for item in items]


def count_group_items(items):
    return [len(items)] * len(items)


def process_concurrently(coalescer, items):
    return asyncio.gather(*map(coalescer.process_item, items), return_exceptions=True)


async def test_each_item_gets_its_own_result():
    assert await process_concurrently(Coalescer(double_items), [1, 2, 3]) == [2, 4, 6]


async def test_concurrent_items_form_one_group():
    assert await process_concurrently(Coalescer(count_group_items), "abc") == [3, 3, 3]


async def test_exception_reaches_each_item_of_the_group():
    results = await process_concurrently(Coalescer(double_items), [1, None])

    assert [type(result) for result in results] == [TypeError, TypeError]


async def test_group_after_a_failed_one_succeeds():
    coalescer = Coalescer(double_items)
    await process_concurrently(coalescer, [None])

    assert await coalescer.process_item(1) == 2


async def test_cancelled_request_does_not_cancel_its_group():
    coalescer = Coalescer(double_items)
    first_request = asyncio.create_task(coalescer.process_item(1))
    second_request = asyncio.create_task(coalescer.process_item(2))
    await asyncio.sleep(0)

    first_request.cancel()

    assert await second_request == 4


async def test_blocked_group_does_not_block_the_next():
    started_event, released_event = Event(), Event()

    def wait_until_released():
        started_event.set()
        return released_event.wait(TIMEOUT_S)

    coalescer = Coalescer(lambda callbacks: [callback() for callback in callbacks])
    blocked_request = asyncio.create_task(coalescer.process_item(wait_until_released))
    await asyncio.to_thread(started_event.wait, TIMEOUT_S)

    await coalescer.process_item(released_event.set)

    assert await blocked_request is True
