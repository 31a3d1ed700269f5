"""Acknowledges the alerts that the seeded history raised, as an admin would have."""

from datetime import UTC, datetime, timedelta

import time_machine

from beatline_dev.api import MAX_PAGE_SIZE, ApiSession, Page
from beatline_dev.demo import DemoModel

OPEN_ALERT_COUNT = 1
ACKNOWLEDGEMENT_DELAY = timedelta(minutes=2)


class Alert(DemoModel):
    id: str
    raised_at: datetime


def acknowledge_past_alerts(admin: ApiSession) -> None:
    now = datetime.now(UTC)
    alerts_newest_first = admin.get("/alerts", Page[Alert], limit=MAX_PAGE_SIZE).items
    for alert in alerts_newest_first[OPEN_ALERT_COUNT:]:
        with time_machine.travel(min(alert.raised_at + ACKNOWLEDGEMENT_DELAY, now)):
            admin.post(f"/alerts/{alert.id}/acknowledge", {})
