from typing import Any

from django.db.models import Prefetch, Q

from rudel.dogs.collection import Collection
from rudel.schedule.models import CARRIED_OVER_CATEGORIES, VISIBLE_TASK_FILTER, Medication, Routine, Task
from rudel.schedule.serializers import MedicationSerializer, RoutineSerializer, TaskSerializer

ROUTINES = Collection(
    queryset=Routine.objects.filter(is_deleted=False),
    serializer_class=RoutineSerializer,
    time_field="starts_on",
)
TASKS = Collection(
    # Django fills a cached_property that `to_attr` names; django-stubs takes that for a redefinition.
    queryset=Task.objects.filter(VISIBLE_TASK_FILTER).prefetch_related(  # type: ignore[no-redef]
        Prefetch("completions", to_attr="ordered_completions")
    ),
    serializer_class=TaskSerializer,
    time_field="due_at",
    get_window_filter=lambda window_start: (
        Q(due_at__gte=window_start) | Q(state=Task.State.OPEN, category__in=CARRIED_OVER_CATEGORIES)
    ),
)
MEDICATIONS = Collection(
    queryset=Medication.objects.filter(is_deleted=False),
    serializer_class=MedicationSerializer,
    time_field="start_date",
)

COLLECTIONS: list[Collection[Any]] = [ROUTINES, TASKS, MEDICATIONS]
