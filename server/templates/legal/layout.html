<!doctype html>
<html lang="{{ language.get_code() }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ self.translate_title(page) }} · Kote Nou</title>
    <style>
      :root { --background: #f4f6fb; --card: #fff; --divider: #dde3f0; --foreground: #0b1633; --accent: #1746c8; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #070f24; --card: #101b38; --divider: #233259; --foreground: #eff3fc; --accent: #86abff; }
      }
      body { max-width: 40rem; margin: 0 auto; padding: 16px; background: var(--background); color: var(--foreground); font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: break-word; }
      header, nav { display: flex; flex-wrap: wrap; align-items: center; column-gap: 16px; }
      header { justify-content: space-between; }
      header strong { font-size: 1.25rem; }
      nav a { padding: 10px 0; font-weight: 600; }
      a { color: var(--accent); }
      main { margin: 12px 0; padding: 4px 20px 12px; border: 1px solid var(--divider); border-radius: 24px; background: var(--card); }
      h1 { font-size: 1.6rem; line-height: 1.25; }
      h2 { margin: 1.5em 0 0; font-size: 1.1rem; }
      p, ul, ol { margin: 0.5em 0; }
      ul, ol { padding-left: 1.25em; }
    </style>
  </head>
  <body>
    <header>
      <strong>Kote Nou</strong>
      <nav>
        <a href="?language=ht" lang="ht">Kreyòl</a>
        <a href="?language=fr" lang="fr">Français</a>
        <a href="?language=en" lang="en">English</a>
      </nav>
    </header>
    <main>
      <h1>{{ self.translate_title(page) }}</h1>
      {% match language %}
      {% when Language::En %}{% include "legal/en.html" %}
      {% when Language::Fr %}{% include "legal/fr.html" %}
      {% when Language::Ht %}{% include "legal/ht.html" %}
      {% endmatch %}
      <h2>{{ language.translate("legal.contact") }}</h2>
      <p>{{ operator_name }}<br /><a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
    </main>
    <nav>
      {% for other_page in LegalPage::iter() %}
      <a href="{{ other_page }}?language={{ language.get_code() }}">{{ self.translate_title(&other_page) }}</a>
      {% endfor %}
    </nav>
  </body>
</html>
