"""Column types that behave the same on MySQL and MariaDB."""

from datetime import UTC, datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import BINARY, Dialect, String, TypeDecorator
from sqlalchemy.dialects import mysql

from beatline.core.flags import EvidenceFlag

ValueT = TypeVar("ValueT")

# The default of every table. It ignores letter case and accents.
TEXT_COLLATION = "utf8mb4_unicode_520_ci"


class BinaryUuid(TypeDecorator[UUID]):
    impl = BINARY(16)
    cache_ok = True

    @property
    def python_type(self) -> type[UUID]:
        return UUID

    def process_bind_param(self, value: UUID | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.bytes

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> UUID | None:
        return None if value is None else UUID(bytes=value)


class UtcDateTime(TypeDecorator[datetime]):
    impl = mysql.DATETIME(fsp=6)
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class EmptyAsNullString(TypeDecorator[str]):
    """Stores an empty string as NULL, which a unique index allows in any number of rows."""

    impl = String
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return value or None

    def process_result_value(self, value: str | None, dialect: Dialect) -> str:
        return value or ""


class EvidenceFlagSet(TypeDecorator[set[EvidenceFlag]]):
    impl = mysql.SET(*(flag.value for flag in EvidenceFlag))
    cache_ok = True

    def process_result_value(self, value: set[str] | None, dialect: Dialect) -> set[EvidenceFlag]:
        return {EvidenceFlag(name) for name in value or ()}


class TypedJson(TypeDecorator[ValueT], Generic[ValueT]):
    """A value stored as JSON text. Assign a new value to save it; mutations are not tracked."""

    impl = mysql.MEDIUMTEXT()
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[ValueT]) -> None:
        super().__init__()
        self.adapter = adapter

    def process_bind_param(self, value: ValueT | None, dialect: Dialect) -> str | None:
        return None if value is None else self.adapter.dump_json(value).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> ValueT | None:
        return None if value is None else self.adapter.validate_json(value)
