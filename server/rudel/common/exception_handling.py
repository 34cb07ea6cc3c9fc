"""Gives every failure the shape `{code, message, params, field_errors}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import IntegrityError, InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from MySQLdb.constants import ER
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError
from rest_framework.response import Response

from rudel.common.errors import ApiError, NotFoundError

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    return error.to_response() if error else None


def convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case ValidationError():
            return convert_validation_error(exception)
        case DjangoValidationError():
            return ApiError(400, "invalid", " ".join(exception.messages))
        case APIException():
            return ApiError(exception.status_code, exception.default_code, str(exception.detail))
        case IntegrityError() if exception.args[0] == ER.DUP_ENTRY:
            return ApiError(409, "duplicate_record", "A record with this id or unique value exists.")
        case OperationalError() | InterfaceError():
            # 503, because the app retries that status without limit and gives up on a repeated 500.
            logger.error("Database unavailable", exc_info=exception)
            return ApiError(503, "unavailable", "The database is unavailable.")
    return None


def convert_validation_error(exception: ValidationError) -> ApiError:
    field_errors: dict[str, list[str]] = {}
    messages = []
    for field, detail in flatten_details(exception.detail, path=[]):
        field_errors.setdefault(field, []).append(detail.code or "invalid")
        messages.append(f"{field}: {detail}")
    # A message can quote the input, and the renderer cannot encode a lone surrogate.
    message = " ".join(messages).encode(errors="replace").decode()
    return ApiError(400, "invalid", message, field_errors=field_errors)


def flatten_details(detail: Any, *, path: list[str]) -> Iterator[tuple[str, ErrorDetail]]:
    """Yields each message of a nested DRF `detail` with its dotted field path."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_details(value, path=[*path, str(key)])
    elif isinstance(detail, list):
        for value in detail:
            yield from flatten_details(value, path=path)
    else:
        yield ".".join(path) or "non_field_errors", detail


def render_error(error: ApiError) -> JsonResponse:
    """Renders `error` outside a DRF view."""
    return JsonResponse(error.to_dict(), status=error.status)


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ApiError(400, "invalid", "The request is malformed."))


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(NotFoundError("No route matches this path."))


def render_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(ApiError(500, "server_error", "The server failed to handle the request."))
