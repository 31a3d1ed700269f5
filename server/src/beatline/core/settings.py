"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, RedisDsn, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from beatline.core.email_addresses import EmailAddress

PACKAGED_DASHBOARD_DIRECTORY = Path(__file__).parent.parent / "dashboard"


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def select_pymysql_driver(cls, database_url: str) -> str:
        message = "must have the form mysql://user:password@host:port/database"
        try:
            url = make_url(database_url)
        except ArgumentError as error:
            raise ValueError(message) from error
        if url.get_backend_name() not in ("mysql", "mariadb") or not url.database:
            raise ValueError(message)
        return url.set(drivername="mysql+pymysql").render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    redis_url: RedisDsn = Field(repr=False)
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    dashboard_directory: Path = PACKAGED_DASHBOARD_DIRECTORY

    # The server's address in a browser. Without it, emails have no link to the dashboard.
    public_url: HttpUrl | None = None

    smtp_host: str | None = None
    # Defaults to the standard port of `smtp_security`.
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailAddress | None = None

    @field_validator("smtp_from")
    @classmethod
    def require_sender_address(cls, smtp_from: str | None, info: ValidationInfo) -> str | None:
        if smtp_from is None and info.data.get("smtp_host"):
            raise ValueError("is required when SMTP_HOST is set")
        return smtp_from

    @property
    def is_email_enabled(self) -> bool:
        return self.smtp_host is not None

    @property
    def redis_prefix(self) -> str:
        """Prefix of Redis channels and queues, so that installations can share one Redis."""
        return f"beatline:{make_url(self.database_url).database}"
