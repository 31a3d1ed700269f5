"""Puts a real id of someone else's record into each field that can name a record."""

import pytest

from tests.access.expectations import STAFF_ROUTES, UPLOAD_ROUTES
from tests.access.operations import OPERATIONS
from tests.access.valid_requests import get_reference, send_request
from tests.support.builders import build_jpeg
from tests.support.clients import read_error
from tests.support.dataset import create_dataset

CLIENT_ID_FIELD = ("body", "id")
# Staff may name these records of their own company. The others belong to one user.
SHARED_RECORD_FIELDS = {"checkpointId", "routeId", "siteId", "zoneId"}

REFERENCES = [(operation, field) for operation in OPERATIONS for field in operation.references]
STAFF_REFERENCES = [
    (operation, (location, name))
    for operation, (location, name) in REFERENCES
    if operation.name in STAFF_ROUTES | UPLOAD_ROUTES and name not in SHARED_RECORD_FIELDS
]
LISTS = [
    operation for operation in OPERATIONS if operation.method == "GET" and "{" not in operation.path
]
STAFF_LISTS = [operation for operation in LISTS if operation.name in STAFF_ROUTES]


def format_test_id(value):
    return " ".join(value) if isinstance(value, tuple) else value.name


@pytest.fixture(scope="module")
def own_dataset(module_client_factory):
    return create_dataset(module_client_factory, module_client_factory.create_company_admin())


@pytest.fixture(scope="module")
def admin_dataset(module_client_factory, own_dataset):
    """Its owner is an admin on patrol, who can make a valid request to every route."""
    return create_dataset(module_client_factory, own_dataset.admin, owner_role="admin")


@pytest.fixture(scope="module")
def colleague_dataset(module_client_factory, own_dataset):
    return create_dataset(module_client_factory, own_dataset.admin)


@pytest.fixture(scope="module")
def foreign_dataset(module_client_factory):
    return create_dataset(module_client_factory, module_client_factory.create_company_admin())


def assert_reference_is_refused(operation, field, own_dataset, other_dataset):
    value = get_reference(operation, field, other_dataset)

    response = send_request(own_dataset.owner, operation, own_dataset, {field: value})

    assert response.is_client_error, response.text
    expected_error = (409, "id_conflict") if field == CLIENT_ID_FIELD else (404, "not_found")
    assert read_error(response) == expected_error
    # The refusal is about the replaced field, not about another part of the request.
    assert other_dataset.find_ids(response.json()["message"]) != set()


@pytest.mark.parametrize(("operation", "field"), REFERENCES, ids=format_test_id)
def test_record_of_another_company_is_refused(admin_dataset, foreign_dataset, operation, field):
    assert_reference_is_refused(operation, field, admin_dataset, foreign_dataset)


@pytest.mark.parametrize(("operation", "field"), STAFF_REFERENCES, ids=format_test_id)
def test_record_of_a_colleague_is_refused(own_dataset, colleague_dataset, operation, field):
    assert_reference_is_refused(operation, field, own_dataset, colleague_dataset)


@pytest.mark.parametrize("operation", LISTS, ids=format_test_id)
def test_list_shows_no_record_of_another_company(own_dataset, foreign_dataset, operation):
    response = send_request(own_dataset.admin, operation, own_dataset)

    assert response.status_code == 200
    assert foreign_dataset.find_ids(response.text) == set()


@pytest.mark.parametrize("operation", STAFF_LISTS, ids=format_test_id)
def test_list_shows_staff_no_record_of_a_colleague(own_dataset, colleague_dataset, operation):
    response = send_request(own_dataset.owner, operation, own_dataset)

    assert response.status_code == 200
    assert colleague_dataset.owner.user_id not in response.text


@pytest.mark.parametrize("kind", ["selfie", "photo", "plan_image"])
def test_media_of_another_company_is_not_found(own_dataset, foreign_dataset, kind):
    assert read_error(own_dataset.admin.get(foreign_dataset.get_url(kind))) == (404, "not_found")


def test_upload_cannot_replace_media_of_another_company(own_dataset, foreign_dataset):
    media_id = foreign_dataset.get_id("plan_image")

    response = own_dataset.admin.upload_media("sitePlan", build_jpeg(), media_id)

    assert read_error(response) == (409, "id_conflict")
