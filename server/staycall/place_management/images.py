"""Turns an uploaded photo into upright sRGB JPEG files that hold pixels and nothing else."""

import io
from dataclasses import dataclass
from typing import IO

from pi_heif import register_heif_opener
from PIL import ExifTags, Image, ImageCms, ImageOps

from staycall.core.errors import FieldError

# A camera sold as 50 megapixels has slightly more, such as 8160 by 6144.
MAX_PHOTO_PIXELS = 50_999_999
LARGE_EDGE_PIXELS = 1920
THUMBNAIL_EDGE_PIXELS = 800
JPEG_QUALITY = 82
# Pillow's other decoders are never given untrusted input.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF")

register_heif_opener()


@dataclass(frozen=True)
class EncodedPhoto:
    thumbnail: bytes
    large: bytes


def encode_photo(upload: IO[bytes]) -> EncodedPhoto:
    """Raise a FieldError on `file` if `upload` is not a readable photo within the pixel limit."""
    try:
        image = _decode_image(upload)
    except Image.DecompressionBombError as error:
        raise FieldError(
            "file", "A photo can be at most 50 megapixels.", code="photo_too_many_pixels"
        ) from error
    # The decoders report damaged input with all of these.
    except (OSError, ValueError, EOFError, IndexError, SyntaxError, RuntimeError) as error:
        raise FieldError(
            "file",
            "This file is not a photo that we can read. Use JPEG, HEIC, PNG, WebP or AVIF.",
            code="photo_unreadable",
        ) from error

    large = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedPhoto(thumbnail=_encode_jpeg(image), large=large)


def _decode_image(upload: IO[bytes]) -> Image.Image:
    """Return the upright image at its large size, in sRGB, with an empty `info`."""
    image: Image.Image = Image.open(upload, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PHOTO_PIXELS:
        raise Image.DecompressionBombError(f"{image.size} exceeds {MAX_PHOTO_PIXELS} pixels.")
    icc_profile = image.info.get("icc_profile")
    orientation = image.getexif().get(ExifTags.Base.Orientation)

    if image.mode.startswith("I"):
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 257).convert("L")
    if image.has_transparency_data or image.mode == "P":
        image = image.convert("RGBA")
    # Resizing comes first, since it lets the JPEG decoder skip most of its work.
    image.thumbnail((LARGE_EDGE_PIXELS, LARGE_EDGE_PIXELS), reducing_gap=1.0)

    opaque_image = Image.new("RGB", image.size, "white")
    alpha = image.getchannel("A") if image.mode == "RGBA" else None
    opaque_image.paste(_convert_to_srgb(image, icc_profile), mask=alpha)
    # On the source image `exif_transpose` would rewrite all other tags, and fail on odd ones.
    opaque_image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(opaque_image)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Without this, a wide-gamut photo looks dull once its profile is removed."""
    if not icc_profile:
        return image.convert("RGB")
    try:
        source_profile = ImageCms.getOpenProfile(io.BytesIO(icc_profile))
        transform = ImageCms.buildTransform(
            source_profile, ImageCms.createProfile("sRGB"), image.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        # Viewers also ignore a profile that is damaged or made for another colour space.
        return image.convert("RGB")
    return transform.apply(image)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
