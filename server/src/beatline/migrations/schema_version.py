"""Checks the database's schema at start-up."""

from sqlalchemy import inspect, text

from beatline.core.engine import create_database_engine

# The revision of the latest migration. A test compares the two.
CURRENT_REVISION = "0004"


class SchemaVersionError(Exception):
    """The database's schema is not the one that this release uses."""


def get_database_revision(database_url: str) -> str | None:
    engine = create_database_engine(database_url)
    revision = None
    with engine.connect() as connection:
        if inspect(connection).has_table("alembic_version"):
            revision = connection.scalar(text("SELECT version_num FROM alembic_version"))
    engine.dispose()
    return revision


def require_current_schema(database_url: str) -> None:
    revision = get_database_revision(database_url)
    if revision == CURRENT_REVISION:
        return
    # Imported here because Alembic would take 9 MB of each API process.
    from beatline.migrations.runner import list_revisions

    if revision is not None and revision not in list_revisions():
        raise SchemaVersionError(
            f"The database has schema revision {revision}, which needs a newer Beatline release"
        )
    raise SchemaVersionError("The database is not migrated. Run `beatline migrate` first")
