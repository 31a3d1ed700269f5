"""The text of the email about an account request."""

from beatline.accounts.models import Company
from beatline.core.database import CompanySession
from beatline.mail.content import EmailContent, format_instant
from beatline.mail.models import PendingEmail
from beatline.privacy.models import AccountRequest, AccountRequestStatus, AccountRequestType

REQUEST_LABELS = {
    AccountRequestType.DEACTIVATE: "Deactivation request",
    AccountRequestType.DELETE_DATA: "Data deletion request",
}


def build_account_request_email(
    session: CompanySession, company: Company, email: PendingEmail
) -> EmailContent | None:
    request = session.get_one(AccountRequest, email.record_id)
    if request.status is not AccountRequestStatus.PENDING:
        return None
    subject = f"{REQUEST_LABELS[request.type]} from {request.user_name}"
    return EmailContent(
        subject=subject,
        summary=f"{subject}. Approve or reject it under Employees in the dashboard.",
        details={
            "Company": company.name,
            "Employee ID": request.employee_id,
            "Time": format_instant(request.at, company.zone_info),
        },
        dashboard_path="employees/?tab=requests",
    )
