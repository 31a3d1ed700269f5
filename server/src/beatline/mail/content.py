"""The text of an email."""

from dataclasses import dataclass
from datetime import datetime
from email.header import Header
from unicodedata import category
from zoneinfo import ZoneInfo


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
