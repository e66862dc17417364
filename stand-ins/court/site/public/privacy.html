<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy</title>
    <link rel="stylesheet" href="/court-site/site.css" />
  </head>
  <body>
    <h1>Privacy</h1>
    <p>The real check links to its maker’s privacy policy, which opens in a window of its own, as this did.</p>
  </body>
</html>
