"""Creates and migrates the development database, and seeds it if it has no tables."""

import time
from collections.abc import Callable
from contextlib import closing
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import click
import time_machine
from sqlalchemy import Column, Integer, MetaData, NullPool, Table, create_engine, inspect

from beatline.app.factory import create_app
from beatline.cli import load_settings
from beatline.core.database import Database
from beatline.core.settings import Settings
from beatline.jobs.alert_tasks import raise_deadline_alerts
from beatline.migrations.runner import upgrade_database
from beatline_dev.alerts import acknowledge_past_alerts
from beatline_dev.api import ApiSession, sign_in
from beatline_dev.configuration import configure_company, configure_second_company, create_companies
from beatline_dev.database import check_redis, create_database, drop_database
from beatline_dev.demo import DEMO
from beatline_dev.history import HISTORY_DURATION, create_history, prepare_history_tasks
from beatline_dev.incidents import create_incidents
from beatline_dev.local_server import run_local_server
from beatline_dev.schedules import create_demo_login_assignments, create_schedules

# Exists from the start of a seed to its end, so the next run can recognise a killed one.
INCOMPLETE_SEED_MARKER = Table(
    "incomplete_seed", MetaData(), Column("id", Integer, primary_key=True)
)


def create_account_request(staff: ApiSession, now: datetime) -> None:
    at = now - timedelta(hours=20)
    with time_machine.travel(at):
        staff.post("/account-requests", {"id": uuid4(), "type": "deactivate", "at": at})


def create_demo_data(settings: Settings) -> None:
    click.echo("Seeding the demo companies with four weeks of history...")
    start_s = time.monotonic()
    now = datetime.now(UTC)
    app = create_app(settings)
    onboarded_at = now - HISTORY_DURATION - timedelta(days=1)
    with time_machine.travel(onboarded_at), run_local_server(app) as client:
        with closing(Database(settings)) as database:
            create_companies(database)
        admin = sign_in(client, DEMO.company, DEMO.company.admin)
        configure_company(admin)
        configure_second_company(sign_in(client, DEMO.second_company, DEMO.second_company.admin))
        history_tasks = prepare_history_tasks(admin, now)
    # This step forks, so no server thread may be running.
    create_history(history_tasks)
    with closing(Database(settings)) as database:
        raise_deadline_alerts(database, settings)
    with run_local_server(app) as client:
        admin = sign_in(client, DEMO.company, DEMO.company.admin)
        create_incidents(admin, now)
        acknowledge_past_alerts(admin)
        create_schedules(admin, now)
        create_demo_login_assignments(admin, now)
        create_account_request(sign_in(client, DEMO.company, DEMO.simulated_staff[-1]), now)
    click.echo(f"Seeded in {time.monotonic() - start_s:.0f} s.")


def prepare_database(database_url: str, seed_database: Callable[[], None]) -> None:
    engine = create_engine(database_url, poolclass=NullPool)
    create_database(database_url)
    if inspect(engine).has_table(INCOMPLETE_SEED_MARKER.name):
        drop_database(database_url)
        create_database(database_url)

    if inspect(engine).get_table_names():
        upgrade_database(database_url)
        return

    # MySQL cannot roll back a migration, so the marker also covers the first one.
    INCOMPLETE_SEED_MARKER.create(engine)
    try:
        upgrade_database(database_url)
        seed_database()
    except BaseException:
        drop_database(database_url)
        raise
    INCOMPLETE_SEED_MARKER.drop(engine)


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
def main(reset: bool) -> None:
    settings = load_settings(Settings)
    check_redis(settings)
    if reset:
        drop_database(settings.database_url)
    prepare_database(settings.database_url, lambda: create_demo_data(settings))


if __name__ == "__main__":
    main()
