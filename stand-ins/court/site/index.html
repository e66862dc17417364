<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Court stand-in</title>
    <link rel="stylesheet" href="/court-site/site.css" />
    <script type="module" src="/court-site/page.js"></script>
  </head>
  <body>
    <main></main>
  </body>
</html>
