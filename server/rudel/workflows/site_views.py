from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from rudel.accounts.relying_party import build_android_asset_links, build_apple_association
from rudel.common.localization import Locale, LocalizedText

INVITE_PAGE_TEXTS = {
    "title": LocalizedText(en="You’re invited to a pack", de="Du bist in ein Rudel eingeladen"),
    "description": LocalizedText(
        en="Look after a dog together: meals, walks and medication in one place.",
        de="Einen Hund gemeinsam betreuen: Futter, Gassi und Medikamente an einem Ort.",
    ),
    "code_label": LocalizedText(en="Your invite code", de="Dein Einladungscode"),
    "open_app": LocalizedText(en="Open in Rudel", de="In Rudel öffnen"),
    "steps_title": LocalizedText(en="Don’t have the app yet?", de="Du hast die App noch nicht?"),
    "install_step": LocalizedText(
        en="Install Rudel and sign up.", de="Installiere Rudel und registriere dich."
    ),
    "join_step": LocalizedText(
        en="Open this link again, or enter the code in the app.",
        de="Öffne diesen Link noch einmal oder gib den Code in der App ein.",
    ),
}


@require_safe
def render_apple_association(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_apple_association())


@require_safe
def render_android_asset_links(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_android_asset_links(), safe=False)


@require_safe
@never_cache
def render_invite_page(request: HttpRequest, code: str) -> HttpResponse:
    """Never looks `code` up: the page would let anyone test codes without a rate limit."""
    is_german = request.headers.get("Accept-Language", "").lower().startswith("de")
    locale = Locale.DE if is_german else Locale.EN
    texts = {name: text.render(locale) for name, text in INVITE_PAGE_TEXTS.items()}
    store_urls = {"App Store": settings.APP_STORE_URL, "Google Play": settings.PLAY_STORE_URL}
    context = {"locale": locale, "code": code.upper(), "store_urls": store_urls, **texts}
    response = render(request, "workflows/invite.html", context)
    response["Content-Security-Policy"] = "default-src 'none'; style-src 'unsafe-inline'"
    return response
