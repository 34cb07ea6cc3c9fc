"""A medication's supply count, and the warning before it runs out."""

from datetime import timedelta

from rudel.dogs.writes import DogWrite
from rudel.notifications.services import queue_push
from rudel.schedule.models import Medication, Task
from rudel.schedule.pushes import SUPPLY_LOW

WARNING_PERIOD = timedelta(days=7)


def change_supply(write: DogWrite, medication: Medication, *, dose_count: int) -> None:
    if medication.supply_count is not None:
        write.update_record(medication, supply_count=medication.supply_count + dose_count)


def refresh_supply_warning(write: DogWrite, medication: Medication) -> None:
    """Updates `is_supply_low`, and tells all members when it turns true."""
    is_low = is_supply_low(write, medication)
    if is_low == medication.is_supply_low:
        return
    write.update_record(medication, is_supply_low=is_low)
    if is_low:
        queue_push(
            write,
            SUPPLY_LOW,
            values={"dog": write.dog.name, "title": medication.name, "count": medication.supply_count},
            record_id=medication.id,
            user_ids=[membership.user_id for membership in write.memberships],
        )


def is_supply_low(write: DogWrite, medication: Medication) -> bool:
    has_ended = medication.end_date is not None and medication.end_date < write.today
    if medication.supply_count is None or medication.stopped_at or medication.is_deleted or has_ended:
        return False
    if not medication.times:
        return medication.supply_count == 0
    upcoming_doses = medication.tasks.filter(
        state=Task.State.OPEN,
        is_deleted=False,
        due_at__gte=write.dog.get_day_start(write.today),
        due_on__lte=write.today + WARNING_PERIOD,
    )
    return medication.supply_count < upcoming_doses.count()
