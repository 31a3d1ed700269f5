import re

import pytest

from tests.support.pdf import read_pdf_text
from tests.support.schedules import get_date


@pytest.fixture(scope="module")
def client(installation):
    with installation.connect_as_admin() as client:
        yield client


def test_check_in_puts_the_user_on_duty(client):
    assert [user["name"] for user in client.list_items("/live/staff")] == ["Ada Okoro"]


def test_dashboard_is_served_with_its_assets(client):
    page = client.get("/", follow_redirects=True)

    asset_paths = re.findall(r'(?:src|href)="(/admin/_next/[^"]+)"', page.text)

    assert {client.get(path).status_code for path in asset_paths} == {200}


def test_report_templates_are_packaged(client):
    params = {"from": get_date(-1), "to": get_date(1), "format": "pdf"}

    response = client.get("/reports/timesheets", params=params)

    assert "Harbour Security" in read_pdf_text(response.content)
