"""Renders the drawings in dev/demo/photos as JPEG files."""

from functools import cache
from io import BytesIO
from random import Random

import typst
from PIL import Image

from beatline_dev.demo import DEMO, DEMO_DIRECTORY

SVG_PAGE_SOURCE = b"""
#set page(width: auto, height: auto, margin: 0pt)
#image(bytes(sys.inputs.svg), width: 1in)
"""
SELFIE_WIDTH_PX = 480
SCENE_WIDTH_PX = 1200
PORTRAIT_SKIN_COLOR = "#c68a62"
PORTRAIT_LONG_HAIR_COLOR = "#1d1411"
SKIN_COLORS = ["#f0c8a8", "#e0ac86", "#c68a62", "#a56b47"]


def read_drawing(name: str) -> str:
    return (DEMO_DIRECTORY / "photos" / f"{name}.svg").read_text()


def render_jpeg(svg: str, width_px: int) -> bytes:
    png = typst.compile(
        SVG_PAGE_SOURCE,
        format="png",
        ppi=width_px,
        sys_inputs={"svg": svg},
        ignore_system_fonts=True,
    )
    if not isinstance(png, bytes):
        raise TypeError(f"expected one PNG page, got {type(png).__name__}")
    output = BytesIO()
    Image.open(BytesIO(png)).convert("RGB").save(output, "JPEG", quality=82)
    return output.getvalue()


@cache
def render_selfie(employee_id: str) -> bytes:
    svg = read_drawing("portrait")
    if employee_id != DEMO.company.staff.employee_id:
        svg = svg.replace(PORTRAIT_SKIN_COLOR, Random(employee_id).choice(SKIN_COLORS))
        svg = svg.replace(PORTRAIT_LONG_HAIR_COLOR, "none")
    return render_jpeg(svg, SELFIE_WIDTH_PX)


@cache
def render_scene(name: str) -> bytes:
    return render_jpeg(read_drawing(name), SCENE_WIDTH_PX)
