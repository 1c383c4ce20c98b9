{% extends "base.html" %}

{% block title %}{{ translate('referral.title', name=referrer.display_name) }}{% endblock %}

{% block content %}
  <dl class="card centered">
    <div>
      <dt>{{ translate('referral.code_label') }}</dt>
      <dd class="code">{{ referrer.referral_code }}</dd>
      <dd>{{ translate('referral.code_hint') }}</dd>
    </div>
  </dl>
{% endblock %}
