from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory


def build_alembic_config(database_url: str | None = None) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "beatline:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def list_revisions() -> list[str]:
    """Return the revision of each migration, the latest first."""
    scripts = ScriptDirectory.from_config(build_alembic_config())
    return [script.revision for script in scripts.walk_revisions()]
