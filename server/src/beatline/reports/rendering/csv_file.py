import csv
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO, TextIOWrapper
from zoneinfo import ZoneInfo

CsvValue = str | int | float | date | datetime | None

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


@dataclass(frozen=True)
class CsvTable:
    header: Sequence[str]
    rows: Iterable[Sequence[CsvValue]]


def format_csv_value(value: CsvValue, timezone: ZoneInfo) -> CsvValue:
    if isinstance(value, datetime):
        # Spreadsheets read this form as a date and time in every locale.
        return value.astimezone(timezone).strftime("%Y-%m-%d %H:%M")
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    if isinstance(value, float) and value.is_integer():
        return int(value)
    return value


def render_csv(table: CsvTable, timezone: ZoneInfo) -> bytes:
    output = BytesIO()
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    with TextIOWrapper(output, encoding="utf-8-sig", newline="") as text_output:
        writer = csv.writer(text_output)
        writer.writerow(table.header)
        writer.writerows([format_csv_value(value, timezone) for value in row] for row in table.rows)
        text_output.flush()
        return output.getvalue()
