from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from rudel.accounts.authentication import get_user
from rudel.common.parsers import JsonParser
from rudel.common.serializers import validate_input
from rudel.dogs.access import get_membership
from rudel.dogs.record_views import RecordViewSet
from rudel.dogs.writes import DogWrite
from rudel.health.documents import create_document, delete_document, save_document_files
from rudel.health.models import Document
from rudel.health.serializers import DocumentSerializer, DocumentUploadSerializer
from rudel.health.sync_collections import DOCUMENTS
from rudel.health.uploads.negotiation import FileNegotiation
from rudel.health.uploads.storage import build_file_response, read_upload, run_upload, stage_files


class DocumentViewSet(RecordViewSet[Document]):
    collection = DOCUMENTS
    content_negotiation_class = FileNegotiation
    parser_classes = [JsonParser, MultiPartParser]

    @extend_schema(
        request={"multipart/form-data": DocumentUploadSerializer}, responses={201: DocumentSerializer}
    )
    def create(self, request: Request, dog_id: UUID) -> Response:
        def handle_upload() -> Response:
            fields = validate_input(DocumentUploadSerializer, request.data)
            content = read_upload(fields.pop("file"))
            documents = Document.objects.filter(id=fields["id"])
            with stage_files(dog_id, records=documents, path_field="storage_path") as save_file:
                fields.update(save_document_files(content, save_file))
                return self.run_write(
                    lambda write: self.render_record(create_document(write, fields=fields), status=201)
                )

        return run_upload(request, dog_id, handle_upload)

    def delete_record(self, write: DogWrite, record: Document) -> None:
        delete_document(write, record)

    @extend_schema(responses={(200, mime): OpenApiTypes.BINARY for mime in Document.Mime.values})
    @action(detail=True, url_path="file")
    def download_file(self, request: Request, dog_id: UUID, id: UUID) -> FileResponse:
        get_membership(user=get_user(request), dog_id=dog_id)
        document = self.get_record()
        return build_file_response(document.storage_path, mime=document.mime)

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    @action(detail=True, url_path="thumbnail")
    def download_thumbnail(self, request: Request, dog_id: UUID, id: UUID) -> FileResponse:
        get_membership(user=get_user(request), dog_id=dog_id)
        return build_file_response(self.get_record().thumbnail_path, mime=Document.Mime.JPEG)
