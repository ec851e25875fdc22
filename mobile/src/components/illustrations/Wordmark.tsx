import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

export function Wordmark() {
  const { t } = useTranslation('common');
  return (
    <Text role="heading" accessibilityLabel={t('wordmark.label')} variant="hero">
      {t('wordmark.start')}
      <Text variant="hero" color="accent">
        {t('wordmark.end')}
      </Text>
    </Text>
  );
}
