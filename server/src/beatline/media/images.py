"""Decodes an uploaded image and checks it against the limits of its kind."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile, get_sampling

from beatline.core.errors import ApiError, FieldError
from beatline.core.sizes import KILOBYTE, MEGABYTE, format_size
from beatline.media.models import MediaKind

# Prefixes of the JPEG application segments that describe the encoding, not the photo.
ENCODING_SEGMENT_PREFIXES = (b"JFIF", b"ICC_PROFILE", b"Adobe")


@dataclass(frozen=True)
class ImageLimits:
    formats: tuple[str, ...]
    max_size_bytes: int
    max_megapixels: int | None = None
    max_dimension_px: int | None = None


IMAGE_LIMITS = {
    MediaKind.SELFIE: ImageLimits(("JPEG",), 400 * KILOBYTE, max_dimension_px=1280),
    MediaKind.INCIDENT_PHOTO: ImageLimits(("JPEG",), 2 * MEGABYTE, max_megapixels=25),
    MediaKind.SITE_PLAN: ImageLimits(("PNG", "JPEG"), 10 * MEGABYTE, max_megapixels=40),
}


@dataclass(frozen=True)
class ValidatedImage:
    content: bytes
    content_type: str


def validate_dimensions(image: Image.Image, limits: ImageLimits) -> None:
    size = f"{image.width} x {image.height} px"
    if limits.max_dimension_px and max(image.size) > limits.max_dimension_px:
        raise FieldError({"file": f"must be at most {limits.max_dimension_px} px, got {size}"})
    if limits.max_megapixels and image.width * image.height > limits.max_megapixels * 1_000_000:
        raise FieldError(
            {"file": f"must be at most {limits.max_megapixels} megapixels, got {size}"}
        )


def has_metadata(image: JpegImageFile) -> bool:
    return any(not segment.startswith(ENCODING_SEGMENT_PREFIXES) for _, segment in image.applist)


def encode_without_metadata(image: JpegImageFile) -> bytes:
    """Return the image upright, at its original quality, without EXIF, XMP or comments."""
    icc_profile = image.info.get("icc_profile")
    # Corrupt EXIF is no reason to reject the photo.
    with suppress(SyntaxError, TypeError, ValueError, struct.error):
        ImageOps.exif_transpose(image, in_place=True)
    image.info.clear()
    output = BytesIO()
    image.save(
        output,
        "JPEG",
        qtables=image.quantization,
        subsampling=get_sampling(image),
        icc_profile=icc_profile,
    )
    return output.getvalue()


def validate_image(content: bytes, kind: MediaKind) -> ValidatedImage:
    limits = IMAGE_LIMITS[kind]
    if len(content) > limits.max_size_bytes:
        max_size = format_size(limits.max_size_bytes)
        message = f"file of kind {kind} must be at most {max_size}, got {len(content)} bytes"
        raise ApiError(413, "payload_too_large", message)

    try:
        with Image.open(BytesIO(content), formats=limits.formats) as image:
            validate_dimensions(image, limits)
            # verify() accepts a truncated JPEG, so decode the whole image.
            image.load()
            is_incident_photo = kind is MediaKind.INCIDENT_PHOTO
            if is_incident_photo and isinstance(image, JpegImageFile) and has_metadata(image):
                content = encode_without_metadata(image)
            return ValidatedImage(content, "image/png" if image.format == "PNG" else "image/jpeg")
    except Image.DecompressionBombError as error:
        raise FieldError({"file": f"exceeds the pixel limit of kind {kind}"}) from error
    except (OSError, SyntaxError, ValueError) as error:
        formats = " or ".join(limits.formats)
        raise FieldError({"file": f"must be a complete {formats} image"}) from error
