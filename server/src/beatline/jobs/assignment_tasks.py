from beatline.core.database import Database
from beatline.core.settings import Settings
from beatline.jobs.periodic import run_for_each_company
from beatline.schedules.generation import extend_schedules


def generate_assignments(database: Database, settings: Settings) -> None:
    run_for_each_company(database, extend_schedules)
