import { daysAgo, type Step } from './replies';

interface Sample {
  receiptNumber: string;
  label: { en: string; es: string };
  formType: string;
  /** Oldest first. With none, USCIS shows nothing, as for a protected case. */
  steps: Step[];
}

/** USCIS keeps these numbers for its staging system, so none is a real case. */
export const sampleCases = (): Sample[] => [
  {
    receiptNumber: 'EAC9999103400',
    label: { en: "Rosa's work permit", es: 'Permiso de trabajo de Rosa' },
    formType: 'I-765',
    steps: [['received', daysAgo(34)]],
  },
  {
    receiptNumber: 'LIN9999106498',
    label: { en: "Luis's green card", es: 'Residencia de Luis' },
    formType: 'I-485',
    steps: [
      ['received', daysAgo(260)],
      ['biometrics', daysAgo(221)],
      ['evidence', daysAgo(6)],
    ],
  },
  {
    receiptNumber: 'EAC9999103403',
    label: { en: 'Petition for Ana', es: 'Petición para Ana' },
    formType: 'I-130',
    steps: [
      ['received', daysAgo(410)],
      ['interview', daysAgo(75)],
      ['approved', daysAgo(12)],
    ],
  },
  {
    receiptNumber: 'SRC9999132694',
    label: { en: 'A protected case', es: 'Un caso protegido' },
    formType: 'I-918',
    steps: [],
  },
];
