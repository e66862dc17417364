import { computed } from 'vue';
import { courtSiteUrl } from '@/services/platform/addresses';
import { language } from '@/services/language/language';

export const HOTLINE = '8008987180';

export const officialSite = computed(() => `${courtSiteUrl}/${language.value}/`);
