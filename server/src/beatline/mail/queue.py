"""Queues email in the transaction that causes it, so that neither exists without the other."""

from uuid import UUID

from sqlalchemy import and_, select

from beatline.accounts.models import Role, User, UserStatus
from beatline.core.database import CompanySession
from beatline.mail.models import EmailKind, PendingEmail

IS_EMAIL_RECIPIENT = and_(
    User.role == Role.ADMIN, User.status == UserStatus.ACTIVE, User.email.is_not(None)
)


def queue_admin_emails(session: CompanySession, kind: EmailKind, record_id: UUID) -> None:
    """Queue one email about `record_id` for each active admin who has an address."""
    recipient_ids = session.scalars(select(User.id).where(IS_EMAIL_RECIPIENT)).all()
    session.add_all(
        PendingEmail(kind=kind, record_id=record_id, recipient_id=recipient_id)
        for recipient_id in recipient_ids
    )
