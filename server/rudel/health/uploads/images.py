"""Decodes uploaded images and encodes them as upright JPEGs without metadata."""

from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from rudel.common.errors import ApiError
from rudel.common.limits import MAX_IMAGE_PIXELS
from rudel.health.uploads.errors import InvalidFileError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
JPEG_QUALITY = 85
BOX_HEADER_BYTES = 8

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


class ImageTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"The image has more than {MAX_IMAGE_PIXELS} pixels."
        super().__init__(413, "image_too_large", message, params={"megapixels": MAX_IMAGE_PIXELS // 10**6})


def decode_image(content: bytes, *, max_side: int) -> Image.Image:
    """Returns `content` as an upright RGB image of at most `max_side` pixels a side."""
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        # Image.open has read only the header, so this check runs before any pixel is allocated.
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise ImageTooLargeError
        if image.format == "HEIF":
            validate_heif_length(content)
        # The ICC profile of a CMYK or grayscale source does not describe the RGB result.
        icc_profile = image.info.get("icc_profile") if image.mode in {"RGB", "RGBA"} else None
        image = convert_to_resizable_mode(image)
        image.thumbnail((max_side, max_side), Image.Resampling.HAMMING, reducing_gap=1)
        ImageOps.exif_transpose(image, in_place=True)
        image = convert_to_rgb(image)
    except Image.DecompressionBombError:
        raise ImageTooLargeError from None
    except UnidentifiedImageError:
        raise InvalidFileError("file_unsupported", "The content has no supported file type.") from None
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidFileError("file_damaged", f"The image cannot be decoded: {error}") from None
    image.info = {"icc_profile": icc_profile}
    return image


def validate_heif_length(content: bytes) -> None:
    """Checks that `content` has all its pixel data: libheif leaves missing tiles blank without an error."""
    offset = 0
    while offset < len(content):
        box_size = int.from_bytes(content[offset : offset + 4])
        # Size 1 means that a 64-bit size follows the box type, and 0 that the box extends to the end.
        if box_size == 1:
            box_size = int.from_bytes(content[offset + 8 : offset + 16])
        if content[offset + 4 : offset + 8] == b"mdat" and offset + box_size > len(content):
            raise EOFError(f"the mdat box ends at byte {offset + box_size} of {len(content)}")
        if box_size < BOX_HEADER_BYTES:
            return
        offset += box_size


def convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 256).convert("L")
    # Pillow resizes palette and 1-bit images by nearest neighbor, which makes scanned text unreadable.
    return image.convert("RGBA") if image.mode in {"P", "1"} else image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return output.getvalue()


def encode_thumbnail(image: Image.Image, *, max_side: int) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail((max_side, max_side))
    return encode_jpeg(thumbnail)
