"""Reads UTF-8 text whose cells are separated by commas, semicolons or tabs."""

import csv
from collections.abc import Iterable, Iterator
from io import StringIO
from itertools import islice

from beatline.accounts.user_import.tables import (
    MAX_HEADER_ROW_NUMBER,
    ImportFileError,
    Row,
    Table,
    build_missing_header_error,
    build_table,
    is_header,
)

DELIMITERS = ",;\t"
# Below the field size limit of the csv module.
MAX_HEADER_LENGTH = 20_000


def decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise ImportFileError(
            "The file is not UTF-8 text or an unprotected .xlsx workbook. In your spreadsheet "
            "program, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”."
        ) from error


def parse_rows(lines: Iterable[str], delimiter: str, first_row_number: int) -> Iterator[Row]:
    row_number = first_row_number
    try:
        # Without `strict`, an unclosed quote would silently absorb all later rows.
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield Row(row_number, cells)
            row_number += 1
    except csv.Error as error:
        raise ImportFileError(
            f"Row {row_number} cannot be read. Check it for a quotation mark that is not closed "
            "or has text after it."
        ) from error


def read_text_table(content: bytes) -> Table:
    """The delimiter is the one that splits a line into the required headings."""
    lines = StringIO(decode_text(content), newline="")
    searched_rows = []
    for row_number, line in enumerate(islice(lines, MAX_HEADER_ROW_NUMBER), start=1):
        for delimiter in DELIMITERS:
            reader = csv.reader(
                [line[:MAX_HEADER_LENGTH]], delimiter=delimiter, skipinitialspace=True
            )
            row = Row(row_number, next(reader))
            if is_header(row):
                return build_table(row, parse_rows(lines, delimiter, row_number + 1))
            searched_rows.append(row)
    raise build_missing_header_error(searched_rows)
