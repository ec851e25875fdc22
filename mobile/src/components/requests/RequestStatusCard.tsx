import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/map';
import { Button, Card, Icon, Notice, Sheet, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';

import { AnswerProgress } from './AnswerProgress';
import { DeadlineBadge } from './DeadlineBadge';
import type { RequestProps } from './request-text';
import { RequestTerms } from './RequestTerms';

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

/**
 * An open request's progress and deadline. It opens the full terms, which repeat Cancel because
 * the button under a long list of offers is out of reach.
 */
export function RequestStatusCard({ request, onCancel }: RequestProps & { onCancel: () => void }) {
  const { t } = useTranslation('requests');
  const [showsTerms, setShowsTerms] = useState(false);

  function startCancellation() {
    setShowsTerms(false);
    onCancel();
  }

  return (
    <>
      <Card onPress={() => setShowsTerms(true)} className="gap-2.5 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <DeadlineBadge deadline={request.expires_at} />
          <View className="flex-row items-center gap-0.5">
            <Text variant="captionStrong" color="accent">
              {t('summary.open')}
            </Text>
            <Icon icon={ChevronRight} size={16} color="accent" />
          </View>
        </View>
        <AnswerProgress request={request} />
      </Card>
      <Sheet
        visible={showsTerms}
        onClose={() => setShowsTerms(false)}
        title={t('summary.title')}
        footer={<CancelRequestButton onPress={startCancellation} />}
      >
        <MapThumbnail
          center={request}
          radiusKm={request.radius_km}
          className="mb-1 h-32 rounded-input"
        />
        <RequestTerms request={request} />
        <Notice message={t('summary.deadline')} className="mt-1" />
      </Sheet>
    </>
  );
}
