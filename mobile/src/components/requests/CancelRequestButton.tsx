import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';

export function CancelRequestButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('requests');
  const isOnline = useIsOnline();
  return (
    <Button
      variant="dangerGhost"
      label={t('cancel.action')}
      disabled={!isOnline}
      onPress={onPress}
    />
  );
}
