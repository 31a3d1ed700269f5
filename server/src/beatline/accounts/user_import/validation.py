"""Turns the rows of a table into users' fields, or into messages for the admin."""

import re
import unicodedata

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from beatline.accounts.models import Role
from beatline.accounts.user_import.schemas import ImportResult, ImportRow, ImportRowError
from beatline.accounts.user_import.tables import Column, Row, Table, normalize_label

COLUMNS_BY_FIELD = {
    "employeeId": Column.EMPLOYEE_ID,
    "name": Column.NAME,
    "jobTitle": Column.JOB_TITLE,
    "department": Column.DEPARTMENT,
    "role": Column.ROLE,
    "phoneWork": Column.WORK_PHONE,
}
ROLES_BY_LABEL = {
    "staff": Role.STAFF,
    "guard": Role.STAFF,
    "admin": Role.ADMIN,
    "administrator": Role.ADMIN,
}
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f\u200b\u202a-\u202e\ufeff]")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+")
FORMULA_ERRORS = ("#NULL!", "#DIV/0!", "#VALUE!", "#REF!", "#NAME?", "#NUM!", "#N/A")
MAX_QUOTED_LENGTH = 60


class InvalidRowError(Exception):
    """The message is written for the admin."""


def normalize_cell(cell: str) -> str:
    """Remove control characters, and put white space and accents in one standard form."""
    words = CONTROL_CHARACTER.sub(" ", cell).split()
    return unicodedata.normalize("NFC", " ".join(words))


def read_values(table: Table, row: Row) -> dict[Column, str]:
    if "".join(row.cells[len(table.columns) :]).strip():
        raise InvalidRowError(
            "The row has more values than the header has columns. Put quotation marks around a "
            "value that contains a comma or semicolon."
        )
    return dict.fromkeys(Column, "") | {
        column: normalize_cell(cell)
        for column, cell in zip(table.columns, row.cells, strict=False)
        if column
    }


def reject_corrupted_values(values: dict[Column, str]) -> None:
    for column, value in values.items():
        if value in FORMULA_ERRORS:
            raise InvalidRowError(f"{column} shows the formula error {value}.")
    if SCIENTIFIC_NOTATION.fullmatch(values[Column.EMPLOYEE_ID]):
        raise InvalidRowError(
            f"The spreadsheet program shortened the Employee ID to {values[Column.EMPLOYEE_ID]}. "
            "Format the column as text and enter it again."
        )


def describe_field_error(error: ErrorDetails, values: dict[Column, str]) -> str:
    column = COLUMNS_BY_FIELD[str(error["loc"][0])]
    value = values[column][:MAX_QUOTED_LENGTH]
    if not value:
        return f"{column} is missing."
    if error["type"] == "string_too_long":
        return f"{column} is longer than {error['ctx']['max_length']} characters."
    if column is Column.ROLE:
        return f"Role “{value}” is unknown. Use Staff or Admin, or leave it empty."
    return f"{column} “{value}” is not valid."


def validate_row(table: Table, row: Row) -> ImportRow:
    values = read_values(table, row)
    reject_corrupted_values(values)
    fields: dict[str, object] = {name: values[column] for name, column in COLUMNS_BY_FIELD.items()}
    fields["role"] = ROLES_BY_LABEL.get(normalize_label(values[Column.ROLE] or Role.STAFF))
    fields["phoneWork"] = values[Column.WORK_PHONE] or None
    fields["rowNumber"] = row.number
    try:
        return ImportRow.model_validate(fields)
    except ValidationError as error:
        messages = [describe_field_error(details, values) for details in error.errors()]
        raise InvalidRowError(" ".join(messages)) from error


def validate_table(table: Table) -> ImportResult:
    result = ImportResult(rows=[], errors=[])
    for row in table.rows:
        try:
            result.rows.append(validate_row(table, row))
        except InvalidRowError as error:
            result.errors.append(ImportRowError(row_number=row.number, message=str(error)))
    return result
