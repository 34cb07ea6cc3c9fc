STOPPED_AT = "2027-02-01T05:00+01:00"


def test_new_dose_is_pushed_to_the_other_members(anna, caregiver, sent_pushes):
    anna.patch("medications", anna.create_medication(), dose="5 mg")

    assert [(push.user_id, push.title, push.body) for push in sent_pushes] == [
        (caregiver.id, "Bruno: Prednisolone", "Anna changed the dose from 10 mg to 5 mg.")
    ]


def test_new_dose_of_a_planned_step_sends_no_push(anna, caregiver, sent_pushes):
    anna.patch("medications", anna.create_medication(start_date="2027-02-08"), dose="5 mg")

    assert sent_pushes == []


def test_new_note_sends_no_push(anna, caregiver, sent_pushes):
    anna.patch("medications", anna.create_medication(), note="With food")

    assert sent_pushes == []


def test_stopping_a_taper_sends_one_push(anna, caregiver, sent_pushes):
    first_step = anna.create_medication(end_date="2027-02-05")
    second_step = anna.create_medication(course_id=first_step["course_id"], start_date="2027-02-06")

    for step in (first_step, second_step):
        anna.patch("medications", step, stopped_at=STOPPED_AT)

    assert [push.body for push in sent_pushes] == ["Anna stopped this medication."]


def test_resuming_is_pushed_with_the_dose(anna, caregiver, sent_pushes):
    anna.patch("medications", anna.create_medication(stopped_at=STOPPED_AT), stopped_at=None)

    assert [push.body for push in sent_pushes] == ["Anna resumed this medication with 10 mg."]
