from uuid import UUID

from rudel.notifications.senders import DeviceQueueSender, PushSubject


class FailOnceSender(DeviceQueueSender):
    """Fails the first attempt of each push in this process, to show that the worker retries."""

    failed_pushes: set[tuple[UUID, PushSubject]] = set()

    def send(self, user_id: UUID, title: str, body: str, subject: PushSubject) -> None:
        if (user_id, subject) not in self.failed_pushes:
            self.failed_pushes.add((user_id, subject))
            raise ConnectionError(f"Simulated failure of the first attempt for user {user_id}")
        super().send(user_id, title, body, subject)
