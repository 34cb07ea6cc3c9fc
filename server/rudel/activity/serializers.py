from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rudel.activity.badges import BADGE_CODES, MILESTONE_RULES
from rudel.activity.challenges import CHALLENGES, CHALLENGES_BY_CODE
from rudel.activity.models import Activity, ActivitySummary, Badge, ChallengeProgress
from rudel.common.fields import InstantField, validate_log_time
from rudel.common.serializers import Serializer
from rudel.dogs.serializers import RecordSerializer


class ActivitySerializer(RecordSerializer[Activity]):
    user_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Activity
        fields = [
            "id",
            "dog_id",
            "user_id",
            "kind",
            "start_at",
            "duration_min",
            "distance_km",
            "source",
            "note",
            "health_sample_id",
        ]
        read_only_fields = ["health_sample_id"]
        extra_kwargs = {
            "start_at": {"validators": [validate_log_time]},
            "note": {"help_text": "With source=health, it ends with `[health:<sample id>]`."},
        }


class ChallengeProgressSerializer(RecordSerializer[ChallengeProgress]):
    code = serializers.ChoiceField(list(CHALLENGES_BY_CODE))
    started_at = InstantField(required=False)
    period_start_at = InstantField(read_only=True)
    period_end_at = InstantField(read_only=True)

    class Meta:
        model = ChallengeProgress
        read_only_fields = ["metric", "target", "period_days", "value", "completed_at"]
        fields = ["id", "dog_id", "code", "started_at", "period_start_at", "period_end_at", *read_only_fields]


class BadgeSerializer(RecordSerializer[Badge]):
    code = serializers.ChoiceField(BADGE_CODES)

    class Meta:
        model = Badge
        fields = ["id", "dog_id", "code", "earned_at"]


class ChallengeSerializer(Serializer):
    code = serializers.ChoiceField(list(CHALLENGES_BY_CODE))
    metric = serializers.ChoiceField(ChallengeProgress.Metric.choices)
    target = serializers.IntegerField()
    period_days = serializers.IntegerField()


class MilestoneSerializer(Serializer):
    code = serializers.ChoiceField(BADGE_CODES)
    value = serializers.IntegerField()
    target = serializers.IntegerField()


class StreakSerializer(Serializer):
    day_count = serializers.IntegerField()
    start_at = InstantField()
    end_at = InstantField()
    expires_at = InstantField()


class PastGoalSerializer(Serializer):
    ends_on = serializers.DateField()
    goal_min = serializers.IntegerField()


# The two catalogs are synced with the summary, so that phones show them offline and repeat no rule.
class ActivitySummarySerializer(RecordSerializer[ActivitySummary]):
    latest_streaks = StreakSerializer(many=True, help_text="At most two, newest first.")
    past_goals = PastGoalSerializer(many=True)
    milestones = serializers.SerializerMethodField()
    available_challenges = serializers.SerializerMethodField()

    class Meta:
        model = ActivitySummary
        fields = [
            "id",
            "dog_id",
            "latest_streaks",
            "longest_streak_days",
            "past_goals",
            "milestones",
            "available_challenges",
        ]

    @extend_schema_field(MilestoneSerializer(many=True))
    def get_milestones(self, summary: ActivitySummary) -> list[dict[str, object]]:
        return [
            {"code": rule.code, "value": min(rule.get_value(summary), rule.target), "target": rule.target}
            for rule in MILESTONE_RULES
        ]

    @extend_schema_field(ChallengeSerializer(many=True))
    def get_available_challenges(self, summary: ActivitySummary) -> list[dict[str, object]]:
        return [vars(challenge) for challenge in CHALLENGES]
