"""Publishes live messages to Redis without making a request wait for it."""

import logging
from queue import SimpleQueue
from threading import Thread
from typing import Literal
from uuid import UUID

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from beatline.core.schemas import Schema
from beatline.core.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_S = 2

# Each value is also the OpenAPI tag of the routes that read the resource.
Resource = Literal[
    "account-requests",
    "alerts",
    "assignments",
    "attendance",
    "checkpoints",
    "company",
    "incidents",
    "live",
    "patrols",
    "reports",
    "routes",
    "schedules",
    "site-plans",
    "users",
    "zones",
]


class ChangeMessage(Schema):
    type: Literal["change"] = "change"
    resources: list[Resource]


def get_channel_prefix(settings: Settings) -> str:
    """Return the part of a live channel's name that precedes the company id."""
    return f"{settings.redis_prefix}:live:"


class Publisher:
    """Sends messages from a background thread, and drops them while Redis is unreachable."""

    def __init__(self, settings: Settings) -> None:
        self._channel_prefix = get_channel_prefix(settings)
        self._redis = Redis.from_url(
            str(settings.redis_url),
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            retry=Retry(NoBackoff(), retries=1),
        )
        # Entries are (channel, payload). None stops the thread.
        self._queue: SimpleQueue[tuple[str, str] | None] = SimpleQueue()
        self._thread = Thread(target=self._send_queued_messages, name="publisher", daemon=True)
        self._thread.start()

    def publish_message(self, company_id: UUID, message: Schema) -> None:
        payload = message.model_dump_json(by_alias=True)
        self._queue.put((f"{self._channel_prefix}{company_id}", payload))

    def close(self) -> None:
        self._queue.put(None)
        self._thread.join()
        self._redis.close()

    def _send_queued_messages(self) -> None:
        while True:
            entries = [self._queue.get()]
            while not self._queue.empty():
                entries.append(self._queue.get())
            self._send_batch([entry for entry in entries if entry is not None])
            if None in entries:
                return

    def _send_batch(self, entries: list[tuple[str, str]]) -> None:
        pipeline = self._redis.pipeline(transaction=False)
        for channel, payload in entries:
            pipeline.publish(channel, payload)
        try:
            pipeline.execute()
        except RedisError as error:
            logger.warning("Dropped %d live messages: %s", len(entries), error)
