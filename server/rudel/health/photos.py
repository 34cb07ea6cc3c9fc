from rudel.dogs.files import delete_files_after_commit
from rudel.dogs.models import Dog
from rudel.dogs.writes import DogWrite
from rudel.health.uploads.images import decode_image, encode_jpeg
from rudel.health.uploads.storage import SaveFile

# Fills the width of a large phone, and stays small enough to inline in the Clinic Pass PDF.
MAX_PHOTO_SIDE = 1600


def save_photo_file(content: bytes, save_file: SaveFile) -> str:
    return save_file(encode_jpeg(decode_image(content, max_side=MAX_PHOTO_SIDE)), "jpg")


def set_dog_photo(write: DogWrite, *, path: str | None) -> Dog:
    if write.dog.photo_path:
        delete_files_after_commit(write.dog.photo_path)
    return write.update_record(write.dog, photo_path=path)
