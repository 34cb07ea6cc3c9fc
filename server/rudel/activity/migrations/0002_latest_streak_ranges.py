from typing import Any

from django.db import migrations, models


def copy_latest_streaks(apps: Any, schema_editor: Any) -> None:
    streak_model = apps.get_model("activity", "Streak")
    for summary in apps.get_model("activity", "ActivitySummary").objects.all():
        summary.latest_streak_ranges = [
            {"starts_on": streak.starts_on.isoformat(), "ends_on": streak.ends_on.isoformat()}
            for streak in streak_model.objects.filter(dog_id=summary.dog_id).order_by("-ends_on")[:2]
        ]
        summary.save(update_fields=["latest_streak_ranges"])


class Migration(migrations.Migration):
    dependencies = [("activity", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="activitysummary", name="latest_streak_ranges", field=models.JSONField(default=list)
        ),
        migrations.RunPython(copy_latest_streaks),
        migrations.RemoveField(model_name="activitysummary", name="streak_days"),
        migrations.RemoveField(model_name="activitysummary", name="streak_ends_on"),
    ]
