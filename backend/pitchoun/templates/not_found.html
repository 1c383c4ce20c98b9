{% extends "base.html" %}

{% block title %}{{ translate('not_found.title') }}{% endblock %}

{% block content %}
  <p class="centered">{{ translate('not_found.body') }}</p>
{% endblock %}
