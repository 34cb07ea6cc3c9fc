from typing import Any

from django.core.management import BaseCommand, CommandParser
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

SIZE = (4032, 3024)


class Command(BaseCommand):
    help = "Writes a 12-megapixel photo with EXIF orientation 6, for the upload benchmark."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", help="Ends in .jpg or .heic.")

    def handle(self, *, path: str, **options: Any) -> None:
        register_heif_opener()
        # Upscaled noise compresses about as well as a photo does.
        channels = [Image.effect_noise((SIZE[0] // 8, SIZE[1] // 8), 30).resize(SIZE) for _ in "RGB"]
        exif = Image.Exif()
        exif[ExifTags.Base.Orientation] = 6
        heif_options = {"quality": 40, "tile_size": 512, "enc_params": {"preset": "ultrafast"}}
        save_options = heif_options if path.endswith(".heic") else {"quality": 90}
        Image.merge("RGB", channels).save(path, exif=exif.tobytes(), **save_options)
