from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rudel.accounts.authentication import get_device
from rudel.common.serializers import validate_input
from rudel.dogs.collection import SNAPSHOT_WINDOW
from rudel.notifications.models import DeviceNotification
from rudel.notifications.serializers import NotificationSerializer
from rudel.sync.pull import pull_dogs
from rudel.sync.serializers import SyncResponseSerializer, SyncSerializer


class SyncView(APIView):
    @extend_schema(request=SyncSerializer, responses=SyncResponseSerializer)
    def post(self, request: Request) -> Response:
        device = get_device(request)
        fields = validate_input(SyncSerializer, request.data)

        queue = DeviceNotification.objects.filter(device=device)
        if acknowledged_ids := fields.get("acknowledged_notification_ids"):
            queue.filter(id__in=acknowledged_ids).delete()
        # Read before the records, so that no notification announces a change that the response lacks.
        notifications = list(queue.order_by("created_at"))

        window_start = timezone.now() - SNAPSHOT_WINDOW
        pulls = pull_dogs(user=device.user, cursors=fields.get("cursors", {}), window_start=window_start)
        dog_ids = {pull.id for pull in pulls}
        visible_notifications = [item for item in notifications if item.dog_id in dog_ids]
        return Response(
            {
                "dogs": [pull.to_dict() for pull in pulls],
                "notifications": NotificationSerializer(visible_notifications, many=True).data,
                "window_start": window_start,
            }
        )
