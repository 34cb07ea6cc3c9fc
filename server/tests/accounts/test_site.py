import pytest


def test_apple_association_names_the_app_for_links_and_passkeys(client, settings):
    settings.APPLE_TEAM_ID = "TEAM123456"

    assert client.get("/.well-known/apple-app-site-association").json() == {
        "applinks": {"details": [{"appIDs": ["TEAM123456.app.rudel"], "components": [{"/": "/invite/*"}]}]},
        "webcredentials": {"apps": ["TEAM123456.app.rudel"]},
    }


def test_asset_links_name_the_app_and_its_certificates(client, settings):
    settings.ANDROID_CERT_FINGERPRINTS = ["ab:cd"]

    (statement,) = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.rudel",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
    assert "delegate_permission/common.get_login_creds" in statement["relation"]


def test_invite_page_shows_the_code_and_opens_the_app_without_a_database(client):
    page = client.get("/invite/k7m4qx").text

    assert ">K7M4QX<" in page
    assert 'href="rudel://invite/K7M4QX"' in page


@pytest.mark.parametrize(
    ("language", "title"), [("de-AT,de;q=0.9", "In Rudel öffnen"), ("fr", "Open in Rudel")]
)
def test_invite_page_follows_the_browser_language(client, language, title):
    assert title in client.get("/invite/K7M4QX", headers={"Accept-Language": language}).text


def test_invite_page_links_only_the_configured_store(client, settings):
    settings.APP_STORE_URL = "https://apps.example/rudel"

    page = client.get("/invite/K7M4QX").text

    assert '<a href="https://apps.example/rudel" rel="noreferrer">App Store</a>' in page
    assert "Google Play" not in page


def test_invite_page_rejects_anything_but_a_code(client):
    assert client.get("/invite/<b>Hi").status_code == 404
