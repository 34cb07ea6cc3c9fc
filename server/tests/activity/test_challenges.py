import pytest

TODAY = "2027-02-01T05:00+01:00"


def test_new_dog_begins_with_one_challenge(api):
    [challenge] = api.list_records("challenges")

    assert (challenge["code"], challenge["value"], challenge["target"]) == ("walks_5", 0, 5)


def test_catalog_covers_the_three_metrics(api):
    metrics = [challenge["metric"] for challenge in api.get_summary()["available_challenges"]]

    assert metrics == ["walks_count"] * 3 + ["walk_minutes"] * 3 + ["streak_days"] * 3


def test_period_is_whole_days_in_the_time_zone_of_the_dog(api):
    challenge = api.start_challenge("minutes_300")

    assert challenge["period_start_at"] == "2027-01-31T23:00:00Z"
    assert challenge["period_end_at"] == "2027-02-07T23:00:00Z"


def test_challenge_started_offline_counts_from_that_day(api):
    api.create_daily_walks("2027-01", [29, 30])

    challenge = api.start_challenge("minutes_300", started_at="2027-01-30T20:00+01:00")

    assert challenge["value"] == 45


def test_start_in_the_future_is_clamped_to_now(api):
    challenge = api.start_challenge("minutes_300", started_at="2027-03-01T12:00+01:00")

    assert challenge["started_at"] == "2027-02-01T05:00:00Z"


@pytest.mark.parametrize(("code", "expected_value"), [("minutes_300", 50), ("walks_20", 2)])
def test_walk_metric_ignores_other_kinds(api, code, expected_value):
    challenge = api.start_challenge(code)

    api.create_activity(TODAY, duration_min=20)
    api.create_activity(TODAY, duration_min=30)
    api.create_activity(TODAY, kind="outing", duration_min=90)

    assert api.get_challenge(challenge)["value"] == expected_value


def test_walk_outside_the_period_does_not_count(api, set_clock):
    challenge = api.start_challenge("minutes_120")
    set_clock("2027-02-04T12:00+01:00")

    api.create_activity("2027-01-31T23:59+01:00")
    api.create_activity("2027-02-04T00:00+01:00")

    assert api.get_challenge(challenge)["value"] == 0


def test_reaching_the_target_completes_the_challenge(api):
    challenge = api.start_challenge("minutes_120")

    api.create_activity(TODAY, duration_min=130)

    challenge = api.get_challenge(challenge)
    assert (challenge["value"], challenge["completed_at"]) == (120, "2027-02-01T05:00:00Z")


def test_back_dated_walk_completes_an_expired_challenge(api, set_clock):
    challenge = api.start_challenge("minutes_120")
    set_clock("2027-02-10T12:00+01:00")

    api.create_activity("2027-02-03T23:00+01:00", duration_min=120)

    assert api.get_challenge(challenge)["completed_at"] == "2027-02-10T11:00:00Z"


def test_deleting_the_deciding_walk_reopens_the_challenge(api):
    challenge = api.start_challenge("minutes_120")
    api.create_activity(TODAY, duration_min=40)

    api.delete_activity(api.create_activity(TODAY, duration_min=80))

    challenge = api.get_challenge(challenge)
    assert (challenge["value"], challenge["completed_at"]) == (40, None)


def test_changing_a_walk_to_training_lowers_the_value(api):
    challenge = api.start_challenge("minutes_300")

    api.patch_activity(api.create_activity(TODAY), kind="training")

    assert api.get_challenge(challenge)["value"] == 0


def test_streak_challenge_restarts_after_a_missed_day(api, set_clock):
    challenge = api.start_challenge("streak_7")
    set_clock("2027-02-06T18:00+01:00")

    api.create_daily_walks("2027-02", [1, 2, 3, 5, 6])

    assert api.get_challenge(challenge)["value"] == 2


def test_streak_challenge_ignores_days_before_its_start(api):
    api.create_daily_walks("2027-01", [30, 31])
    challenge = api.start_challenge("streak_3")

    api.create_activity(TODAY)

    assert api.get_challenge(challenge)["value"] == 1


def test_running_challenge_cannot_start_twice(api, caregiver_api):
    api.start_challenge("streak_3")

    response = caregiver_api.post_challenge("streak_3")

    assert (response.status_code, response.json()["code"]) == (409, "challenge_already_running")


def test_unknown_code_is_a_field_error(api):
    assert api.post_challenge("walks_1").json()["field_errors"] == {"code": ["invalid_choice"]}


def test_abandoned_challenge_can_start_again(api):
    api.delete_challenge(api.start_challenge("streak_3"))

    assert api.post_challenge("streak_3").status_code == 201


def test_completed_challenge_cannot_be_abandoned(api):
    challenge = api.start_challenge("minutes_120")
    api.create_activity(TODAY, duration_min=120)

    response = api.delete_challenge(challenge)

    assert (response.status_code, response.json()["code"]) == (409, "challenge_already_completed")


def test_expired_challenge_can_be_repeated(api, set_clock):
    api.start_challenge("minutes_120")
    set_clock("2027-02-04T00:00+01:00")

    assert api.start_challenge("minutes_120")["period_start_at"] == "2027-02-03T23:00:00Z"


def test_repeat_on_the_day_of_completion_starts_the_next_day(api):
    api.start_challenge("minutes_120")
    api.create_activity(TODAY, duration_min=120)

    repeat = api.start_challenge("minutes_120")

    assert (repeat["value"], repeat["period_start_at"]) == (0, "2027-02-01T23:00:00Z")


def test_no_day_counts_for_two_attempts(api, set_clock):
    first_attempt = api.start_challenge("minutes_120")
    deciding_walk = api.create_activity(TODAY, duration_min=120)
    set_clock("2027-02-02T18:00+01:00")
    repeat = api.start_challenge("minutes_120")

    api.create_daily_walks("2027-02", [2])
    api.delete_activity(deciding_walk)

    assert [api.get_challenge(attempt)["value"] for attempt in (first_attempt, repeat)] == [0, 45]
