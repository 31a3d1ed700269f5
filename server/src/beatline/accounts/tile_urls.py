"""Map tile URL templates."""

import re
from urllib.parse import urlsplit

# Admits no credentials, and only the placeholders that Leaflet fills: it throws on any other.
TILE_URL_PATTERN = re.compile(
    r"https?://(\{s\}\.)?[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)*(:[0-9]{1,5})?"
    r"/(\{[zxyr]\}|[A-Za-z0-9._~!$&()*+,;=:@%/?-])*"
)
REQUIRED_PLACEHOLDERS = ("{z}", "{x}", "{y}")


def validate_tile_url(tile_url: str) -> str:
    """An empty `tile_url` is valid, and means no tiles."""
    has_placeholders = all(placeholder in tile_url for placeholder in REQUIRED_PLACEHOLDERS)
    if tile_url and not (TILE_URL_PATTERN.fullmatch(tile_url) and has_placeholders):
        raise ValueError(
            "must be an http or https URL with {z}, {x} and {y} and without credentials, "
            "such as https://tiles.example.com/{z}/{x}/{y}.png"
        )
    return tile_url


def get_tile_source(tile_url: str) -> str:
    """Return the Content-Security-Policy source that matches the hosts of a valid `tile_url`."""
    url = urlsplit(tile_url.replace("{s}", "*"))
    return f"{url.scheme}://{url.netloc}"
