"""Routes outside /api/v1."""

from django.urls import path, re_path

from rudel.dogs.invites import CODE_LENGTH
from rudel.workflows import site_views

urlpatterns = [
    path(".well-known/apple-app-site-association", site_views.render_apple_association),
    path(".well-known/assetlinks.json", site_views.render_android_asset_links),
    re_path(rf"^invite/(?P<code>[A-Za-z0-9]{{{CODE_LENGTH}}})/?$", site_views.render_invite_page),
]
