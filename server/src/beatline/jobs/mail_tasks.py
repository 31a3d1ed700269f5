from beatline.core.database import Database
from beatline.core.settings import Settings
from beatline.incidents.emails import build_critical_incident_email, build_sos_email
from beatline.mail.delivery import ContentBuilder, send_due_emails
from beatline.mail.models import EmailKind
from beatline.privacy.emails import build_account_request_email

CONTENT_BUILDERS: dict[EmailKind, ContentBuilder] = {
    EmailKind.SOS: build_sos_email,
    EmailKind.CRITICAL_INCIDENT: build_critical_incident_email,
    EmailKind.ACCOUNT_REQUEST: build_account_request_email,
}


def send_emails(database: Database, settings: Settings) -> None:
    send_due_emails(database, settings, CONTENT_BUILDERS)
