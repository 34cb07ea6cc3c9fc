from typing import Any

from rudel.clinics.models import Contact
from rudel.clinics.serializers import ContactSerializer
from rudel.dogs.collection import Collection

CONTACTS = Collection(
    queryset=Contact.objects.all(), serializer_class=ContactSerializer, time_field="created_at"
)

COLLECTIONS: list[Collection[Any]] = [CONTACTS]
