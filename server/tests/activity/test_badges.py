import pytest

from rudel.activity.models import Badge
from tests.activity.dog_api import DogApi
from tests.support.client import UserClient
from tests.support.concurrency import run_concurrently


def test_new_dog_has_no_badge(api):
    assert api.list_badge_codes() == []


@pytest.mark.parametrize(
    ("code", "activity_count", "fields"),
    [
        ("first_walk", 1, {}),
        ("walks_100", 100, {"duration_min": 5}),
        ("trainings_10", 10, {"kind": "training"}),
        ("outings_5", 5, {"kind": "outing"}),
        ("distance_100", 4, {"distance_km": 25}),
        ("distance_500", 20, {"distance_km": 25}),
    ],
)
def test_total_earns_its_badge_at_the_target(api, code, activity_count, fields):
    for _ in range(activity_count - 1):
        api.create_activity(**fields)
    assert code not in api.list_badge_codes()

    api.create_activity(**fields)

    assert code in api.list_badge_codes()


@pytest.mark.parametrize(("code", "day_count"), [("streak_3", 3), ("streak_7", 7), ("streak_30", 30)])
def test_streak_earns_its_badge_on_the_last_day(api, code, day_count):
    api.create_daily_walks("2027-01", range(1, day_count))
    assert code not in api.list_badge_codes()

    api.create_daily_walks("2027-01", [day_count])

    assert code in api.list_badge_codes()


@pytest.mark.parametrize(
    ("start_at", "fields", "expected_codes"),
    [
        ("2027-01-31T03:59+01:00", {}, {"first_walk", "night_owl"}),
        ("2027-01-31T04:00+01:00", {}, {"first_walk", "early_bird"}),
        ("2027-01-31T06:59+01:00", {}, {"first_walk", "early_bird"}),
        ("2027-01-31T07:00+01:00", {}, {"first_walk"}),
        ("2027-01-31T21:59+01:00", {}, {"first_walk"}),
        ("2027-01-31T22:00+01:00", {}, {"first_walk", "night_owl"}),
        ("2027-01-31T06:00+01:00", {"kind": "training"}, set()),
        ("2027-01-31T12:00+01:00", {"kind": "outing", "duration_min": 119}, set()),
        ("2027-01-31T12:00+01:00", {"kind": "outing", "duration_min": 120}, {"big_adventure"}),
    ],
)
def test_single_activity_earns(api, start_at, fields, expected_codes):
    api.create_activity(start_at, **fields)

    assert set(api.list_badge_codes()) == expected_codes


@pytest.mark.parametrize(("caregiver_day", "is_earned"), [(31, True), (30, False)])
def test_team_effort_needs_two_members_on_one_day(api, caregiver_api, caregiver_day, is_earned):
    api.create_daily_walks("2027-01", [31])

    caregiver_api.create_daily_walks("2027-01", [caregiver_day])

    assert ("team_effort" in api.list_badge_codes()) == is_earned


@pytest.mark.parametrize(("code", "challenge_count"), [("first_challenge", 1), ("challenges_5", 5)])
def test_completed_challenges_earn_their_badge(api, code, challenge_count):
    for day in range(1, challenge_count + 1):
        api.create_daily_walks("2027-01", [day], duration_min=120)
        assert code not in api.list_badge_codes()
        api.start_challenge("minutes_120", started_at=f"2027-01-{day:02}T18:00+01:00")

    assert code in api.list_badge_codes()


def test_badge_stays_when_its_activity_is_deleted(api):
    api.delete_activity(api.create_activity())

    assert api.list_badge_codes() == ["first_walk"]


def test_second_streak_earns_no_second_badge(api):
    api.create_daily_walks("2027-01", [1, 2, 3, 5, 6, 7])

    assert api.list_badge_codes().count("streak_3") == 1


def test_milestone_follows_an_edited_distance(api):
    activity = api.create_activity(distance_km=25)

    api.patch_activity(activity, distance_km=2.5)

    assert {"code": "distance_100", "value": 2, "target": 100} in api.get_summary()["milestones"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_writes_award_each_badge_once(owner, dog):
    apis = {day: DogApi(UserClient(owner), dog) for day in range(20, 32)}

    run_concurrently([lambda day=day: apis[day].create_daily_walks("2027-01", [day]) for day in apis])

    assert sorted(Badge.objects.values_list("code", flat=True)) == ["first_walk", "streak_3", "streak_7"]
    assert apis[31].get_latest_streak()["day_count"] == 12
