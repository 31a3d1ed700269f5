"""Stops pages of other origins from using the dashboard's cookie.

SameSite is not enough: it admits sibling subdomains and other ports of the same host.
"""

from fastapi.requests import HTTPConnection
from starlette.datastructures import Headers

from beatline.core.errors import ApiError


def is_cross_origin(headers: Headers) -> bool:
    # Set by the browser, and no proxy changes it. "none" is an address typed by the user.
    if fetch_site := headers.get("Sec-Fetch-Site"):
        return fetch_site not in ("same-origin", "none")
    # Browsers send only Origin on a WebSocket or over plain HTTP. Other clients send neither.
    if origin := headers.get("Origin"):
        # Another origin cannot set X-Forwarded-Host, because the API allows no CORS preflight.
        hosts = [*headers.getlist("Host"), *headers.getlist("X-Forwarded-Host")]
        return origin not in [
            f"{scheme}://{host}" for scheme in ("http", "https") for host in hosts
        ]
    return False


def require_same_origin(connection: HTTPConnection) -> None:
    if is_cross_origin(connection.headers):
        message = "The session cookie is accepted only from the dashboard's own origin"
        raise ApiError(403, "cross_origin_request", message)
