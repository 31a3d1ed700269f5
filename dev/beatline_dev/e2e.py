"""Commands that the Playwright suite runs against its own database."""

import sys
from contextlib import closing

import click

from beatline.accounts.schemas import CompanyCreate, UserCreate
from beatline.cli import load_settings
from beatline.core.database import Database
from beatline.core.settings import Settings
from beatline.migrations.runner import upgrade_database
from beatline_dev.accounts import create_company_with_users
from beatline_dev.database import check_redis, create_database, drop_database
from beatline_dev.demo import DemoModel


class CompanyRequest(DemoModel):
    company: CompanyCreate
    users: list[UserCreate]


cli = click.Group()


@cli.command()
def create_test_database() -> None:
    settings = load_settings(Settings)
    check_redis(settings)
    create_database(settings.database_url)
    upgrade_database(settings.database_url)


@cli.command()
def drop_test_database() -> None:
    database_url = load_settings(Settings).database_url
    if "_e2e_" not in database_url:
        raise click.ClickException("DATABASE_URL must name a test database, containing '_e2e_'")
    drop_database(database_url)


@cli.command()
def create_companies() -> None:
    """Create a company for each JSON line of standard input, and print its code.

    One process serves many tests, because starting Python takes longer than most of them.
    """
    with closing(Database(load_settings(Settings))) as database:
        for line in sys.stdin:
            request = CompanyRequest.model_validate_json(line)
            create_company_with_users(database, request.company, request.users)
            click.echo(request.company.code)


if __name__ == "__main__":
    cli()
