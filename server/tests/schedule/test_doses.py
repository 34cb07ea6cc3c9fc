from uuid import uuid4

import pytest


@pytest.fixture
def insulin(anna, ben):
    return anna.create_medication(name="Insulin", dose="8 IU", times=["07:00", "19:00"])


def list_states(member, due_on):
    return [task["state"] for task in member.list_tasks(due_on)]


def test_dose_completes_the_task_nearest_to_the_entered_time(anna, insulin, set_clock):
    set_clock("2027-02-10T06:50+01:00")

    task = anna.give_dose(insulin, "2027-02-09T19:10+01:00").json()

    assert (task["due_at"], task["state"]) == ("2027-02-09T18:00:00Z", "done")
    assert list_states(anna, "2027-02-10") == ["open", "open"]


def test_dose_near_a_done_task_is_its_second_completion(anna, ben, insulin, set_clock):
    set_clock("2027-02-01T07:20+01:00")
    anna.give_dose(insulin, "2027-02-01T07:00+01:00")

    task = ben.give_dose(insulin, "2027-02-01T07:20+01:00").json()

    assert (len(task["completions"]), list_states(anna, "2027-02-01")) == (2, ["done", "open"])


def test_dose_pushes_who_gave_what(ben, owner, insulin, sent_pushes):
    ben.give_dose(insulin, "2027-02-01T06:00+01:00")

    assert [(push.user_id, push.title, push.body) for push in sent_pushes] == [
        (owner.id, "Bruno: Insulin", "Ben gave 8 IU.")
    ]


def test_second_completion_warns_both_members(anna, ben, owner, caregiver, insulin, sent_pushes):
    task = anna.list_tasks()[0]
    anna.complete(task)
    sent_pushes.clear()

    ben.complete(task)

    assert {push.user_id for push in sent_pushes} == {owner.id, caregiver.id}
    assert {(push.title, push.body) for push in sent_pushes} == {
        (
            "Bruno: possible double dose",
            "Insulin was marked as given 2 times, by Anna, Ben. Please check what was given.",
        )
    }


@pytest.mark.parametrize(("time", "expected_origin"), [("11:00", "routine"), ("11:01", "extra_dose")])
def test_dose_is_extra_beyond_four_hours_from_any_task(anna, insulin, set_clock, time, expected_origin):
    set_clock("2027-02-01T12:00+01:00")

    task = anna.give_dose(insulin, f"2027-02-01T{time}+01:00").json()

    assert (task["origin"], task["state"], task["dose"]) == (expected_origin, "done", "8 IU")


def test_undone_extra_dose_leaves_no_open_task(anna):
    task = anna.give_dose(anna.create_medication(times=[]), "2027-02-01T05:00+01:00").json()

    anna.reopen(task)

    assert anna.list_tasks() == []


def test_dose_that_matched_a_task_is_undone_by_its_own_id(anna, insulin):
    task = anna.give_dose(insulin, "2027-02-01T06:00+01:00").json()

    anna.reopen({**task, "id": task["completions"][0]["id"]})

    assert list_states(anna, "2027-02-01") == ["open", "open"]


def test_offline_dose_of_a_deleted_medication_is_kept(anna, ben, insulin):
    anna.delete("medications", insulin)

    ben.give_dose(insulin, "2027-02-01T06:00+01:00")

    assert [(task["title"], task["state"]) for task in anna.list_tasks()] == [("Insulin", "done")]


def test_undoing_a_dose_tells_the_other_members(ben, owner, insulin, sent_pushes):
    task = ben.give_dose(insulin, "2027-02-01T06:00+01:00").json()
    sent_pushes.clear()

    ben.reopen(task)

    assert [(push.user_id, push.title, push.body) for push in sent_pushes] == [
        (owner.id, "Bruno: Insulin", "No longer marked as given. Please check whether it was.")
    ]


def test_undoing_one_of_two_completions_sends_no_push(anna, ben, insulin, sent_pushes):
    task_seen_by_ben = ben.give_dose(insulin, "2027-02-01T06:00+01:00").json()
    anna.give_dose(insulin, "2027-02-01T06:00+01:00")
    sent_pushes.clear()

    ben.reopen(task_seen_by_ben)

    assert sent_pushes == []


def test_undoing_a_skipped_dose_sends_no_push(ben, insulin, sent_pushes):
    task = ben.skip(ben.list_tasks()[0]).json()
    sent_pushes.clear()

    ben.reopen(task)

    assert sent_pushes == []


def test_undoing_a_different_dose_restores_the_prescribed_one(anna, insulin, set_clock):
    set_clock("2027-02-01T07:20+01:00")
    task = anna.complete(anna.list_tasks()[0], dose="4 IU").json()

    assert anna.reopen(task).json()["dose"] == "8 IU"


def test_undoing_a_different_dose_after_a_skip_restores_the_prescribed_one(anna, insulin):
    task = anna.skip(anna.list_tasks()[0]).json()
    completion_id = str(uuid4())
    anna.complete(task, id=completion_id, dose="4 IU")

    task = anna.post(f"tasks/{task['id']}/reopen", completion_ids=[completion_id]).json()

    assert (task["state"], task["dose"]) == ("skipped", "8 IU")


def test_undoing_a_skip_keeps_the_dose_of_a_past_task(anna, insulin, set_clock):
    task = anna.skip(anna.list_tasks()[0]).json()
    set_clock("2027-02-03T12:00+01:00")
    anna.patch("medications", insulin, dose="6 IU")

    assert anna.reopen(task).json()["dose"] == "8 IU"


def test_undoing_a_past_dose_keeps_the_dose_of_its_day(anna, insulin, set_clock):
    task = anna.complete(anna.list_tasks()[0], dose="4 IU").json()
    set_clock("2027-02-03T12:00+01:00")
    anna.patch("medications", insulin, dose="6 IU")

    assert anna.reopen(task).json()["dose"] == "8 IU"


def test_undone_dose_of_a_deleted_medication_leaves_no_open_task(anna, insulin, set_clock):
    set_clock("2027-02-01T07:05+01:00")
    task = anna.give_dose(insulin, "2027-02-01T07:05+01:00").json()
    anna.delete("medications", insulin)

    anna.reopen(task)

    assert anna.list_tasks() == []
