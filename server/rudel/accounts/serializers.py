import re
import unicodedata
from typing import Any

from rest_framework import serializers

from rudel.accounts.models import Device, Passkey, User
from rudel.common.fields import IdField
from rudel.common.localization import Locale
from rudel.common.serializers import ModelSerializer, Serializer


class EmailAddressField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return unicodedata.normalize("NFC", super().to_internal_value(data).lower())


class EmailCodeField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        digits = re.sub(r"[\s-]", "", super().to_internal_value(data))
        if not re.fullmatch(r"[0-9]{6}", digits):
            raise serializers.ValidationError("A sign-in code has 6 digits.", code="invalid")
        return digits


class UserSerializer(ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "email", "display_name", "locale", "created_at"]
        read_only_fields = ["id", "email", "created_at"]
        extra_kwargs = {"display_name": {"allow_blank": False}}


class SessionSerializer(Serializer):
    token = serializers.CharField()
    user = UserSerializer()


class SendCodeSerializer(Serializer):
    email = EmailAddressField()
    locale = serializers.ChoiceField(Locale.choices, required=False)


class SignInSerializer(Serializer):
    device_name = serializers.CharField(max_length=80, allow_blank=True, required=False)
    locale = serializers.ChoiceField(Locale.choices, required=False)


class VerifyCodeSerializer(SignInSerializer):
    email = EmailAddressField()
    code = EmailCodeField()


class DeviceSerializer(ModelSerializer[Device]):
    is_current = serializers.SerializerMethodField()

    class Meta:
        model = Device
        fields = ["id", "name", "created_at", "last_seen_at", "is_current"]

    def get_is_current(self, device: Device) -> bool:
        return bool(device.id == self.context["current_device_id"])


class PasskeySerializer(ModelSerializer[Passkey]):
    class Meta:
        model = Passkey
        fields = ["id", "name", "created_at", "last_used_at"]


class PasskeyOptionsSerializer(Serializer):
    challenge_id = serializers.UUIDField()
    options = serializers.DictField(help_text="WebAuthn options in their JSON form.")


class PasskeyCredentialSerializer(Serializer):
    challenge_id = IdField()
    credential = serializers.DictField(help_text="A WebAuthn credential in its JSON form.")


class PasskeySignInSerializer(PasskeyCredentialSerializer, SignInSerializer):
    pass
