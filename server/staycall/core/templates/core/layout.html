{# Tables and inline styles, because mail clients drop most other layout. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0f1729 !important; }
        .card { background: #1a2436 !important; border-color: #313d52 !important; }
        .inset { background: #243044 !important; }
        .text { color: #f8fafc !important; }
        .muted { color: #9aa8bc !important; }
        .accent { color: #ff9a5c !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f3f5f9">
    <table role="presentation" width="100%" style="max-width: 520px; margin: 0 auto; padding: 32px 16px; font: 16px/24px 'DM Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
      <tr>
        <td class="text" style="padding: 0 4px 16px; color: #0f1729; font-size: 26px; font-weight: 800">stay<span class="accent" style="color: #b93c0b">call</span></td>
      </tr>
      <tr>
        <td class="card text" style="padding: 28px 24px; background: #ffffff; border: 1px solid #e1e7ef; border-radius: 20px; color: #0f1729; overflow-wrap: anywhere">
          <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">{% block heading %}{% endblock %}</h1>
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td class="muted" style="padding: 16px 4px; color: #57657a; font-size: 13px; line-height: 18px">{% block footnote %}{% endblock %}</td>
      </tr>
    </table>
  </body>
</html>
