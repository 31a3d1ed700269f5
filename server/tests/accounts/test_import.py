from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.builders import build_user
from tests.support.clients import read_json
from tests.support.imports import (
    HEADER_LINE,
    build_csv,
    post_import,
    preview_import,
    read_file_error,
)

FULL_HEADER_LINE = f"{HEADER_LINE},Role,Work phone"
VALID_LINE = "007,Ines Vale,Officer,Gate"


def test_imported_user_signs_in_with_the_temporary_password(admin_client, anonymous_client):
    content = build_csv(VALID_LINE, "008,Jo Park,Officer,Gate")
    _, row = read_json(post_import(admin_client, content))["rows"]
    credentials = {"employeeId": "008", "password": row["temporaryPassword"]}

    response = anonymous_client.post("/auth/login", json=admin_client.credentials | credentials)

    assert read_json(response)["user"]["mustChangePassword"] is True


def test_dry_run_creates_nobody(admin_client):
    [row] = preview_import(admin_client, build_csv(VALID_LINE))["rows"]

    assert row["temporaryPassword"] is None
    assert admin_client.list_items("/users", role="staff") == []


def test_one_invalid_row_creates_nobody(admin_client):
    response = post_import(admin_client, build_csv(VALID_LINE, "", "008,,Officer,Gate"))

    assert read_json(response)["errors"] == [{"rowNumber": 4, "message": "Name is missing."}]
    assert admin_client.list_items("/users", role="staff") == []


def test_optional_columns_are_stored(admin_client):
    content = build_csv(f"{VALID_LINE},ADMIN.,+44 20 7946 0123", header=FULL_HEADER_LINE)

    post_import(admin_client, content)

    [user] = admin_client.list_items("/users", search="Ines")
    assert (user["role"], user["phoneWork"]) == ("admin", "+44 20 7946 0123")


def test_role_defaults_to_staff(admin_client):
    assert preview_import(admin_client, build_csv(VALID_LINE))["rows"][0]["role"] == "staff"


@pytest.mark.parametrize(
    ("line", "expected_text"),
    [
        (",Ines Vale,Officer,Gate", "Employee ID is missing."),
        (f"{'7' * 65},Ines Vale,Officer,Gate", "Employee ID is longer than 64 characters."),
        ("1.23E+11,Ines Vale,Officer,Gate", "shortened the Employee ID"),
        ("007,#N/A,Officer,Gate", "Name shows the formula error #N/A."),
        (f"{VALID_LINE},Chief", "Role “Chief” is unknown."),
        (f"{VALID_LINE},,{'5' * 41}", "Work phone is longer than 40 characters."),
        ("007,Vale, Ines,Officer,Gate,Staff,112", "more values than the header"),
    ],
)
def test_row_error_names_its_cause(admin_client, line, expected_text):
    [error] = preview_import(admin_client, build_csv(line, header=FULL_HEADER_LINE))["errors"]

    assert expected_text in error["message"]


@pytest.mark.parametrize(("first_id", "second_id"), [("g1", "G1"), ("E1", "É1"), ("ss1", "ß1")])
def test_duplicates_in_the_file_follow_the_collation(admin_client, first_id, second_id):
    content = build_csv(f"{first_id},Ines,Officer,Gate", f"{second_id},Jo,Officer,Gate")

    assert preview_import(admin_client, content)["errors"] == [
        {"rowNumber": 3, "message": f"Employee ID “{second_id}” is also in row 2."}
    ]


def test_duplicate_of_an_existing_user_names_that_user(admin_client):
    [error] = preview_import(admin_client, build_csv("á-1,Ines,Officer,Gate"))["errors"]

    assert error["message"] == "Employee ID “á-1” already belongs to Ada Admin."


def test_employee_id_of_another_company_is_no_duplicate(admin_client, other_admin_client):
    other_admin_client.create_record("/users", build_user(employeeId="007"))

    assert preview_import(admin_client, build_csv(VALID_LINE))["errors"] == []


def test_one_of_two_concurrent_imports_succeeds(admin_client):
    content = build_csv(*(f"{index},Guard {index},Officer,Gate" for index in range(20)))

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(post_import, [admin_client] * 2, [content] * 2))

    assert sorted(len(read_json(response)["errors"]) for response in responses) == [0, 20]


def test_5000_rows_are_accepted(admin_client):
    content = build_csv(*(f"{index},Guard,Officer,Gate" for index in range(5000)))

    assert len(preview_import(admin_client, content)["rows"]) == 5000


def test_5001_rows_are_rejected(admin_client):
    assert "more than 5,000 rows" in read_file_error(admin_client, build_csv(*[VALID_LINE] * 5001))
