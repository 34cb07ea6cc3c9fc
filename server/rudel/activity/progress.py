"""Derives a dog's totals, streaks, challenge values and badges from its activities."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from decimal import Decimal

from django.forms import model_to_dict

from rudel.activity.badges import award_badges, match_activity_rules, match_milestone_rules
from rudel.activity.challenges import update_attempts
from rudel.activity.days import DayTotals, load_day_totals
from rudel.activity.models import Activity, ActivitySummary, ChallengeProgress
from rudel.activity.streaks import rebuild_streaks, update_streaks
from rudel.dogs.writes import DogWrite


class ProgressUpdate:
    """Collects the effects of one write; `open_progress_update` stores them."""

    def __init__(self, write: DogWrite, summary: ActivitySummary) -> None:
        self.write = write
        self.summary = summary
        self.badge_codes: list[str] = []

    def add_activity(self, activity: Activity) -> None:
        """Counts an activity that has been stored."""
        self._add_to_totals(activity, sign=1)
        day_totals = self.refresh_day(self.write.dog.get_local_date(activity.start_at))
        self.badge_codes += match_activity_rules(activity, day_totals)

    def remove_activity(self, activity: Activity) -> None:
        """Discounts the former state of an activity that has been changed or deleted."""
        self._add_to_totals(activity, sign=-1)
        self.refresh_day(self.write.dog.get_local_date(activity.start_at))

    def refresh_day(self, day: date) -> DayTotals:
        """Updates what depends on `day`. It reads no activity beyond the challenges that include `day`."""
        attempts = list(
            ChallengeProgress.objects.filter(dog=self.write.dog, starts_on__lte=day, ends_on__gte=day)
        )
        first_day = min((attempt.starts_on for attempt in attempts), default=day)
        last_day = max((attempt.ends_on for attempt in attempts), default=day)
        totals_by_day = load_day_totals(self.summary, day_range=(first_day, last_day))
        update_streaks(self.summary, day=day, is_goal_met=totals_by_day[day].is_goal_met)
        update_attempts(self.write, self.summary, attempts, totals_by_day)
        return totals_by_day[day]

    def refresh_attempt(self, attempt: ChallengeProgress) -> None:
        totals_by_day = load_day_totals(self.summary, day_range=(attempt.starts_on, attempt.ends_on))
        update_attempts(self.write, self.summary, [attempt], totals_by_day)

    def rebuild(self) -> None:
        """Derives everything from the whole history, after a change of time zone or a bulk insert."""
        dog, summary = self.write.dog, self.summary
        totals_by_day = load_day_totals(summary, day_range=None)
        summary.walk_count = summary.training_count = summary.outing_count = 0
        summary.distance_km = Decimal(0)
        for activity in Activity.objects.filter(dog=dog).defer("note"):
            activity.dog = dog
            self._add_to_totals(activity, sign=1)
            day_totals = totals_by_day[dog.get_local_date(activity.start_at)]
            self.badge_codes += match_activity_rules(activity, day_totals)
        rebuild_streaks(summary, totals_by_day)

        attempts = list(ChallengeProgress.objects.filter(dog=dog))
        update_attempts(self.write, summary, attempts, totals_by_day)
        # Their serialized instants depend on the dog's time zone, even if no column changes.
        self.write.mark_changed(summary, *attempts)

    def _add_to_totals(self, activity: Activity, *, sign: int) -> None:
        self.summary.distance_km += sign * (activity.distance_km or 0)
        if activity.kind == Activity.Kind.WALK:
            self.summary.walk_count += sign
        elif activity.kind == Activity.Kind.TRAINING:
            self.summary.training_count += sign
        else:
            self.summary.outing_count += sign


@contextmanager
def open_progress_update(write: DogWrite) -> Iterator[ProgressUpdate]:
    summary = ActivitySummary.objects.get(dog=write.dog)
    summary.dog = write.dog
    old_values = model_to_dict(summary)

    update = ProgressUpdate(write, summary)
    yield update

    new_values = {name: value for name, value in model_to_dict(summary).items() if value != old_values[name]}
    if new_values:
        write.update_record(summary, **new_values)
    award_badges(write, update.badge_codes + match_milestone_rules(summary))
