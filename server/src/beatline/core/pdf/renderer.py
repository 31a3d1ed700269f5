"""Renders Typst templates to PDF.

Typst runs in a low-priority child process, so a long document takes no CPU time from captures and
its memory returns to the system when it ends.
"""

import shutil
import subprocess
import sys
from collections.abc import Mapping, Sequence
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Lock

from pydantic_core import to_json

from beatline.core.errors import ApiError

ASSET_DIRECTORY = Path(__file__).with_name("assets")
COMPILER_PATH = Path(__file__).with_name("compiler.py")
COMPILER_TIMEOUT_S = 180

# One compiler at a time bounds the memory that an API process can claim.
compiler_lock = Lock()
# PDFium is not thread-safe.
pdfium_lock = Lock()


def run_compiler(template_path: Path) -> bytes:
    command = [sys.executable, str(COMPILER_PATH), str(template_path)]
    try:
        with compiler_lock:
            return subprocess.check_output(command, timeout=COMPILER_TIMEOUT_S)
    except subprocess.TimeoutExpired as error:
        message = f"The PDF was not rendered within {COMPILER_TIMEOUT_S} s"
        raise ApiError(422, "export_too_large", message) from error


def render_pdf(
    template_path: Path,
    data: object,
    files: Mapping[str, bytes] | None = None,
    page_offset: int | None = None,
) -> bytes:
    """Compile `template_path`. Call it outside a transaction, since it can take many seconds.

    The template imports `data` from "page.typ". It arrives as JSON, so no text is read as markup.
    The template can open `files` by their keys, and no other file of the host.
    """
    with TemporaryDirectory(prefix="beatline-pdf-") as directory_name:
        directory = Path(directory_name)
        for asset_path in ASSET_DIRECTORY.iterdir():
            shutil.copyfile(asset_path, directory / asset_path.name)
        shutil.copyfile(template_path, directory / "main.typ")
        (directory / "data.json").write_bytes(to_json(data))
        (directory / "page-offset.json").write_bytes(to_json(page_offset))
        for file_name, content in (files or {}).items():
            (directory / file_name).write_bytes(content)
        return run_compiler(directory / "main.typ")


def render_pdf_in_parts(
    template_path: Path, parts: Sequence[object], files: Mapping[str, bytes]
) -> bytes:
    """Compile the template once for each of `parts`, and join the pages.

    Typst needs about 16 KB of memory for each table cell, so a long table must be split.
    """
    if len(parts) == 1:
        return render_pdf(template_path, parts[0], files)
    # Imported here because few API processes need PDFium, which takes 4 MB.
    from pypdfium2 import PdfDocument

    output = BytesIO()
    with pdfium_lock, PdfDocument.new() as document:
        for part in parts:
            content = render_pdf(template_path, part, files, page_offset=len(document))
            with PdfDocument(content) as part_document:
                document.import_pages(part_document)
        document.save(output)
    return output.getvalue()
