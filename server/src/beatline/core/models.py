"""Base classes of all tables."""

from datetime import datetime
from enum import StrEnum
from typing import TypeVar, cast
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Double, Enum, MetaData, bindparam, type_coerce
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry
from sqlalchemy.types import TypeEngine

from beatline.core.clock import get_current_time
from beatline.core.column_types import BinaryUuid, EvidenceFlagSet, UtcDateTime
from beatline.core.flags import EvidenceFlag

EnumT = TypeVar("EnumT", bound=StrEnum)

# Evaluated on each execution. Status expressions compare stored deadlines with it.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=UtcDateTime())


def build_enum_type(enum_type: type[StrEnum]) -> Enum:
    """Store members by value in a VARCHAR, so that a new member needs no migration."""
    return Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def coerce_to_enum(expression: ColumnElement[str], enum_type: type[EnumT]) -> ColumnElement[EnumT]:
    """Read the strings that `expression` yields as members of `enum_type`."""
    # SQLAlchemy annotates Enum as a string type, although it returns members.
    return type_coerce(expression, cast(TypeEngine[EnumT], build_enum_type(enum_type)))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            UUID: BinaryUuid,
            datetime: UtcDateTime,
            float: Double,
            set[EvidenceFlag]: EvidenceFlagSet,
            StrEnum: build_enum_type(StrEnum),
        },
    )


class CompanyScoped(Base):
    """A row that belongs to one company. `CompanySession` sets and filters `company_id`."""

    __abstract__ = True

    # No foreign key: it would lock the company's row on every insert.
    company_id: Mapped[UUID] = mapped_column(sort_order=-1)


class Record(CompanyScoped):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
