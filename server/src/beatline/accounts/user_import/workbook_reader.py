"""Reads an XLSX workbook. openpyxl parses its XML with defusedxml, which is a dependency."""

import re
from collections.abc import Iterable, Sequence
from contextlib import closing
from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.cell import Cell, MergedCell

from beatline.accounts.user_import.tables import (
    MAX_HEADER_ROW_NUMBER,
    ImportFileError,
    Row,
    Table,
    build_missing_header_error,
    build_table,
    is_header,
)

MAX_UNCOMPRESSED_SIZE_BYTES = 25 * 1024 * 1024
# Counts the empty rows and cells with which openpyxl fills the gaps of a sparse sheet.
MAX_CELL_COUNT = 2_000_000
MAX_SHEET_COUNT = 20
TOO_LARGE_MESSAGE = "The workbook holds too much data. Copy the employees into a new workbook."

# A digit placeholder, or literal text: quoted, escaped, or one of the plain characters.
NUMBER_FORMAT_TOKEN = re.compile(r'0|"[^"]*"|\\.|[-+() ]')


def format_integer(value: int, number_format: str) -> str:
    """Apply a format of zeros and literal text, such as 00000 or "G-"0000. Ignore any other."""
    tokens = NUMBER_FORMAT_TOKEN.findall(number_format)
    if "".join(tokens) != number_format or "0" not in tokens:
        return str(value)
    remaining_digits = str(value).zfill(tokens.count("0"))
    parts = []
    for index, token in enumerate(tokens):
        if token == "0":
            # The first placeholder also takes the digits for which the format has no placeholder.
            digit_count = len(remaining_digits) - tokens[index + 1 :].count("0")
            parts.append(remaining_digits[:digit_count])
            remaining_digits = remaining_digits[digit_count:]
        else:
            parts.append(token.removeprefix("\\").strip('"'))
    return "".join(parts)


def get_cell_text(cell: Cell | MergedCell) -> str:
    if cell.value is None:
        return ""
    if isinstance(cell.value, int | float) and float(cell.value).is_integer():
        return format_integer(int(cell.value), cell.number_format)
    return str(cell.value)


def convert_rows(sheet_rows: Iterable[Sequence[Cell | MergedCell]]) -> list[Row]:
    rows = []
    cell_count = 0
    for row_number, cells in enumerate(sheet_rows, start=1):
        cell_count += max(len(cells), 1)
        if cell_count > MAX_CELL_COUNT:
            raise ImportFileError(TOO_LARGE_MESSAGE)
        if any(cell.value is not None for cell in cells):
            rows.append(Row(row_number, [get_cell_text(cell) for cell in cells]))
    return rows


def read_visible_sheets(content: bytes) -> dict[str, list[Row]]:
    with ZipFile(BytesIO(content)) as archive:
        # ZipFile never reads more than an entry's declared size.
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_SIZE_BYTES:
            raise ImportFileError(TOO_LARGE_MESSAGE)

    rows_by_title = {}
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        if len(workbook.worksheets) > MAX_SHEET_COUNT:
            raise ImportFileError(TOO_LARGE_MESSAGE)
        for sheet in workbook.worksheets:
            if sheet.sheet_state == "visible":
                # Some programs declare a range that is smaller than the data.
                sheet.reset_dimensions()
                rows_by_title[sheet.title] = convert_rows(sheet.iter_rows())
    return rows_by_title


def find_table(rows: list[Row]) -> Table | None:
    for index, header in enumerate(rows[:MAX_HEADER_ROW_NUMBER]):
        if is_header(header):
            # Cells to the right of the header are in unknown columns.
            column_count = len(header.cells)
            return build_table(
                header, (Row(row.number, row.cells[:column_count]) for row in rows[index + 1 :])
            )
    return None


def read_workbook_table(content: bytes) -> Table:
    try:
        rows_by_title = read_visible_sheets(content)
    except ImportFileError:
        raise
    except Exception as error:
        # For a damaged file, openpyxl passes on the errors of its ZIP, XML and value parsers.
        raise ImportFileError(
            "The file is damaged or is not an .xlsx workbook. In your spreadsheet program, choose "
            "Save As, then “Excel Workbook (.xlsx)” or “CSV UTF-8”."
        ) from error

    tables = {title: table for title, rows in rows_by_title.items() if (table := find_table(rows))}
    if not tables:
        raise build_missing_header_error(
            [row for rows in rows_by_title.values() for row in rows[:MAX_HEADER_ROW_NUMBER]]
        )
    if len(tables) > 1:
        titles = ", ".join(f"“{title}”" for title in tables)
        raise ImportFileError(
            f"Several sheets list employees: {titles}. Hide or remove all but the one to import."
        )
    [table] = tables.values()
    return table
