def test_task_keeps_its_id_when_the_time_changes(anna):
    routine = anna.create_routine()
    task = anna.get_task("2027-02-02")

    anna.patch("routines", routine, time="20:00")

    assert anna.get("tasks", task)["due_at"] == "2027-02-02T19:00:00Z"


def test_moving_the_time_leaves_a_done_task_unchanged(anna, set_clock):
    routine = anna.create_routine(time="07:00")
    set_clock("2027-02-01T07:05+01:00")
    done_task = anna.complete(anna.get_task("2027-02-01")).json()
    set_clock("2027-02-01T12:00+01:00")

    anna.patch("routines", routine, time="08:00")

    assert anna.list_tasks("2027-02-01") == [done_task]


def test_moving_the_time_after_an_early_completion_adds_no_second_task(anna, set_clock):
    routine = anna.create_routine()
    set_clock("2027-02-01T18:40+01:00")
    done_task = anna.complete(anna.get_task("2027-02-01")).json()
    set_clock("2027-02-01T18:50+01:00")

    anna.patch("routines", routine, time="20:00")

    assert anna.list_tasks("2027-02-01") == [done_task]


def test_moving_an_open_task_into_the_past_makes_it_overdue(anna, set_clock):
    routine = anna.create_routine()
    set_clock("2027-02-01T18:30+01:00")

    anna.patch("routines", routine, time="18:00")

    task = anna.get_task("2027-02-01")
    assert (task["due_time"], task["state"]) == ("18:00:00", "open")


def test_edit_leaves_a_missed_task_unchanged(anna, set_clock):
    routine = anna.create_routine()
    missed_task = anna.get_task("2027-02-01")
    set_clock("2027-02-01T21:00+01:00")

    anna.patch("routines", routine, title="Supper", time="22:00")

    assert anna.list_tasks("2027-02-01") == [missed_task]


def test_new_rule_replaces_the_future_tasks(anna):
    routine = anna.create_routine()

    anna.patch("routines", routine, rrule="FREQ=WEEKLY;INTERVAL=2;BYDAY=SA")

    assert anna.list_due_dates() == ["2027-02-06", "2027-02-20"]


def test_pausing_removes_the_future_tasks(anna, set_clock):
    routine = anna.create_routine()
    set_clock("2027-02-02T12:00+01:00")

    response = anna.patch("routines", routine, active=False)

    assert (response.json()["next_due_on"], anna.list_due_dates()) == (None, ["2027-02-01"])


def test_resuming_after_a_week_leaves_no_missed_tasks(anna, set_clock):
    routine = anna.create_routine()
    anna.patch("routines", routine, active=False)
    set_clock("2027-02-08T12:00+01:00")

    anna.patch("routines", routine, active=True)

    due_dates = anna.list_due_dates()
    assert (due_dates[0], due_dates[-1], len(due_dates)) == ("2027-02-08", "2027-03-10", 31)


def test_resuming_revives_a_removed_task_as_open(anna):
    routine = anna.create_routine()
    task = anna.get_task("2027-02-03")
    anna.patch("routines", routine, active=False)

    anna.patch("routines", routine, active=True)

    assert anna.get_task("2027-02-03") == task


def test_offline_completion_restores_a_task_of_a_paused_routine(anna, ben, set_clock):
    routine = anna.create_routine()
    task = ben.get_task("2027-02-01")
    set_clock("2027-02-01T18:30+01:00")
    anna.patch("routines", routine, active=False)
    set_clock("2027-02-01T20:00+01:00")

    response = ben.complete(task, "2027-02-01T19:02+01:00")

    assert (response.status_code, anna.get_task("2027-02-01")["state"]) == (200, "done")


def test_undoing_a_task_of_a_paused_routine_removes_it(anna):
    routine = anna.create_routine()
    done_task = anna.complete(anna.get_task("2027-02-01")).json()
    anna.patch("routines", routine, active=False)

    anna.reopen(done_task)

    assert anna.list_tasks() == []


def test_undone_future_task_takes_the_edits_made_while_it_was_done(anna):
    routine = anna.create_routine()
    done_task = anna.complete(anna.get_task("2027-02-01")).json()
    anna.patch("routines", routine, time="20:00")

    assert anna.reopen(done_task).json()["due_time"] == "20:00:00"


def test_deleting_keeps_done_and_missed_tasks(anna, set_clock):
    routine = anna.create_routine()
    anna.complete(anna.get_task("2027-02-01"))
    set_clock("2027-02-03T12:00+01:00")

    anna.delete("routines", routine)

    assert [task["state"] for task in anna.list_tasks()] == ["done", "open"]
    assert anna.list_records("routines") == []


def test_deleting_removes_an_overdue_prevention_task(anna, set_clock):
    routine = anna.create_routine(category="prevention", rrule="FREQ=MONTHLY")
    set_clock("2027-02-03T12:00+01:00")

    anna.delete("routines", routine)

    assert anna.list_tasks() == []


def test_routine_of_a_medication_cannot_be_edited_directly(anna):
    anna.create_medication()
    (routine,) = anna.list_records("routines")

    assert anna.patch("routines", routine, time="08:00").json()["code"] == "routine_not_editable"
