<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="{{ title }}" />
    <meta property="og:description" content="{{ description }}" />
    <title>{{ title }} · Rudel</title>
    <style>
      :root { color-scheme: light dark; --background: #f7f6f0; --text: #1f2823; --muted: #5c665f; --primary: #1d5a43; --soft: #e4f0e8; --on-primary: #ffffff; }
      @media (prefers-color-scheme: dark) { :root { --background: #101713; --text: #f2f5ef; --muted: #a9b7ad; --primary: #8dd2ad; --soft: #203b2c; --on-primary: #0d2419; } }
      body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.45 system-ui, sans-serif; }
      header { padding: 32px 20px 0; border-radius: 0 0 36px 36px; background: #1d5a43; color: #ffffff; text-align: center; }
      header svg { display: block; width: 170px; margin: 20px auto 0; }
      h1 { margin: 8px 0; font-size: 28px; line-height: 1.2; }
      header p { max-width: 340px; margin: 0 auto; }
      main { max-width: 380px; margin: 0 auto; padding: 24px 20px; }
      h2 { margin: 0 0 8px; font-size: 17px; }
      .code { margin: 0; padding: 10px; border-radius: 16px; background: var(--soft); color: var(--primary); font-size: 32px; font-weight: 800; letter-spacing: 0.25em; text-align: center; -webkit-user-select: all; user-select: all; }
      a { display: block; margin: 12px 0 28px; padding: 15px; border-radius: 16px; background: var(--primary); color: var(--on-primary); font-weight: 700; text-align: center; text-decoration: none; }
      ol { margin: 0; padding-left: 22px; color: var(--muted); }
      nav { display: flex; gap: 8px; }
      nav a { flex: 1; margin-bottom: 0; background: var(--soft); color: var(--primary); }
    </style>
  </head>
  <body>
    <header>
      <strong>Rudel</strong>
      <h1>{{ title }}</h1>
      <p>{{ description }}</p>
      {% include "workflows/dog.svg" %}
    </header>
    <main>
      <h2>{{ code_label }}</h2>
      <p class="code">{{ code }}</p>
      <a href="rudel://invite/{{ code }}">{{ open_app }}</a>
      <h2>{{ steps_title }}</h2>
      <ol>
        <li>{{ install_step }}</li>
        <li>{{ join_step }}</li>
      </ol>
      <nav>
        {% for name, url in store_urls.items %}{% if url %}<a href="{{ url }}" rel="noreferrer">{{ name }}</a>{% endif %}{% endfor %}
      </nav>
    </main>
  </body>
</html>
