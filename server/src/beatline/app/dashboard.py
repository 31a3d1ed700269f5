"""Serves the dashboard's static export."""

from pathlib import Path

import anyio
from fastapi import FastAPI, Request, Response
from fastapi.responses import FileResponse, RedirectResponse
from fastapi.staticfiles import StaticFiles
from sqlalchemy.exc import SQLAlchemyError
from starlette.types import Scope

from beatline.accounts.dependencies import authenticate_caller
from beatline.app.content_security_policy import build_page_policy
from beatline.core.errors import ApiError
from beatline.core.settings import Settings

DASHBOARD_PATH = "/admin"
# Next.js puts a content hash in the name of each file under this path.
IMMUTABLE_PATH_PREFIX = f"{DASHBOARD_PATH}/_next/static/"

PAGE_HEADERS = {
    # The policy depends on the session, so a stored page could have an outdated one.
    "Cache-Control": "no-store",
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "camera=(), microphone=(), geolocation=(self)",
    # Tile servers commonly require a Referer. This sends the origin without the path.
    "Referrer-Policy": "strict-origin",
    "X-Frame-Options": "DENY",
}


async def find_tile_url(request: Request) -> str | None:
    """Return the signed-in company's tile URL. A page also loads with no session or database."""
    try:
        return (await authenticate_caller(request)).company.tile_url
    except (ApiError, SQLAlchemyError):
        return None


class DashboardFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        if isinstance(response, FileResponse) and Path(response.path).suffix == ".html":
            html = await anyio.Path(response.path).read_bytes()
            tile_url = await find_tile_url(Request(scope))
            response.headers.update(PAGE_HEADERS)
            response.headers["Content-Security-Policy"] = build_page_policy(html, tile_url)
        elif scope["path"].startswith(IMMUTABLE_PATH_PREFIX):
            response.headers["Cache-Control"] = "max-age=31536000, immutable"
        else:
            response.headers["Cache-Control"] = "no-cache"
        return response


def mount_dashboard(app: FastAPI, settings: Settings) -> None:
    """Mount the export if there is one. In development, Next.js serves the dashboard."""
    if not settings.dashboard_directory.is_dir():
        return
    app.mount(DASHBOARD_PATH, DashboardFiles(directory=settings.dashboard_directory, html=True))

    @app.get("/", include_in_schema=False)
    async def redirect_to_dashboard() -> RedirectResponse:
        return RedirectResponse(f"{DASHBOARD_PATH}/")
