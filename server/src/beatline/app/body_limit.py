"""Bounds request bodies, which FastAPI reads before it authenticates the request."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from beatline.accounts.user_import.tables import MAX_IMPORT_SIZE_BYTES
from beatline.app.error_handlers import build_body_limit_response
from beatline.core.sizes import KILOBYTE, MEGABYTE
from beatline.media.images import IMAGE_LIMITS

MAX_JSON_SIZE_BYTES = MEGABYTE
MULTIPART_OVERHEAD_BYTES = 16 * KILOBYTE
MAX_FILE_SIZE_BYTES_BY_PATH = {
    "/media": max(limits.max_size_bytes for limits in IMAGE_LIMITS.values()),
    "/users/import": MAX_IMPORT_SIZE_BYTES,
}


def get_max_body_size(path: str) -> int:
    if path in MAX_FILE_SIZE_BYTES_BY_PATH:
        return MAX_FILE_SIZE_BYTES_BY_PATH[path] + MULTIPART_OVERHEAD_BYTES
    return MAX_JSON_SIZE_BYTES


class BodyLimitMiddleware:
    """Applies Starlette's limit by path, and answers in JSON where Starlette would send text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        max_size_bytes = get_max_body_size(scope["path"])
        if int(Headers(scope=scope).get("Content-Length", 0)) > max_size_bytes:
            await build_body_limit_response(max_size_bytes)(scope, receive, send)
            return
        await RequestBodyLimitMiddleware(self.app, max_size_bytes)(scope, receive, send)
