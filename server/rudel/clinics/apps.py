from django.apps import AppConfig
from django.core import checks


class ClinicsConfig(AppConfig):
    name = "rudel.clinics"

    def ready(self) -> None:
        from rudel.clinics.checks import check_clinic_list

        checks.register(check_clinic_list, "clinics", deploy=True)
