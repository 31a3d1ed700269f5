"""Turns sections into a PDF."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from pathlib import Path

from beatline.accounts.models import Company
from beatline.core.clock import get_current_time
from beatline.core.errors import ApiError
from beatline.core.pdf.renderer import render_pdf_in_parts
from beatline.reports.rendering.formatting import format_date_range, format_date_time
from beatline.reports.rendering.sections import FactGrid, LabelledValue, Section, Table, TableRow
from beatline.reports.scope import ReportScope

TEMPLATE_PATH = Path(__file__).with_name("report.typ")
CHART_MODULE_PATH = Path(__file__).with_name("charts.typ")

MAX_PDF_ROW_COUNT = 20_000
MAX_CELLS_PER_PART = 8_000


@dataclass(frozen=True)
class DocumentPart:
    title: str
    company_name: str
    footer_text: str
    is_first: bool
    sections: list[Section]


def require_pdf_row_limit(row_count: int) -> None:
    if row_count > MAX_PDF_ROW_COUNT:
        message = f"A PDF holds at most {MAX_PDF_ROW_COUNT} rows, got {row_count}; use format=csv"
        raise ApiError(422, "export_too_large", message)


def count_row_cells(row: TableRow) -> int:
    return sum(len(cell) if isinstance(cell, list) else 1 for cell in row)


def split_sections(sections: Sequence[Section], max_cell_count: int) -> Iterator[list[Section]]:
    """Yield parts of about `max_cell_count` table cells. A table continues in the next part."""
    part: list[Section] = []
    cell_count = 0
    for section in sections:
        if not isinstance(section, Table):
            part.append(section)
            continue
        title = section.title
        rows: list[TableRow] = []
        for row in section.rows:
            if cell_count >= max_cell_count and rows:
                yield [*part, replace(section, title=title, rows=rows, total_row=None)]
                part, rows, cell_count = [], [], 0
                title = f"{section.title} (continued)"
            rows.append(row)
            cell_count += count_row_cells(row)
        part.append(replace(section, title=title, rows=rows))
    yield part


def describe_scope(scope: ReportScope) -> FactGrid:
    return FactGrid(
        [
            LabelledValue("Period", format_date_range(scope.from_date, scope.to_date)),
            LabelledValue("Site", scope.site.name if scope.site else "All sites"),
            LabelledValue("Employee", scope.user.name if scope.user else "All employees"),
            LabelledValue("Time zone", scope.company.timezone.replace("_", " ")),
        ]
    )


def render_document(
    company: Company,
    title: str,
    sections: Sequence[Section],
    files: Mapping[str, bytes] | None = None,
) -> bytes:
    footer_text = f"{title} · Produced {format_date_time(get_current_time(), company.zone_info)}"
    parts = [
        DocumentPart(title, company.name, footer_text, index == 0, part_sections)
        for index, part_sections in enumerate(split_sections(sections, MAX_CELLS_PER_PART))
    ]
    all_files = {CHART_MODULE_PATH.name: CHART_MODULE_PATH.read_bytes(), **(files or {})}
    return render_pdf_in_parts(TEMPLATE_PATH, parts, all_files)
