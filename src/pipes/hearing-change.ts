import type { FindingKind } from '@/interfaces/court-answer';
import type { ChangedField } from '@/interfaces/court-case';
import type { HearingMedium } from '@/interfaces/hearing';
import type { Translate } from '@/interfaces/language';
import { judgeName, placeText } from './court-place';
import { capitalized, clockTime, hearingDay } from './court-time';

/** One side of a change, in words. */
export function changedValue(field: ChangedField, value: string, locale: string, t: Translate): string {
  if (value === '') return t('court.change.none');
  switch (field) {
    case 'date':
      return capitalized(hearingDay(value, locale));
    case 'time':
      return clockTime(value, locale);
    case 'judge':
      return judgeName(value);
    case 'court':
    case 'address':
      return placeText(value);
    case 'medium':
      return t(`court.medium.${value as HearingMedium}`);
    case 'outcome':
      return (value.split(',') as (FindingKind | 'hearing' | 'noHearing')[])
        .map((kind) => t(`court.outcome.${kind}.title`))
        .join('; ');
  }
}
