from uuid import uuid4


def build_activity(start_at="2027-01-31T12:00+01:00", **fields):
    return {"id": str(uuid4()), "kind": "walk", "start_at": start_at, "duration_min": 45} | fields


class DogApi:
    """One member's requests about one dog."""

    def __init__(self, client, dog):
        self.client = client
        self.path = f"/dogs/{dog.id}"
        self.dog_id = str(dog.id)

    def post_activity(self, *args, **fields):
        return self.client.post(f"{self.path}/activities", build_activity(*args, **fields))

    def create_activity(self, *args, **fields):
        response = self.post_activity(*args, **fields)
        assert response.status_code == 201, response.json()
        return response.json()

    def create_daily_walks(self, month, days, **fields):
        """Logs a walk at noon on each of `days` of `month` (YYYY-MM), and returns the walks by day."""
        return {day: self.create_activity(f"{month}-{day:02}T12:00+01:00", **fields) for day in days}

    def patch_activity(self, activity, **fields):
        return self.client.patch(f"{self.path}/activities/{activity['id']}", fields)

    def delete_activity(self, activity):
        assert self.client.delete(f"{self.path}/activities/{activity['id']}").status_code == 204

    def update_dog(self, **fields):
        assert self.client.patch(self.path, fields).status_code == 200

    def post_challenge(self, code, **fields):
        return self.client.post(f"{self.path}/challenges", {"id": str(uuid4()), "code": code} | fields)

    def start_challenge(self, code, **fields):
        response = self.post_challenge(code, **fields)
        assert response.status_code == 201, response.json()
        return response.json()

    def get_challenge(self, challenge):
        return self.client.get(f"{self.path}/challenges/{challenge['id']}").json()

    def delete_challenge(self, challenge):
        return self.client.delete(f"{self.path}/challenges/{challenge['id']}")

    def list_records(self, collection):
        return self.client.get(f"{self.path}/{collection}").json()["results"]

    def list_badge_codes(self):
        return [badge["code"] for badge in self.list_records("badges")]

    def get_summary(self):
        dogs = self.client.post("/sync", {}).json()["dogs"]
        [summary] = next(dog for dog in dogs if dog["id"] == self.dog_id)["records"]["activity_summaries"]
        return summary

    def get_latest_streak(self):
        return self.get_summary()["latest_streaks"][0]
