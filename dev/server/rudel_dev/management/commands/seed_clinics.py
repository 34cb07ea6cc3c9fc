from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandParser, call_command

from config.settings.environment import env
from rudel.clinics.models import Clinic

SAMPLE_FILE = Path(__file__).parents[2] / "data" / "sample-clinics.json"


class Command(BaseCommand):
    help = "Imports CLINIC_FILE if it is set, and otherwise fills an empty clinic list with samples."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--samples", action="store_true", help="Ignore CLINIC_FILE.")

    def handle(self, *, samples: bool, **options: Any) -> None:
        clinic_file = "" if samples else env.str("CLINIC_FILE", default="")
        if clinic_file:
            # npm sets INIT_CWD to the directory in which the command was typed.
            call_command("import_clinics", Path(env.str("INIT_CWD", default="."), clinic_file))
        elif not Clinic.objects.exists():
            call_command("import_clinics", SAMPLE_FILE)
