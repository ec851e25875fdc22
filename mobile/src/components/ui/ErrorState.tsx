import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      illustration="error"
      title={t('loadError.title')}
      message={t('loadError.message')}
      action={{ label: t('actions.retry'), icon: RotateCw, onPress: () => onRetry() }}
    />
  );
}
