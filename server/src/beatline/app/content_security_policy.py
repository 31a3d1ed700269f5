"""The dashboard's Content-Security-Policy."""

import hashlib
import re
from base64 import b64encode

INLINE_SCRIPT_PATTERN = re.compile(rb"<script\b[^>]*>(.*?)</script>", re.DOTALL)

FIXED_DIRECTIVES = (
    "default-src 'self'",
    # Radix, Leaflet and sonner create style elements and attributes at run time.
    "style-src 'self' 'unsafe-inline'",
    # Each company can set a tile URL, and a page loads before its company is known.
    "img-src 'self' blob: data: https: http:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
)


def build_hash_source(script: bytes) -> str:
    return f"'sha256-{b64encode(hashlib.sha256(script).digest()).decode()}'"


def build_page_policy(html: bytes) -> str:
    """Allow the export's script files, and exactly the inline scripts that `html` contains."""
    inline_scripts = [script for script in INLINE_SCRIPT_PATTERN.findall(html) if script]
    script_directive = " ".join(["script-src 'self'", *map(build_hash_source, inline_scripts)])
    return "; ".join([script_directive, *FIXED_DIRECTIVES])
