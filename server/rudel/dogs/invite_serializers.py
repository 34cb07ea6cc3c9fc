import re
from typing import Any

from rest_framework import serializers

from rudel.common.fields import IdField, PlainDateField
from rudel.common.limits import MAX_DOGS_PER_USER
from rudel.common.serializers import ModelSerializer, Serializer
from rudel.dogs.invites import CODE_LENGTH, get_invite_url
from rudel.dogs.models import Dog, Invite


class InviteCodeField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", super().to_internal_value(data)).upper()
        if not re.fullmatch(rf"[A-Z0-9]{{{CODE_LENGTH}}}", code):
            message = f"An invite code has {CODE_LENGTH} letters and digits."
            raise serializers.ValidationError(message, code="invalid")
        return code


class InviteCreationSerializer(Serializer):
    id = IdField(required=False)
    ends_on = PlainDateField(required=False, allow_null=True)
    other_dog_ids = serializers.ListField(
        child=IdField(),
        required=False,
        max_length=MAX_DOGS_PER_USER,
        help_text="Further dogs of the same owner that the code joins.",
    )


class InvitedDogSerializer(ModelSerializer[Dog]):
    class Meta:
        model = Dog
        fields = ["id", "name"]
        read_only_fields = fields


class InviteSerializer(ModelSerializer[Invite]):
    dog_ids = serializers.PrimaryKeyRelatedField[Dog](source="dogs", many=True, read_only=True)
    url = serializers.SerializerMethodField()

    class Meta:
        model = Invite
        fields = ["id", "dog_ids", "code", "url", "ends_on", "created_at", "expires_at"]
        read_only_fields = fields

    def get_url(self, invite: Invite) -> str:
        return get_invite_url(invite)


class OpenInvitesSerializer(Serializer):
    next = serializers.URLField(allow_null=True, help_text="Always null: all open invites fit one page.")
    results = InviteSerializer(many=True)


class InviteCodeSerializer(Serializer):
    code = InviteCodeField()


class InviteOfferSerializer(Serializer):
    owner_id = serializers.UUIDField(source="invite.created_by_id")
    owner_name = serializers.CharField(source="invite.created_by.display_name")
    ends_on = serializers.DateField(source="invite.ends_on", allow_null=True)
    dogs = InvitedDogSerializer(many=True)
    new_dogs = InvitedDogSerializer(many=True, help_text="The dogs that the user is not a member of yet.")
