from django.urls import path

from rudel.notifications.views import PushTokenView

urlpatterns = [path("me/push-token", PushTokenView.as_view())]
