"""Writes many modified records with one UPDATE, where a flush sends one for each record."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Dialect
from sqlalchemy.orm import InstrumentedAttribute, Session
from sqlalchemy.orm.attributes import set_committed_value

Column = InstrumentedAttribute[object]


def encode_values(column: Column, records: Sequence[object], dialect: Dialect) -> list[object]:
    """Return the value of `column` in each record, converted as the column's type requires."""
    values = [getattr(record, column.key) for record in records]
    encode_value = column.type.bind_processor(dialect)
    return [encode_value(value) for value in values] if encode_value else values


def build_update_sql(
    key: InstrumentedAttribute[UUID], columns: Sequence[Column], ids: Sequence[UUID]
) -> str:
    """The statement has one placeholder for each id of each column, in that order."""
    id_literals = [f"x'{id.hex}'" for id in ids]
    branches = " ".join(f"WHEN {id_literal} THEN %s" for id_literal in id_literals)
    assignments = ", ".join(f"{column.name} = CASE {key.name} {branches} END" for column in columns)
    return (
        f"UPDATE {key.table.name} SET {assignments} WHERE {key.name} IN ({','.join(id_literals)})"
    )


def flush_columns(
    session: Session, key: InstrumentedAttribute[UUID], columns: Sequence[Column]
) -> None:
    """Write `columns` of each modified record of the model whose primary key is `key`.

    The session's next flush writes any other change to those records.
    """
    records = [record for record in session.dirty if type(record) is key.class_]
    if not records:
        return
    connection = session.connection()
    sql = build_update_sql(key, columns, [getattr(record, key.key) for record in records])
    values = [
        value for column in columns for value in encode_values(column, records, connection.dialect)
    ]
    connection.exec_driver_sql(sql, tuple(values))
    for record in records:
        for column in columns:
            set_committed_value(record, column.key, getattr(record, column.key))
