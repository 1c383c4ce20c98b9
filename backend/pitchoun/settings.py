"""Server settings, read from environment variables of the same name in upper case."""

from typing import Annotated, cast

from flask import current_app
from pydantic import AfterValidator, Field
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: str = Field(min_length=32)
    database_url: str
    redis_url: str
    public_url: BaseUrl

    mail_server: str
    mail_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None

    database_pool_size: int = Field(default=10, ge=1)
    trusted_proxy_count: int = Field(default=1, ge=0)
    rate_limits_enabled: bool = True
    socket_message_queue_enabled: bool = True
    sweep_interval_seconds: float = Field(default=5, gt=0)
    recap_delay_seconds: int = Field(default=900, ge=0)

    ios_app_id: str | None = None
    android_package: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: str | None = None
    play_store_url: str | None = None


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
