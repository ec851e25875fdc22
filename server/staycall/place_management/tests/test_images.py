import io
import struct
from pathlib import Path

import pytest
from PIL import ExifTags, Image, ImageCms

from staycall.core.errors import FieldError
from staycall.place_management.images import encode_photo
from staycall.place_management.tests.factories import build_gps_exif, build_image_file

# 64 by 48 red pixels with a GPS tag, marked as needing a quarter turn. pi-heif cannot write HEIC.
HEIC_PATH = Path(__file__).with_name("rotated_with_gps.heic")
JFIF_KEYS = {"jfif", "jfif_version", "jfif_unit", "jfif_density"}


def encode_large(file):
    return Image.open(io.BytesIO(encode_photo(file).large))


def get_error_code(file):
    with pytest.raises(FieldError) as error:
        encode_photo(file)
    return error.value.detail["file"][0].code


def build_profile_with_red_and_blue_swapped():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")


@pytest.mark.parametrize("size", ["thumbnail", "large"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
def test_no_metadata_survives(image_format, size):
    file = build_image_file(
        image_format=image_format,
        exif=build_gps_exif(),
        xmp=b"<exif:GPSLatitude>38,42.834N</exif:GPSLatitude>",
        comment="Rua das Janelas 3",
    )

    image = Image.open(io.BytesIO(getattr(encode_photo(file), size)))

    assert set(image.info) <= JFIF_KEYS
    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_data_after_the_end_of_the_image_is_dropped():
    motion_photo = io.BytesIO(build_image_file().read() + b"+38.7139-009.1394/")

    assert b"38.7139" not in encode_photo(motion_photo).large


def test_heic_is_upright_and_without_metadata():
    with HEIC_PATH.open("rb") as file:
        image = encode_large(file)

    assert (image.format, image.size) == ("JPEG", (48, 64))
    assert set(image.info) <= JFIF_KEYS


def test_exif_orientation_is_applied():
    assert encode_large(build_image_file(exif=build_gps_exif(orientation=6))).size == (48, 64)


def test_exif_tag_of_the_wrong_type_is_ignored():
    exif = build_gps_exif(orientation=6)
    exif[ExifTags.Base.XResolution] = 72.0
    # Relabels that rational as the Make tag, which must be text.
    damaged_exif = exif.tobytes().replace(b"\x01\x1a\x00\x05", b"\x01\x0f\x00\x05")

    assert encode_large(build_image_file(exif=damaged_exif)).size == (48, 64)


def test_photo_with_a_second_frame_is_accepted():
    gain_map = Image.new("RGB", (16, 12))

    file = build_image_file(image_format="MPO", save_all=True, append_images=[gain_map])

    assert encode_large(file).size == (64, 48)


def test_large_photo_is_reduced_to_two_sizes():
    photo = encode_photo(build_image_file(Image.new("RGB", (4000, 3000))))

    assert Image.open(io.BytesIO(photo.large)).size == (1920, 1440)
    assert Image.open(io.BytesIO(photo.thumbnail)).size == (800, 600)


def test_colours_are_converted_from_the_embedded_profile():
    file = build_image_file(icc_profile=build_profile_with_red_and_blue_swapped())

    assert encode_large(file).getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=8)


def test_damaged_profile_is_ignored():
    file = build_image_file(icc_profile=struct.pack(">I", 8) + b"oops")

    assert encode_large(file).getpixel((0, 0)) == pytest.approx((255, 0, 0), abs=3)


@pytest.mark.parametrize(
    ("mode", "colour", "image_format", "expected_pixel"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("LA", (0, 0), "PNG", (255, 255, 255)),
        ("P", (0, 128, 0), "PNG", (0, 128, 0)),
        ("I;16", 32896, "PNG", (128, 128, 128)),
        ("L", 128, "JPEG", (128, 128, 128)),
        ("CMYK", (255, 0, 0, 0), "JPEG", (0, 255, 255)),
    ],
)
def test_other_colour_modes_keep_their_look(mode, colour, image_format, expected_pixel):
    file = build_image_file(Image.new(mode, (64, 48), colour), image_format)

    assert encode_large(file).getpixel((0, 0)) == pytest.approx(expected_pixel, abs=3)


@pytest.mark.parametrize("size", [(8160, 6144), (8192, 6144)])
def test_photo_from_a_50_megapixel_phone_camera_is_accepted(size):
    assert encode_large(build_image_file(Image.new("L", size))).width == 1920


def test_photo_of_51_megapixels_is_refused():
    file = build_image_file(Image.new("1", (10_000, 5_100)), "PNG")

    assert get_error_code(file) == "photo_too_many_pixels"


@pytest.mark.parametrize(
    "content",
    [
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        build_image_file(image_format="GIF").read(),
        build_image_file(Image.effect_noise((640, 480), 50)).read()[:5000],
        HEIC_PATH.read_bytes()[:-40],
    ],
    ids=["SVG", "GIF", "truncated JPEG", "truncated HEIC"],
)
def test_other_files_are_refused(content):
    assert get_error_code(io.BytesIO(content)) == "photo_unreadable"
