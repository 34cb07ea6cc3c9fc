import pytest


@pytest.mark.parametrize(
    ("time", "due_on", "expected_due_at", "expected_due_time"),
    [
        ("07:00", "2027-03-27", "2027-03-27T06:00:00Z", "07:00:00"),
        ("07:00", "2027-03-28", "2027-03-28T05:00:00Z", "07:00:00"),
        ("19:00", "2027-03-28", "2027-03-28T17:00:00Z", "19:00:00"),
        ("02:30", "2027-03-28", "2027-03-28T01:30:00Z", "03:30:00"),
        ("02:30", "2027-03-29", "2027-03-29T00:30:00Z", "02:30:00"),
        ("07:00", "2027-10-30", "2027-10-30T05:00:00Z", "07:00:00"),
        ("07:00", "2027-10-31", "2027-10-31T06:00:00Z", "07:00:00"),
        ("19:00", "2027-10-31", "2027-10-31T18:00:00Z", "19:00:00"),
        ("02:30", "2027-10-31", "2027-10-31T00:30:00Z", "02:30:00"),
    ],
)
def test_clock_change_gives_one_task_at_the_wall_clock_time(
    anna, set_clock, time, due_on, expected_due_at, expected_due_time
):
    set_clock(f"{due_on[:8]}20T12:00Z")

    anna.create_routine(time=time)

    task = anna.get_task(due_on)
    assert (task["due_at"], task["due_time"]) == (expected_due_at, expected_due_time)


def test_edit_from_another_zone_keeps_the_home_time(anna, set_clock):
    set_clock("2027-03-17T09:00-04:00")
    routine = anna.create_routine()

    anna.patch("routines", routine, title="Supper")

    task = anna.get_task("2027-03-17")
    assert (task["title"], task["due_at"], task["due_time"]) == ("Supper", "2027-03-17T18:00:00Z", "19:00:00")


def change_time_zone(member, time_zone):
    assert member.client.patch(member.path, {"time_zone": time_zone}).status_code == 200


def test_new_zone_moves_future_tasks_to_its_wall_clock(anna):
    anna.create_routine()

    change_time_zone(anna, "America/New_York")

    assert anna.get_task("2027-02-01")["due_at"] == "2027-02-02T00:00:00Z"


def test_new_zone_that_is_a_day_ahead_keeps_the_open_task_as_overdue(anna, set_clock):
    anna.create_routine()
    set_clock("2027-02-01T18:00+01:00")

    change_time_zone(anna, "Pacific/Auckland")

    assert anna.get_task("2027-02-01")["due_at"] == "2027-02-01T06:00:00Z"


def test_new_zone_keeps_the_date_of_an_all_day_task(anna):
    task = anna.create_task(due_on="2027-02-10")

    change_time_zone(anna, "America/New_York")

    task = anna.get("tasks", task)
    assert (task["due_on"], task["due_time"], task["due_at"]) == ("2027-02-10", None, "2027-02-10T05:00:00Z")


def test_new_zone_keeps_the_instant_of_a_one_off_task(anna):
    task = anna.create_task(due_at="2027-02-10T03:00Z")

    change_time_zone(anna, "America/New_York")

    task = anna.get("tasks", task)
    assert (task["due_on"], task["due_time"]) == ("2027-02-09", "22:00:00")
    assert task["due_at"] == "2027-02-10T03:00:00Z"
