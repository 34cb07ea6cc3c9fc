from uuid import uuid4


class ScheduleClient:
    """One member's requests to a dog's routines, medications and tasks."""

    def __init__(self, client, dog):
        self.client = client
        self.path = f"/dogs/{dog.id}"

    def post(self, path, **fields):
        return self.client.post(f"{self.path}/{path}", {"id": str(uuid4()), **fields})

    def patch(self, collection, record, **fields):
        return self.client.patch(f"{self.path}/{collection}/{record['id']}", fields)

    def delete(self, collection, record):
        return self.client.delete(f"{self.path}/{collection}/{record['id']}")

    def get(self, collection, record):
        return self.client.get(f"{self.path}/{collection}/{record['id']}").json()

    def list_records(self, collection, **filters):
        """Returns up to one page of records, from the oldest to the newest."""
        return self.client.get(f"{self.path}/{collection}", filters).json()["results"][::-1]

    def list_tasks(self, due_on=None):
        return [task for task in self.list_records("tasks") if due_on in (None, task["due_on"])]

    def list_due_dates(self):
        return [task["due_on"] for task in self.list_tasks()]

    def get_task(self, due_on):
        (task,) = self.list_tasks(due_on)
        return task

    def post_routine(self, **fields):
        defaults = {"title": "Dinner", "category": "feeding", "rrule": "FREQ=DAILY", "time": "19:00"}
        return self.post("routines", **(defaults | fields))

    def post_medication(self, **fields):
        defaults = {"name": "Prednisolone", "dose": "10 mg", "times": ["07:00"]}
        return self.post("medications", **(defaults | fields))

    def post_task(self, **fields):
        return self.post("tasks", **({"title": "Groomer", "category": "appointment"} | fields))

    def create_routine(self, **fields):
        return get_created_record(self.post_routine(**fields))

    def create_medication(self, **fields):
        return get_created_record(self.post_medication(**fields))

    def create_task(self, **fields):
        return get_created_record(self.post_task(**fields))

    def complete(self, task, done_at="2100-01-01T00:00Z", **fields):
        """The server clamps the default `done_at` to now."""
        return self.post(f"tasks/{task['id']}/complete", done_at=done_at, **fields)

    def skip(self, task, done_at="2100-01-01T00:00Z"):
        return self.post(f"tasks/{task['id']}/skip", done_at=done_at)

    def reopen(self, task):
        """Names the completions that `task` had when it was read."""
        completion_ids = [completion["id"] for completion in task["completions"]]
        return self.post(f"tasks/{task['id']}/reopen", completion_ids=completion_ids)

    def give_dose(self, medication, done_at, **fields):
        return self.post(f"medications/{medication['id']}/doses", done_at=done_at, **fields)


def get_created_record(response):
    assert response.status_code == 201, response.json()
    return response.json()
