"""The PDF of a single incident."""

from io import BytesIO
from pathlib import Path
from zoneinfo import ZoneInfo

from PIL import Image, ImageOps

from beatline.core.settings import Settings
from beatline.incidents.models import Incident
from beatline.media.storage import get_media_path
from beatline.reports.incidents.export import SEVERITY_TONES
from beatline.reports.incidents.service import build_incident_row
from beatline.reports.rendering.formatting import (
    NO_VALUE,
    format_date_time,
    format_minutes,
    isolate_direction,
)
from beatline.reports.rendering.sections import (
    Cell,
    Column,
    FactGrid,
    FigureCards,
    LabelledValue,
    Notice,
    Paragraph,
    PhotoGrid,
    Section,
    Table,
    TableRow,
)

# Sharp in print, and small enough for five photos to go by email.
MAX_PHOTO_SIZE_PX = (1600, 1600)
PHOTO_JPEG_QUALITY = 85
COMMENT_COLUMNS = (Column("From", 1), Column("Comment", 3))


def read_reduced_photo(path: Path) -> bytes:
    output = BytesIO()
    with Image.open(path) as image:
        image.thumbnail(MAX_PHOTO_SIZE_PX)
        ImageOps.exif_transpose(image).convert("RGB").save(
            output, "JPEG", quality=PHOTO_JPEG_QUALITY
        )
    return output.getvalue()


def read_photos(settings: Settings, incident: Incident) -> dict[str, bytes]:
    """Return the photos that exist on disk, by a file name for the template."""
    paths = [
        get_media_path(settings, incident.company_id, photo.media_id) for photo in incident.photos
    ]
    return {
        f"photo-{index}.jpg": read_reduced_photo(path)
        for index, path in enumerate(paths)
        if path.is_file()
    }


def build_summary(incident: Incident, timezone: ZoneInfo) -> list[Section]:
    row = build_incident_row(incident)
    position = NO_VALUE if row.lat is None else f"{row.lat:.5f}, {row.lng:.5f}"
    figures = [
        LabelledValue("Severity", row.severity.capitalize(), tone=SEVERITY_TONES[row.severity]),
        LabelledValue("Category", row.category.capitalize()),
        LabelledValue("Status", row.status.capitalize()),
        LabelledValue("Time to resolve", format_minutes(row.resolution_minutes)),
    ]
    facts = [
        LabelledValue("Reported", format_date_time(row.created_at, timezone)),
        LabelledValue("Reported by", row.reporter_name),
        LabelledValue("Site", row.site_name or NO_VALUE),
        LabelledValue("Location", position),
        LabelledValue("Resolved", format_date_time(row.resolved_at, timezone)),
        LabelledValue("Assigned to", row.assignee_name or NO_VALUE),
        LabelledValue("Time zone", timezone.key.replace("_", " ")),
    ]
    return [
        Paragraph(row.title, isolate_direction(row.description)),
        FigureCards(figures),
        FactGrid(facts),
    ]


def build_comment_table(incident: Incident, timezone: ZoneInfo) -> Table:
    rows: list[TableRow] = [
        [
            Cell(comment.author_name, [format_date_time(comment.at, timezone)]),
            isolate_direction(comment.text),
        ]
        for comment in incident.comments
    ]
    return Table("Comments", COMMENT_COLUMNS, rows, empty_text="No comments.", has_long_rows=True)


def build_incident_sections(
    incident: Incident, photo_names: list[str], timezone: ZoneInfo
) -> list[Section]:
    sections = build_summary(incident, timezone)
    if photo_names:
        sections.append(PhotoGrid("Photos", photo_names))
    if len(photo_names) < len(incident.photos):
        sections.append(Notice("Some photos of this incident are no longer on the server."))
    return [*sections, build_comment_table(incident, timezone)]
