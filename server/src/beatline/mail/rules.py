"""The text of an email, and when it is sent again."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from email.header import Header
from unicodedata import category
from zoneinfo import ZoneInfo

FIRST_RETRY_DELAY_S = 5
MAX_RETRY_DELAY_S = 300
RETRY_PERIOD = timedelta(hours=24)

SOS_REMINDER_INTERVAL = timedelta(minutes=5)
SOS_REMINDER_PERIOD = timedelta(hours=1)


@dataclass(frozen=True)
class EmailContent:
    subject: str
    summary: str
    # Values by label. Empty ones are left out.
    details: dict[str, str | None]
    # The page that shows the record, relative to the dashboard's root.
    dashboard_path: str
    # When to send the email again after this one has been delivered.
    reminder_at: datetime | None = None


def compute_retry_delay(failure_count: int) -> timedelta:
    return timedelta(seconds=min(FIRST_RETRY_DELAY_S * 2 ** (failure_count - 1), MAX_RETRY_DELAY_S))


def compute_next_sos_reminder(received_at: datetime, now: datetime) -> datetime | None:
    reminder_number = (now - received_at) // SOS_REMINDER_INTERVAL + 1
    delay = reminder_number * SOS_REMINDER_INTERVAL
    return received_at + delay if delay <= SOS_REMINDER_PERIOD else None


def format_instant(at: datetime, timezone: ZoneInfo) -> str:
    local_time = at.astimezone(timezone)
    return f"{local_time.day} {local_time:%b %Y, %H:%M} ({timezone.key})"


def encode_subject(subject: str) -> str:
    """Return a header value that a mail client shows as `subject`, on one line."""
    text = "".join(" " if category(character) == "Cc" else character for character in subject)
    line = " ".join(text.split())
    # A client would decode a literal "=?" as the start of an RFC 2047 encoded word.
    return Header(line, "utf-8").encode() if "=?" in line else line


def format_body(content: EmailContent, public_url: str | None) -> str:
    details = "\n".join(f"{label}: {value}" for label, value in content.details.items() if value)
    paragraphs = [content.summary, details]
    if public_url:
        paragraphs.append(f"{public_url.rstrip('/')}/admin/{content.dashboard_path}")
    return "\n\n".join(paragraphs) + "\n"
