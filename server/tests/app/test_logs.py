import logging

import pytest
from sqlalchemy.exc import IntegrityError

from beatline.accounts.models import Company
from beatline.core.logs import RedactingFormatter
from tests.support.captures import post_check_in
from tests.support.clients import PASSWORD, read_json
from tests.support.processes import run_server_process

LATITUDE = 48.10012345


def test_server_log_has_no_token_password_coordinate_or_searched_name(
    settings, admin_client, site, check_in_at, tmp_path
):
    log_path = tmp_path / "server.log"
    with log_path.open("w") as log_file, run_server_process(settings, log_file=log_file) as server:
        admin_client.base_url, _ = server
        token = read_json(admin_client.post("/auth/login", json=admin_client.credentials))["token"]
        admin_client.headers["Authorization"] = f"Bearer {token}"
        post_check_in(admin_client, check_in_at, lat=LATITUDE)
        post_check_in(admin_client, check_in_at, lat=LATITUDE, lng="invalid")
        admin_client.list_items("/users", search="Quillfeather")

    log_text = log_path.read_text()
    assert '"GET /users HTTP/1.1" 200' in log_text
    secrets = [token, PASSWORD, str(LATITUDE), "Quillfeather"]
    assert [secret for secret in secrets if secret in log_text] == []


def test_traceback_omits_the_value_that_a_database_error_quotes(
    database, admin_client, other_admin_client
):
    duplicate_code = other_admin_client.company.code
    with (
        pytest.raises(IntegrityError, match=duplicate_code) as raised,
        database.begin_transaction(admin_client.company.id) as session,
    ):
        session.get_one(Company, admin_client.company.id).code = duplicate_code

    record = logging.makeLogRecord({"exc_info": (raised.type, raised.value, raised.tb)})
    log_text = RedactingFormatter().format(record)

    assert "sqlalchemy.exc.IntegrityError" in log_text
    assert duplicate_code not in log_text
