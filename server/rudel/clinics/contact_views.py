from typing import Any

from rudel.clinics.models import Contact
from rudel.clinics.sync_collections import CONTACTS
from rudel.common.errors import LimitReachedError
from rudel.dogs.record_views import RecordViewSet
from rudel.dogs.writes import DogWrite

MAX_CONTACTS_PER_DOG = 20


class ContactViewSet(RecordViewSet[Contact]):
    collection = CONTACTS

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> Contact:
        if Contact.objects.filter(dog=write.dog).count() >= MAX_CONTACTS_PER_DOG:
            raise LimitReachedError("too_many_contacts", limit=MAX_CONTACTS_PER_DOG)
        return write.create_record(Contact, **fields)
