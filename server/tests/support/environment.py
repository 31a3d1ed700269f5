"""Databases and servers that exist for the duration of a test or benchmark."""

import os
import socket
import time
from contextlib import contextmanager
from pathlib import Path
from threading import Thread
from uuid import uuid4

import uvicorn
from dotenv import dotenv_values
from sqlalchemy import NullPool, create_engine, make_url, text

from beatline.app.factory import create_app
from beatline.core.settings import DatabaseSettings, Settings

REPOSITORY_ROOT = Path(__file__).parents[3]
ENVIRONMENT = {
    **dotenv_values(REPOSITORY_ROOT / "dev" / "defaults.env"),
    **dotenv_values(REPOSITORY_ROOT / ".env"),
    **os.environ,
}


def wait_until(condition, timeout_s=10):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_s
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition was still false after {timeout_s} s"
        time.sleep(0.01)
    return result


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the configured MySQL server."""
    url = make_url(DatabaseSettings(database_url=ENVIRONMENT["DATABASE_URL"]).database_url)
    database_name = f"beatline_test_{uuid4().hex[:12]}"
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    try:
        yield url.set(database=database_name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name}"))


def build_settings(database_url, media_directory, **overrides):
    values = {
        "database_url": database_url,
        "redis_url": ENVIRONMENT["REDIS_URL"],
        "secret_key": uuid4().hex,
        "media_directory": media_directory,
    }
    return Settings(**values | overrides)


def build_environment(settings):
    """Return the variables that give a `beatline` command the same required settings."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": str(settings.redis_url),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


@contextmanager
def run_server(settings):
    """Serve the API from a thread, and yield its base URL."""
    # With both at their default of 5 s, uvicorn can close a connection as httpx reuses it.
    config = uvicorn.Config(create_app(settings), log_config=None, timeout_keep_alive=75)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield base_url
        finally:
            server.should_exit = True
            thread.join()
