{% extends "core/layout.html" %}

{% block title %}{{ mail.subject }}{% endblock %}
{% block heading %}{{ mail.heading }}{% endblock %}

{% block content %}
  {% for paragraph in mail.paragraphs %}
    <p style="margin: 0 0 12px">{{ paragraph|linebreaksbr }}</p>
  {% endfor %}
  {% if mail.details %}
    <table role="presentation" width="100%" class="inset" style="margin-top: 20px; padding: 10px 16px; background: #f3f5f9; border-radius: 14px; font-size: 15px">
      {% for label, value in mail.details %}
        <tr>
          <td class="muted" style="padding: 4px 16px 4px 0; color: #57657a; vertical-align: top; white-space: nowrap">{{ label }}</td>
          <td class="text" style="padding: 4px 0; color: #0f1729; font-weight: 600; text-align: right">{{ value|linebreaksbr }}</td>
        </tr>
      {% endfor %}
    </table>
  {% endif %}
  {% if mail.action %}
    {% include "core/button.html" with url=mail.action.url label=mail.action.label %}
  {% endif %}
  {% if mail.code %}
    <p class="muted" style="margin: 24px 0 8px; color: #57657a; text-align: center">Or enter this code in the app</p>
    <p class="inset" style="margin: 0; padding: 16px; background: #f3f5f9; border-radius: 14px; font-size: 32px; font-weight: 800; letter-spacing: 8px; line-height: 40px; text-align: center">{{ mail.code }}</p>
  {% endif %}
{% endblock %}

{% block footnote %}{{ mail.footnote }}{% endblock %}
