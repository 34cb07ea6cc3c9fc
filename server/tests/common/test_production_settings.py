import runpy

import pytest
from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = {
    "DATABASE_URL": "mysql://rudel@127.0.0.1/rudel",
    "EMAIL_URL": "smtp://127.0.0.1",
    "MEDIA_ROOT": "/srv/rudel/media",
    "PUBLIC_URL": "https://rudel.example",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "secret",
}


@pytest.mark.parametrize("missing_name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, missing_name):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv(missing_name)

    with pytest.raises(ImproperlyConfigured, match=missing_name):
        runpy.run_module("config.settings.production")
