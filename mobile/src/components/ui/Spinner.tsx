import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

export function Spinner({ color = 'muted' }: { color?: ColorName }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return <ActivityIndicator accessibilityLabel={t('loading')} color={colors[color]} />;
}
