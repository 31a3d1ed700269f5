"""The columns of an import file, and the table that each file format is read into."""

import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import islice
from typing import NamedTuple

from beatline.core.errors import ApiError
from beatline.core.sizes import MEGABYTE

MAX_IMPORT_SIZE_BYTES = 5 * MEGABYTE
MAX_ROW_COUNT = 5000
MAX_HEADER_ROW_NUMBER = 100


class ImportFileError(ApiError):
    """The file as a whole is unusable. `message` is written for the admin."""

    def __init__(self, message: str) -> None:
        super().__init__(422, "invalid_import_file", message)


class Column(StrEnum):
    EMPLOYEE_ID = "Employee ID"
    NAME = "Name"
    JOB_TITLE = "Job title"
    DEPARTMENT = "Department"
    ROLE = "Role"
    WORK_PHONE = "Work phone"


REQUIRED_COLUMNS = (Column.EMPLOYEE_ID, Column.NAME, Column.JOB_TITLE, Column.DEPARTMENT)


class Row(NamedTuple):
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    columns: list[Column | None]
    """One entry for each cell of the header. None stands for an unknown column."""
    rows: list[Row]


def normalize_label(label: str) -> str:
    """Reduce a heading or a role to its lower-case letters and digits."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", label).casefold()))


COLUMNS_BY_HEADING = {normalize_label(column): column for column in Column}


def match_columns(row: Row) -> list[Column | None]:
    return [COLUMNS_BY_HEADING.get(normalize_label(cell)) for cell in row.cells]


def find_missing_columns(row: Row) -> list[Column]:
    columns = match_columns(row)
    return [column for column in REQUIRED_COLUMNS if column not in columns]


def is_header(row: Row) -> bool:
    return not find_missing_columns(row)


def build_missing_header_error(searched_rows: Sequence[Row]) -> ImportFileError:
    """Name the columns that the row most like a header lacks."""
    if not any("".join(row.cells).strip() for row in searched_rows):
        return ImportFileError("The file is empty.")
    closest_row = min(searched_rows, key=lambda row: len(find_missing_columns(row)))
    missing_columns = find_missing_columns(closest_row)
    headings = ", ".join(f"“{column}”" for column in missing_columns)
    if len(missing_columns) == len(REQUIRED_COLUMNS):
        return ImportFileError(f"The file has no header row. Add one with the headings {headings}.")
    return ImportFileError(f"The header in row {closest_row.number} also needs {headings}.")


def build_table(header: Row, following_rows: Iterable[Row]) -> Table:
    columns = match_columns(header)
    for column in Column:
        if columns.count(column) > 1:
            raise ImportFileError(
                f"The header in row {header.number} has “{column}” twice. Rename or remove one."
            )

    filled_rows = (row for row in following_rows if "".join(row.cells).strip())
    rows = list(islice(filled_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise ImportFileError(
            f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )
    # Joined or paginated exports repeat the header.
    rows = [row for row in rows if not is_header(row)]
    if not rows:
        raise ImportFileError("The file has no employees below its header.")
    return Table(columns, rows)
