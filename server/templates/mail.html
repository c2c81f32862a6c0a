<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f4f6fb; color: #0b1633; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="margin: 0 0 16px; color: #1746c8; font-size: 22px; font-weight: 800">Kote Nou</p>
      <div style="padding: 24px; border: 1px solid #dde3f0; border-radius: 24px; background: #ffffff">
        <h1 style="margin: 0 0 12px; font-size: 20px">{{ subject }}</h1>
        <p style="margin: 0; white-space: pre-line">{{ body }}</p>
        {% if let Some(code) = code %}
        <p style="margin: 20px 0 0; padding: 16px; border-radius: 14px; background: #e5ecff; font-size: 30px; font-weight: 700; letter-spacing: 3px; text-align: center">{{ code }}</p>
        {% endif %}
      </div>
      <p style="margin: 16px 0 0; color: #4f5b78; font-size: 13px">{{ footer }}</p>
    </div>
  </body>
</html>
