from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from pydantic import ValidationError

from beatline.jobs.mail_tasks import send_emails
from tests.support.environment import build_settings, run_server
from tests.support.incidents import build_incident, build_sos
from tests.support.privacy import create_account_request, deactivate_user, delete_user


@pytest.fixture
def smtp_settings(settings, smtp_server):
    overrides = smtp_server.settings_overrides | {"public_url": "https://patrols.example.com/"}
    return settings.model_copy(update=overrides)


@pytest.fixture
def deliver_emails(database, smtp_settings, smtp_server, admin_address):
    """A function that runs the task once and returns all that the admin has received."""

    def run_task():
        send_emails(database, smtp_settings)
        return smtp_server.list_messages(admin_address)

    with smtp_server.accept_connections():
        yield run_task


def report_critical_incident(client, **overrides):
    return client.create_record("/incidents", build_incident(severity="critical", **overrides))


def read_body(message):
    return message.get_body(("plain",)).get_content()


def test_sos_email_names_the_user_and_site(staff_client, site, deliver_emails):
    staff_client.create_record("/incidents", build_sos())

    [message] = deliver_emails()

    assert message["Subject"] == "SOS from Gita Guard at Main site"


def test_critical_incident_email_links_to_the_issue(staff_client, deliver_emails):
    incident = report_critical_incident(staff_client)

    [message] = deliver_emails()

    expected_url = f"https://patrols.example.com/admin/issues/detail/?id={incident['id']}"
    assert expected_url in read_body(message)


def test_account_request_is_emailed(staff_client, deliver_emails):
    create_account_request(staff_client, "deleteData")

    [message] = deliver_emails()

    assert message["Subject"] == "Data deletion request from Gita Guard"


def test_high_severity_is_not_emailed(staff_client, deliver_emails):
    staff_client.create_record("/incidents", build_incident(severity="high"))

    assert deliver_emails() == []


def test_replayed_capture_sends_one_email(staff_client, deliver_emails):
    incident = report_critical_incident(staff_client)

    staff_client.post("/incidents", json=build_incident(id=incident["id"], severity="critical"))

    assert len(deliver_emails()) == 1


def test_concurrent_tasks_send_one_email(staff_client, deliver_emails):
    report_critical_incident(staff_client)

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: deliver_emails(), range(4)))

    assert len(deliver_emails()) == 1


def test_staff_inactive_admins_and_other_companies_get_no_email(
    client_factory, admin_client, other_admin_client, smtp_server, deliver_emails
):
    address = "excluded@example.com"
    staff_client = client_factory.create_user(admin_client, email=address)
    inactive_client = client_factory.create_user(admin_client, role="admin", email=address)
    client_factory.create_user(other_admin_client, role="admin", email=address)
    report_critical_incident(staff_client)
    deactivate_user(admin_client, inactive_client)

    deliver_emails()

    assert smtp_server.list_messages(address) == []


def test_time_is_in_the_companys_zone(admin_client, staff_client, deliver_emails):
    admin_client.patch("/company", json={"timezone": "Asia/Kolkata"})
    report_critical_incident(staff_client, createdAt="2026-03-01T19:00:00Z")

    [message] = deliver_emails()

    assert "Time: 2 Mar 2026, 00:30 (Asia/Kolkata)\nReceived: " in read_body(message)


@pytest.mark.parametrize(
    "title", ["<b>{{ 7 * 7 }}</b>", "=?utf-8?q?All_clear?=", "İskele'de yangın, حريق, 화재"]
)
def test_title_stays_text(staff_client, deliver_emails, title):
    report_critical_incident(staff_client, title=title)

    [message] = deliver_emails()

    assert message["Subject"] == f"Critical incident: {title}"
    assert title in read_body(message)


def test_line_break_in_a_title_adds_no_header(staff_client, deliver_emails):
    report_critical_incident(staff_client, title="Fire\r\nReply-To: other@example.com")

    [message] = deliver_emails()

    assert message["Subject"] == "Critical incident: Fire Reply-To: other@example.com"


def test_sos_is_sent_again_every_5_minutes_for_an_hour(staff_client, deliver_emails, clock):
    staff_client.create_record("/incidents", build_sos())

    message_counts = []
    for _ in range(15):
        message_counts.append(len(deliver_emails()))
        clock.shift(timedelta(minutes=5))

    assert message_counts == [*range(1, 14), 13, 13]


def test_sos_is_not_sent_again_after_4_minutes(staff_client, deliver_emails, clock):
    staff_client.create_record("/incidents", build_sos())
    deliver_emails()

    clock.shift(timedelta(minutes=4))

    assert len(deliver_emails()) == 1


def test_acknowledgement_stops_sos_reminders(admin_client, staff_client, deliver_emails, clock):
    staff_client.create_record("/incidents", build_sos())
    deliver_emails()

    admin_client.post(f"/alerts/{admin_client.list_items('/alerts')[0]['id']}/acknowledge")
    clock.shift(timedelta(minutes=5))

    assert len(deliver_emails()) == 1


def test_deleting_the_user_stops_sos_reminders(admin_client, staff_client, deliver_emails, clock):
    staff_client.create_record("/incidents", build_sos())
    deliver_emails()

    delete_user(admin_client, staff_client)
    clock.shift(timedelta(minutes=5))

    assert len(deliver_emails()) == 1


def test_only_the_refused_recipient_is_retried(
    client_factory, admin_client, staff_client, smtp_server, deliver_emails, clock
):
    address = "refused@example.com"
    client_factory.create_user(admin_client, role="admin", email=address)
    smtp_server.refused_addresses.add(address)
    report_critical_incident(staff_client)
    deliver_emails()

    smtp_server.refused_addresses.clear()
    clock.shift(timedelta(seconds=5))

    assert len(deliver_emails()) == len(smtp_server.list_messages(address)) == 1


def test_failure_is_logged_without_the_address(
    staff_client, smtp_server, admin_address, deliver_emails, caplog
):
    smtp_server.refused_addresses.add(admin_address)
    report_critical_incident(staff_client)

    deliver_emails()

    assert "SMTP code 550" in caplog.text
    assert admin_address not in caplog.text


def test_retries_end_after_24_hours(
    staff_client, smtp_server, admin_address, deliver_emails, clock
):
    smtp_server.refused_addresses.add(admin_address)
    report_critical_incident(staff_client)
    clock.shift(timedelta(hours=24))
    deliver_emails()

    smtp_server.refused_addresses.clear()
    clock.shift(timedelta(hours=1))

    assert deliver_emails() == []


def test_turning_email_on_sends_no_backlog(database, settings, staff_client, deliver_emails):
    report_critical_incident(staff_client)

    send_emails(database, settings)

    assert deliver_emails() == []


def test_company_reports_that_email_is_off(admin_client):
    assert admin_client.get_json("/company")["isEmailEnabled"] is False


def test_company_reports_that_email_is_on(admin_client, smtp_settings):
    with run_server(smtp_settings) as base_url:
        assert admin_client.get_json(f"{base_url}/company")["isEmailEnabled"] is True


def test_smtp_host_needs_a_sender_address(settings):
    with pytest.raises(ValidationError, match="is required when SMTP_HOST is set"):
        build_settings(settings.database_url, settings.media_directory, smtp_host="127.0.0.1")
