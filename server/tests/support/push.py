from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    title: str
    body: str
    kind: str


class RecordingPushSender:
    """The `sent_pushes` fixture resets and returns `pushes`."""

    pushes: list[SentPush] = []

    def send(self, user_id, title, body, subject):
        self.pushes.append(SentPush(user_id, title, body, subject.kind))


class FailingPushSender:
    def send(self, user_id, title, body, subject):
        raise ConnectionError("The push gateway is unreachable")
