"""Settings for tools that read the code and open no database: mypy and the OpenAPI generator."""

from config.settings.base import *  # noqa: F403

SECRET_KEY = "unused"
PUBLIC_URL = "https://rudel.example"
