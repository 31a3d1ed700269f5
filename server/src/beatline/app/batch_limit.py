"""Bounds how many location batches one process parses and stores at a time."""

from contextlib import AsyncExitStack

from anyio import Semaphore
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_CONCURRENT_BATCHES = 4


class BatchLimitMiddleware:
    """Keeps threads free for an SOS or a check-in while many phones upload their backlogs.

    A batch waits once its body has arrived, so a slow phone holds no slot, and before the body is
    parsed, which multiplies its size.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.semaphore = Semaphore(MAX_CONCURRENT_BATCHES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if (scope.get("method"), scope.get("path")) != ("POST", "/location-points"):
            await self.app(scope, receive, send)
            return

        async with AsyncExitStack() as exit_stack:

            async def receive_and_wait() -> Message:
                message = await receive()
                if message["type"] == "http.request" and not message.get("more_body"):
                    await exit_stack.enter_async_context(self.semaphore)
                return message

            await self.app(scope, receive_and_wait, send)
