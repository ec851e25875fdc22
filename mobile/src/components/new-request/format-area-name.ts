import { i18n } from '@/locales/i18n';

export function formatAreaName(city: string | null | undefined) {
  return city ? i18n.t('requestForm:area.nearCity', { city }) : i18n.t('requestForm:area.nearPin');
}
