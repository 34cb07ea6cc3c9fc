from rudel.dogs.models import Membership
from rudel.dogs.record_views import ReadOnlyRecordViewSet
from rudel.dogs.sync_collections import MEMBERS


class MemberViewSet(ReadOnlyRecordViewSet[Membership]):
    collection = MEMBERS
