import hashlib
from collections.abc import Callable

from rest_framework.request import Request
from rest_framework.response import Response

from rudel.accounts.authentication import get_user
from rudel.accounts.models import IdempotencyKey
from rudel.common.errors import ApiError

MAX_KEY_LENGTH = 64


def respond_once(request: Request, handler: Callable[[], Response]) -> Response:
    """Calls `handler` unless the request's Idempotency-Key has a stored outcome.

    Call it inside the write's transaction and after its lock. A response that `handler` returns is stored,
    an error response included. An error that it raises rolls back and stores nothing, so a retry runs again.
    """
    key = request.headers.get("Idempotency-Key")
    if not key:
        return handler()
    if len(key) > MAX_KEY_LENGTH:
        raise ApiError(
            400, "invalid", f"Idempotency-Key has {len(key)} characters; at most {MAX_KEY_LENGTH}."
        )

    if (replay_response := find_replay_response(request)) is not None:
        return replay_response

    response = handler()
    body = response.data or {}
    if response.status_code >= 400:
        error_code = body["code"]
        ids = {name: value for name, value in body["params"].items() if name.endswith("_id")}
    else:
        error_code = None
        ids = {"id": body.get("id")}
    IdempotencyKey.objects.create(
        user=get_user(request),
        key=key,
        route_hash=hash_route(request),
        status=response.status_code,
        error_code=error_code,
        ids=ids,
    )
    return response


def find_replay_response(request: Request) -> Response | None:
    """Returns the stored outcome of the request's Idempotency-Key, if there is one."""
    key = request.headers.get("Idempotency-Key")
    outcome = IdempotencyKey.objects.filter(user=get_user(request), key=key).first() if key else None
    if outcome is None:
        return None
    if outcome.route_hash != hash_route(request):
        raise ApiError(409, "idempotency_key_reused", "Idempotency-Key was used for another method or path.")
    return build_replay_response(outcome)


def hash_route(request: Request) -> str:
    return hashlib.sha256(f"{request.method} {request.path}".encode()).hexdigest()


def build_replay_response(outcome: IdempotencyKey) -> Response:
    if outcome.error_code:
        message = f"The first request with this Idempotency-Key ended with {outcome.error_code}."
        return ApiError(outcome.status, outcome.error_code, message, params=outcome.ids).to_response()
    return Response(None if outcome.status == 204 else outcome.ids, status=outcome.status)
