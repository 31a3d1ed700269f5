"""Builds the ASGI application that uvicorn runs."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from functools import partial

import anyio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from beatline.accounts.sessions import find_callers
from beatline.app.api import create_api
from beatline.app.body_limit import BodyLimitMiddleware
from beatline.app.dashboard import mount_dashboard
from beatline.app.security_headers import SecurityHeadersMiddleware
from beatline.captures.location_writer import LocationWriter
from beatline.captures.snapshot_reader import SnapshotReader
from beatline.core.coalescing import Coalescer
from beatline.core.database import Database
from beatline.core.settings import Settings
from beatline.live.broadcaster import Broadcaster


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[dict[str, object]]:
    """Yield the state that every request receives."""
    broadcaster = Broadcaster(settings)
    with closing(Database(settings)) as database:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(broadcaster.run_subscription)
            yield {
                "settings": settings,
                "database": database,
                "broadcaster": broadcaster,
                "caller_coalescer": Coalescer(partial(find_callers, database)),
                "location_writer": LocationWriter(),
                "snapshot_reader": SnapshotReader(),
            }
            task_group.cancel_scope.cancel()


def create_app(settings: Settings) -> FastAPI:
    app = create_api(lifespan=lambda _: open_resources(settings))
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    mount_dashboard(app, settings)
    return app


def create_app_from_environment() -> FastAPI:
    app = create_app(Settings())
    # Keeps full garbage collections, which pause every request, off the objects loaded so far.
    gc.freeze()
    # One list or batch allocates several times the default threshold of 700 objects.
    gc.set_threshold(5000)
    return app
