from sqlalchemy import delete, func, select, update

from beatline.accounts.models import LoginSession, User
from tests.support.builders import build_route, build_zone
from tests.support.clients import read_error


def test_select_without_a_filter_is_scoped(database, admin_client, other_admin_client):
    with database.begin_transaction(admin_client.company.id) as session:
        assert session.scalars(select(User.id)).all() == [admin_client.user.id]


def test_subquery_is_scoped(database, admin_client, other_admin_client):
    user_count = select(func.count(User.id)).scalar_subquery()

    with database.begin_transaction(admin_client.company.id) as session:
        assert session.scalar(select(user_count)) == 1


def test_update_without_a_filter_is_scoped(database, admin_client, other_admin_client):
    with database.begin_transaction(admin_client.company.id) as session:
        session.execute(update(User).values(name="Renamed"))

    assert other_admin_client.get_json("/me")["name"] == "Ada Admin"


def test_delete_without_a_filter_is_scoped(database, admin_client, other_admin_client):
    with database.begin_transaction(admin_client.company.id) as session:
        session.execute(delete(LoginSession))

    assert other_admin_client.get("/me").status_code == 200


def test_record_of_another_company_is_not_found(other_admin_client, site):
    assert read_error(other_admin_client.get(f"/zones/{site['id']}")) == (404, "not_found")


def test_id_of_another_company_in_a_body_is_not_found(other_admin_client, checkpoints):
    own_site = other_admin_client.create_record("/zones", build_zone())

    response = other_admin_client.post("/routes", json=build_route(own_site, checkpoints))

    assert read_error(response) == (404, "not_found")


def test_reusing_the_id_of_another_company_conflicts(other_admin_client, site):
    response = other_admin_client.post("/zones", json=build_zone(id=site["id"]))

    assert read_error(response) == (409, "id_conflict")


def test_company_id_in_a_body_is_ignored(admin_client, other_admin_client):
    zone = admin_client.create_record("/zones", build_zone(companyId=other_admin_client.company.id))

    assert zone["companyId"] == str(admin_client.company.id)
