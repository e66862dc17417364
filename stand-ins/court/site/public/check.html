<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Check</title>
    <link rel="stylesheet" href="/court-site/site.css" />
  </head>
  <body>
    <button>I am a person / Soy una persona</button>
    <a href="/court-site/privacy.html" target="_blank">Privacy</a>
    <script>
      document.querySelector('button').addEventListener('click', async (event) => {
        // A script's click does not pass.
        if (!event.isTrusted) return;
        const response = await fetch('/court-site/token', { method: 'POST' });
        parent.postMessage(await response.json(), '*');
      });
    </script>
  </body>
</html>
