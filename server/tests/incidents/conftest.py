import pytest

from tests.support.incidents import build_issue


@pytest.fixture
def issue(admin_client, staff_client):
    """An issue that the admin raised and assigned to the user of `staff_client`."""
    return admin_client.create_record("/issues", build_issue(assigneeId=staff_client.user_id))
