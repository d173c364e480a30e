from pathlib import Path

import pytest
from dotenv import dotenv_values
from pydantic import ValidationError

from favilla.core.settings import Settings

EXAMPLE_PATH = Path(__file__).parents[2] / ".env.example"
SECRETS = {"SECRET_KEY": "s" * 32, "BACKOFFICE_API_KEY": "b" * 32}


@pytest.fixture
def load_settings(monkeypatch):
    def load_example(**variables):
        for name, value in (SECRETS | variables).items():
            monkeypatch.setenv(name, value)
        return Settings(_env_file=EXAMPLE_PATH)

    return load_example


def test_example_file_lists_every_setting():
    assert set(dotenv_values(EXAMPLE_PATH)) == {name.upper() for name in Settings.model_fields}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "s" * 31),
        ("BACKOFFICE_API_KEY", ""),
        ("BACKOFFICE_API_KEY", "b" * 31),
        ("DATABASE_URL", "mysql://localhost"),
        ("AUTH_RATE_LIMIT", "often"),
        ("TRUSTED_PROXIES", "proxy.example.com"),
    ],
)
def test_missing_or_invalid_setting_is_refused_by_name(load_settings, name, value):
    with pytest.raises(ValidationError, match=name):
        load_settings(**{name: value})


def test_error_does_not_quote_a_secret(load_settings):
    with pytest.raises(ValidationError) as error:
        load_settings(SECRET_KEY="short-secret")

    assert "short-secret" not in str(error.value)


def test_list_is_separated_by_commas(load_settings):
    settings = load_settings(TRUSTED_PROXIES="10.0.0.1, 10.1.0.0/16")

    assert settings.trusted_proxies == ["10.0.0.1", "10.1.0.0/16"]
