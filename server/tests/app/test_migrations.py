from io import StringIO

from alembic import command

from beatline.migrations.runner import build_alembic_config, list_revisions
from beatline.migrations.schema_version import CURRENT_REVISION


def test_migrations_match_the_models(settings):
    config = build_alembic_config(settings.database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


def test_current_revision_is_that_of_the_latest_migration():
    assert list_revisions()[0] == CURRENT_REVISION
