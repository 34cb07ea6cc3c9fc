def test_consecutive_days_at_the_goal_form_a_streak(api):
    api.create_daily_walks("2027-01", [29, 30, 31])

    assert api.get_latest_streak()["day_count"] == 3


def test_activities_of_any_kind_add_up_to_the_goal(api):
    api.create_activity(duration_min=25)
    api.create_activity(kind="training", duration_min=20)

    assert api.get_latest_streak()["day_count"] == 1


def test_finished_day_below_the_goal_ends_the_streak(api):
    api.create_daily_walks("2027-01", [28, 29, 31])
    api.create_daily_walks("2027-01", [30], duration_min=44)

    assert api.get_latest_streak()["day_count"] == 1


def test_streak_lasts_until_the_end_of_the_next_day(api):
    api.create_daily_walks("2027-01", [31])

    assert api.get_latest_streak()["expires_at"] == "2027-02-01T23:00:00Z"


def test_streak_expires_at_local_midnight_after_a_clock_change(api, set_clock):
    set_clock("2027-03-27T18:00+01:00")
    api.create_daily_walks("2027-03", [27])

    assert api.get_latest_streak()["expires_at"] == "2027-03-28T22:00:00Z"


def test_activity_over_midnight_counts_wholly_for_its_first_day(api):
    api.create_activity("2027-01-30T23:30+01:00", duration_min=120)

    streak = api.get_latest_streak()

    assert (streak["day_count"], streak["expires_at"]) == (1, "2027-01-31T23:00:00Z")


def test_days_follow_the_time_zone_of_the_dog(api):
    api.create_activity("2027-01-29T18:00Z")
    api.create_activity("2027-01-29T23:30Z")

    assert api.get_latest_streak()["day_count"] == 2


def test_back_dated_walk_repairs_the_streak(api):
    api.create_daily_walks("2027-01", [27, 28, 30, 31])

    api.create_daily_walks("2027-01", [29])

    assert api.get_latest_streak()["day_count"] == 5


def test_deleting_a_walk_splits_the_streak(api):
    walks = api.create_daily_walks("2027-01", range(26, 32))

    api.delete_activity(walks[29])

    assert [streak["day_count"] for streak in api.get_summary()["latest_streaks"]] == [2, 3]


def test_deleting_a_walk_shortens_the_longest_streak(api):
    walks = api.create_daily_walks("2027-01", range(26, 32))

    api.delete_activity(walks[29])

    assert api.get_summary()["longest_streak_days"] == 3


def test_shortening_a_walk_splits_the_streak(api):
    walks = api.create_daily_walks("2027-01", [29, 30, 31])

    api.patch_activity(walks[30], duration_min=10)

    assert api.get_latest_streak()["day_count"] == 1


def test_moving_a_walk_updates_both_days(api):
    walks = api.create_daily_walks("2027-01", [27, 28, 30, 31])

    api.patch_activity(walks[27], start_at="2027-01-29T12:00+01:00")

    assert api.get_latest_streak()["day_count"] == 4


def test_past_days_keep_the_goal_that_they_had(api, set_clock):
    api.update_dog(daily_activity_goal_min=30)
    set_clock("2027-02-07T18:00+01:00")
    api.create_daily_walks("2027-02", range(1, 7), duration_min=30)

    api.update_dog(daily_activity_goal_min=60)
    api.create_daily_walks("2027-02", [7], duration_min=60)

    assert api.get_latest_streak()["day_count"] == 7
    assert api.list_badge_codes().count("streak_7") == 1


def test_back_dated_walk_is_measured_against_the_goal_of_its_day(api):
    api.update_dog(daily_activity_goal_min=90)

    api.create_daily_walks("2027-01", [31], duration_min=45)

    assert api.get_latest_streak()["day_count"] == 1


def test_new_goal_applies_to_today(api):
    api.create_activity("2027-02-01T05:00+01:00", duration_min=30)

    api.update_dog(daily_activity_goal_min=30)

    assert api.get_latest_streak()["day_count"] == 1


def test_second_goal_change_of_a_day_leaves_the_past_alone(api):
    api.update_dog(daily_activity_goal_min=10)
    api.update_dog(daily_activity_goal_min=60)

    assert api.get_summary()["past_goals"] == [{"ends_on": "2027-01-31", "goal_min": 45}]


def test_new_time_zone_moves_activities_to_their_new_days(api):
    api.create_activity("2027-01-29T18:00Z")
    api.create_activity("2027-01-29T23:30Z")

    api.update_dog(time_zone="America/New_York")

    streak = api.get_latest_streak()
    assert (streak["day_count"], streak["expires_at"]) == (1, "2027-01-31T05:00:00Z")


def test_walk_dated_tomorrow_leaves_the_running_streak_in_the_summary(api):
    api.create_daily_walks("2027-01", [29, 30, 31])

    api.create_activity("2027-02-02T00:30+01:00")

    assert [(streak["day_count"], streak["start_at"]) for streak in api.get_summary()["latest_streaks"]] == [
        (1, "2027-02-01T23:00:00Z"),
        (3, "2027-01-28T23:00:00Z"),
    ]
