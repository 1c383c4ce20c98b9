from apiflask import APIBlueprint, EmptySchema

from pitchoun.accounts import deletion, email_codes, service
from pitchoun.accounts.authentication import (
    get_current_profile,
    get_current_session,
    require_authentication,
)
from pitchoun.accounts.schemas import (
    EmailCodeRequest,
    LoginRequest,
    PasswordResetRequest,
    ProfileSchema,
    RegisterRequest,
    SessionSchema,
    UpdateProfileRequest,
)
from pitchoun.extensions import limiter

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/register")
@limiter.limit("10/minute;100/day")
@blueprint.input(RegisterRequest, arg_name="body")
@blueprint.output(SessionSchema, 201)
def register(body: RegisterRequest) -> SessionSchema:
    """Create an account and sign in. Errors: email_taken, invalid_referral_code."""
    return service.register_account(body)


@blueprint.post("/auth/login")
@limiter.limit("10/minute;100/hour")
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SessionSchema)
def log_in(body: LoginRequest) -> SessionSchema:
    """Sign in. Error: invalid_credentials (400)."""
    return service.log_in(body.email, body.password)


@blueprint.post("/auth/logout")
@require_authentication
@blueprint.output(EmptySchema, 204)
def log_out() -> str:
    """Revoke the current session and close its sockets."""
    service.log_out(get_current_session())
    return ""


@blueprint.post("/auth/code")
@limiter.limit("5/minute;30/hour")
@blueprint.input(EmailCodeRequest, arg_name="body")
@blueprint.output(EmptySchema, 204)
def request_email_code(body: EmailCodeRequest) -> str:
    """Email a six-digit password reset code. An unknown address gets the same response."""
    email_codes.request_code(body.email)
    return ""


@blueprint.post("/auth/reset")
@limiter.limit("10/minute;60/hour")
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output(SessionSchema)
def reset_password(body: PasswordResetRequest) -> SessionSchema:
    """Set a new password, revoke all other sessions and sign in. Error: invalid_code (400)."""
    return service.reset_password(body)


@blueprint.get("/me")
@require_authentication
@blueprint.output(ProfileSchema)
def get_profile() -> ProfileSchema:
    """Get the signed-in user's profile."""
    return ProfileSchema.model_validate(get_current_profile())


@blueprint.patch("/me")
@require_authentication
@blueprint.input(UpdateProfileRequest, arg_name="body")
@blueprint.output(ProfileSchema)
def update_profile(body: UpdateProfileRequest) -> ProfileSchema:
    """Update the given properties. The position is rounded to 0.01 degrees."""
    profile = get_current_profile()
    service.update_profile(profile, body)
    return ProfileSchema.model_validate(profile)


@blueprint.delete("/me")
@require_authentication
@blueprint.output(EmptySchema, 204)
def delete_account() -> str:
    """Erase the account and cancel the unfinished games that it organizes."""
    deletion.delete_account(get_current_profile())
    return ""
