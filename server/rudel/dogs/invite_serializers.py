import re
from typing import Any

from rest_framework import serializers

from rudel.common.fields import IdField
from rudel.common.serializers import ModelSerializer, Serializer
from rudel.dogs.invites import CODE_LENGTH, get_invite_url
from rudel.dogs.models import Invite


class InviteCodeField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", super().to_internal_value(data)).upper()
        if not re.fullmatch(rf"[A-Z0-9]{{{CODE_LENGTH}}}", code):
            message = f"An invite code has {CODE_LENGTH} letters and digits."
            raise serializers.ValidationError(message, code="invalid")
        return code


class InviteSerializer(ModelSerializer[Invite]):
    id = IdField(required=False)
    dog_id = serializers.UUIDField(read_only=True)
    url = serializers.SerializerMethodField()

    class Meta:
        model = Invite
        fields = ["id", "dog_id", "code", "url", "ends_on", "created_at", "expires_at"]
        read_only_fields = ["code", "created_at", "expires_at"]

    def get_url(self, invite: Invite) -> str:
        return get_invite_url(invite)


class OpenInvitesSerializer(Serializer):
    next = serializers.URLField(allow_null=True, help_text="Always null: all open invites fit one page.")
    results = InviteSerializer(many=True)


class AcceptInviteSerializer(Serializer):
    code = InviteCodeField()
