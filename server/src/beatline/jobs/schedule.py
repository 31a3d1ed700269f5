"""All periodic tasks."""

from datetime import timedelta

from beatline.jobs.alert_tasks import raise_deadline_alerts
from beatline.jobs.assignment_tasks import generate_assignments
from beatline.jobs.mail_tasks import send_emails
from beatline.jobs.periodic import PeriodicTask
from beatline.privacy.media_removal import remove_pending_files
from beatline.privacy.retention import remove_expired_data

PERIODIC_TASKS = [
    PeriodicTask(send_emails, timedelta(seconds=5)),
    PeriodicTask(raise_deadline_alerts, timedelta(seconds=15)),
    PeriodicTask(generate_assignments, timedelta(minutes=15)),
    PeriodicTask(remove_pending_files, timedelta(minutes=1)),
    PeriodicTask(remove_expired_data, timedelta(days=1)),
]
