from uuid import UUID

from rudel.accounts.models import User
from rudel.common.errors import ApiError
from rudel.dogs.models import Membership


class DogNotFoundError(ApiError):
    """Also raised for a non-member, so that the response does not reveal which dogs exist."""

    def __init__(self, dog_id: UUID) -> None:
        super().__init__(404, "dog_not_found", f"Dog {dog_id} was not found.")


def get_active_memberships(dog_id: UUID) -> list[Membership]:
    return list(Membership.objects.filter_active().filter(dog_id=dog_id).select_related("dog"))


def select_membership(
    memberships: list[Membership], *, user: User, dog_id: UUID, owner_only: bool = False
) -> Membership:
    """Returns the membership of `user` among the dog's active `memberships`, or raises 404 or 403."""
    membership = next((item for item in memberships if item.user_id == user.id), None)
    if membership is None:
        raise DogNotFoundError(dog_id)
    if owner_only and membership.role != Membership.Role.OWNER:
        raise ApiError(403, "owner_only", f"Only the owner of dog {dog_id} may do this.")
    return membership


def get_membership(*, user: User, dog_id: UUID, owner_only: bool = False) -> Membership:
    """Authorizes a read. The returned membership has its dog loaded."""
    return select_membership(get_active_memberships(dog_id), user=user, dog_id=dog_id, owner_only=owner_only)
