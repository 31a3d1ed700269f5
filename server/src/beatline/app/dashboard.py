"""Serves the dashboard's static export."""

import os
from pathlib import Path

from fastapi import FastAPI, Response
from fastapi.responses import FileResponse, RedirectResponse
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

from beatline.app.content_security_policy import build_page_policy
from beatline.core.settings import Settings

DASHBOARD_PATH = "/admin"
# Next.js puts a content hash in the name of each file under this path.
IMMUTABLE_PATH_PREFIX = f"{DASHBOARD_PATH}/_next/static/"

PAGE_HEADERS = {
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "camera=(), microphone=(), geolocation=(self)",
    # Tile servers commonly require a Referer. This sends the origin without the path.
    "Referrer-Policy": "strict-origin",
    "X-Frame-Options": "DENY",
}


class DashboardFiles(StaticFiles):
    def file_response(
        self,
        full_path: str | os.PathLike[str],
        stat_result: os.stat_result,
        scope: Scope,
        status_code: int = 200,
    ) -> Response:
        response = super().file_response(full_path, stat_result, scope, status_code)
        is_immutable = scope["path"].startswith(IMMUTABLE_PATH_PREFIX)
        response.headers["Cache-Control"] = (
            "max-age=31536000, immutable" if is_immutable else "no-cache"
        )
        add_page_headers(response, Path(full_path))
        return response

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        # Starlette serves 404.html without calling `file_response`.
        if isinstance(response, FileResponse) and response.status_code == 404:
            add_page_headers(response, Path(response.path))
        return response


def add_page_headers(response: Response, file_path: Path) -> None:
    if file_path.suffix == ".html":
        response.headers.update(PAGE_HEADERS)
        response.headers["Content-Security-Policy"] = build_page_policy(file_path.read_bytes())


def mount_dashboard(app: FastAPI, settings: Settings) -> None:
    """Mount the export if there is one. In development, Next.js serves the dashboard."""
    if not settings.dashboard_directory.is_dir():
        return
    app.mount(DASHBOARD_PATH, DashboardFiles(directory=settings.dashboard_directory, html=True))

    @app.get("/", include_in_schema=False)
    async def redirect_to_dashboard() -> RedirectResponse:
        return RedirectResponse(f"{DASHBOARD_PATH}/")
