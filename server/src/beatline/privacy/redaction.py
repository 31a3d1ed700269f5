"""Replaces a user's identifiers in the free text that outlives their deletion."""

import re

from sqlalchemy import String, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from beatline.accounts.models import User
from beatline.alerts.models import Alert
from beatline.audit.models import AuditEntry
from beatline.core.database import CompanySession
from beatline.incidents.models import Comment, Incident
from beatline.patrols.models import Patrol
from beatline.reports.models import TimesheetCorrection

# Text that nobody can edit afterwards. Admins can edit the names and instructions of a site.
TEXT_COLUMNS: list[InstrumentedAttribute[str | None]] = [
    Alert.subject_name,
    AuditEntry.record_name,
    Comment.text,
    Incident.description,
    Incident.title,
    Patrol.end_reason,
    TimesheetCorrection.reason,
]
MIN_IDENTIFIER_LENGTH = 5


def is_unambiguous(identifier: str) -> bool:
    """Exclude values such as the name "Hope" or the ID "12", which also occur as ordinary text."""
    return len(identifier) >= MIN_IDENTIFIER_LENGTH and not identifier.isalpha()


def find_identifiers(session: CompanySession, user: User) -> list[str]:
    """Return the user's unambiguous profile values that no other user shares."""
    identifiers = []
    for column in (User.email, User.name, User.employee_id, User.phone_work):
        value = getattr(user, column.key)
        other_user_ids = select(User.id).where(column == value, User.id != user.id).limit(1)
        if value and is_unambiguous(value) and session.scalar(other_user_ids) is None:
            identifiers.append(value)
    return identifiers


def redact_identifiers(session: CompanySession, user: User, replacement: str) -> None:
    identifiers = find_identifiers(session, user)
    if not identifiers:
        return
    alternatives = "|".join(map(re.escape, identifiers))
    whole_word_pattern = re.compile(rf"(?<!\w)({alternatives})(?!\w)", re.IGNORECASE)

    for column in TEXT_COLUMNS:
        max_length = column.type.length if isinstance(column.type, String) else None
        has_identifier = or_(*(column.contains(value, autoescape=True) for value in identifiers))
        for record in session.scalars(select(column.class_).where(has_identifier)).all():
            redacted_text = whole_word_pattern.sub(replacement, getattr(record, column.key))
            setattr(record, column.key, redacted_text[:max_length])
