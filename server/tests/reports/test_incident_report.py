from pypdfium2 import PdfDocument, PdfImage

from tests.support.builders import build_jpeg, get_future_time, get_past_time, offset_time
from tests.support.clients import read_error, read_json
from tests.support.incidents import (
    post_comment,
    post_resolution,
    update_issue,
    upload_photo,
)
from tests.support.pdf import read_pdf_text
from tests.support.reports import build_range, get_report, report_incident


def count_pdf_images(content):
    with PdfDocument(content) as document:
        return sum(isinstance(item, PdfImage) for page in document for item in page.get_objects())


def test_totals_count_by_severity_category_and_status(admin_client, staff_client):
    report_incident(staff_client, severity="high", category="safety")
    update_issue(admin_client, report_incident(staff_client, severity="high"), status="closed")

    totals = get_report(admin_client, "incidents")["totals"]

    assert (totals["incidentCount"], totals["unresolvedCount"]) == (2, 1)
    assert totals["severityCounts"] == {"critical": 0, "high": 2, "medium": 0, "low": 0}
    assert (totals["categoryCounts"]["safety"], totals["categoryCounts"]["security"]) == (1, 1)
    assert totals["statusCounts"] == {"open": 1, "assigned": 0, "resolved": 0, "closed": 1}


def test_time_to_resolve_covers_only_resolved_incidents(admin_client, staff_client):
    resolved_at = get_future_time(minutes=1)
    report_incident(staff_client, createdAt=get_past_time(hours=9))
    for minutes in (10, 30, 200):
        incident = report_incident(
            staff_client, createdAt=offset_time(resolved_at, minutes=-minutes)
        )
        update_issue(admin_client, incident, assigneeId=staff_client.user_id)
        read_json(post_resolution(staff_client, incident, at=resolved_at))
    recent_range = build_range(get_past_time(days=1).date(), day_count=2)

    totals = get_report(admin_client, "incidents", **recent_range)["totals"]

    assert (totals["medianResolutionMinutes"], totals["maxResolutionMinutes"]) == (30, 200)


def test_site_filter_omits_incidents_outside_the_site(admin_client, staff_client, site):
    incident = report_incident(staff_client)
    report_incident(staff_client, lat=10, lng=10)

    rows = get_report(admin_client, "incidents", siteId=site["id"])["rows"]

    assert [row["id"] for row in rows] == [incident["id"]]


def test_incident_pdf_has_every_photo(admin_client, staff_client):
    photo_urls = [upload_photo(staff_client, build_jpeg(width)) for width in (60, 70, 80)]
    incident = report_incident(staff_client, photoUrls=photo_urls)

    response = admin_client.get(f"/reports/incidents/{incident['id']}")

    assert count_pdf_images(response.content) == 3


def test_incident_pdf_continues_a_long_comment_on_the_next_page(admin_client, staff_client):
    incident = report_incident(staff_client)
    post_comment(admin_client, incident, text="Checked\n" * 150 + "Fence repaired")

    text = read_pdf_text(admin_client.get(f"/reports/incidents/{incident['id']}").content)

    assert text.count("Checked") == 150
    assert "Fence repaired" in text


def test_incident_pdf_of_another_company_is_not_found(other_admin_client, staff_client):
    incident = report_incident(staff_client)

    response = other_admin_client.get(f"/reports/incidents/{incident['id']}")

    assert read_error(response) == (404, "not_found")
