import { z } from 'zod';
import { COUNTRY_PATTERN, DEFAULT_PERIOD, PERIOD_PATTERN } from '../grant-rate';

/** `POST /grant-rates`. */
export const rateQuerySchema = z.object({
  country: z.string().trim().toUpperCase().regex(COUNTRY_PATTERN).optional().describe("EOIR's nationality code"),
  period: z
    .string()
    .trim()
    .regex(PERIOD_PATTERN)
    .default(DEFAULT_PERIOD)
    .describe('last5, last3, all, or a fiscal year'),
  first: z.coerce.number().int().min(1).max(1000).optional().describe('Cuts each list to so many, for a first screen'),
});
export type RateQuery = z.infer<typeof rateQuerySchema>;

/** `GET /grant-rates`. A country is refused, since ignoring it would pass everyone's figures off as that country's. */
export const sharedRateQuerySchema = rateQuerySchema.extend({
  country: z.never('send a country in the body of POST /grant-rates').optional(),
});

/** `POST /grant-rates/detail`. */
export const rateDetailQuerySchema = rateQuerySchema.extend({
  kind: z.enum(['judges', 'courts']),
  code: z.string().trim().toUpperCase().min(1).max(12),
});

/** The number of grants is never sent, so that a withheld rate cannot be read off. */
const figure = {
  decisions: z.number(),
  rate: z.number().nullable().describe('Percent granted, to one decimal. Null under ten decisions.'),
};
const figureSchema = z.object(figure);
export type RateFigure = z.infer<typeof figureSchema>;

const yearsSchema = z.object({ from: z.number(), to: z.number() });
export type YearRange = z.infer<typeof yearsSchema>;

const grantRateSchema = z.object({
  ...figure,
  years: yearsSchema.nullable().describe('The first and last year of the period that have a decision'),
  latest: z
    .object({ year: z.number(), ...figure })
    .nullable()
    .describe('The latest year with a decision, in any period'),
});
export type GrantRate = z.infer<typeof grantRateSchema>;

const subject = {
  code: z.string(),
  name: z.string(),
  sample: z.literal(true).optional().describe('Invented for the demo'),
};
const subjectRateSchema = grantRateSchema.extend({
  ...subject,
  courts: z.array(z.string()).optional().describe("A judge's courts by name, the present one first"),
});
export type SubjectRate = z.infer<typeof subjectRateSchema>;

const sourceSchema = z.object({
  imported: z.boolean().describe('False until the first import, when there are only court totals'),
  through: z.string().describe('The last day that the data covers'),
  years: yearsSchema,
  partialYears: z.array(z.number()),
});
export type RateSource = z.infer<typeof sourceSchema>;

const context = {
  source: sourceSchema,
  period: yearsSchema,
  countries: z.array(z.object({ code: z.string(), name: z.string() })),
  nation: grantRateSchema.nullable().describe('Null for a country until the first import'),
};

export const rateListSchema = z.object({
  ...context,
  courts: z.array(subjectRateSchema).describe('In alphabetical order'),
  judges: z.array(subjectRateSchema).describe('In alphabetical order'),
  isCut: z.literal(true).optional().describe('`first` left some out'),
});
export type RateList = z.infer<typeof rateListSchema>;
export type RateContext = Pick<RateList, keyof typeof context>;

export const rateDetailSchema = z.object({
  ...context,
  subject: subjectRateSchema,
  court: z.object(subject).nullable().describe("A judge's present court"),
  byYear: z.array(
    z.object({ year: z.number(), own: figureSchema, court: figureSchema.nullable(), nation: figureSchema.nullable() }),
  ),
});
export type RateDetail = z.infer<typeof rateDetailSchema>;

export const judgeNamesSchema = z.array(z.object(subject));
export type JudgeNames = z.infer<typeof judgeNamesSchema>;
