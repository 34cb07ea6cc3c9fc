from typing import Any

from django.conf import settings
from django.core.management import BaseCommand
from django.utils.module_loading import import_string


class Command(BaseCommand):
    help = "Runs each job of CELERY_BEAT_SCHEDULE once, in this process."

    def handle(self, **options: Any) -> None:
        for job_name in settings.CELERY_BEAT_SCHEDULE:
            import_string(job_name)()
