from typing import Any

from rudel.activity import services
from rudel.activity.models import Activity, Badge, ChallengeProgress
from rudel.activity.sync_collections import ACTIVITIES, BADGES, CHALLENGES
from rudel.dogs.record_views import ReadOnlyRecordViewSet, RecordViewSet
from rudel.dogs.writes import DogWrite


class ActivityViewSet(RecordViewSet[Activity]):
    collection = ACTIVITIES

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> Activity:
        return services.create_activity(write, fields=fields)

    def update_record(self, write: DogWrite, record: Activity, fields: dict[str, Any]) -> Activity:
        return services.update_activity(write, record, fields=fields)

    def delete_record(self, write: DogWrite, record: Activity) -> None:
        services.delete_activity(write, record)


class ChallengeViewSet(RecordViewSet[ChallengeProgress]):
    collection = CHALLENGES
    http_method_names = ["get", "post", "delete", "head", "options"]

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> ChallengeProgress:
        return services.start_challenge(write, **fields)

    def delete_record(self, write: DogWrite, record: ChallengeProgress) -> None:
        services.abandon_challenge(write, record)


class BadgeViewSet(ReadOnlyRecordViewSet[Badge]):
    collection = BADGES
