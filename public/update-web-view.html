<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Immigration Case Tracker</title>
  </head>
  <body style="margin: 48px 24px; font: 18px/1.5 sans-serif; background: #f4f1f8; color: #221a2e">
    <h1>La aplicación no pudo abrir</h1>
    <p>En Google Play, actualice «Android System WebView» y «Chrome». Después abra la aplicación otra vez.</p>
    <p>Para saber la fecha de su audiencia, llame a la corte: <a href="tel:+18008987180">1-800-898-7180</a>.</p>
    <div lang="en">
      <h1>The app could not open</h1>
      <p>In Google Play, update “Android System WebView” and “Chrome”. Then open the app again.</p>
      <p>For the date of your hearing, call the court: <a href="tel:+18008987180">1-800-898-7180</a>.</p>
    </div>
  </body>
</html>
