"""Settings, read from the environment or from a `.env` file in the working directory."""

from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal

from limits import parse
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def _check_networks(values: list[str]) -> list[str]:
    for value in values:
        ip_network(value)
    return values


def _check_rate_limit(value: str) -> str:
    parse(value)
    return value


Secret = Annotated[SecretStr, Field(min_length=32)]
HttpUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
        # Errors then name the environment variable, not the attribute.
        alias_generator=str.upper,
        validate_by_name=True,
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class BackofficeSettings(DatabaseSettings):
    """The subset that the back-office commands need."""

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    pdf_directory: Path


class Settings(BackofficeSettings):
    """Each setting is described in `.env.example`."""

    secret_key: Secret
    backoffice_api_key: Secret
    public_url: HttpUrl
    smtp_url: str = Field(pattern=r"^(smtp|smtps|smtp\+insecure)://", repr=False)
    mail_from: str
    expo_push_url: HttpUrl
    expo_access_token: SecretStr | None = None
    cors_origins: CommaSeparated = []
    trusted_proxies: Annotated[CommaSeparated, AfterValidator(_check_networks)] = []
    auth_rate_limit: Annotated[str, AfterValidator(_check_rate_limit)] = "10/15 minutes"
    log_level: Literal["debug", "info", "warning", "error"] = "info"
