"""Names by id, including those of archived records. One query replaces a join on every row."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from beatline.accounts.models import User
from beatline.checkpoints.models import Checkpoint
from beatline.core.database import CompanySession
from beatline.routes.models import Route
from beatline.zones.models import Zone


class Employee(NamedTuple):
    name: str
    employee_id: str


def load_employees(session: CompanySession) -> dict[UUID, Employee]:
    """Return the company's users in the order of their names."""
    rows = session.execute(
        select(User.id, User.name, User.employee_id).order_by(User.name, User.id)
    )
    return {user_id: Employee(name, employee_id) for user_id, name, employee_id in rows}


def load_names(session: CompanySession, model: type[Checkpoint | Route | Zone]) -> dict[UUID, str]:
    return {row.id: row.name for row in session.execute(select(model.id, model.name))}
