from uuid import uuid4

import pytest

from tests.support.clients import read_json
from tests.support.smtp import SmtpServer


@pytest.fixture
def smtp_server():
    return SmtpServer()


@pytest.fixture
def admin_address(admin_client):
    """Gives the user of `admin_client` an email address."""
    address = f"{uuid4().hex}@control.test"
    read_json(admin_client.patch(f"/users/{admin_client.user_id}", json={"email": address}))
    return address
