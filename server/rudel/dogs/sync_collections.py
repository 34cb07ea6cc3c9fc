from typing import Any

from rudel.dogs.collection import Collection
from rudel.dogs.models import Dog, Membership
from rudel.dogs.serializers import DogSerializer, MemberSerializer

DOGS = Collection(
    queryset=Dog.objects.all(), serializer_class=DogSerializer, time_field="created_at", dog_id_field="id"
)
MEMBERS = Collection(
    queryset=Membership.objects.select_related("user"),
    serializer_class=MemberSerializer,
    time_field="joined_at",
)

COLLECTIONS: list[Collection[Any]] = [DOGS, MEMBERS]
