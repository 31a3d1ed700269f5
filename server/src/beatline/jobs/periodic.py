"""The definition of a periodic task. It does not depend on Celery."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from beatline.accounts.models import Company
from beatline.core.database import Database
from beatline.core.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    """`function` runs when a worker starts and after each `interval`.

    It must find its work in MySQL, because a run can be lost, and it must be idempotent and take
    row locks, because runs can overlap.
    """

    function: Callable[[Database, Settings], None]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.function.__name__


def run_for_each_company(database: Database, function: Callable[[Database, UUID], object]) -> None:
    """Call `function` with each company's id. A failure is logged and stops no other company."""
    with database.begin_unscoped_transaction() as session:
        company_ids = session.scalars(select(Company.id)).all()
    for company_id in company_ids:
        try:
            function(database, company_id)
        except Exception:
            logger.exception("Periodic task failed for company %s", company_id)
