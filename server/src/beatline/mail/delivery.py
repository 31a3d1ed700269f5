"""Sends the pending emails that are due, each at least once."""

import logging
from collections.abc import Callable, Mapping
from uuid import UUID

from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import select

from beatline.accounts.models import Company, User
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession, Database
from beatline.core.models import CURRENT_TIME
from beatline.core.settings import Settings
from beatline.mail.content import EmailContent
from beatline.mail.models import EmailKind, PendingEmail
from beatline.mail.queue import IS_EMAIL_RECIPIENT
from beatline.mail.rules import RETRY_PERIOD, compute_retry_delay
from beatline.mail.smtp import send_email

logger = logging.getLogger(__name__)

# Returns None if the email is no longer needed.
ContentBuilder = Callable[[CompanySession, Company, PendingEmail], EmailContent | None]

IS_DUE = PendingEmail.due_at <= CURRENT_TIME


def lock_due_email(session: CompanySession, email_id: UUID) -> PendingEmail | None:
    """Return None if another worker is sending the email or has just sent it."""
    statement = select(PendingEmail).where(PendingEmail.id == email_id, IS_DUE)
    return session.scalar(statement.with_for_update(skip_locked=True))


def deliver_email(
    session: CompanySession, settings: Settings, email: PendingEmail, build_content: ContentBuilder
) -> None:
    address = session.scalar(
        select(User.email).where(User.id == email.recipient_id, IS_EMAIL_RECIPIENT)
    )
    content = build_content(session, session.get_one(Company, email.company_id), email)
    if not settings.is_email_enabled or address is None or content is None:
        session.delete(email)
        return

    send_email(settings, address, content)
    if content.reminder_at is None:
        session.delete(email)
        return
    email.due_at = content.reminder_at
    email.sent_count += 1
    email.failure_count = 0


def format_failure_reason(error: Exception) -> str:
    """Only a connection error's message is safe to log. Others can quote the recipient."""
    if isinstance(error, ConnectionErrors):
        return str(error)
    return f"{type(error).__name__}, SMTP code {getattr(error, 'code', 'unknown')}"


def record_failure(session: CompanySession, email: PendingEmail, error: Exception) -> None:
    now = get_current_time()
    email.failure_count += 1
    reason = format_failure_reason(error)
    logger.warning("Attempt %d to send email %s failed: %s", email.failure_count, email.id, reason)
    if now - email.created_at < RETRY_PERIOD:
        email.due_at = now + compute_retry_delay(email.failure_count)
    else:
        logger.error("Discarded %s email %s to user %s", email.kind, email.id, email.recipient_id)
        session.delete(email)


def send_due_emails(
    database: Database, settings: Settings, content_builders: Mapping[EmailKind, ContentBuilder]
) -> None:
    with database.begin_unscoped_transaction() as unscoped_session:
        due_emails = unscoped_session.execute(
            select(PendingEmail.company_id, PendingEmail.id)
            .where(IS_DUE)
            .order_by(PendingEmail.kind != EmailKind.SOS, PendingEmail.due_at)
        ).all()

    for company_id, email_id in due_emails:
        # The row stays locked during the SMTP exchange. If the worker dies, it is still due.
        with database.begin_transaction(company_id) as session:
            email = lock_due_email(session, email_id)
            if email is None:
                continue
            try:
                deliver_email(session, settings, email, content_builders[email.kind])
            except Exception as error:
                record_failure(session, email, error)
