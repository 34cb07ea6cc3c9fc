from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from rudel.common.errors import ApiError
from rudel.health.uploads.images import decode_image, encode_jpeg
from tests.support.uploads import build_image, encode_image

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def process_image(content, *, max_side=2560):
    return Image.open(BytesIO(encode_jpeg(decode_image(content, max_side=max_side))))


def build_exif(*, orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "SecretCamera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (53, 33, 0)}
    return exif.tobytes()


def build_marked_image(size):
    """A black image whose top left quarter is white."""
    image = Image.new("RGB", size)
    image.paste("white", (0, 0, size[0] // 2, size[1] // 2))
    return image


def find_white_corner(image):
    right, bottom = image.width - 3, image.height - 3
    corners = {"top left": (2, 2), "top right": (right, 2), "bottom left": (2, bottom)}
    corners["bottom right"] = (right, bottom)
    return max(corners, key=lambda name: image.getpixel(corners[name]))


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_corner"),
    [
        (1, (128, 64), "top left"),
        (2, (128, 64), "top right"),
        (3, (128, 64), "bottom right"),
        (4, (128, 64), "bottom left"),
        (5, (64, 128), "top left"),
        (6, (64, 128), "top right"),
        (7, (64, 128), "bottom right"),
        (8, (64, 128), "bottom left"),
    ],
)
def test_image_is_made_upright(image_format, orientation, expected_size, expected_corner):
    exif = build_exif(orientation=orientation)

    image = process_image(encode_image(build_marked_image((128, 64)), image_format, exif=exif))

    assert (image.size, find_white_corner(image)) == (expected_size, expected_corner)


def test_12_megapixel_photo_is_made_upright_and_scaled_to_max_side():
    content = encode_image(build_marked_image((4032, 3024)), "JPEG", exif=build_exif(orientation=6))

    image = process_image(content)

    assert (image.size, find_white_corner(image)) == ((1920, 2560), "top right")


@pytest.mark.parametrize("image_format", FORMATS)
def test_metadata_is_removed(image_format):
    content = build_image(image_format, exif=build_exif(), comment="SecretComment", xmp=b"<SecretXmp/>")

    jpeg = encode_jpeg(decode_image(content, max_side=2560))

    assert b"Secret" in content
    assert b"Secret" not in jpeg
    assert dict(Image.open(BytesIO(jpeg)).getexif()) == {}


def test_color_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    assert process_image(build_image(icc_profile=profile)).info["icc_profile"] == profile


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_pixel"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "LA", (0, 0), (255, 255, 255)),
        ("PNG", "I;16", 32768, (128, 128, 128)),
        ("PNG", "1", 1, (255, 255, 255)),
        ("PNG", "P", (128, 128, 128), (128, 128, 128)),
        ("JPEG", "CMYK", (0, 0, 0, 255), (0, 0, 0)),
    ],
)
def test_color_mode_is_converted_to_rgb(image_format, mode, color, expected_pixel):
    content = encode_image(Image.new(mode, (16, 16), color), image_format)

    assert process_image(content).getpixel((8, 8)) == expected_pixel


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_image_is_rejected(image_format):
    content = build_image(image_format, size=(256, 256))

    with pytest.raises(ApiError) as error:
        process_image(content[: len(content) * 9 // 10])

    assert error.value.code == "file_damaged"


def test_heif_without_its_last_tiles_is_rejected():
    content = encode_image(Image.effect_noise((512, 512), 20).convert("RGB"), "HEIF", tile_size=128)

    with pytest.raises(ApiError) as error:
        process_image(content[: len(content) // 2])

    assert error.value.code == "file_damaged"


@pytest.mark.parametrize("size", [(10_000, 5001), (20_000, 10_000)])
def test_image_past_pixel_limit_is_rejected(size):
    with pytest.raises(ApiError) as error:
        process_image(encode_image(Image.new("1", size), "PNG", compress_level=1))

    assert (error.value.code, error.value.params) == ("image_too_large", {"megapixels": 50})
