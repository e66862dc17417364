import { readDateForm } from '../date-form';

export const aForm = ({ name = 'Luis', courtCaseId = null, uscisCaseId = null, ...parts } = {}) => ({
  owner: { name, courtCaseId, uscisCaseId },
  ...{ day: '2031-04-10', time: '', zone: 'America/New_York', place: '', note: '' },
  ...parts,
});

/** As the form would save it. */
export const aDate = ({ id = 'date', kind = 'checkIn', doneAt = null, ...typed } = {}) => ({
  id,
  ...readDateForm(kind, aForm(typed)),
  doneAt,
  updatedAt: '2031-03-01T15:00:00.000Z',
});
