import { renderToString } from 'react-dom/server';
import { CourtSite } from './CourtSite';
import { WORDS, type Language } from './words';

export const renderPage = (language: Language) => `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${WORDS[language].title}</title>
    <link rel="stylesheet" href="/court-site/site.css" />
    <script defer src="/court-site/settings.js"></script>
    <script defer src="/court-site/take-over.js"></script>
    <script defer src="/court-site/in-a-sheet.js"></script>
  </head>
  <body>
    <div id="___gatsby">${renderToString(<CourtSite language={language} />)}</div>
  </body>
</html>`;
