import { i18n } from '@/locales/i18n';

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** Returns the options of a plural string that shows `{{formattedCount}}`. */
export function getCountOptions(count: number) {
  return { count, formattedCount: formatCount(count) };
}

export function formatDistance(distanceKm: number): string {
  return i18n.t('common:distance', { distance: Number(distanceKm.toFixed(1)) });
}

/** Removes case and accents, so that a search for "sao tome" finds "São Tomé". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
