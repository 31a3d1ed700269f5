import pytest

from tests.support.clients import ApiClient
from tests.support.environment import run_server

PAGE_HTML = "<script src='/admin/_next/static/a.js'></script><script>start()</script>"
# printf 'start()' | openssl sha256 -binary | base64
SCRIPT_DIRECTIVE = "script-src 'self' 'sha256-DIm7WJS6ZKDYe5qFLPy+h4JFI9Bol5QmYC57mt3Fb00='"


@pytest.fixture(scope="module")
def dashboard_client(settings, tmp_path_factory):
    export_directory = tmp_path_factory.mktemp("dashboard")
    (export_directory / "_next/static").mkdir(parents=True)
    (export_directory / "_next/static/a.js").write_text("function start() {}")
    (export_directory / "index.html").write_text(PAGE_HTML)
    (export_directory / "404.html").write_text(PAGE_HTML)
    dashboard_settings = settings.model_copy(update={"dashboard_directory": export_directory})
    with run_server(dashboard_settings) as server_url, ApiClient(server_url) as client:
        yield client


def read_directives(response):
    return response.headers["Content-Security-Policy"].split("; ")


@pytest.mark.parametrize("path", ["/me", "/unknown"])
def test_api_response_is_not_stored_or_sniffed(staff_client, path):
    headers = staff_client.get(path).headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")


@pytest.mark.parametrize(("scheme", "is_expected"), [("https", True), ("http", False)])
def test_hsts_is_sent_only_over_https(anonymous_client, scheme, is_expected):
    response = anonymous_client.get("/health", headers={"X-Forwarded-Proto": scheme})

    assert ("Strict-Transport-Security" in response.headers) is is_expected


@pytest.mark.parametrize("path", ["/admin/", "/admin/unknown/"])
def test_page_allows_only_its_own_inline_scripts(dashboard_client, path):
    assert SCRIPT_DIRECTIVE in read_directives(dashboard_client.get(path))


def test_page_allows_no_other_image_host_by_default(dashboard_client):
    assert "img-src 'self' data:" in read_directives(dashboard_client.get("/admin/"))


@pytest.mark.parametrize(
    ("tile_url", "expected_source"),
    [
        ("http://tiles.test:81/{z}/{x}/{y}.png?key=a;b", "http://tiles.test:81"),
        ("https://{s}.tiles.test/{z}/{x}/{y}.png", "https://*.tiles.test"),
    ],
)
def test_page_allows_the_tile_host_of_the_signed_in_company(
    dashboard_client, admin_client, tile_url, expected_source
):
    admin_client.patch("/company", json={"tileUrl": tile_url})

    response = dashboard_client.get("/admin/", headers=admin_client.headers)

    assert f"img-src 'self' data: {expected_source}" in read_directives(response)


def test_page_cannot_be_framed(dashboard_client):
    assert "frame-ancestors 'none'" in read_directives(dashboard_client.get("/admin/"))


@pytest.mark.parametrize(
    ("path", "expected_value"),
    [("/admin/", "no-store"), ("/admin/_next/static/a.js", "max-age=31536000, immutable")],
)
def test_only_hashed_files_are_cached_without_revalidation(dashboard_client, path, expected_value):
    assert dashboard_client.get(path).headers["Cache-Control"] == expected_value
