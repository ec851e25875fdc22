import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Coordinate } from '@/lib/geo';
import type { PinDetails } from '@/services/geo';
import { useRequestDraft } from '@/stores/request-draft';

import { ReachSummary, WidenRadiusButton } from './ReachSummary';
import { findDatesError } from './request-form';
import { useDraftReach } from './use-draft-reach';
import type { RequestForm } from './use-request-form';
import { useSendRequest } from './use-send-request';

interface SendBarProps {
  form: RequestForm;
  pin: Coordinate;
  pinDetails: PinDetails;
}

export function SendBar({ form, pin, pinDetails }: SendBarProps) {
  const { t } = useTranslation('requestForm');
  const isOnline = useIsOnline();
  const hasValidDates = useRequestDraft(({ dates }) => findDatesError(dates, pinDetails) === null);
  const reach = useDraftReach({ includesStay: hasValidDates });
  const { send, isSending } = useSendRequest(form, pin);
  const reachesPlaces = reach.isCurrent && reach.result?.reach_count !== 0;

  return (
    <ActionBar offlineNote={t('details.offline')}>
      {isOnline && (
        <>
          <ReachSummary
            reach={reach}
            hint={t(hasValidDates ? 'reach.priceHint' : 'reach.pickDatesHint')}
          />
          <WidenRadiusButton reach={reach} />
        </>
      )}
      <Button
        label={t('details.send')}
        icon={Send}
        loading={isSending}
        disabled={!isOnline || !reachesPlaces}
        onPress={send}
      />
    </ActionBar>
  );
}
