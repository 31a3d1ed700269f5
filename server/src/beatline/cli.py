"""The `beatline` command."""

import json
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import TypeVar

import click
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from beatline.accounts import companies, users
from beatline.accounts.schemas import CompanyCreate
from beatline.core.database import Database
from beatline.core.errors import ApiError
from beatline.core.logs import LOGGING_CONFIG
from beatline.core.settings import DatabaseSettings, Settings
from beatline.core.validation import build_field_error
from beatline.migrations.schema_version import SchemaVersionError, require_current_schema

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def format_validation_error(error: ValidationError, format_name: Callable[[str], str]) -> str:
    fields = build_field_error(error.errors()).fields
    return "; ".join(f"{format_name(name)}: {reason}" for name, reason in fields.items())


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        reasons = format_validation_error(error, str.upper)
        raise click.ClickException(f"Invalid environment. {reasons}") from error


@contextmanager
def report_errors() -> Iterator[None]:
    """Print expected failures as one line instead of a traceback."""
    try:
        yield
    except ValidationError as error:
        reasons = format_validation_error(error, lambda name: f"--{name.replace('_', '-')}")
        raise click.ClickException(reasons) from error
    except (ApiError, SchemaVersionError) as error:
        raise click.ClickException(str(error)) from error
    except OperationalError as error:
        raise click.ClickException(f"Cannot use DATABASE_URL: {error.orig}") from error
    except ProgrammingError as error:
        raise click.ClickException(f"{error.orig}. Run `beatline migrate` first") from error


@click.group()
@click.version_option(package_name="beatline")
@click.pass_context
def cli(context: click.Context) -> None:
    """Run and administer a Beatline server."""
    context.with_resource(report_errors())


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database's tables."""
    # Imported here because Alembic would take 9 MB of each API process.
    from beatline.migrations.runner import upgrade_database

    upgrade_database(load_settings(DatabaseSettings).database_url)
    click.echo("The database is up to date.")


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, type=click.IntRange(0, 65535), show_default=True)
@click.option("--workers", default=1, type=click.IntRange(min=1), show_default=True)
def serve_api(host: str, port: int, workers: int) -> None:
    """Serve the API and the dashboard."""
    require_current_schema(load_settings(Settings).database_url)
    uvicorn.run(
        "beatline.app.factory:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOGGING_CONFIG,
        server_header=False,
        # Longer than the 30 s between a phone's fixes, so that it reuses its connection.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=10,
    )


@cli.command("worker")
def start_worker() -> None:
    """Run the periodic tasks, such as alerts and email."""
    # Imported here because loading Celery would slow the other commands.
    from beatline.jobs.worker import run_worker

    settings = load_settings(Settings)
    require_current_schema(settings.database_url)
    click.echo(f"Starting the worker. Email is {'on' if settings.is_email_enabled else 'off'}.")
    run_worker(settings)


@cli.command("create-company")
@click.option("--code", required=True, help="The company code that users enter to sign in.")
@click.option("--name", required=True)
@click.option("--timezone", required=True, help="An IANA name, such as Europe/London.")
@click.option("--admin-employee-id", required=True)
@click.option("--admin-name", required=True)
def create_company(**options: str) -> None:
    """Create a company and its first admin."""
    body = CompanyCreate.model_validate(options)
    with closing(Database(load_settings(Settings))) as database:
        temporary_password = companies.create_company(database, body)
    click.echo(f"Created company {body.code} with admin {body.admin_employee_id}.")
    click.echo(f"Temporary password: {temporary_password}")


@cli.command("reset-password")
@click.option("--company-code", required=True)
@click.option("--employee-id", required=True)
def reset_password(company_code: str, employee_id: str) -> None:
    """Give a user a temporary password and end their sessions."""
    with closing(Database(load_settings(Settings))) as database:
        company = companies.find_company_by_code(database, company_code.strip())
        if company is None:
            raise click.ClickException(f"No company has code {company_code!r}")
        with database.begin_transaction(company.id) as session:
            user = users.find_user_by_employee_id(session, employee_id.strip())
            if user is None:
                raise click.ClickException(f"{company.code} has no employee ID {employee_id!r}")
            temporary_password = users.reset_password(session, user.id)
    click.echo(f"Temporary password: {temporary_password}")


@cli.command("export-openapi")
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    # Imported here because loading every route would slow the other commands by a second.
    from beatline.app.api import create_api

    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
