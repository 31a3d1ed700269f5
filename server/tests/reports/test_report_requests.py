from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from beatline.core.concurrency_limits import MAX_CONCURRENT_EXPORTS
from beatline.core.pdf import renderer
from benchmarks.history import generate_history
from benchmarks.query_log import record_queries
from tests.support.captures import post_check_in
from tests.support.clients import read_error, read_json
from tests.support.environment import wait_until
from tests.support.pdf import read_pdf_text
from tests.support.reports import build_range, build_time, download_report, get_report

for_each_report = pytest.mark.parametrize(
    "name", ["efficiency", "incidents", "timesheets", "site-activity"]
)
# More than the 40 worker threads of the server.
QUEUED_EXPORT_COUNT = 50


@pytest.fixture(scope="module")
def small_history(database):
    return generate_history(database, guard_count=2, day_count=10)


@pytest.fixture(scope="module")
def large_history(database):
    return generate_history(database, guard_count=20, day_count=10)


def count_report_queries(client_factory, history, name):
    admin_client = client_factory.sign_in_user(history.company, history.admin.id)
    params = build_range(history.first_date, 10) | {"siteId": str(history.sites[0].id)}
    with record_queries() as statements:
        assert get_report(admin_client, name, **params)["rows"]
    return len(statements)


@for_each_report
def test_query_count_does_not_grow_with_the_rows(
    client_factory, small_history, large_history, name
):
    expected_count = count_report_queries(client_factory, small_history, name)

    assert count_report_queries(client_factory, large_history, name) == expected_count


@pytest.mark.parametrize("name", ["efficiency", "incidents", "timesheets"])
def test_report_has_no_data_of_another_company(admin_client, small_history, name):
    report = get_report(admin_client, name, **build_range(small_history.first_date, 10))

    assert report["rows"] == []
    assert report["totals"] == get_report(admin_client, name)["totals"]


@for_each_report
def test_site_of_another_company_is_not_found(other_admin_client, site, name):
    params = build_range() | {"siteId": site["id"]}

    response = other_admin_client.get(f"/reports/{name}", params=params)

    assert read_error(response) == (404, "not_found")


@for_each_report
def test_pdf_of_an_empty_range_has_a_sentence_and_no_figures(admin_client, site, name):
    text = read_pdf_text(download_report(admin_client, name, "pdf", siteId=site["id"]))

    assert "in this period." in text
    assert "0" not in text.split()


@pytest.mark.parametrize(
    ("day_count", "expected_message"), [(0, "must not be before from"), (367, "at most 366 days")]
)
def test_invalid_range_is_rejected(admin_client, day_count, expected_message):
    response = admin_client.get("/reports/efficiency", params=build_range(day_count=day_count))

    assert expected_message in read_json(response, 422)["fields"]["to"]


def test_range_of_366_days_is_accepted(admin_client):
    assert len(get_report(admin_client, "efficiency", **build_range(day_count=366))["days"]) == 366


def test_queued_exports_leave_threads_for_captures(admin_client, staff_client, site, monkeypatch):
    compiler_release = Event()
    compiled_paths = []

    def run_blocked_compiler(template_path):
        compiled_paths.append(template_path)
        compiler_release.wait()
        return b""

    monkeypatch.setattr(renderer, "run_compiler", run_blocked_compiler)
    with ThreadPoolExecutor(QUEUED_EXPORT_COUNT) as executor:
        try:
            for _ in range(QUEUED_EXPORT_COUNT):
                executor.submit(download_report, admin_client, "incidents", "pdf")
            wait_until(lambda: len(compiled_paths) >= MAX_CONCURRENT_EXPORTS)

            assert post_check_in(staff_client, build_time(8)).status_code == 201
            assert len(compiled_paths) == MAX_CONCURRENT_EXPORTS
        finally:
            compiler_release.set()
