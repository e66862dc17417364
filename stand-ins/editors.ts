import { html } from './html';
import type { StandInSetup } from './stand-in';

export const SAMPLE_EDITOR = 'editor@example.org';

/** The people behind the console: a sample editor, and an invented office that answers consultations. */
export const editorsStandIn: StandInSetup = (_app, { serverUrl }) => ({
  settings: { EDITOR_EMAILS: SAMPLE_EDITOR, CONSULTATION_CONTACT_NAME: 'Demo Legal Aid' },
  section: {
    title: 'Editors',
    render: () =>
      html`<p>
        Open <a href="${serverUrl}/admin">the editors’ console</a> and sign in as <strong>${SAMPLE_EDITOR}</strong>. The
        code appears with the mail on this page.
      </p>`,
  },
});
