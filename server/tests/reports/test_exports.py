import codecs
from contextlib import closing
from datetime import timedelta

import pytest

from beatline.reports.rendering import document
from benchmarks.history import generate_history
from tests.support.builders import build_zone
from tests.support.clients import ClientFactory, read_error
from tests.support.pdf import read_pdf_pages, read_pdf_text
from tests.support.reports import (
    REPORT_DATE,
    build_range,
    build_time,
    download_report,
    get_report,
    read_csv_rows,
    report_incident,
)
from tests.support.shifts import record_shift

NAMES = ["Işıl Çağlıöz", "अमर कुमार", "عمر حداد", "김민준"]


@pytest.fixture(scope="module")
def long_timesheet_pages(server_url, settings, database):
    """The text of each page of a timesheet of 120 shifts, rendered in several parts."""
    history = generate_history(database, guard_count=4, day_count=30)
    with (
        closing(ClientFactory(server_url, settings, database)) as client_factory,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        monkeypatch.setattr(document, "MAX_CELLS_PER_PART", 400)
        client = client_factory.sign_in_user(history.company, history.admin.id)
        content = download_report(
            client, "timesheets", "pdf", **build_range(history.first_date, 30)
        )
    pages = read_pdf_pages(content)
    assert len(pages) > 3
    return pages


def test_all_formats_use_the_time_zone_of_the_company(client_factory):
    admin_client = client_factory.create_company_admin("Asia/Kolkata")
    admin_client.create_record("/zones", build_zone())
    staff_client = client_factory.create_user(admin_client, employeeId="G-1")
    record_shift(staff_client, build_time(19), build_time(20))
    next_day = build_range(REPORT_DATE + timedelta(days=1))

    [row] = get_report(admin_client, "timesheets", **next_day)["rows"]
    [csv_row] = read_csv_rows(download_report(admin_client, "timesheets", "csv", **next_day))
    pdf_text = read_pdf_text(download_report(admin_client, "timesheets", "pdf", **next_day))

    assert row["date"] == "2025-06-03"
    assert csv_row["Check-in"] == "2025-06-03 00:30"
    assert "3 Jun 2025 Gita Guard G-1 Main site 00:30 01:30" in pdf_text


def test_csv_is_utf8_with_a_byte_order_mark(client_factory, admin_client):
    for name in NAMES:
        report_incident(client_factory.create_user(admin_client, name=name))

    content = download_report(admin_client, "efficiency", "csv")

    assert content.startswith(codecs.BOM_UTF8)
    assert {row["Employee"] for row in read_csv_rows(content)} == set(NAMES)


@pytest.mark.parametrize("name", NAMES, ids=["turkish", "devanagari", "arabic", "korean"])
def test_pdf_keeps_every_word_of_a_name(client_factory, admin_client, name):
    report_incident(client_factory.create_user(admin_client, name=name))

    text = read_pdf_text(download_report(admin_client, "efficiency", "pdf"))

    assert set(name.split()) <= set(text.split())


@pytest.mark.parametrize("title", ["=1+1", "+44 20", "-5 degrees", "@gate"])
def test_csv_text_that_looks_like_a_formula_stays_text(admin_client, staff_client, title):
    report_incident(staff_client, title=title)

    [row] = read_csv_rows(download_report(admin_client, "incidents", "csv"))

    assert row["Title"] == f"'{title}"


def test_csv_negative_number_stays_a_number(admin_client, staff_client):
    report_incident(staff_client, lng=-0.18)

    [row] = read_csv_rows(download_report(admin_client, "incidents", "csv"))

    assert row["Longitude"] == "-0.18"


def test_csv_keeps_commas_quotes_and_line_breaks_in_one_cell(admin_client, staff_client):
    description = 'Gate "B", north side\nLock is missing'
    report_incident(staff_client, description=description)

    [row] = read_csv_rows(download_report(admin_client, "incidents", "csv"))

    assert row["Description"] == description


def test_long_pdf_numbers_its_pages_across_parts(long_timesheet_pages):
    page_numbers = [int(text.rpartition("Page ")[2]) for text in long_timesheet_pages]

    assert page_numbers == list(range(1, len(long_timesheet_pages) + 1))


def test_long_pdf_repeats_the_table_header(long_timesheet_pages):
    assert all("Date Employee ID Site In Out Status Hours" in text for text in long_timesheet_pages)


def test_long_pdf_has_every_row_once(long_timesheet_pages):
    assert " ".join(long_timesheet_pages).count("Terminal 1") == 120


def test_pdf_past_the_row_limit_is_rejected(admin_client, staff_client, monkeypatch):
    monkeypatch.setattr(document, "MAX_PDF_ROW_COUNT", 1)
    report_incident(staff_client)
    report_incident(staff_client)

    response = admin_client.get("/reports/incidents", params=build_range() | {"format": "pdf"})

    assert read_error(response) == (422, "export_too_large")
