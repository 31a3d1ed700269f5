"""The pool of database connections."""

import time
from datetime import datetime

import pymysql
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import Engine, create_engine, event
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

# A connection that was in use this recently is not pinged, which saves a busy process one round
# trip for each transaction.
MAX_UNCHECKED_IDLE_TIME_S = 0.5

# PyMySQL's own decoder uses a regular expression, and is many times slower.
CONVERSIONS = conversions | {FIELD_TYPE.DATETIME: datetime.fromisoformat}


def record_idle_start(_: pymysql.Connection | None, entry: ConnectionPoolEntry) -> None:
    entry.info["idle_start_s"] = time.monotonic()


def ping_idle_connection(
    connection: pymysql.Connection, entry: ConnectionPoolEntry, _: PoolProxiedConnection
) -> None:
    """Make the pool reconnect if the database has closed `connection`."""
    if time.monotonic() - entry.info["idle_start_s"] <= MAX_UNCHECKED_IDLE_TIME_S:
        return
    try:
        connection.ping(reconnect=False)
    except pymysql.Error as error:
        raise InvalidatePoolError from error


def create_database_engine(database_url: str, query_timeout_s: int | None = None) -> Engine:
    engine = create_engine(
        database_url,
        # REPEATABLE READ takes gap locks, and reads stale rows after waiting for a row lock.
        isolation_level="READ COMMITTED",
        pool_size=10,
        max_overflow=10,
        # The most recently used connection is the least likely to need a ping.
        pool_use_lifo=True,
        # `Connection.close` rolls back an open transaction, so a second ROLLBACK is redundant.
        pool_reset_on_return=None,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "conv": CONVERSIONS,
            "connect_timeout": 5,
            "read_timeout": query_timeout_s,
            "write_timeout": query_timeout_s,
        },
    )
    event.listen(engine, "connect", record_idle_start)
    event.listen(engine, "checkin", record_idle_start)
    event.listen(engine, "checkout", ping_idle_connection)
    return engine
