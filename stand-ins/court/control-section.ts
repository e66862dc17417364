import { actionButton, html } from '../html';
import type { HearingMove } from './hearing-moves';
import type { CourtRecords } from './records';

const MOVE_LABELS: Record<HearingMove, string> = {
  earlier: 'Two weeks earlier',
  later: 'Two weeks later',
  newJudge: 'New judge',
  online: 'Online',
  inPerson: 'In person',
  dropped: 'Drop it',
};

const FORM = '/control/court';

function hearingControls({ aNumber, name, schedule }: ReturnType<CourtRecords['hearings']>[number]) {
  if (!schedule)
    return html`<h3>${name} (${aNumber})</h3>
      <p>The court lists no hearing.</p>`;
  const isOnline = schedule.HearingMedium === 'C';
  const moves = Object.entries(MOVE_LABELS).filter(([move]) => move !== (isOnline ? 'online' : 'inPerson'));
  return html`<h3>${name} (${aNumber})</h3>
    <p>
      ${schedule.AdjDate?.slice(0, 10)} at ${schedule.AdjTime}, ${isOnline ? 'online' : 'in person'}, before Judge
      ${schedule.IJ_Name}
    </p>
    <div>${moves.map(([move, label]) => html`${actionButton(FORM, label, { aNumber, move })} `)}</div>`;
}

export function controlSection(records: CourtRecords) {
  const isRefusing = records.directReply !== 'answer';
  return html`<p>Change a hearing here, then pull down the app's list or tap “Check now”.</p>
    ${records.hearings().map(hearingControls)}
    <h3>Direct requests</h3>
    <p>
      The real court refuses a request that has no CAPTCHA. A phone then shows <a href="/en/">the court's page</a>,
      which a browser cannot read. This stand-in is <strong>${isRefusing ? 'refusing' : 'answering'}</strong> them.
    </p>
    <div>
      ${actionButton(FORM, isRefusing ? 'Answer them' : 'Refuse them', { directReply: isRefusing ? 'answer' : 'captcha' })}
      ${actionButton(FORM, 'Put everything back', { reset: 'all' })}
    </div>`;
}
