from typing import Any

from django.core.management import BaseCommand, CommandParser

from rudel.accounts.models import User
from rudel_dev.seeds import seed_household


class Command(BaseCommand):
    help = "Creates a sample household, unless its owner exists."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--owner-email", default="anna@example.com")
        parser.add_argument("--caregiver-email", default="ben@example.com")
        parser.add_argument("--dog-count", type=int, default=2)
        parser.add_argument("--history-days", type=int, default=42)

    def handle(self, **options: Any) -> None:
        if User.objects.filter(email=options["owner_email"]).exists():
            return
        seed_household(
            owner_email=options["owner_email"],
            caregiver_email=options["caregiver_email"],
            dog_count=options["dog_count"],
            history_days=options["history_days"],
        )
