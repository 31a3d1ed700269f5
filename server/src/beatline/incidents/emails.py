"""The text of the emails about an SOS or a critical incident."""

from beatline.accounts.capture_context import MAX_CLOCK_SKEW
from beatline.accounts.models import Company, UserStatus
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.incidents.models import Incident
from beatline.mail.content import EmailContent, format_instant
from beatline.mail.models import PendingEmail
from beatline.mail.rules import compute_next_sos_reminder


def format_position(incident: Incident) -> str:
    return "Not available" if incident.lat is None else f"{incident.lat:.6f}, {incident.lng:.6f}"


def build_details(company: Company, incident: Incident) -> dict[str, str | None]:
    is_delayed = abs(incident.synced_at - incident.created_at) > MAX_CLOCK_SKEW
    return {
        "Company": company.name,
        "Time": format_instant(incident.created_at, company.zone_info),
        "Received": format_instant(incident.synced_at, company.zone_info) if is_delayed else None,
        "Site": incident.site_name,
        "Position": format_position(incident),
        "Work phone": incident.user.phone_work,
    }


def build_dashboard_path(incident: Incident) -> str:
    return f"issues/detail/?id={incident.id}"


def build_sos_email(
    session: CompanySession, company: Company, email: PendingEmail
) -> EmailContent | None:
    """The first email is sent even if the SOS has been acknowledged. Reminders are not."""
    incident = session.get_one(Incident, email.record_id)
    is_reminder = email.sent_count > 0
    # Deleting the reporter deletes the alert, which then cannot be acknowledged.
    if incident.user.status is UserStatus.DELETED or (is_reminder and incident.sos_acknowledged_at):
        return None

    subject = f"SOS from {incident.reporter_name}"
    if incident.site_name:
        subject += f" at {incident.site_name}"
    acknowledgement_text = (
        "An admin has acknowledged it."
        if incident.sos_acknowledged_at
        else "Nobody has acknowledged it yet. Send help, then acknowledge it in the dashboard."
    )
    return EmailContent(
        subject=f"Not acknowledged: {subject}" if is_reminder else subject,
        summary=f"{incident.reporter_name} sent an SOS. {acknowledgement_text}",
        details=build_details(company, incident),
        dashboard_path=build_dashboard_path(incident),
        reminder_at=compute_next_sos_reminder(incident.synced_at, get_current_time()),
    )


def build_critical_incident_email(
    session: CompanySession, company: Company, email: PendingEmail
) -> EmailContent:
    incident = session.get_one(Incident, email.record_id)
    return EmailContent(
        subject=f"Critical incident: {incident.title}",
        summary=f"{incident.reporter_name} reported a critical incident: {incident.title}",
        details={
            **build_details(company, incident),
            "Category": incident.category.capitalize(),
            "Description": incident.description,
        },
        dashboard_path=build_dashboard_path(incident),
    )
