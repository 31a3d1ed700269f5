"""Transactions that are scoped to one company."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import lru_cache
from uuid import UUID

from sqlalchemy import Engine, Executable, event, literal
from sqlalchemy.orm import ORMExecuteState, Session, with_loader_criteria
from sqlalchemy.orm.interfaces import ORMOption

from beatline.core.column_types import BinaryUuid
from beatline.core.engine import create_database_engine
from beatline.core.models import CompanyScoped
from beatline.core.publishing import ChangeMessage, Publisher, Resource
from beatline.core.schemas import Schema
from beatline.core.settings import Settings

# Frees a thread whose connection the network has dropped silently.
QUERY_TIMEOUT_S = 120


@lru_cache(maxsize=1024)
def build_company_criteria(company_id: UUID) -> ORMOption:
    company_id_parameter = literal(company_id, BinaryUuid())
    return with_loader_criteria(
        CompanyScoped,
        lambda model: model.company_id == company_id_parameter,
        include_aliases=True,
        propagate_to_loaders=False,
    )


@lru_cache(maxsize=512)
def scope_statement(statement: Executable, company_id: UUID) -> Executable:
    """Cached, so that SQLAlchemy computes the cache key of a module-level statement only once."""
    return statement.options(build_company_criteria(company_id))


class CompanySession(Session):
    """A session that reads, updates, deletes and adds only the rows of one company."""

    def __init__(self, engine: Engine, company_id: UUID, actor_id: UUID | None) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.company_id = company_id
        self.actor_id = actor_id
        self.queued_messages: list[Schema] = []

    def queue_message(self, message: Schema) -> None:
        """Send `message` to the company's live sockets once the transaction has committed."""
        self.queued_messages.append(message)

    def queue_change(self, *resources: Resource) -> None:
        """Tell the company's dashboards to reload `resources` after the commit."""
        message = ChangeMessage(resources=list(resources))
        if message not in self.queued_messages:
            self.queue_message(message)


@event.listens_for(CompanySession, "do_orm_execute")
def add_company_criteria(state: ORMExecuteState) -> None:
    if state.is_insert or state.execution_options.get("include_all_companies"):
        return
    assert isinstance(state.session, CompanySession)
    state.statement = scope_statement(state.statement, state.session.company_id)


@event.listens_for(CompanySession, "transient_to_pending")
def assign_company_id(session: CompanySession, instance: object) -> None:
    if isinstance(instance, CompanyScoped):
        instance.company_id = session.company_id


class Database:
    def __init__(self, settings: Settings) -> None:
        self.engine = create_database_engine(settings.database_url, QUERY_TIMEOUT_S)
        self._publisher = Publisher(settings)

    @contextmanager
    def begin_transaction(
        self, company_id: UUID, actor_id: UUID | None = None
    ) -> Iterator[CompanySession]:
        """Commit when the block ends without an exception, then publish the queued messages."""
        with CompanySession(self.engine, company_id, actor_id) as session, session.begin():
            yield session
        for message in session.queued_messages:
            self.publish_message(company_id, message)

    def publish_message(self, company_id: UUID, message: Schema) -> None:
        self._publisher.publish_message(company_id, message)

    @contextmanager
    def begin_unscoped_transaction(self) -> Iterator[Session]:
        """Access all companies. Only for code that must first find out the company."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session

    def close(self) -> None:
        self._publisher.close()
        self.engine.dispose()
