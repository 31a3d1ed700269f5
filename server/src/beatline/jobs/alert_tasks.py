from beatline.core.database import Database
from beatline.core.settings import Settings
from beatline.jobs.periodic import run_for_each_company
from beatline.patrols.alerts import raise_missed_patrol_alerts, raise_overdue_patrol_alerts
from beatline.tracking.signal_alerts import raise_signal_lost_alerts


def raise_deadline_alerts(database: Database, settings: Settings) -> None:
    run_for_each_company(database, raise_signal_lost_alerts)
    run_for_each_company(database, raise_overdue_patrol_alerts)
    run_for_each_company(database, raise_missed_patrol_alerts)
