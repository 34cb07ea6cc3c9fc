"""Generates the files that upload tests send."""

from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(image_format="JPEG", *, size=(64, 48), mode="RGB", **options):
    return encode_image(Image.radial_gradient("L").resize(size).convert(mode), image_format, **options)


def build_pdf(*, size_bytes=None):
    """A one-page PDF, padded to `size_bytes` by a comment after its header line."""
    content = build_image("PDF")
    if size_bytes is None:
        return content
    header, body = content.split(b"\n", 1)
    return header + b"\n" + b"%" * (size_bytes - len(content)) + body


def build_document_form(content, *, file_name="scan.jpg", **fields):
    return {
        "id": str(uuid4()),
        "title": "Lab result",
        "file": SimpleUploadedFile(file_name, content),
    } | fields


def upload_document(client, dog, content, *, headers=None, **fields):
    form = build_document_form(content, **fields)
    return client.post(f"/dogs/{dog.id}/documents", form, format="multipart", headers=headers)


def upload_photo(client, dog, content, *, headers=None):
    form = {"file": SimpleUploadedFile("photo.jpg", content)}
    return client.put(f"/dogs/{dog.id}/photo", form, format="multipart", headers=headers)


def download_image(client, path):
    return Image.open(BytesIO(client.get(path).getvalue()))


def list_stored_files(media_root):
    return sorted(str(path.relative_to(media_root)) for path in media_root.rglob("*") if path.is_file())
