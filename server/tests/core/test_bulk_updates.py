import pytest
from sqlalchemy import select

from beatline.accounts.models import User
from beatline.core.bulk_updates import flush_columns
from benchmarks.query_log import record_queries


@pytest.fixture
def user_ids(admin_client, staff_client):
    return [admin_client.user.id, staff_client.user.id]


def load_values(database, company_id, column):
    with database.begin_transaction(company_id) as session:
        return dict(session.execute(select(User.id, column)).all())


def test_each_record_gets_its_own_value(database, admin_client, user_ids):
    expected_values = dict(zip(user_ids, ["100% o'clock", None], strict=True))

    with database.begin_transaction(admin_client.company.id) as session:
        for user in session.scalars(select(User)):
            user.phone_work = expected_values[user.id]
        flush_columns(session, User.id, [User.phone_work])

    assert load_values(database, admin_client.company.id, User.phone_work) == expected_values


@pytest.mark.usefixtures("user_ids")
def test_records_share_one_statement(database, admin_client):
    with (
        record_queries() as statements,
        database.begin_transaction(admin_client.company.id) as session,
    ):
        for user in session.scalars(select(User)):
            user.name = "Renamed"
        flush_columns(session, User.id, [User.name])

    assert sum(statement.startswith("UPDATE users") for statement in statements) == 1


def test_change_of_another_column_is_still_written(database, admin_client):
    user_id = admin_client.user.id

    with database.begin_transaction(admin_client.company.id) as session:
        session.get_one(User, user_id).department = "Harbour"
        flush_columns(session, User.id, [User.name])

    assert load_values(database, admin_client.company.id, User.department) == {user_id: "Harbour"}
