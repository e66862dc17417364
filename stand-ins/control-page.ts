import { Eta } from 'eta';
import { packageFile } from '../server/services/package-files';
import { html } from './html';
import type { StandIn } from './stand-in';

const templates = new Eta({ views: packageFile('server/views') });

export function controlPage(standIns: StandIn[], serverUrl: string): string {
  const sections = standIns.flatMap(({ section }) => section ?? []);
  const anchor = (title: string) => title.toLowerCase().replace(/\W+/g, '-');
  const body = html`<h1>Demo controls</h1>
    <p>
      This page plays the outside world for <a href="${serverUrl}">the demo</a>. Nothing here is real, and nothing
      leaves this computer.
    </p>
    <nav>${sections.map(({ title }) => html`<a href="#${anchor(title)}">${title}</a> · `)}<a href="/">Reload</a></nav>
    ${sections.map(
      ({ title, render }) =>
        html`<section class="sheet" id="${anchor(title)}">
          <h2>${title}</h2>
          ${render()}
        </section>`,
    )}`;
  return templates.render('page', { language: 'en', title: 'Demo controls', body: body.markup });
}
