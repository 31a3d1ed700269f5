from beatline.core.database import Database
from beatline.core.settings import Settings
from beatline.jobs.periodic import run_for_each_company
from beatline.patrols.alerts import raise_missed_patrol_alerts, raise_overdue_patrol_alerts
from beatline.tracking.signal_alerts import raise_signal_lost_alerts

DEADLINE_ALERT_SCANS = (
    raise_signal_lost_alerts,
    raise_overdue_patrol_alerts,
    raise_missed_patrol_alerts,
)


def raise_deadline_alerts(database: Database, settings: Settings) -> None:
    for scan in DEADLINE_ALERT_SCANS:
        run_for_each_company(database, scan)
