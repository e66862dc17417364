import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { LINKED_GUIDES } from '../../../src/interfaces/article';
import { packageFile } from '../package-files';
import { readStartingLibrary } from './starting-library';

/** Claims that could cost a reader the case, and Spanish words that are commonly misread. */
const UNSAFE = {
  en: [
    /follow the notice|notice prevails|count more than the website/i,
    /order is generally not carried out/i,
    /if you have been warned/i,
    /not always good news/i,
    /your application (is )?rejected/i,
    /take[^.]+wire transfers/i,
    /give up your original/i,
    /stops? your 10 years/i,
  ],
  es: [
    /siga el aviso|el aviso en papel es el que vale|valen más que la página/i,
    /la orden de deportación no se cumple/i,
    /si ya se lo advirtieron/i,
    /no siempre es buena noticia/i,
    /le rechazan la solicitud/i,
    /aceptan[^.]+giros/i,
    /entregue sus documentos originales/i,
    /detiene sus 10 años/i,
    /frívol|desestim|deferencia|sufrimiento|custodia|no faltó por culpa|salvo que le digan/i,
  ],
};

/** Where each warning must stand, and its words in English and Spanish. */
const WARNINGS = [
  [
    ['checking-your-hearing', 'gist.checking-your-hearing', 'notGovernment', 'terms'],
    'go on the earlier date',
    'vaya en la fecha más cercana',
  ],
  [['appeals', 'gist.appeals'], 'denied motion usually does not stop removal', 'moción negada casi nunca detiene'],
  [['appeals', 'gist.appeals'], 'Do not leave the', 'No salga de'],
  [['appeals', 'gist.appeals'], 'exactly what the judge got wrong', 'en qué se equivocó el juez'],
  [['one-year-deadline', 'fees', 'matter-of-c-a-r-r'], 'first and attach the receipt', 'primero y adjunte el recibo'],
  [['kinds-of-hearing', 'hearing-day', 'gist.hearing-day'], 'I object.', 'Me opongo.'],
  [['fees', 'unpaid-asylum-fee'], 'must still pay', 'tiene que pagar'],
  [['free-help', 'fees', 'detained-relative'], 'Never pay someone who calls', 'Nunca pague a quien le llame'],
  [['changing-your-address', 'gist.changing-your-address'], 'ICE or ISAP', 'ICE o ISAP'],
  [['pereira-v-sessions', 'niz-chavez-v-garland', 'wilkinson-v-garland'], 'alone give no status', 'no da papeles'],
  [['missed-hearing'], 'This may not work if', 'Quizá no le sirva si'],
  [
    ['detained-relative', 'gist.detained-relative'],
    'Not everyone gets a bond hearing',
    'No todos tienen audiencia de fianza',
  ],
];

const library = await readStartingLibrary();
const read = (path) => readFileSync(packageFile(path), 'utf8');

describe.each(['en', 'es'])('the advice in %s', (language) => {
  const messages = (subject) => JSON.parse(read(`src/services/language/messages/${subject}.${language}.json`));
  const { gist } = messages('learn');
  const texts = Object.fromEntries([
    ...library
      .filter((article) => article.language === language)
      .map(({ slug, title, summary, bodyMarkdown }) => [slug, `${title}\n${summary}\n${bodyMarkdown}`]),
    ...Object.entries(gist).map(([slug, text]) => [`gist.${slug}`, text]),
    ['notGovernment', messages('common').notGovernment],
    ['terms', read(`server/views/legal/terms.${language}.eta`)],
  ]);

  it.each(UNSAFE[language])('never says %s', (claim) => {
    expect(Object.keys(texts).filter((place) => claim.test(texts[place]))).toEqual([]);
  });

  it.each(WARNINGS)('warns in %j: %s', (places, en, es) => {
    for (const place of places) expect(texts[place], place).toContain({ en, es }[language]);
  });

  it('has a gist for each guide that a screen links to', () => {
    expect(Object.keys(gist)).toEqual([...LINKED_GUIDES]);
  });
});
