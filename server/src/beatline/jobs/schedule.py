"""All periodic tasks."""

from datetime import timedelta

from beatline.jobs.alert_tasks import raise_deadline_alerts
from beatline.jobs.assignment_tasks import generate_assignments
from beatline.jobs.mail_tasks import send_emails
from beatline.jobs.periodic import PeriodicTask

PERIODIC_TASKS = [
    PeriodicTask(send_emails, timedelta(seconds=5)),
    PeriodicTask(raise_deadline_alerts, timedelta(seconds=15)),
    PeriodicTask(generate_assignments, timedelta(minutes=15)),
]
