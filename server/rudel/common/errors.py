from typing import Any

from rest_framework.response import Response


class ApiError(Exception):
    """An error with a stable `code`, which the app translates with `params`."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        params: dict[str, Any] | None = None,
        field_errors: dict[str, list[str]] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.params = params or {}
        self.field_errors = field_errors or {}
        self.headers = headers or {}

    def to_dict(self) -> dict[str, Any]:
        return {
            "code": self.code,
            "message": self.message,
            "params": self.params,
            "field_errors": self.field_errors,
        }

    def to_response(self) -> Response:
        return Response(self.to_dict(), status=self.status, headers=self.headers)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class FieldError(ApiError):
    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__(400, "invalid", f"{field}: {message}", field_errors={field: [code]})


class LimitReachedError(ApiError):
    def __init__(self, code: str, *, limit: int) -> None:
        message = f"The limit of {limit} is reached."
        super().__init__(409, code, message, params={"limit": limit})
