{% extends "core/layout.html" %}

{% block title %}Open Staycall{% endblock %}
{% block heading %}Continue in the app{% endblock %}

{% block content %}
  <p style="margin: 0">Staycall should open by itself. If it doesn’t, tap the button.</p>
  {% include "core/button.html" with url=app_url label="Open Staycall" %}
  <script>
    // Parameters arrive in the fragment, which browsers keep out of requests and so out of logs.
    const link = document.querySelector('a');
    link.href += location.hash.replace('#', '?');
    // Leaving earlier would stop the page from loading on a device without the app.
    addEventListener('load', () => location.replace(link.href));
  </script>
{% endblock %}

{% block footnote %}
  This link works on the phone where Staycall is installed. If your e-mail has a sign-in code, you
  can type that into the app instead.
{% endblock %}
