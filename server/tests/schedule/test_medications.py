import pytest

from rudel.schedule.jobs import extend_task_horizon


def list_due_times(member, due_on):
    return [task["due_time"] for task in member.list_tasks(due_on)]


def test_each_time_of_day_gets_a_routine(anna):
    medication = anna.create_medication(times=["19:00", "07:00", "07:00:00"])

    routines = anna.list_records("routines")

    assert medication["times"] == sorted(routine["time"] for routine in routines) == ["07:00:00", "19:00:00"]
    assert {routine["medication_id"] for routine in routines} == {medication["id"]}


def test_task_copies_name_and_dose(anna):
    medication = anna.create_medication()

    task = anna.get_task("2027-02-01")

    assert (task["medication_id"], task["category"]) == (medication["id"], "medication")
    assert (task["title"], task["dose"]) == ("Prednisolone", "10 mg")


def test_medication_without_times_has_no_tasks(anna):
    anna.create_medication(times=[])

    assert anna.list_tasks() == []


def test_end_date_is_inclusive(anna):
    anna.create_medication(end_date="2027-02-02")

    assert anna.list_due_dates() == ["2027-02-01", "2027-02-02"]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"end_date": "2027-01-31"}, {"end_date": ["end_before_start"]}),
        ({"rrule": "FREQ=DAILY;COUNT=5"}, {"rrule": ["invalid"]}),
        ({"times": ["25:00"]}, {"times.0": ["invalid"]}),
        ({"times": [f"{hour}:00" for hour in range(13)]}, {"times": ["max_length"]}),
        ({"supply_count": -1}, {"supply_count": ["min_value"]}),
    ],
)
def test_invalid_medication_is_a_field_error(anna, fields, expected_errors):
    assert anna.post_medication(**fields).json()["field_errors"] == expected_errors
    assert anna.list_records("medications") == []


def test_new_dose_changes_only_open_future_tasks(anna, set_clock):
    medication = anna.create_medication(end_date="2027-02-07")
    for day in range(1, 6):
        set_clock(f"2027-02-0{day}T07:05+01:00")
        anna.complete(anna.get_task(f"2027-02-0{day}"))

    anna.patch("medications", medication, dose="5 mg")

    assert [task["dose"] for task in anna.list_tasks()] == ["10 mg"] * 5 + ["5 mg"] * 2


def test_offline_completion_keeps_the_dose_that_the_member_saw(anna, ben):
    medication = anna.create_medication()
    task = ben.get_task("2027-02-01")
    anna.patch("medications", medication, dose="5 mg")

    task = ben.complete(task, dose="10 mg").json()

    assert (task["dose"], task["completions"][0]["dose"]) == ("10 mg", "10 mg")


def test_taper_of_three_steps_has_13_tasks(anna):
    course_id = anna.create_medication(end_date="2027-02-05")["course_id"]
    anna.create_medication(course_id=course_id, dose="5 mg", start_date="2027-02-06", end_date="2027-02-10")
    anna.create_medication(
        course_id=course_id,
        dose="5 mg",
        rrule="FREQ=DAILY;INTERVAL=2",
        start_date="2027-02-12",
        end_date="2027-02-16",
    )

    assert [task["dose"] for task in anna.list_tasks()] == ["10 mg"] * 5 + ["5 mg"] * 8
    assert anna.list_due_dates()[-3:] == ["2027-02-12", "2027-02-14", "2027-02-16"]


def test_step_that_starts_during_the_previous_one_is_rejected(anna):
    first_step = anna.create_medication(end_date="2027-02-05")

    response = anna.post_medication(course_id=first_step["course_id"], start_date="2027-02-05")

    assert response.json()["field_errors"] == {"start_date": ["overlaps_step"]}


def test_step_cannot_be_extended_into_the_next_one(anna):
    first_step = anna.create_medication(end_date="2027-02-05")
    anna.create_medication(course_id=first_step["course_id"], start_date="2027-02-06")

    response = anna.patch("medications", first_step, end_date=None)

    assert response.json()["field_errors"] == {"end_date": ["overlaps_step"]}


@pytest.mark.parametrize(
    ("edits", "expected_due_times"),
    [
        ([["20:00"]], ["19:00:00"]),
        ([["07:00", "20:00"]], ["19:00:00"]),
        ([[], ["20:00"]], ["19:00:00"]),
        ([["19:00", "23:00"]], ["19:00:00", "23:00:00"]),
    ],
)
def test_changing_the_times_does_not_repeat_a_given_dose(anna, set_clock, edits, expected_due_times):
    medication = anna.create_medication(times=["19:00"])
    set_clock("2027-02-01T18:40+01:00")
    anna.complete(anna.get_task("2027-02-01"))

    for times in edits:
        anna.patch("medications", medication, times=times)

    assert list_due_times(anna, "2027-02-01") == expected_due_times


def test_removing_a_time_removes_its_tasks(anna):
    medication = anna.create_medication(times=["07:00", "13:00", "19:00"])

    anna.patch("medications", medication, times=["07:00", "19:00"])

    assert list_due_times(anna, "2027-02-02") == ["07:00:00", "19:00:00"]


def test_stopping_removes_the_future_open_tasks_for_good(anna, set_clock):
    medication = anna.create_medication(times=["07:00", "19:00"])
    set_clock("2027-02-01T12:00+01:00")

    anna.patch("medications", medication, stopped_at="2027-02-01T12:00+01:00")
    set_clock("2027-02-03T12:00+01:00")
    extend_task_horizon()

    assert [task["due_at"] for task in anna.list_tasks()] == ["2027-02-01T06:00:00Z"]


def test_stop_that_syncs_late_removes_the_doses_due_since(anna, set_clock):
    medication = anna.create_medication(times=["07:00", "19:00"])
    set_clock("2027-02-01T21:00+01:00")

    anna.patch("medications", medication, stopped_at="2027-02-01T12:00+01:00")

    assert list_due_times(anna, "2027-02-01") == ["07:00:00"]


def test_resuming_restores_the_tasks(anna):
    medication = anna.create_medication()
    tasks = anna.list_tasks()
    anna.patch("medications", medication, stopped_at="2027-02-01T06:00+01:00")

    anna.patch("medications", medication, stopped_at=None)

    assert anna.list_tasks() == tasks


def test_deleting_keeps_only_the_given_doses(anna, set_clock):
    medication = anna.create_medication()
    done_task = anna.complete(anna.get_task("2027-02-01")).json()
    set_clock("2027-02-03T12:00+01:00")

    anna.delete("medications", medication)

    assert (anna.list_tasks(), anna.list_records("routines")) == ([done_task], [])


def test_task_list_filters_by_medication(anna):
    anna.create_routine()
    medication = anna.create_medication(end_date="2027-02-02")

    tasks = anna.list_records("tasks", medication_id=medication["id"])

    assert [task["title"] for task in tasks] == ["Prednisolone", "Prednisolone"]


def test_task_list_filters_by_course(anna):
    anna.create_medication(name="Insulin")
    course_id = anna.create_medication(end_date="2027-02-01")["course_id"]
    anna.create_medication(course_id=course_id, dose="5 mg", start_date="2027-02-02", end_date="2027-02-02")

    tasks = anna.list_records("tasks", course_id=course_id)

    assert [task["dose"] for task in tasks] == ["10 mg", "5 mg"]
