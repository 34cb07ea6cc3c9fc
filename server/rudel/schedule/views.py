from collections.abc import Callable
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from rudel.common.errors import ApiError, NotFoundError
from rudel.common.serializers import validate_input
from rudel.dogs.record_views import RecordViewSet
from rudel.dogs.writes import DogWrite
from rudel.schedule import completions, medications, routines, tasks
from rudel.schedule.models import Medication, Routine, Task
from rudel.schedule.serializers import (
    CompleteSerializer,
    DoseSerializer,
    ReopenSerializer,
    SkipSerializer,
    TaskFilterSerializer,
    TaskSerializer,
)
from rudel.schedule.sync_collections import MEDICATIONS, ROUTINES, TASKS


class RoutineViewSet(RecordViewSet[Routine]):
    collection = ROUTINES

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> Routine:
        return routines.create_routine(write, fields=fields)

    def update_record(self, write: DogWrite, record: Routine, fields: dict[str, Any]) -> Routine:
        return routines.update_routine(write, record, fields=fields)

    def delete_record(self, write: DogWrite, record: Routine) -> None:
        routines.delete_routine(write, record)


class MedicationViewSet(RecordViewSet[Medication]):
    collection = MEDICATIONS

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> Medication:
        return medications.create_medication(write, fields=fields)

    def update_record(self, write: DogWrite, record: Medication, fields: dict[str, Any]) -> Medication:
        return medications.update_medication(write, record, fields=fields)

    def delete_record(self, write: DogWrite, record: Medication) -> None:
        medications.delete_medication(write, record)

    @extend_schema(request=DoseSerializer, responses={201: TaskSerializer})
    @action(detail=True, methods=["post"], url_path="doses")
    def create_dose(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        """Completes the scheduled task within 4 hours of `done_at`, or else records an extra dose."""

        def handle_write(write: DogWrite) -> Response:
            # Deleted medications are included: an offline phone may have given a dose of one.
            medication = Medication.objects.filter(dog=write.dog, id=id).first()
            if medication is None:
                raise NotFoundError(f"Record {id} was not found in medications.")
            fields = validate_input(DoseSerializer, request.data)
            task = medications.record_dose(write, medication, dose_id=fields.pop("id"), **fields)
            return Response(TASKS.serialize_record(task), status=201)

        return self.run_write(handle_write)


@extend_schema_view(list=extend_schema(parameters=[TaskFilterSerializer]))
class TaskViewSet(RecordViewSet[Task]):
    collection = TASKS

    def paginate_queryset(self, queryset: Any) -> Any:
        filters = validate_input(TaskFilterSerializer, self.request.query_params)
        return super().paginate_queryset(queryset.filter(**filters))

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> Task:
        return tasks.create_task(write, fields=fields)

    def update_record(self, write: DogWrite, record: Task, fields: dict[str, Any]) -> Task:
        return tasks.update_task(write, record, fields=fields)

    def delete_record(self, write: DogWrite, record: Task) -> None:
        tasks.delete_task(write, record)

    @extend_schema(request=CompleteSerializer)
    @action(detail=True, methods=["post"])
    def complete(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        """Responds with 409 `task_already_done` if another completion is earlier, but keeps this one."""
        return self.run_completion(id, CompleteSerializer, completions.complete_task)

    @extend_schema(request=SkipSerializer)
    @action(detail=True, methods=["post"])
    def skip(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        """Responds with 409 `task_already_done`, and changes nothing, if the task is done."""
        return self.run_completion(id, SkipSerializer, completions.skip_task)

    @extend_schema(request=ReopenSerializer)
    @action(detail=True, methods=["post"])
    def reopen(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        """Removes the named completions. The task stays done or skipped if it has another one."""

        def handle_write(write: DogWrite) -> Response:
            task = get_completable_task(write, id)
            completions.reopen_task(write, task, **validate_input(ReopenSerializer, request.data))
            return self.render_record(task)

        return self.run_write(handle_write)

    def run_completion(
        self, task_id: UUID, serializer_class: type[SkipSerializer], add_completion: Callable[..., bool]
    ) -> Response:
        """`add_completion` returns False if the task was already done."""

        def handle_write(write: DogWrite) -> Response:
            task = get_completable_task(write, task_id)
            fields = validate_input(serializer_class, self.request.data)
            is_repeat = fields.pop("is_repeat", False)
            is_effective = add_completion(write, task, completion_id=fields.pop("id"), **fields)
            return self.render_record(task) if is_effective or is_repeat else render_already_done(task)

        return self.run_write(handle_write)


def get_completable_task(write: DogWrite, task_id: UUID) -> Task:
    """Finds deleted tasks too, and the scheduled task that received an offline phone's extra dose."""
    dog_tasks = Task.objects.filter(dog=write.dog)
    task = dog_tasks.filter(id=task_id).first() or dog_tasks.filter(completions__id=task_id).first()
    if task is None:
        raise NotFoundError(f"Record {task_id} was not found in tasks.")
    return task


def render_already_done(task: Task) -> Response:
    params = {"task_id": str(task.id), "done_by_id": str(task.done_by_id) if task.done_by_id else None}
    return ApiError(409, "task_already_done", f"Task {task.id} is already done.", params=params).to_response()
