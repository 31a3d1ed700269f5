"""Sends valid and invalid requests that schemathesis generates from the OpenAPI file."""

import os

import hypothesis
import pytest
import schemathesis

from tests.access.operations import DOCUMENT, OPERATIONS
from tests.access.valid_requests import get_reference
from tests.support.builders import generate_id
from tests.support.dataset import create_dataset

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))

OPERATIONS_BY_NAME = {operation.name: operation for operation in OPERATIONS}
# With a real id, these would end the session that the other requests use.
ACCOUNT_PATHS = ("/account-requests/", "/users/")

CONFIG = schemathesis.Config.from_dict(
    {
        "generation": {"with-security-parameters": False},
        "phases": {"coverage": {"enabled": False}},
    }
)

schema = schemathesis.openapi.from_dict(DOCUMENT, config=CONFIG).exclude(path="/auth/logout")


@pytest.fixture(scope="module")
def dataset(module_client_factory):
    admin = module_client_factory.create_company_admin()
    return create_dataset(module_client_factory, admin, owner_role="admin")


@pytest.fixture(scope="module")
def colleague_dataset(module_client_factory, dataset):
    return create_dataset(module_client_factory, dataset.admin)


def insert_real_references(case, dataset):
    """Replace generated ids, which would end most requests at a 404."""
    operation = OPERATIONS_BY_NAME[case.operation.label]
    parts = {"path": case.path_parameters, "query": case.query, "body": case.body}
    for field in operation.references:
        location, name = field
        if isinstance(parts[location], dict) and name in parts[location]:
            is_new_id = field == ("body", "id")
            value = generate_id() if is_new_id else get_reference(operation, field, dataset)
            parts[location][name] = value


@schema.parametrize()
@hypothesis.seed(SEED)
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT, database=None, suppress_health_check=list(hypothesis.HealthCheck)
)
def test_request_causes_no_server_error(case, server_url, dataset, colleague_dataset):
    is_destructive = case.method == "DELETE" or case.path.startswith(ACCOUNT_PATHS)
    insert_real_references(case, colleague_dataset if is_destructive else dataset)
    headers = {"Authorization": dataset.owner.headers["Authorization"]}

    case.call_and_validate(
        base_url=server_url, headers=headers, checks=[schemathesis.checks.not_a_server_error]
    )
