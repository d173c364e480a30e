"""The settings of the development stack, as environment variables."""

import os
from dataclasses import dataclass
from pathlib import Path

from dev.server.database import DEVELOPMENT_DATABASE_NAME, build_database_url

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")


@dataclass(frozen=True)
class Ports:
    preview: int
    api: int
    stand_ins: int
    smtp: int


def build_environment(ports: Ports) -> dict[str, str]:
    return {
        "DATABASE_URL": build_database_url(DEVELOPMENT_DATABASE_NAME),
        "REDIS_URL": REDIS_URL,
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "BACKOFFICE_API_KEY": "development-only-backoffice-key-0123456789",
        "PDF_DIRECTORY": str(DATA_DIRECTORY / "pdfs"),
        "PUBLIC_URL": f"http://localhost:{ports.api}",
        "SMTP_URL": f"smtp+insecure://127.0.0.1:{ports.smtp}",
        "MAIL_FROM": "Favilla <no-reply@example.com>",
        "EXPO_PUSH_URL": f"http://127.0.0.1:{ports.stand_ins}",
        "LOG_LEVEL": "warning",
        "CORS_ORIGINS": f"http://localhost:{ports.preview},http://127.0.0.1:{ports.preview}",
    }


def get_environment_path(ports: Ports) -> Path:
    """Return the JSON file in which a running temporary stack publishes its environment."""
    return DATA_DIRECTORY / f"stack-{ports.preview}.json"
