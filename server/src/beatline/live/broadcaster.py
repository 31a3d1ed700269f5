"""Distributes messages from one Redis subscription to the sockets of this process."""

import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import anyio
from anyio.streams.memory import MemoryObjectReceiveStream, MemoryObjectSendStream
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from beatline.core.publishing import REDIS_TIMEOUT_S, get_channel_prefix
from beatline.core.settings import Settings

logger = logging.getLogger(__name__)

# A socket that falls this far behind is closed, so that it slows no other socket.
MAX_BUFFERED_MESSAGES = 5000
RECONNECT_DELAY_S = 1
PING_INTERVAL_S = 5


class Broadcaster:
    def __init__(self, settings: Settings) -> None:
        self._redis_url = str(settings.redis_url)
        self._channel_prefix = get_channel_prefix(settings)
        self._streams_by_channel: dict[str, set[MemoryObjectSendStream[str]]] = defaultdict(set)
        self._connected_event = anyio.Event()

    async def wait_until_connected(self) -> bool:
        """Return whether the Redis subscription is active, after waiting briefly for it."""
        with anyio.move_on_after(REDIS_TIMEOUT_S):
            await self._connected_event.wait()
        return self._connected_event.is_set()

    @contextmanager
    def subscribe_to_company(self, company_id: UUID) -> Iterator[MemoryObjectReceiveStream[str]]:
        """Yield the company's messages. The stream ends if a message may have been missed."""
        send_stream, receive_stream = anyio.create_memory_object_stream[str](MAX_BUFFERED_MESSAGES)
        streams = self._streams_by_channel[f"{self._channel_prefix}{company_id}"]
        streams.add(send_stream)
        try:
            with send_stream, receive_stream:
                yield receive_stream
        finally:
            streams.discard(send_stream)

    async def run_subscription(self) -> None:
        """Subscribe to Redis and reconnect after each failure, until cancelled."""
        while True:
            try:
                await self._connect_and_listen()
            except (RedisError, OSError) as error:
                logger.warning("Live updates are unavailable: %s", error)
            if self._connected_event.is_set():
                self._connected_event = anyio.Event()
                self._close_streams()
            await anyio.sleep(RECONNECT_DELAY_S)

    async def _connect_and_listen(self) -> None:
        redis = Redis.from_url(
            self._redis_url,
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            socket_timeout=2 * PING_INTERVAL_S,
            # A silent reconnection would hide that messages were missed.
            retry=Retry(NoBackoff(), retries=0),
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.psubscribe(f"{self._channel_prefix}*")
            await self._read_messages(pubsub)

    async def _read_messages(self, pubsub: PubSub) -> None:
        while True:
            message = await pubsub.get_message(timeout=PING_INTERVAL_S)
            if message is None:
                await pubsub.ping()
                message = await pubsub.get_message(timeout=PING_INTERVAL_S)
            if message is None:
                raise TimeoutError(f"Redis did not answer PING within {PING_INTERVAL_S} s")

            if message["type"] == "psubscribe":
                self._connected_event.set()
            elif message["type"] == "pmessage":
                self._dispatch_payload(message["channel"], message["data"])

    def _dispatch_payload(self, channel: str, payload: str) -> None:
        streams = self._streams_by_channel[channel]
        for stream in list(streams):
            try:
                stream.send_nowait(payload)
            except anyio.WouldBlock:
                stream.close()
                streams.discard(stream)

    def _close_streams(self) -> None:
        for streams in self._streams_by_channel.values():
            for stream in streams:
                stream.close()
            streams.clear()
