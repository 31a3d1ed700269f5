from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from beatline.core.engine import create_database_engine


class SchemaVersionError(Exception):
    """The database's schema is not the one that this release uses."""


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "beatline:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def get_database_revision(database_url: str) -> str | None:
    engine = create_database_engine(database_url)
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    engine.dispose()
    return revision


def require_current_schema(database_url: str) -> None:
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    known_revisions = {script.revision for script in scripts.walk_revisions()}
    revision = get_database_revision(database_url)
    if revision is not None and revision not in known_revisions:
        raise SchemaVersionError(
            f"The database has schema revision {revision}, which needs a newer Beatline release"
        )
    if revision != scripts.get_current_head():
        raise SchemaVersionError("The database is not migrated. Run `beatline migrate` first")
