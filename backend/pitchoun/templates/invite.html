{% extends "base.html" %}

{% block title -%}
  {%- if not game.organizer -%}
    {{ translate('invite.title_without_organizer') }}
  {%- else -%}
    {{ translate('invite.title' if state == 'open' else 'invite.title_closed', organizer=game.organizer.display_name) }}
  {%- endif -%}
{%- endblock %}

{% block description %}{{ start }} · {{ game.field.name }} · {{ translate('states.' ~ state) }}{% endblock %}

{% block content %}
  <p class="chip {{ state }}">{{ translate('states.' ~ state) }}</p>
  <dl class="card">
    <div>
      <dt>{{ translate('invite.when') }}</dt>
      <dd class="headline start">{{ start }}</dd>
    </div>
    <div>
      <dt>{{ translate('invite.where') }}</dt>
      <dd class="headline">{{ game.field.name }}</dd>
      <dd>{{ game.field.address }}</dd>
      <dd><a class="button small" href="{{ directions_url }}">{{ translate('invite.directions') }}</a></dd>
    </div>
    <div>
      <dt>{{ translate('invite.level') }}</dt>
      <dd class="headline">{{ translate('levels.' ~ game.level) }}</dd>
    </div>
    {% if state in ('open', 'full') %}
      <div>
        <dt>{{ translate('invite.players') }}</dt>
        <dd class="headline">{{ translate('invite.spots_' ~ {0: 'none', 1: 'one'}.get(game.spots_left, 'other'), count=game.spots_left, total=game.max_players) }}</dd>
      </div>
    {% endif %}
  </dl>
  {% if state in ('open', 'full') and game.organizer %}
    <p class="notice">
      <strong>{{ translate('invite.no_spot_title') }}</strong>
      {% if state == 'open' %}{{ translate('invite.no_spot_body', organizer=game.organizer.display_name) }}{% endif %}
    </p>
  {% endif %}
{% endblock %}

{% block credit %}
  {% if game.field.source == 'osm' %}<p>{{ translate('invite.osm_credit') }}</p>{% endif %}
{% endblock %}
