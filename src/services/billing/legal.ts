import { apiUrl } from '@/services/platform/addresses';
import { language } from '@/services/language/language';

export function legalUrl(page: 'privacy' | 'terms'): string {
  return `${apiUrl}/${page}?lang=${language.value}`;
}
