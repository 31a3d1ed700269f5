"""Alembic's entry point."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import TypeDecorator

from beatline.core.column_types import TEXT_COLLATION
from beatline.core.engine import create_database_engine
from beatline.core.models import Base
from beatline.core.settings import DatabaseSettings
from beatline.core.tables import import_all_models

# Set on each table, so that behaviour does not depend on the server's or database's defaults.
TABLE_OPTIONS = {
    "mysql_engine": "InnoDB",
    "mysql_charset": "utf8mb4",
    "mysql_collate": TEXT_COLLATION,
}


def load_tables() -> None:
    import_all_models()
    for table in Base.metadata.tables.values():
        table.dialect_kwargs.update(TABLE_OPTIONS)


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render a custom column type as its SQL type, so that migrations import no model code."""
    if kind != "type" or not isinstance(item, TypeDecorator):
        return False
    if ".mysql." not in type(item.impl_instance).__module__:
        return f"sa.{item.impl_instance!r}"
    autogen_context.imports.add("from sqlalchemy.dialects import mysql")
    return f"mysql.{item.impl_instance!r}"


def run_migrations() -> None:
    load_tables()
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url)
    with engine.connect() as connection:
        context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()
    engine.dispose()


run_migrations()
