from datetime import timedelta
from typing import Any

from django.utils import timezone

from rudel.common.localization import LocalizedText
from rudel.dogs.writes import DogWrite
from rudel.health.models import Symptom
from rudel.notifications.services import PushTemplate, queue_push, withdraw_pushes

MIN_PUSHED_SEVERITY = 4
# An older symptom is logged for the history, and a push would alarm the other members.
MAX_PUSHED_AGE = timedelta(hours=24)

SYMPTOM_SEVERE = PushTemplate(
    kind="symptom_severe",
    title=LocalizedText(en="{dog}: {symptom}", de="{dog}: {symptom}"),
    body=LocalizedText(
        en="Logged by {name}, severity {severity} of 5.",
        de="Eingetragen von {name}, Stärke {severity} von 5.",
    ),
)


def create_symptom(write: DogWrite, *, fields: dict[str, Any]) -> Symptom:
    symptom = write.create_record(Symptom, user=write.user, **fields)
    if is_urgent(symptom):
        values = {
            "dog": write.dog.name,
            "symptom": symptom.kind,
            "name": write.user.display_name,
            "severity": symptom.severity,
        }
        queue_push(write, SYMPTOM_SEVERE, values=values, record_id=symptom.id)
    return symptom


def update_symptom(write: DogWrite, symptom: Symptom, *, fields: dict[str, Any]) -> Symptom:
    write.update_record(symptom, **fields)
    if not is_urgent(symptom):
        withdraw_pushes(write, record_id=symptom.id)
    return symptom


def delete_symptom(write: DogWrite, symptom: Symptom) -> None:
    withdraw_pushes(write, record_id=symptom.id)
    write.delete_record(symptom)


def is_urgent(symptom: Symptom) -> bool:
    return symptom.severity >= MIN_PUSHED_SEVERITY and timezone.now() - symptom.at <= MAX_PUSHED_AGE
