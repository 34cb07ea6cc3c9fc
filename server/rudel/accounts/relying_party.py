"""The domain and the apps that passkeys and invite links are bound to."""

from typing import Any
from urllib.parse import urlsplit

from django.conf import settings
from webauthn.helpers import bytes_to_base64url


def get_web_origin() -> str:
    url = urlsplit(settings.PASSKEY_ORIGIN or settings.PUBLIC_URL)
    return f"{url.scheme}://{url.netloc}"


def get_relying_party_id() -> str:
    return str(urlsplit(get_web_origin()).hostname)


def get_allowed_origins() -> list[str]:
    """iOS reports the domain as the origin, Android the hash of the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.ANDROID_CERT_FINGERPRINTS
    ]
    return [get_web_origin(), *android_origins]


def build_apple_association() -> dict[str, Any]:
    app_ids = [f"{settings.APPLE_TEAM_ID}.{settings.APP_ID}"] if settings.APPLE_TEAM_ID else []
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/invite/*"}]}]},
        "webcredentials": {"apps": app_ids},
    }


def build_android_asset_links() -> list[dict[str, Any]]:
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.APP_ID,
                "sha256_cert_fingerprints": [item.upper() for item in settings.ANDROID_CERT_FINGERPRINTS],
            },
        }
    ]
