import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/map';
import { IconButton, Notice, Sheet } from '@/components/ui';

import { CancelRequestButton } from './CancelRequestButton';
import { DeadlineBadge } from './DeadlineBadge';
import type { RequestProps } from './request-text';
import { RequestTerms } from './RequestTerms';

/**
 * Opens an open request's full terms. They repeat Cancel, because the button under a long list of
 * offers is out of reach.
 */
export function RequestTermsButton({ request, onCancel }: RequestProps & { onCancel: () => void }) {
  const { t } = useTranslation('requests');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startCancellation() {
    setIsSheetOpen(false);
    onCancel();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('summary.open')} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('summary.title')}
        footer={<CancelRequestButton onPress={startCancellation} />}
      >
        <View>
          <MapThumbnail
            center={request}
            radiusKm={request.radius_km}
            className="mb-1 h-32 rounded-input"
          />
          <View className="absolute inset-x-2 bottom-3">
            <DeadlineBadge deadline={request.expires_at} />
          </View>
        </View>
        <RequestTerms request={request} />
        <Notice message={t('summary.deadline')} className="mt-1" />
      </Sheet>
    </>
  );
}
