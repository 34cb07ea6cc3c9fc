from dataclasses import dataclass

from django.db import models


class Locale(models.TextChoices):
    DE = "de"
    EN = "en"


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """A text for users in both languages; each is a `str.format` template."""

    en: str
    de: str

    def render(self, locale: str, **values: object) -> str:
        template = self.de if locale == Locale.DE else self.en
        return template.format(**values)
