from io import StringIO

from alembic import command

from beatline.migrations.runner import build_alembic_config


def test_migrations_match_the_models(settings):
    config = build_alembic_config(settings.database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()
