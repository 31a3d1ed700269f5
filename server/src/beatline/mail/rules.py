"""When an email is sent again."""

from datetime import datetime, timedelta

FIRST_RETRY_DELAY_S = 5
MAX_RETRY_DELAY_S = 300
RETRY_PERIOD = timedelta(hours=24)

SOS_REMINDER_INTERVAL = timedelta(minutes=5)
SOS_REMINDER_PERIOD = timedelta(hours=1)


def compute_retry_delay(failure_count: int) -> timedelta:
    return timedelta(seconds=min(FIRST_RETRY_DELAY_S * 2 ** (failure_count - 1), MAX_RETRY_DELAY_S))


def compute_next_sos_reminder(received_at: datetime, now: datetime) -> datetime | None:
    reminder_number = (now - received_at) // SOS_REMINDER_INTERVAL + 1
    delay = reminder_number * SOS_REMINDER_INTERVAL
    return received_at + delay if delay <= SOS_REMINDER_PERIOD else None
