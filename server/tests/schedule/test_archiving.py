from rudel.schedule.jobs import extend_task_horizon


def test_archiving_stops_tasks_and_keeps_the_history(anna, set_clock):
    anna.create_routine()
    anna.complete(anna.get_task("2027-02-01"))

    anna.post("archive")
    set_clock("2027-02-05T06:00+01:00")
    extend_task_horizon()

    assert anna.list_due_dates() == ["2027-02-01"]


def test_restoring_generates_tasks_from_now_on(anna, set_clock):
    anna.create_routine()
    anna.post("archive")
    set_clock("2027-02-10T06:00+01:00")

    anna.post("restore")

    due_dates = anna.list_due_dates()
    assert (due_dates[0], due_dates[-1]) == ("2027-02-10", "2027-03-12")
