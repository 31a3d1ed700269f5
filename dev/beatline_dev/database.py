"""Creates and drops the database that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Connection, NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError

from beatline.core.settings import Settings


@contextmanager
def connect_to_mysql(database_url: str) -> Iterator[Connection]:
    """Connect without selecting a database. Report a failure as one line."""
    url = make_url(database_url)
    try:
        with create_engine(url.set(database=""), poolclass=NullPool).begin() as connection:
            yield connection
    except OperationalError as error:
        raise click.ClickException(
            f"Cannot use MySQL at {url}: {error.orig}. Start it, or set DATABASE_URL in .env."
        ) from error


def execute_database_statement(database_url: str, statement_prefix: str) -> None:
    with connect_to_mysql(database_url) as connection:
        name = connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))
        connection.exec_driver_sql(f"{statement_prefix} {name}")


def create_database(database_url: str) -> None:
    execute_database_statement(database_url, "CREATE DATABASE IF NOT EXISTS")


def drop_database(database_url: str) -> None:
    execute_database_statement(database_url, "DROP DATABASE IF EXISTS")


def check_redis(settings: Settings) -> None:
    url = settings.redis_url
    try:
        with Redis.from_url(str(url), socket_timeout=5, retry=Retry(NoBackoff(), 0)) as redis:
            redis.ping()
    except RedisError as error:
        raise click.ClickException(
            f"Cannot use Redis at {url.host}:{url.port}. Start it, or set REDIS_URL in .env."
        ) from error
