import { Linking } from 'react-native';

import { i18n } from '@/locales/i18n';

import { toast } from './toast';

/** Opens `url` in the app that handles its scheme, and shows `failureMessage` if there is none. */
export function openExternalLink(
  url: string,
  failureMessage: string = i18n.t('about.openFailed', { ns: 'profile', url }),
): void {
  Linking.openURL(url).catch(() => toast.error(failureMessage));
}
