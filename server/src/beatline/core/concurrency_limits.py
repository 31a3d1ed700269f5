"""Dependencies that make further slow requests wait without holding a thread or a connection."""

from collections.abc import AsyncIterator

from anyio import Semaphore
from anyio.lowlevel import RunVar
from fastapi import Request

MAX_CONCURRENT_EXPORTS = 2
MAX_CONCURRENT_REPORTS = 2

export_semaphore = RunVar[Semaphore]("export_semaphore")
report_semaphore = RunVar[Semaphore]("report_semaphore")


def get_semaphore(variable: RunVar[Semaphore], initial_value: int) -> Semaphore:
    """Return the semaphore that `variable` holds for the running event loop."""
    semaphore = variable.get(None) or Semaphore(initial_value)
    variable.set(semaphore)
    return semaphore


async def limit_concurrent_exports() -> AsyncIterator[None]:
    async with get_semaphore(export_semaphore, MAX_CONCURRENT_EXPORTS):
        yield


async def limit_concurrent_reports(request: Request) -> AsyncIterator[None]:
    """A PDF counts as an export, so that no JSON request waits for one."""
    if request.query_params.get("format") == "pdf":
        semaphore = get_semaphore(export_semaphore, MAX_CONCURRENT_EXPORTS)
    else:
        semaphore = get_semaphore(report_semaphore, MAX_CONCURRENT_REPORTS)
    async with semaphore:
        yield
