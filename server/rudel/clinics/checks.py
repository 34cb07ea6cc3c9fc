from typing import Any

from django.core.checks import Error
from django.db import DatabaseError

from rudel.clinics.models import Clinic


def check_clinic_list(**kwargs: Any) -> list[Error]:
    try:
        has_clinics = Clinic.objects.exists()
    except DatabaseError as error:
        hint = "Check DATABASE_URL and run `manage.py migrate`."
        return [Error(f"The clinic list cannot be read: {error}", hint=hint, id="clinics.E002")]
    if has_clinics:
        return []
    hint = "Run `manage.py import_clinics FILE`; see docs/clinics.md."
    return [Error("The clinic list is empty, so Nearby Help finds nothing.", hint=hint, id="clinics.E001")]
