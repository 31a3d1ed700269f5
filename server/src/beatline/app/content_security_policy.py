"""The dashboard's Content-Security-Policy."""

import hashlib
import re
from base64 import b64encode

from beatline.accounts.tile_urls import get_tile_source

INLINE_SCRIPT_PATTERN = re.compile(rb"<script\b[^>]*>(.*?)</script>", re.DOTALL)

FIXED_DIRECTIVES = (
    "default-src 'self'",
    # Radix, Leaflet and sonner create style elements and attributes at run time.
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
)


def build_hash_source(script: bytes) -> str:
    return f"'sha256-{b64encode(hashlib.sha256(script).digest()).decode()}'"


def build_page_policy(html: bytes, tile_url: str | None) -> str:
    """Allow the export's files, exactly the inline scripts of `html`, and `tile_url`'s images."""
    inline_scripts = [script for script in INLINE_SCRIPT_PATTERN.findall(html) if script]
    script_directive = " ".join(["script-src 'self'", *map(build_hash_source, inline_scripts)])
    tile_sources = [get_tile_source(tile_url)] if tile_url else []
    image_directive = " ".join(["img-src 'self' data:", *tile_sources])
    return "; ".join([script_directive, image_directive, *FIXED_DIRECTIVES])
