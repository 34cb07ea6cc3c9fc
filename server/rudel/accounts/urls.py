from django.urls import path

from rudel.accounts import passkey_views, views

urlpatterns = [
    path("auth/code", views.SendCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("auth/passkeys", passkey_views.PasskeyListView.as_view()),
    path("auth/passkeys/<uuid:id>", passkey_views.PasskeyView.as_view()),
    path("auth/passkeys/registration-options", passkey_views.RegistrationOptionsView.as_view()),
    path("auth/passkeys/sign-in-options", passkey_views.SignInOptionsView.as_view()),
    path("auth/passkeys/sign-in", passkey_views.PasskeySignInView.as_view()),
    path("me/devices", views.DeviceListView.as_view()),
    path("me/devices/<uuid:id>", views.DeviceView.as_view()),
]
