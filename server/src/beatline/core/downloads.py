"""Responses that a browser saves as a file."""

import re
from typing import Literal
from urllib.parse import quote

from fastapi import Response

FileFormat = Literal["csv", "pdf", "xlsx"]

MEDIA_TYPES: dict[FileFormat, str] = {
    "csv": "text/csv",
    "pdf": "application/pdf",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
MAX_FILE_STEM_LENGTH = 100


def build_download_response(content: bytes, file_stem: str, file_format: FileFormat) -> Response:
    """`file_stem` may hold any user text. It is reduced to a safe file name."""
    safe_stem = re.sub(r'[\s\x00-\x1f\x7f"*/:<>?\\|.%;-]+', "-", file_stem)
    file_name = f"{safe_stem[:MAX_FILE_STEM_LENGTH].strip('-') or 'download'}.{file_format}"
    ascii_file_name = re.sub(r"[^A-Za-z0-9.-]", "_", file_name)
    disposition = f"attachment; filename=\"{ascii_file_name}\"; filename*=UTF-8''{quote(file_name)}"
    return Response(
        content,
        media_type=MEDIA_TYPES[file_format],
        headers={"Content-Disposition": disposition, "Cache-Control": "private, no-store"},
    )
