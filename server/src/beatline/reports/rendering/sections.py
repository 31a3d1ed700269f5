"""The parts of a report's PDF. `report.typ` draws each by its `kind`."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

Tone = Literal["text", "muted", "primary", "success", "warning", "danger"]


@dataclass(frozen=True, slots=True)
class LabelledValue:
    label: str
    value: str
    note: str = ""
    tone: Tone = "text"


@dataclass(frozen=True, slots=True)
class Cell:
    text: str
    # Smaller lines below `text`.
    details: Sequence[str] = ()
    tone: Tone = "text"


TableRow = Sequence[str | Cell | list[LabelledValue]]


@dataclass(frozen=True)
class Column:
    label: str
    # Relative to the other columns.
    width: float
    is_numeric: bool = False


@dataclass(frozen=True)
class Table:
    title: str
    columns: Sequence[Column]
    rows: Sequence[TableRow]
    empty_text: str = ""
    total_row: TableRow | None = None
    # Lets a row continue on the next page. Required if a row can be taller than a page.
    has_long_rows: bool = False
    kind: Literal["table"] = "table"


@dataclass(frozen=True)
class FigureCards:
    items: Sequence[LabelledValue]
    kind: Literal["figure-cards"] = "figure-cards"


@dataclass(frozen=True)
class FactGrid:
    items: Sequence[LabelledValue]
    kind: Literal["fact-grid"] = "fact-grid"


@dataclass(frozen=True)
class Paragraph:
    title: str
    text: str
    kind: Literal["paragraph"] = "paragraph"


@dataclass(frozen=True)
class Notice:
    text: str
    kind: Literal["notice"] = "notice"


@dataclass(frozen=True)
class Footnote:
    text: str
    kind: Literal["footnote"] = "footnote"


@dataclass(frozen=True)
class PhotoGrid:
    title: str
    file_names: Sequence[str]
    kind: Literal["photo-grid"] = "photo-grid"


@dataclass(frozen=True)
class BarList:
    title: str
    # Pairs of a label and its count.
    items: Sequence[tuple[str, int]]
    tone: Tone = "primary"
    empty_text: str = ""
    kind: Literal["bar-list"] = "bar-list"


@dataclass(frozen=True)
class ChartSeries:
    label: str
    tone: Tone
    values: Sequence[int]


@dataclass(frozen=True)
class ColumnChart:
    title: str
    labels: Sequence[str]
    series: Sequence[ChartSeries]
    kind: Literal["column-chart"] = "column-chart"


@dataclass(frozen=True)
class ChartRow:
    charts: Sequence[BarList | ColumnChart]
    kind: Literal["chart-row"] = "chart-row"


Section = Table | FigureCards | FactGrid | Paragraph | Notice | Footnote | PhotoGrid | ChartRow
