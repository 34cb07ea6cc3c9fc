from rudel.clinics.models import Contact
from rudel_dev.seeds.household import Household

CONTACTS = [
    {
        "kind": Contact.Kind.VET,
        "name": "Sample Practice Altstadt",
        "phone": "040 66969 101",
        "address": "Musterstraße 1, 20095 Hamburg",
        "lat": 53.5562,
        "lng": 10.0018,
    },
    {
        "kind": Contact.Kind.EMERGENCY,
        "name": "Sample Animal Hospital",
        "phone": "040 66969 112",
        "address": "Musterallee 24, 22085 Hamburg",
        "lat": 53.5722,
        "lng": 10.0235,
    },
]


def seed_contacts(household: Household) -> None:
    Contact.objects.bulk_create(Contact(dog=dog, **fields) for dog in household.dogs for fields in CONTACTS)
