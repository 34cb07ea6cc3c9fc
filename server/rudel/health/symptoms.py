from datetime import timedelta
from typing import Any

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
        en="Logged by {user_names}, severity {severity} of 5.",
        de="Eingetragen von {user_names}, Stärke {severity} von 5.",
    ),
)


def create_symptom(write: DogWrite, *, fields: dict[str, Any]) -> Symptom:
    symptom = write.create_record(Symptom, user=write.user, **fields)
    if is_urgent(write, symptom):
        notify_symptom(write, symptom)
    return symptom


def update_symptom(write: DogWrite, symptom: Symptom, *, fields: dict[str, Any]) -> Symptom:
    was_urgent = is_urgent(write, symptom)
    write.update_record(symptom, **fields)
    if not is_urgent(write, symptom):
        withdraw_pushes(write, record_id=symptom.id)
    elif not was_urgent:
        notify_symptom(write, symptom)
    return symptom


def delete_symptom(write: DogWrite, symptom: Symptom) -> None:
    withdraw_pushes(write, record_id=symptom.id)
    write.delete_record(symptom)


def is_urgent(write: DogWrite, symptom: Symptom) -> bool:
    return symptom.severity >= MIN_PUSHED_SEVERITY and write.now - symptom.at <= MAX_PUSHED_AGE


def notify_symptom(write: DogWrite, symptom: Symptom) -> None:
    values = {"dog": write.dog.name, "symptom": symptom.kind, "severity": symptom.severity}
    queue_push(write, SYMPTOM_SEVERE, values=values, record_id=symptom.id, named_users=[write.user])
