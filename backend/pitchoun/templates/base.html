<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#D6EBF7">
    <title>{% block title %}{% endblock %} · Pitchoun</title>
    <meta property="og:site_name" content="Pitchoun">
    <meta property="og:title" content="{{ self.title() }}">
    <meta property="og:description" content="{% block description %}{{ translate('page.tagline') }}{% endblock %}">
    <meta property="og:image" content="{{ public_url }}{{ url_for('static', filename='link-preview.png') }}">
    <link rel="icon" href="{{ url_for('static', filename='mascot.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}">
  </head>
  <body>
    <header class="scene">
      <img src="{{ url_for('static', filename='mascot.svg') }}" alt="" width="112" height="112">
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
      {% if app_url %}<a class="button primary" href="{{ app_url }}">{{ translate('page.open_app') }}</a>{% endif %}
      {% if app_store_url %}<a class="button" href="{{ app_store_url }}">{{ translate('page.app_store') }}</a>{% endif %}
      {% if play_store_url %}<a class="button" href="{{ play_store_url }}">{{ translate('page.play_store') }}</a>{% endif %}
    </main>
    <footer>
      <p><strong>Pitchoun</strong><br>{{ translate('page.tagline') }}</p>
      {% block credit %}{% endblock %}
    </footer>
  </body>
</html>
