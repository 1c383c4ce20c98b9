"""The one JSON error shape, its codes and the handlers that produce it."""

from collections.abc import Mapping
from enum import StrEnum
from typing import cast

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from pydantic import Field
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import RequestEntityTooLarge

from pitchoun.schemas import Schema


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_CODE = "invalid_code"
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    EMAIL_TAKEN = "email_taken"
    FIELD_PRIVATE = "field_private"
    GAME_FULL = "game_full"
    GAME_STARTED = "game_started"
    GAME_FINISHED = "game_finished"
    GAME_CANCELLED = "game_cancelled"
    MAX_PLAYERS_TOO_LOW = "max_players_too_low"
    ORGANIZER_CANNOT_LEAVE = "organizer_cannot_leave"
    ALREADY_PARTICIPANT = "already_participant"
    INVITATION_CLOSED = "invitation_closed"
    PLAYER_BUSY = "player_busy"
    MATCH_OVER = "match_over"
    END_NOT_LAST = "end_not_last"
    TARGET_SCORE_TOO_LOW = "target_score_too_low"
    PHOTO_LIMIT_REACHED = "photo_limit_reached"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    INVALID_REFERRAL_CODE = "invalid_referral_code"
    ADDRESS_NOT_FOUND = "address_not_found"
    START_IN_PAST = "start_in_past"
    START_TOO_FAR = "start_too_far"
    START_DOES_NOT_EXIST = "start_does_not_exist"
    INVALID_TEAMS = "invalid_teams"
    INVALID_IMAGE = "invalid_image"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


DEFAULT_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    422: ErrorCode.VALIDATION_FAILED,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


class ApiErrorSchema(Schema):
    code: ErrorCode
    message: str = Field(description="Technical English, for logs. The app translates `code`.")
    fields: dict[str, str] = Field(description="A message for each invalid input, by dotted path.")


class ApiError(HTTPError):
    def __init__(
        self, status_code: int, code: ErrorCode, message: str, field: str | None = None
    ) -> None:
        super().__init__(status_code, message)
        self.code = code
        self.field = field


class NotFoundError(ApiError):
    """Also raised for a resource that the caller may not see, to hide its existence."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, f"{resource_name} not found")


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, ErrorCode.FORBIDDEN, message)


class ConflictError(ApiError):
    def __init__(self, code: ErrorCode, message: str, field: str | None = None) -> None:
        super().__init__(409, code, message, field)


class InvalidInputError(ApiError):
    def __init__(self, code: ErrorCode, field: str, message: str) -> None:
        super().__init__(422, code, message, field)


def render_error(error: HTTPError) -> Response:
    message = error.message or ""
    if isinstance(error, ApiError):
        code = error.code
        fields = {error.field: message} if error.field else {}
    else:
        code = DEFAULT_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        messages_by_location = cast(Mapping[str, Mapping[str, list[str]]], error.detail)
        fields = {
            path: messages[0]
            for messages_by_path in messages_by_location.values()
            for path, messages in messages_by_path.items()
        }
    response = jsonify(ApiErrorSchema(code=code, message=message, fields=fields).model_dump())
    response.status_code = error.status_code
    response.headers.update(cast(Mapping[str, str], error.headers))
    return response


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_error)

    @app.errorhandler(OperationalError)
    @app.errorhandler(PoolTimeoutError)
    def handle_database_outage(error: Exception) -> Response:
        current_app.logger.error("Database operation failed: %s", error)
        return render_error(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "database unavailable"))

    @app.errorhandler(IntegrityError)
    def handle_constraint_violation(error: IntegrityError) -> Response:
        current_app.logger.warning("Constraint violation: %s", error)
        return render_error(
            ConflictError(ErrorCode.CONFLICT, "request conflicts with a concurrent change")
        )

    @app.errorhandler(RequestEntityTooLarge)
    def handle_large_body(_error: RequestEntityTooLarge) -> Response:
        field = "file" if request.mimetype == "multipart/form-data" else "body"
        message = f"{field} must not exceed {request.max_content_length} bytes"
        return render_error(ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message, field))

    @app.errorhandler(RecursionError)
    def handle_deep_json(_error: RecursionError) -> Response:
        return render_error(ApiError(400, ErrorCode.BAD_REQUEST, "JSON body is nested too deeply"))
