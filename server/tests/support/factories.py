import factory
from factory.django import DjangoModelFactory

from rudel.accounts.models import User
from rudel.dogs.models import Membership
from rudel.workflows.dogs import create_dog


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")


def create_test_dog(owner, **fields):
    defaults = {"name": "Bruno", "sex": "male", "time_zone": "Europe/Berlin"}
    return create_dog(owner=owner, fields=defaults | fields)


def add_caregiver(dog, user, **fields):
    return Membership.objects.create(dog=dog, user=user, role=Membership.Role.CAREGIVER, **fields)


def add_caregivers(dog, count):
    for user in UserFactory.create_batch(count):
        add_caregiver(dog, user)
