from uuid import uuid4

from django.core.validators import MaxValueValidator
from django.db import models
from django.utils.functional import cached_property

from rudel.accounts.models import User
from rudel.common.limits import MAX_NOTE_LENGTH
from rudel.dogs.models import DogRecord

MAX_TITLE_LENGTH = 80
MAX_DOSE_LENGTH = 60
MAX_RULE_LENGTH = 100


class Category(models.TextChoices):
    FEEDING = "feeding"
    MEDICATION = "medication"
    APPOINTMENT = "appointment"
    PREVENTION = "prevention"
    ACTIVITY = "activity"
    OTHER = "other"


# An overdue task of these categories still has to be done; any other counts as missed.
CARRIED_OVER_CATEGORIES = (Category.PREVENTION, Category.APPOINTMENT)


class Medication(DogRecord):
    """One dose on one schedule. It owns a routine for each of its `times`."""

    class Form(models.TextChoices):
        TABLET = "tablet"
        INJECTION = "injection"
        DROPS = "drops"
        LIQUID = "liquid"
        OINTMENT = "ointment"
        OTHER = "other"

    collection_name = "medications"

    # The steps of a taper share this value.
    course_id = models.UUIDField(default=uuid4)
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    dose = models.CharField(max_length=MAX_DOSE_LENGTH)
    form = models.CharField(max_length=9, choices=Form, default=Form.TABLET)
    note = models.TextField(max_length=MAX_NOTE_LENGTH, null=True, blank=True)
    rrule = models.CharField(max_length=MAX_RULE_LENGTH, default="FREQ=DAILY")
    # Sorted ISO times of day in the dog's zone. Empty means "as needed".
    times = models.JSONField(default=list)
    start_date = models.DateField()
    # Inclusive.
    end_date = models.DateField(null=True, blank=True)
    stopped_at = models.DateTimeField(null=True, blank=True)
    # The number of doses left, or None when nobody counts them.
    supply_count = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=[MaxValueValidator(9999)]
    )
    is_supply_low = models.BooleanField(default=False)
    is_deleted = models.BooleanField(default=False)


class Routine(DogRecord):
    collection_name = "routines"

    medication = models.ForeignKey(Medication, on_delete=models.CASCADE, null=True, related_name="routines")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    category = models.CharField(max_length=11, choices=Category)
    rrule = models.CharField(max_length=MAX_RULE_LENGTH)
    time = models.TimeField()
    starts_on = models.DateField()
    active = models.BooleanField(default=True)
    # None when the routine is paused or has ended.
    next_due_on = models.DateField(null=True)
    # The dog's local date when the tasks were last generated.
    generated_on = models.DateField()
    is_deleted = models.BooleanField(default=False)


class Task(DogRecord):
    class State(models.TextChoices):
        OPEN = "open"
        DONE = "done"
        SKIPPED = "skipped"

    class Origin(models.TextChoices):
        ROUTINE = "routine"
        MANUAL = "manual"
        EXTRA_DOSE = "extra_dose"
        VACCINATION = "vaccination"

    collection_name = "tasks"

    origin = models.CharField(max_length=11, choices=Origin)
    routine = models.ForeignKey(Routine, on_delete=models.CASCADE, null=True, related_name="tasks")
    medication = models.ForeignKey(Medication, on_delete=models.CASCADE, null=True, related_name="tasks")
    category = models.CharField(max_length=11, choices=Category)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    # `dose` is that of the effective completion, or else `prescribed_dose`.
    dose = models.CharField(max_length=MAX_DOSE_LENGTH, null=True)
    prescribed_dose = models.CharField(max_length=MAX_DOSE_LENGTH, null=True)
    # `due_on` and `due_time` are in the dog's zone. An all-day task has no `due_time`, and its `due_at` is
    # the start of `due_on`.
    due_on = models.DateField()
    due_time = models.TimeField(null=True)
    due_at = models.DateTimeField()
    # These three are copied from the effective completion.
    state = models.CharField(max_length=7, choices=State, default=State.OPEN)
    done_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    done_at = models.DateTimeField(null=True)
    # The row stays, because an offline phone may still complete it. See VISIBLE_TASK_FILTER.
    is_deleted = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["routine", "due_on"], name="unique_routine_date")]
        indexes = [
            models.Index(fields=["dog", "due_at"]),
            models.Index(fields=["dog", "state", "category"]),
            models.Index(fields=["medication", "due_at"]),
        ]

    @cached_property
    def ordered_completions(self) -> list["Completion"]:
        """An open task has none. `apply_completions` keeps the list current, so a response needs no query."""
        return [] if self.state == Task.State.OPEN else list(self.completions.all())


# A deleted task is visible for as long as it is done, so that nothing that was really given is lost.
VISIBLE_TASK_FILTER = models.Q(is_deleted=False) | models.Q(state=Task.State.DONE)


class Completion(models.Model):
    """One member's statement that they did or skipped a task. It is synced as part of the task."""

    class State(models.TextChoices):
        DONE = "done"
        SKIPPED = "skipped"

    id = models.UUIDField(primary_key=True, default=uuid4)
    task = models.ForeignKey(Task, on_delete=models.CASCADE, related_name="completions")
    user = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    state = models.CharField(max_length=7, choices=State)
    done_at = models.DateTimeField()
    # The dose that the member saw, which an edit may have changed since.
    dose = models.CharField(max_length=MAX_DOSE_LENGTH, null=True)
    # Orders completions with the same `done_at`.
    sequence_number = models.PositiveIntegerField(default=0)
    # Whether undoing this completion returns a dose to the medication's supply.
    is_deducted = models.BooleanField(default=False)

    class Meta:
        ordering = ["done_at", "sequence_number"]
