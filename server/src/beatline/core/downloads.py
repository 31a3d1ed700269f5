"""Responses that a browser saves as a file."""

import re
from collections.abc import AsyncIterator
from typing import Literal
from urllib.parse import quote

from anyio import Semaphore
from anyio.lowlevel import RunVar
from fastapi import Response

FileFormat = Literal["csv", "pdf", "xlsx"]

MEDIA_TYPES: dict[FileFormat, str] = {
    "csv": "text/csv",
    "pdf": "application/pdf",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
MAX_FILE_STEM_LENGTH = 100
MAX_CONCURRENT_EXPORTS = 2

export_semaphore = RunVar[Semaphore]("export_semaphore")


def get_semaphore(variable: RunVar[Semaphore], initial_value: int) -> Semaphore:
    """Return the semaphore that `variable` holds for the running event loop."""
    semaphore = variable.get(None) or Semaphore(initial_value)
    variable.set(semaphore)
    return semaphore


def get_export_semaphore() -> Semaphore:
    return get_semaphore(export_semaphore, MAX_CONCURRENT_EXPORTS)


async def limit_concurrent_exports() -> AsyncIterator[None]:
    """Dependency that makes further exports wait without holding a thread or a connection."""
    async with get_export_semaphore():
        yield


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
