"""Serves the dashboard's static export."""

from fastapi import FastAPI
from fastapi.responses import RedirectResponse
from fastapi.staticfiles import StaticFiles

from beatline.core.settings import Settings

DASHBOARD_PATH = "/admin"


def mount_dashboard(app: FastAPI, settings: Settings) -> None:
    """Mount the export if there is one. In development, Next.js serves the dashboard."""
    if not settings.dashboard_directory.is_dir():
        return
    app.mount(DASHBOARD_PATH, StaticFiles(directory=settings.dashboard_directory, html=True))

    @app.get("/", include_in_schema=False)
    async def redirect_to_dashboard() -> RedirectResponse:
        return RedirectResponse(f"{DASHBOARD_PATH}/")
