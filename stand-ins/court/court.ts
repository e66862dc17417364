import staticFiles from '@fastify/static';
import { z } from 'zod';
import nationalities from '../../data/nationalities.json';
import type { App } from '../../server/interfaces/http';
import { packageFile } from '../../server/services/package-files';
import type { StandInSetup } from '../stand-in';
import { controlSection } from './control-section';
import { HEARING_MOVES, type HearingMove } from './hearing-moves';
import { CourtRecords, DIRECT_REPLIES } from './records';

const aNumber = z.string().regex(/^\d{9}$/);
const move = z.enum(Object.keys(HEARING_MOVES) as HearingMove[]);
const directReply = z.enum(DIRECT_REPLIES);

const lookupSchema = {
  querystring: z.object({ alienNumber: z.string().default(''), natCode: z.string().default('') }),
  headers: z.looseObject({ 'captcha-token': z.string().optional() }),
};

const replySchema = {
  params: z.object({ aNumber }),
  body: z.object({ status: z.int().min(200).max(599), body: z.unknown() }),
};

const formSchema = {
  body: z.union([z.object({ aNumber, move }), z.object({ directReply }), z.object({ reset: z.string() })]),
};

function addApi(app: App, records: CourtRecords) {
  app.get('/api/Case/GetCaseInfo', { schema: lookupSchema }, ({ query, headers }, reply) => {
    const lookup = { aNumber: query.alienNumber, nationality: query.natCode, token: headers['captcha-token'] };
    const { status, body } = records.answer(lookup);
    reply.code(status).header('cache-control', 'no-store');
    if (typeof body === 'string') return reply.type('text/html; charset=utf-8').send(body);
    return reply.type('application/json; charset=utf-8').send(JSON.stringify(body));
  });
}

async function addSite(app: App, records: CourtRecords) {
  await app.register(staticFiles, { root: packageFile('stand-ins/court/site'), prefix: '/court-site/' });
  for (const path of ['/en/', '/es/', '/en/caseInformation', '/es/caseInformation']) {
    app.get(path, (_request, reply) => reply.sendFile('index.html'));
  }
  app.get('/court-site/nationalities', () =>
    nationalities
      .filter(({ active }) => active)
      .map(({ code, courtName }) => ({ code, label: `${courtName} (${code})` }))
      .sort((one, other) => one.label.localeCompare(other.label)),
  );
  app.post('/court-site/token', () => ({ token: records.issueToken() }));
}

function addControls(app: App, records: CourtRecords) {
  const state = () => ({ directReply: records.directReply, lookups: records.lookups });

  app.get('/control/court', state);

  app.put('/control/court', { schema: { body: z.object({ directReply }) } }, ({ body }) => {
    records.directReply = body.directReply;
    return state();
  });

  app.delete('/control/court', () => {
    records.reset();
    return state();
  });

  app.put('/control/court/:aNumber', { schema: replySchema }, ({ params, body }) => {
    records.setReply(params.aNumber, { status: body.status, body: body.body });
    return body;
  });

  app.post('/control/court/:aNumber/:move', { schema: { params: z.object({ aNumber, move }) } }, ({ params }, reply) =>
    records.moveHearing(params.aNumber, params.move)
      ? reply.send({ move: params.move })
      : reply.code(409).send({ message: 'That case has no hearing to move' }),
  );

  // The control page's buttons.
  app.post('/control/court', { schema: formSchema }, ({ body }, reply) => {
    if ('move' in body) records.moveHearing(body.aNumber, body.move);
    else if ('directReply' in body) records.directReply = body.directReply;
    else records.reset();
    return reply.redirect('/#court', 303);
  });
}

/** EOIR's Automated Case Information: its API, its page, and their refusals. */
export const courtStandIn: StandInSetup = async (app, { dataDir }) => {
  const records = new CourtRecords(dataDir);
  addApi(app, records);
  await addSite(app, records);
  addControls(app, records);
  return { section: { title: 'Court', render: () => controlSection(records) } };
};
