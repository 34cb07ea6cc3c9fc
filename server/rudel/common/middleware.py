from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.cache import patch_cache_control

from rudel.common.errors import ApiError
from rudel.common.exception_handling import render_error
from rudel.common.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BODY_BYTES

RequestHandler = Callable[[HttpRequest], HttpResponse]


def limit_request_size(get_response: RequestHandler) -> RequestHandler:
    """Rejects a request by its Content-Length, before the body is read."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.content_type == "multipart/form-data":
            code, max_bytes = "file_too_large", MAX_UPLOAD_BODY_BYTES
        else:
            code, max_bytes = "request_too_large", MAX_JSON_BODY_BYTES
        content_length = int(request.META.get("CONTENT_LENGTH") or 0)
        if content_length > max_bytes:
            message = f"Content-Length {content_length} exceeds {max_bytes} bytes."
            return render_error(ApiError(413, code, message))
        return get_response(request)

    return handle_request


def disable_api_caching(get_response: RequestHandler) -> RequestHandler:
    """iOS and Android otherwise store GET responses on disk, where they would outlive a sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if request.path.startswith("/api/"):
            patch_cache_control(response, private=True, no_store=True)
        return response

    return handle_request
