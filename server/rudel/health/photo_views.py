from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rudel.accounts.authentication import get_user
from rudel.common.serializers import validate_input
from rudel.dogs.access import get_membership
from rudel.dogs.models import Dog
from rudel.dogs.serializers import DogSerializer
from rudel.dogs.sync_collections import DOGS
from rudel.dogs.writes import DogWrite, run_dog_write
from rudel.health.photos import save_photo_file, set_dog_photo
from rudel.health.serializers import UploadSerializer
from rudel.health.uploads.negotiation import FileNegotiation
from rudel.health.uploads.storage import build_file_response, read_upload, run_upload, stage_files


class DogPhotoView(APIView):
    content_negotiation_class = FileNegotiation
    is_idempotent = True
    parser_classes = [MultiPartParser]

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, dog_id: UUID) -> FileResponse:
        dog = get_membership(user=get_user(request), dog_id=dog_id).dog
        return build_file_response(dog.photo_path, mime="image/jpeg")

    @extend_schema(request=UploadSerializer, responses=DogSerializer)
    def put(self, request: Request, dog_id: UUID) -> Response:
        def handle_upload() -> Response:
            content = read_upload(validate_input(UploadSerializer, request.data)["file"])
            with stage_files(dog_id, records=Dog.objects.filter(id=dog_id), path_field="photo_path") as save:
                path = save_photo_file(content, save)
                return run_dog_write(
                    request,
                    dog_id,
                    lambda write: Response(DOGS.serialize_record(set_dog_photo(write, path=path))),
                )

        return run_upload(request, dog_id, handle_upload)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, dog_id: UUID) -> Response:
        def handle_write(write: DogWrite) -> Response:
            set_dog_photo(write, path=None)
            return Response(status=204)

        return run_dog_write(request, dog_id, handle_write)
