"""Map tile URL templates."""

import re

# The origin goes into a Content-Security-Policy header, so it admits only a host name and a port.
TILE_URL_PATTERN = re.compile(
    r"(?P<origin>https?://(\{s\}\.)?[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)*(:[0-9]{1,5})?)"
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


def get_tile_source(tile_url: str) -> str | None:
    """Return the Content-Security-Policy source that admits the tiles of `tile_url`."""
    match = TILE_URL_PATTERN.fullmatch(tile_url)
    return match["origin"].replace("{s}", "*") if match else None
