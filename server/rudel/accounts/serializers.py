from rudel.accounts.models import User
from rudel.common.serializers import ModelSerializer


class UserSerializer(ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "email", "display_name", "locale", "created_at"]
        read_only_fields = ["id", "email", "created_at"]
        extra_kwargs = {"display_name": {"allow_blank": False}}
