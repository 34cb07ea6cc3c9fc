from uuid import uuid4

import pytest

from tests.activity.dog_api import build_activity
from tests.support.write_contract import (
    WriteRequest,
    assert_delta_matches_snapshot,
    assert_replay_has_no_effect,
)

TODAY = "2027-02-01T05:00+01:00"


@pytest.fixture(
    params=["create", "import", "update", "delete", "start", "repeat", "abandon", "goal", "time zone"]
)
def write_request(request, api):
    api.start_challenge("minutes_120")
    running_challenge = api.start_challenge("streak_3")
    activity = api.create_activity(TODAY, duration_min=120)
    activities, challenges = f"{api.path}/activities", f"{api.path}/challenges"
    return {
        "create": WriteRequest("POST", activities, build_activity(kind="outing", distance_km=4)),
        "import": WriteRequest("POST", activities, build_activity(source="health", note="[health:A-1]")),
        "update": WriteRequest("PATCH", f"{activities}/{activity['id']}", {"duration_min": 10}),
        "delete": WriteRequest("DELETE", f"{activities}/{activity['id']}"),
        "start": WriteRequest("POST", challenges, {"id": str(uuid4()), "code": "walks_20"}),
        "repeat": WriteRequest("POST", challenges, {"id": str(uuid4()), "code": "minutes_120"}),
        "abandon": WriteRequest("DELETE", f"{challenges}/{running_challenge['id']}"),
        "goal": WriteRequest("PATCH", api.path, {"daily_activity_goal_min": 200}),
        "time zone": WriteRequest("PATCH", api.path, {"time_zone": "Europe/Helsinki"}),
    }[request.param]


def test_delta_matches_snapshot(owner_client, write_request):
    assert_delta_matches_snapshot(owner_client, write_request)


def test_replay_has_no_effect(owner_client, write_request):
    assert_replay_has_no_effect(owner_client, write_request)
