"""Creates accounts that can sign in at once with the demo password."""

from functools import cache

from sqlalchemy import update

from beatline.accounts import companies, users
from beatline.accounts.models import User
from beatline.accounts.passwords import hash_password
from beatline.accounts.schemas import CompanyCreate, UserCreate
from beatline.core.database import Database
from beatline_dev.demo import DEMO

# The demo password is public, so the lowest bcrypt cost loses nothing and keeps sign-in fast.
DEMO_PASSWORD_COST = 4


@cache
def get_demo_password_hash() -> str:
    return hash_password(DEMO.password, DEMO_PASSWORD_COST)


def create_company_with_users(
    database: Database, company_fields: CompanyCreate, user_fields: list[UserCreate]
) -> None:
    companies.create_company(database, company_fields)
    company = companies.find_company_by_code(database, company_fields.code)
    assert company is not None
    with database.begin_transaction(company.id) as session:
        for fields in user_fields:
            users.create_user(session, fields, DEMO.password)
        session.execute(
            update(User).values(password_hash=get_demo_password_hash(), must_change_password=False)
        )
