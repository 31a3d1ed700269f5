"""Bounds how many large location batches one process holds in parsed form."""

from contextlib import AsyncExitStack

from anyio import Semaphore
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from beatline.captures.location_writer import MAX_SEPARATE_TRANSACTIONS

MAX_SMALL_BODY_BYTES = 4096


def is_large_batch(scope: Scope) -> bool:
    if (scope.get("method"), scope.get("path")) != ("POST", "/location-points"):
        return False
    content_length = Headers(scope=scope).get("Content-Length")
    return content_length is None or int(content_length) > MAX_SMALL_BODY_BYTES


class BatchLimitMiddleware:
    """Limits memory while many phones upload their backlogs. Live fixes do not wait for them.

    A batch waits once its body has arrived, so a slow phone holds no slot, and before the body is
    parsed, which multiplies its size.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.semaphore = Semaphore(MAX_SEPARATE_TRANSACTIONS)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not is_large_batch(scope):
            await self.app(scope, receive, send)
            return

        async with AsyncExitStack() as exit_stack:

            async def receive_and_wait() -> Message:
                message = await receive()
                if message["type"] == "http.request" and not message.get("more_body"):
                    await exit_stack.enter_async_context(self.semaphore)
                return message

            await self.app(scope, receive_and_wait, send)
