"""Media files on disk."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from beatline.core.settings import Settings


def get_media_path(settings: Settings, company_id: UUID, media_id: UUID) -> Path:
    return settings.media_directory / company_id.hex / media_id.hex[-2:] / media_id.hex


def get_staging_directory(settings: Settings) -> Path:
    return settings.media_directory / "staging"


@asynccontextmanager
async def stage_file(settings: Settings, content: bytes) -> AsyncIterator[Path]:
    """Write `content` durably to a temporary file, which is removed unless the block moves it."""
    staged_path = get_staging_directory(settings) / uuid4().hex
    await aiofiles.os.makedirs(staged_path.parent, exist_ok=True)
    try:
        async with aiofiles.open(staged_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await run_in_threadpool(os.fsync, file.fileno())
        yield staged_path
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(staged_path)


def move_staged_file(staged_path: Path, media_path: Path) -> None:
    media_path.parent.mkdir(parents=True, exist_ok=True)
    staged_path.replace(media_path)
    # The rename survives a power failure only once its directory is flushed.
    directory_descriptor = os.open(media_path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)
